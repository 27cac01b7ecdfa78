package pdf_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/pdf"
	"wellies/server/internal/pdf/pdftest"
)

var columns = []pdf.Column{{Title: "Description", Weight: 3}, {Title: "Amount", Weight: 1, Alignment: pdf.AlignRight}}

func newDocument() *pdf.Document {
	return pdf.NewDocument(pdf.Header{Title: "Invoice INV-0001", Issuer: "Little Explorers"})
}

func renderText(t *testing.T, document *pdf.Document) string {
	t.Helper()
	file, err := document.Render()
	require.NoError(t, err)
	return pdftest.ReadText(t, file)
}

func buildRows(rowCount int) [][]pdf.Cell {
	rows := make([][]pdf.Cell, rowCount)
	for index := range rows {
		rows[index] = []pdf.Cell{{Text: fmt.Sprintf("Line %d", index+1)}, {Text: "£6.00"}}
	}
	return rows
}

func TestAddParagraph_PrintsText(t *testing.T) {
	testCases := map[string]struct{ input, expected string }{
		"accented letters and pounds": {"Siân ŵ Łukasz −£1,234.50", "Siân ŵ Łukasz −£1,234.50"},
		"combining accent":            {"Zoe\u0308", "Zoë"},
		"PDF syntax":                  {`a) Tj \ (b {nb}`, `a) Tj \ (b {nb}`},
		"emoji":                       {"Trip👨‍👩‍👧\U00010000!", "Trip?!"},
		"letters without a glyph":     {"Li 李明", "Li ??"},
		"control characters":          {"one\x00\x1btwo", "onetwo"},
		"invalid UTF-8":               {"one\xe2", "one"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			document := newDocument()

			document.AddParagraph(testCase.input)

			assert.Contains(t, renderText(t, document), testCase.expected)
		})
	}
}

func TestAddParagraph_WrapsWordWiderThanPage(t *testing.T) {
	document := newDocument()

	document.AddParagraph(strings.Repeat("W", 500))

	assert.Equal(t, 500, strings.Count(renderText(t, document), "W"))
}

func TestAddTable_RepeatsHeaderOnEachPage(t *testing.T) {
	document := newDocument()

	document.AddTable(columns, buildRows(60))

	text := renderText(t, document)
	assert.Equal(t, 3, strings.Count(text, "Description"))
}

func TestAddTable_KeepsEveryRowAcrossPages(t *testing.T) {
	document := newDocument()

	document.AddTable(columns, buildRows(500))

	assert.Equal(t, 500, strings.Count(renderText(t, document), "£6.00"))
}

func TestAddTable_SplitsCellTallerThanPage(t *testing.T) {
	document := newDocument()

	document.AddTable(columns, [][]pdf.Cell{{{Text: strings.Repeat("puddle\n", 200)}}})

	assert.Equal(t, 200, strings.Count(renderText(t, document), "puddle"))
}

func TestAddFields_OmitsFieldWithoutValue(t *testing.T) {
	document := newDocument()

	document.AddFields(pdf.Field{Label: "Phone"})

	assert.NotContains(t, renderText(t, document), "Phone")
}

func TestRender_NumbersEachPage(t *testing.T) {
	document := newDocument()
	document.AddTable(columns, buildRows(30))

	text := renderText(t, document)

	assert.Regexp(t, `(?s)Page 1 of 2\s*\f.*Page 2 of 2`, text)
}

func TestAddImages_ContinuesOnNextPage(t *testing.T) {
	var jpegFile bytes.Buffer
	require.NoError(t, jpeg.Encode(&jpegFile, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	document := newDocument()

	for range 5 {
		document.AddImages(jpegFile.Bytes())
	}

	assert.Contains(t, renderText(t, document), "Page 2 of 2")
}

func TestRender_ReportsUnreadableImage(t *testing.T) {
	document := newDocument()
	document.AddImages([]byte("not a JPEG"))

	_, err := document.Render()

	assert.Error(t, err)
}
