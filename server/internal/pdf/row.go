package pdf

// Alignment is the horizontal position of text in its column.
type Alignment int

// The alignments of a Column.
const (
	AlignLeft Alignment = iota
	AlignRight
)

// span is text in one style. It starts on a new line.
type span struct {
	text  string
	style textStyle
}

type cell struct {
	left      float64
	width     float64
	alignment Alignment
	lines     []line
}

// row is the unit of page layout: it moves to the next page whole, unless it is taller than half a page.
type row struct {
	cells           []cell
	verticalPadding float64
	// drawBackground, if set, runs for each page's part of the row before its text is drawn.
	drawBackground func(top, height float64)
	// repeatHeader, if set, runs at the top of each page that the row starts.
	repeatHeader func()
}

const maxUnbrokenRowHeight = (contentBottom - contentTop) / 2

func (d *Document) newCell(left, width float64, alignment Alignment, spans ...span) cell {
	var lines []line
	for _, textSpan := range spans {
		lines = append(lines, d.wrapText(textSpan.text, textSpan.style, width)...)
	}
	return cell{left, width, alignment, lines}
}

func (r row) getHeight() float64 {
	textHeight := 0.0
	for _, rowCell := range r.cells {
		textHeight = max(textHeight, getHeight(rowCell.lines))
	}
	return textHeight + 2*r.verticalPadding
}

// split returns the part of r that fits in availableHeight, and the remainder.
func (r row) split(availableHeight float64) (head, tail row) {
	head, tail = r, r
	head.cells, tail.cells = nil, nil
	for _, rowCell := range r.cells {
		lineCount := 0
		for lineCount < len(rowCell.lines) && getHeight(rowCell.lines[:lineCount+1])+2*r.verticalPadding <= availableHeight {
			lineCount++
		}
		headCell, tailCell := rowCell, rowCell
		headCell.lines, tailCell.lines = rowCell.lines[:lineCount], rowCell.lines[lineCount:]
		head.cells, tail.cells = append(head.cells, headCell), append(tail.cells, tailCell)
	}
	return head, tail
}

func (d *Document) addRow(r row) {
	for r.getHeight() > d.getAvailableHeight() {
		if r.getHeight() > maxUnbrokenRowHeight && d.getAvailableHeight() >= minSectionHeight {
			var head row
			head, r = r.split(d.getAvailableHeight())
			d.drawRow(head)
		}
		d.addPage()
		if r.repeatHeader != nil {
			r.repeatHeader()
		}
	}
	d.drawRow(r)
}

func (d *Document) drawRow(r row) {
	if d.canvas.Err() {
		return
	}
	if r.drawBackground != nil {
		r.drawBackground(d.cursorY, r.getHeight())
	}
	for _, rowCell := range r.cells {
		d.drawCell(rowCell, d.cursorY+r.verticalPadding)
	}
	d.cursorY += r.getHeight()
}

func (d *Document) drawCell(c cell, top float64) {
	for _, textLine := range c.lines {
		d.setTextStyle(textLine.style)
		left := c.left
		if c.alignment == AlignRight {
			left += c.width - d.canvas.GetStringWidth(textLine.text)
		}
		d.canvas.Text(left, top+textLine.style.getLineHeight()*baselineRatio, textLine.text)
		top += textLine.style.getLineHeight()
	}
}

func (d *Document) drawPanel(fill color, left, top, width, height float64) {
	d.canvas.SetFillColor(fill.red, fill.green, fill.blue)
	d.canvas.RoundedRect(left, top, width, height, cornerRadius, "1234", "F")
}

func (d *Document) drawRule(y float64) {
	d.canvas.SetDrawColor(colorBorder.red, colorBorder.green, colorBorder.blue)
	d.canvas.Line(pageMargin, y, pageMargin+contentWidth, y)
}

func (d *Document) drawBottomRule(top, height float64) {
	d.drawRule(top + height)
}
