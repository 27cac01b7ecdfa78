// Package pdf lays out A4 documents in the app's colours and typeface. Sections are added from top to bottom; text
// wraps and pages break by themselves. Every string is treated as text and may hold any Unicode character.
package pdf

import (
	"bytes"
	"errors"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

// ContentType is the media type of a rendered Document.
const ContentType = "application/pdf"

// MaxPageCount bounds the time and memory that one Document takes.
const MaxPageCount = 1000

// ErrTooManyPages is the error of Render for content that needs more than MaxPageCount pages.
var ErrTooManyPages = errors.New("page count exceeds MaxPageCount")

const (
	headerPadding      = 12.0
	headerCornerRadius = 8.0
	// minSectionHeight keeps a heading on the same page as the start of its content.
	minSectionHeight = 28.0
)

// Header is the band at the top of the first page. Each page's footer repeats Issuer and Title.
type Header struct {
	// Title names the document, such as "Invoice INV-0001".
	Title    string
	Subtitle string
	// Issuer is the setting's name.
	Issuer string
	// CreatedAt is stored in the file's metadata.
	CreatedAt time.Time
}

// Document is a PDF under construction. It is not safe for concurrent use.
type Document struct {
	canvas         *fpdf.Fpdf
	header         Header
	cursorY        float64
	isAfterHeading bool
}

// NewDocument starts the first page with header.
func NewDocument(header Header) *Document {
	canvas := fpdf.New("P", "mm", "A4", "")
	canvas.SetAutoPageBreak(false, 0)
	canvas.SetCellMargin(0)
	canvas.SetLang("en-GB")
	canvas.SetTitle(toPrintableText(header.Title), true)
	canvas.SetAuthor(toPrintableText(header.Issuer), true)
	canvas.SetCreator("Wellies", true)
	canvas.SetCreationDate(header.CreatedAt)
	canvas.SetModificationDate(header.CreatedAt)
	// fpdf appends to slices of the font file while subsetting, so documents cannot share one.
	canvas.AddUTF8FontFromBytes(fontMedium, "", bytes.Clone(mediumFontFile))
	canvas.AddUTF8FontFromBytes(fontBold, "", bytes.Clone(boldFontFile))

	document := &Document{canvas: canvas, header: header}
	canvas.AddPage()
	document.addHeader()
	return document
}

// Render finishes the document and returns the file. It reports the first error of any section.
func (d *Document) Render() ([]byte, error) {
	for pageNumber := 1; pageNumber <= d.canvas.PageCount(); pageNumber++ {
		d.canvas.SetPage(pageNumber)
		d.drawFooter(pageNumber)
	}
	var file bytes.Buffer
	if err := d.canvas.Output(&file); err != nil {
		return nil, fmt.Errorf("render PDF: %w", err)
	}
	return file.Bytes(), nil
}

func (d *Document) addHeader() {
	d.addRow(row{
		cells: []cell{d.newCell(pageMargin, contentWidth, AlignLeft,
			span{d.header.Issuer, styleHeading}, span{d.header.Title, styleTitle}, span{d.header.Subtitle, styleBody})},
		verticalPadding: headerPadding,
		drawBackground: func(top, height float64) {
			d.canvas.SetFillColor(colorHeader.red, colorHeader.green, colorHeader.blue)
			d.canvas.RoundedRect(0, top, pageWidth, height, headerCornerRadius, "34", "F")
		},
	})
	d.cursorY += cellPadding
}

func (d *Document) drawFooter(pageNumber int) {
	const pageLabelWidth = 30.0
	const maxLineCount = 2
	description := d.newCell(pageMargin, contentWidth-pageLabelWidth, AlignLeft,
		span{d.header.Issuer + " · " + d.header.Title, styleCaption})
	description.lines = description.lines[:min(len(description.lines), maxLineCount)]
	pageLabel := fmt.Sprintf("Page %d of %d", pageNumber, d.canvas.PageCount())

	d.drawCell(description, footerTop)
	d.drawCell(d.newCell(pageMargin, contentWidth, AlignRight, span{pageLabel, styleCaption}), footerTop)
}

func (d *Document) addPage() {
	if d.canvas.PageCount() == MaxPageCount {
		d.canvas.SetError(ErrTooManyPages)
	}
	d.canvas.AddPage()
	d.cursorY = contentTop
}

func (d *Document) getAvailableHeight() float64 {
	return contentBottom - d.cursorY
}

// reserveHeight starts a new page unless height fits on this one.
func (d *Document) reserveHeight(height float64) {
	if height > d.getAvailableHeight() {
		d.addPage()
	}
}

// addSpacing adds nothing at the top of a page or directly under a heading.
func (d *Document) addSpacing(height float64) {
	if d.cursorY != contentTop && !d.isAfterHeading {
		d.cursorY += height
	}
	d.isAfterHeading = false
}
