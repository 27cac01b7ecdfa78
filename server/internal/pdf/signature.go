package pdf

import "image"

// A drawing's coordinates lie in the view box of the app's signature pad.
const (
	drawingWidth     = 600
	drawingHeight    = 240
	drawingScale     = 0.075
	drawingLineWidth = 0.35
)

// AddSignature adds a drawn signature above its caption. Without strokes it adds only the caption.
func (d *Document) AddSignature(caption string, strokes [][]image.Point) {
	captionRow := row{cells: []cell{d.newCell(pageMargin, contentWidth, AlignLeft, span{caption, styleMuted})}}
	d.addSpacing(cellPadding)
	if len(strokes) > 0 {
		d.reserveHeight(drawingHeight*drawingScale + captionRow.getHeight())
		d.drawStrokes(strokes)
		d.cursorY += drawingHeight * drawingScale
	}
	d.addRow(captionRow)
}

func (d *Document) drawStrokes(strokes [][]image.Point) {
	previousLineWidth := d.canvas.GetLineWidth()
	d.canvas.SetLineWidth(drawingLineWidth)
	d.canvas.SetLineCapStyle("round")
	d.canvas.SetLineJoinStyle("round")
	d.canvas.SetDrawColor(colorText.red, colorText.green, colorText.blue)
	for _, stroke := range strokes {
		d.canvas.MoveTo(d.toPagePosition(stroke[0]))
		for _, point := range stroke {
			d.canvas.LineTo(d.toPagePosition(point))
		}
		d.canvas.DrawPath("D")
	}
	d.canvas.SetLineWidth(previousLineWidth)
}

func (d *Document) toPagePosition(point image.Point) (x, y float64) {
	return pageMargin + float64(min(point.X, drawingWidth))*drawingScale, d.cursorY + float64(min(point.Y, drawingHeight))*drawingScale
}
