package pdf

import (
	"fmt"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// maxEncodableRune is the last rune that fpdf can encode: it writes UTF-16 without surrogate pairs.
const maxEncodableRune = 0xFFFF

// Both weights cover the same characters.
var getFont = sync.OnceValue(func() *sfnt.Font {
	font, err := sfnt.Parse(mediumFontFile)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return font
})

func hasGlyph(character rune) bool {
	glyphIndex, err := getFont().GlyphIndex(nil, character)
	return err == nil && glyphIndex != 0 && character <= maxEncodableRune
}

// toPrintableText keeps the characters that the font has. Any other letter or digit becomes "?", so that the reader
// sees the gap; other symbols, such as emoji, are dropped.
func toPrintableText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf):
			return -1
		case hasGlyph(character):
			return character
		case unicode.In(character, unicode.Letter, unicode.Digit):
			return '?'
		default:
			return -1
		}
	}, norm.NFC.String(text))
}

// line is text that fits the width of its cell.
type line struct {
	text  string
	style textStyle
}

func (d *Document) setTextStyle(style textStyle) {
	d.canvas.SetFont(style.font, "", style.size)
	d.canvas.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

// wrapText returns no line for empty text.
func (d *Document) wrapText(text string, style textStyle, width float64) []line {
	d.setTextStyle(style)
	var lines []line
	for _, lineText := range d.canvas.SplitText(toPrintableText(text), width) {
		lines = append(lines, line{strings.TrimSpace(lineText), style})
	}
	return lines
}

func getHeight(lines []line) float64 {
	height := 0.0
	for _, textLine := range lines {
		height += textLine.style.getLineHeight()
	}
	return height
}
