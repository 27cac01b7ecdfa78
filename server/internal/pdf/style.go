package pdf

import _ "embed"

// Lengths are millimetres on an A4 page; font sizes are points.
const (
	pageWidth      = 210.0
	pageMargin     = 18.0
	contentWidth   = pageWidth - 2*pageMargin
	contentTop     = 18.0
	contentBottom  = 274.0
	footerTop      = 281.0
	sectionSpacing = 7.0
	cellPadding    = 3.0
	cornerRadius   = 3.0

	millimetresPerPoint = 25.4 / 72
	lineHeightRatio     = 1.45
	baselineRatio       = 0.74
)

const (
	fontMedium = "montserrat-medium"
	fontBold   = "montserrat-bold"
)

var (
	//go:embed fonts/Montserrat-Medium.ttf
	mediumFontFile []byte
	//go:embed fonts/Montserrat-Bold.ttf
	boldFontFile []byte
)

type color struct{ red, green, blue int }

// The values match the app's tokens in src/styles/tokens.ts.
var (
	colorHeader    = color{0x96, 0xD2, 0xD3}
	colorPrimary   = color{0x12, 0x7A, 0x75}
	colorTint      = color{0xE6, 0xF7, 0xF5}
	colorPanel     = color{0xF7, 0xFA, 0xFC}
	colorBorder    = color{0xE9, 0xEE, 0xF2}
	colorText      = color{0x24, 0x32, 0x3F}
	colorTextMuted = color{0x52, 0x61, 0x70}
)

type textStyle struct {
	font  string
	size  float64
	color color
}

var (
	styleTitle   = textStyle{fontBold, 22, colorText}
	styleHeading = textStyle{fontBold, 12.5, colorText}
	styleLabel   = textStyle{fontBold, 7.5, colorPrimary}
	styleStrong  = textStyle{fontBold, 9.5, colorText}
	styleBody    = textStyle{fontMedium, 9.5, colorText}
	styleMuted   = textStyle{fontMedium, 9.5, colorTextMuted}
	styleCaption = textStyle{fontMedium, 8, colorTextMuted}
)

func (s textStyle) getLineHeight() float64 {
	return s.size * millimetresPerPoint * lineHeightRatio
}
