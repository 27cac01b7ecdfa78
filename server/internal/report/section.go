package report

import (
	"image"
	"strconv"
	"strings"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/pdf"
)

// addSection adds the parts that section has, in the order of the properties of ReportSection.
func addSection(document *pdf.Document, section oapi.ReportSection, jpegFiles [][]byte) {
	if len(jpegFiles) > 0 {
		document.ReserveImageSection()
	}
	if section.Heading != "" {
		document.AddHeading(section.Heading)
	}
	if highlight := section.Highlight; highlight != nil {
		document.AddHighlight(highlight.Label, highlight.Value, highlight.Detail)
	}
	if section.Paragraph != "" {
		document.AddParagraph(section.Paragraph)
	}
	if len(section.Fields) > 0 {
		document.AddFields(convertFields(section.Fields)...)
	}
	if section.Table != nil {
		document.AddTable(convertColumns(section.Table.Columns), convertRows(section.Table.Rows))
	}
	if len(section.Totals) > 0 {
		document.AddTotals(convertFields(section.Totals)...)
	}
	document.AddImages(jpegFiles...)
	for _, signature := range section.Signatures {
		document.AddSignature(signature.Caption, parseStrokes(signature.Drawing))
	}
	if section.Note != "" {
		document.AddNote(section.Note)
	}
}

func convertFields(fields []oapi.ReportField) []pdf.Field {
	converted := make([]pdf.Field, len(fields))
	for index, field := range fields {
		converted[index] = pdf.Field(field)
	}
	return converted
}

func convertColumns(columns []oapi.ReportColumn) []pdf.Column {
	converted := make([]pdf.Column, len(columns))
	for index, column := range columns {
		converted[index] = pdf.Column{Title: column.Title, Weight: float64(column.Weight)}
		if column.IsRightAligned {
			converted[index].Alignment = pdf.AlignRight
		}
	}
	return converted
}

func convertRows(rows [][]string) [][]pdf.Cell {
	converted := make([][]pdf.Cell, len(rows))
	for index, texts := range rows {
		for _, text := range texts {
			converted[index] = append(converted[index], pdf.Cell{Text: text})
		}
	}
	return converted
}

// parseStrokes reads SVG path data made of M and L commands. It skips a command without two integers.
func parseStrokes(pathData string) [][]image.Point {
	var strokes [][]image.Point
	for strokeData := range strings.SplitSeq(pathData, "M") {
		var stroke []image.Point
		for pointData := range strings.SplitSeq(strokeData, "L") {
			xText, yText, _ := strings.Cut(strings.TrimSpace(pointData), " ")
			x, xErr := strconv.Atoi(xText)
			y, yErr := strconv.Atoi(yText)
			if xErr == nil && yErr == nil {
				stroke = append(stroke, image.Pt(x, y))
			}
		}
		if len(stroke) > 0 {
			strokes = append(strokes, stroke)
		}
	}
	return strokes
}
