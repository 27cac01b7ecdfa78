package pdf

import "strings"

const (
	fieldPadding    = 2.2
	fieldLabelWidth = 58.0
	panelPadding    = 6.0
	totalsWidth     = 86.0
)

// Block is a short labelled group of lines, such as an address. Title is bold; empty lines are left out.
type Block struct {
	Label string
	Title string
	Lines []string
}

// Field is a label with its value.
type Field struct {
	Label string
	Value string
}

// AddBlocks adds blocks side by side, in equal columns.
func (d *Document) AddBlocks(blocks ...Block) {
	d.addSpacing(sectionSpacing)
	columnWidth := contentWidth / float64(len(blocks))
	var cells []cell
	for index, block := range blocks {
		spans := []span{{strings.ToUpper(block.Label), styleLabel}, {block.Title, styleStrong}}
		for _, text := range block.Lines {
			spans = append(spans, span{text, styleMuted})
		}
		cells = append(cells, d.newCell(pageMargin+float64(index)*columnWidth, columnWidth-panelPadding, AlignLeft, spans...))
	}
	d.addRow(row{cells: cells})
}

// AddHighlight adds a tinted panel with the document's main figure, such as the amount to pay.
func (d *Document) AddHighlight(label, value, detail string) {
	d.addPanel(colorTint, span{strings.ToUpper(label), styleLabel}, span{value, styleTitle}, span{detail, styleBody})
}

// AddNote adds a panel of text.
func (d *Document) AddNote(text string) {
	d.addPanel(colorPanel, span{text, styleMuted})
}

func (d *Document) addPanel(fill color, spans ...span) {
	d.addSpacing(sectionSpacing)
	d.addRow(row{
		cells:           []cell{d.newCell(pageMargin+panelPadding, contentWidth-2*panelPadding, AlignLeft, spans...)},
		verticalPadding: panelPadding - 1,
		drawBackground:  func(top, height float64) { d.drawPanel(fill, pageMargin, top, contentWidth, height) },
	})
}

// AddHeading adds the title of the next section.
func (d *Document) AddHeading(text string) {
	d.addSpacing(sectionSpacing)
	heading := row{cells: []cell{d.newCell(pageMargin, contentWidth, AlignLeft, span{text, styleHeading})}, verticalPadding: 1.5}
	d.reserveHeight(heading.getHeight() + minSectionHeight)
	d.addRow(heading)
	d.isAfterHeading = true
}

// AddParagraph adds body text and keeps its line breaks.
func (d *Document) AddParagraph(text string) {
	d.addSpacing(cellPadding)
	d.addRow(row{cells: []cell{d.newCell(pageMargin, contentWidth, AlignLeft, span{text, styleBody})}})
}

// AddFields adds one row for each field that has a value.
func (d *Document) AddFields(fields ...Field) {
	d.addSpacing(sectionSpacing)
	for _, field := range fields {
		if field.Value == "" {
			continue
		}
		d.addRow(row{
			cells: []cell{
				d.newCell(pageMargin, fieldLabelWidth-cellPadding, AlignLeft, span{field.Label, styleMuted}),
				d.newCell(pageMargin+fieldLabelWidth, contentWidth-fieldLabelWidth, AlignLeft, span{field.Value, styleStrong}),
			},
			verticalPadding: fieldPadding,
			drawBackground:  d.drawBottomRule,
		})
	}
}

// AddTotals adds right-aligned amounts under a table, on one page. The last one is emphasised.
func (d *Document) AddTotals(totals ...Field) {
	const left = pageMargin + contentWidth - totalsWidth
	const textWidth = (totalsWidth - 2*cellPadding) / 2
	var rows []row
	height := 0.0
	for index, total := range totals {
		labelStyle, valueStyle := styleMuted, styleBody
		totalRow := row{verticalPadding: 1.5}
		if index == len(totals)-1 {
			labelStyle, valueStyle = styleHeading, styleHeading
			totalRow.verticalPadding = cellPadding
			totalRow.drawBackground = func(top, height float64) { d.drawPanel(colorTint, left, top, totalsWidth, height) }
		}
		totalRow.cells = []cell{
			d.newCell(left+cellPadding, textWidth, AlignLeft, span{total.Label, labelStyle}),
			d.newCell(left+cellPadding+textWidth, textWidth, AlignRight, span{total.Value, valueStyle}),
		}
		rows = append(rows, totalRow)
		height += totalRow.getHeight()
	}

	d.addSpacing(cellPadding)
	d.reserveHeight(height)
	for _, totalRow := range rows {
		d.addRow(totalRow)
	}
}
