package pdf

// Column describes one column of a table. Weight is its share of the page's width, relative to the other columns.
type Column struct {
	Title     string
	Weight    float64
	Alignment Alignment
}

// Cell is the content of one table cell.
type Cell struct {
	Text   string
	IsBold bool
}

// AddTable adds a table whose header repeats on each page. Cells beyond the last column are ignored.
func (d *Document) AddTable(columns []Column, rows [][]Cell) {
	header := row{
		cells: d.newTableCells(columns, func(index int) []span {
			return []span{{columns[index].Title, styleLabel}}
		}),
		verticalPadding: 2.6,
		drawBackground:  func(top, height float64) { d.drawPanel(colorTint, pageMargin, top, contentWidth, height) },
	}
	// An unbounded header could leave no room for a row on any page.
	header, _ = header.split(minSectionHeight)

	d.addSpacing(sectionSpacing)
	d.reserveHeight(minSectionHeight)
	d.drawRow(header)
	for _, tableRow := range rows {
		d.addRow(row{
			cells: d.newTableCells(columns, func(index int) []span {
				if index >= len(tableRow) {
					return nil
				}
				return tableRow[index].toSpans()
			}),
			verticalPadding: fieldPadding,
			drawBackground:  d.drawBottomRule,
			repeatHeader:    func() { d.drawRow(header) },
		})
	}
}

func (c Cell) toSpans() []span {
	style := styleBody
	if c.IsBold {
		style = styleStrong
	}
	return []span{{c.Text, style}}
}

func (d *Document) newTableCells(columns []Column, getSpans func(columnIndex int) []span) []cell {
	totalWeight := 0.0
	for _, column := range columns {
		totalWeight += column.Weight
	}
	cells := make([]cell, len(columns))
	left := pageMargin + cellPadding
	for index, column := range columns {
		width := (contentWidth - cellPadding) * column.Weight / totalWeight
		cells[index] = d.newCell(left, width-cellPadding, column.Alignment, getSpans(index)...)
		left += width
	}
	return cells
}
