package pdf

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"slices"

	"codeberg.org/go-pdf/fpdf"
)

const (
	imagesPerRow = 3
	imageSpacing = 4.0
	imageSize    = (contentWidth - (imagesPerRow-1)*imageSpacing) / imagesPerRow
)

// ReserveImageSection starts a new page unless a heading, a few lines and a row of images fit on this one.
func (d *Document) ReserveImageSection() {
	d.reserveHeight(2*minSectionHeight + imageSize)
}

// AddImages adds JPEG files in rows of three, each scaled to fit a square without cropping.
func (d *Document) AddImages(jpegFiles ...[]byte) {
	for rowFiles := range slices.Chunk(jpegFiles, imagesPerRow) {
		d.addSpacing(imageSpacing)
		d.reserveHeight(imageSize)
		rowHeight := 0.0
		for index, jpegFile := range rowFiles {
			rowHeight = max(rowHeight, d.drawImage(jpegFile, pageMargin+float64(index)*(imageSize+imageSpacing)))
		}
		d.cursorY += rowHeight
	}
}

// drawImage returns the drawn height. For an unreadable file it draws nothing, and Render reports the error.
func (d *Document) drawImage(jpegFile []byte, left float64) float64 {
	name := fmt.Sprintf("%x", sha256.Sum256(jpegFile))
	options := fpdf.ImageOptions{ImageType: "JPG"}
	image := d.canvas.RegisterImageOptionsReader(name, options, bytes.NewReader(jpegFile))
	if d.canvas.Err() {
		return 0
	}
	scale := imageSize / max(image.Width(), image.Height())
	width, height := image.Width()*scale, image.Height()*scale

	d.canvas.ClipRoundedRect(left, d.cursorY, width, height, min(cornerRadius, width/2, height/2), false)
	d.canvas.ImageOptions(name, left, d.cursorY, width, height, false, options, 0, "")
	d.canvas.ClipEnd()
	return height
}
