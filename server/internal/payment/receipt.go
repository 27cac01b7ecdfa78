package payment

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
	"wellies/server/internal/money"
	"wellies/server/internal/pdf"
	"wellies/server/internal/setting"
)

var methodLabels = map[oapi.PaymentMethod]string{
	oapi.PaymentMethodCard:             "Card",
	oapi.PaymentMethodCash:             "Cash",
	oapi.PaymentMethodTransfer:         "Bank transfer",
	oapi.PaymentMethodTaxFreeChildcare: "Tax-Free Childcare",
	oapi.PaymentMethodVoucher:          "Childcare voucher",
}

// RenderReceipt returns the PDF receipt of a payment that actor may see. A reversed payment has none.
// It omits the payment's reference, which may belong to another guardian.
func RenderReceipt(ctx context.Context, store *entity.Store, actor changelog.Actor, paymentID uuid.UUID) ([]byte, error) {
	db := store.GetDB(ctx)
	record, err := Table.GetVisible(db, actor, paymentID)
	if err != nil {
		return nil, err
	}
	if record.ReversedAt != nil {
		return nil, apperror.New(oapi.ErrorCodeNotFound, "payment %s was reversed", paymentID)
	}
	billed, err := invoice.Table.Get(db, actor.SettingID, record.InvoiceID)
	if err != nil {
		return nil, err
	}
	details, err := setting.Get(db, actor.SettingID)
	if err != nil {
		return nil, err
	}

	// A Universal Credit claim needs these three, which the childminder may have entered after sending the invoice.
	provider := *billed.Provider
	provider.Address = cmp.Or(provider.Address, details.Address)
	provider.Phone = cmp.Or(provider.Phone, details.Phone)
	provider.RegNumber = cmp.Or(provider.RegNumber, details.RegNumber)

	paidOn := record.Date.Format(invoice.DateLayout)
	document := pdf.NewDocument(pdf.Header{
		Title:     "Receipt " + formatReceiptNumber(billed, record),
		Subtitle:  paidOn,
		Issuer:    provider.Name,
		CreatedAt: store.GetTime(ctx),
	})
	document.AddBlocks(
		invoice.NewProviderBlock(provider),
		pdf.Block{Label: "Childcare for", Title: *billed.ChildName, Lines: []string{invoice.FormatPeriod(billed)}},
	)
	document.AddHighlight("Paid for childcare", money.FormatPence(getAppliedPence(record)), "Received on "+paidOn+". Thank you.")
	document.AddFields(listReceiptFields(billed, record)...)
	return document.Render()
}

// formatReceiptNumber returns "INV-0044/2" for the invoice's second payment.
func formatReceiptNumber(billed oapi.Invoice, record oapi.Payment) string {
	return fmt.Sprintf("%s/%d", *billed.Number, *record.Sequence)
}

func listReceiptFields(billed oapi.Invoice, record oapi.Payment) []pdf.Field {
	fields := []pdf.Field{
		{Label: "Type of childcare", Value: "Childminder"},
		{Label: "Dates of childcare", Value: invoice.FormatPeriod(billed)},
		{Label: "Invoice", Value: *billed.Number},
		{Label: "Invoice total", Value: money.FormatPence(billed.TotalPence)},
		{Label: "Date paid", Value: record.Date.Format(invoice.DateLayout)},
		{Label: "Paid by", Value: methodLabels[record.Method]},
		{Label: "Amount received", Value: money.FormatPence(record.AmountPence)},
	}
	refund := money.FormatPence(*record.RefundDuePence)
	switch {
	case record.RefundedOn != nil:
		return append(fields, pdf.Field{Label: "Refunded", Value: refund + " on " + record.RefundedOn.Format(invoice.DateLayout)})
	case *record.RefundDuePence > 0:
		return append(fields, pdf.Field{Label: "To be refunded", Value: refund})
	default:
		return fields
	}
}
