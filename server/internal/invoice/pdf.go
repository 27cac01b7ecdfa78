package invoice

import (
	"strings"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
	"wellies/server/internal/money"
	"wellies/server/internal/pdf"
)

var lineBreakReplacer = strings.NewReplacer(",\n", ", ", "\n", ", ")

var lineColumns = []pdf.Column{
	{Title: "Description", Weight: 4.2},
	{Title: "Details", Weight: 3.7},
	{Title: "Quantity", Weight: 1.5, Alignment: pdf.AlignRight},
	{Title: "Price", Weight: 1.7, Alignment: pdf.AlignRight},
	{Title: "Amount", Weight: 1.9, Alignment: pdf.AlignRight},
}

// RenderPDF lays out an invoice whose SentAt is set.
func RenderPDF(record oapi.Invoice) ([]byte, error) {
	document := pdf.NewDocument(pdf.Header{
		Title:     "Invoice " + *record.Number,
		Subtitle:  datetime.GetDate(record.SentAt.Time).Format(DateLayout),
		Issuer:    record.Provider.Name,
		CreatedAt: record.SentAt.Time,
	})
	document.AddBlocks(
		NewProviderBlock(*record.Provider),
		pdf.Block{Label: "Childcare for", Title: *record.ChildName, Lines: []string{FormatPeriod(record)}},
	)
	figure, caption := getHeadline(record)
	document.AddHighlight(figure.Label, figure.Value, caption)
	// How to pay comes before the lines, so that it is on the first page of a long invoice.
	if GetBalance(record) > 0 {
		addPaymentSection(document, record)
	}
	document.AddTable(lineColumns, listLineCells(record.Lines))

	var totals []pdf.Field
	for _, total := range listTotals(record) {
		totals = append(totals, pdf.Field(total))
	}
	document.AddTotals(totals...)
	if record.Calendar != nil && len(*record.Calendar) > 0 {
		document.AddCalendar("Day by day", listCalendarWeeks(*record.Calendar))
	}
	return document.Render()
}

// NewProviderBlock returns the childminder's name, address, contact details and registration number.
func NewProviderBlock(provider oapi.InvoiceProvider) pdf.Block {
	lines := []string{lineBreakReplacer.Replace(provider.Address), provider.Phone, provider.Email}
	if provider.RegNumber != "" {
		lines = append(lines, "Registration number "+provider.RegNumber)
	}
	return pdf.Block{Label: "From", Title: provider.OwnerName, Lines: lines}
}

func addPaymentSection(document *pdf.Document, record oapi.Invoice) {
	document.AddHeading("How to pay")
	var blocks []pdf.Block
	for _, detail := range listBankDetails(record) {
		blocks = append(blocks, pdf.Block{Label: detail.Label, Title: detail.Value})
	}
	if len(blocks) == 0 {
		document.AddParagraph(formatPaymentAdvice(record))
		return
	}
	document.AddBlocks(blocks...)
}

func listLineCells(lines []oapi.InvoiceLine) [][]pdf.Cell {
	rows := make([][]pdf.Cell, len(lines))
	for index, line := range lines {
		rows[index] = []pdf.Cell{
			{Text: line.Label},
			{Text: line.Detail},
			{Text: formatQuantity(line.QuantityHundredths, line.Unit == oapi.QuantityUnitHours)},
			{Text: money.FormatPence(line.UnitPence)},
			{Text: money.FormatPence(line.AmountPence), IsBold: true},
		}
	}
	return rows
}
