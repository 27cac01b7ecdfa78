package invoice

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/mail"
	"wellies/server/internal/pdf"
)

const mailTopic = "invoice"

// NewMessage returns the mail of a sent invoice for one recipient, with its PDF attached. If its delivery
// fails, the invoice gets the event deliveryFailed.
func NewMessage(tx *entity.Tx, record oapi.Invoice, recipient oapi.Guardian) (mail.Message, error) {
	file, err := RenderPDF(record)
	if err != nil {
		return mail.Message{}, err
	}
	provider := record.Provider
	figure, caption := getHeadline(record)
	message := mail.Message{
		To:         recipient.Email,
		ToName:     recipient.Name,
		SenderName: provider.Name,
		ReplyTo:    provider.Email,
		Subject:    fmt.Sprintf("Invoice %s for %s", *record.Number, *record.ChildName),
		Heading:    "Invoice " + *record.Number,
		Paragraphs: []string{
			fmt.Sprintf("Hello %s,", recipient.Name),
			fmt.Sprintf("Here is the invoice for %s’s childcare, %s. The attached PDF shows every line.", *record.ChildName, FormatPeriod(record)),
		},
		Highlight:   &mail.Highlight{Label: figure.Label, Value: figure.Value, Caption: caption},
		Sections:    []mail.Section{newSection("Summary", listTotals(record))},
		Attachments: []mail.Attachment{{Filename: *record.Number + ".pdf", ContentType: pdf.ContentType, Content: file}},
		Topic:       mailTopic,
		ReferenceID: record.ID,
	}
	if GetBalance(record) > 0 {
		if err := addPaymentDetails(tx, &message, record, recipient); err != nil {
			return mail.Message{}, err
		}
	}
	message.ClosingParagraphs = append(message.ClosingParagraphs,
		"If you have a question, just reply to this email.", "Thank you,\n"+provider.OwnerName)
	return message, nil
}

// addPaymentDetails adds the recipient's own payment reference, which the shared PDF must not carry.
func addPaymentDetails(tx *entity.Tx, message *mail.Message, record oapi.Invoice, recipient oapi.Guardian) error {
	links, err := guardian.LinkTable.List(tx.DB, tx.SettingID,
		"child_id = ? AND guardian_id = ? AND payment_reference <> ''", record.ChildID, recipient.ID)
	if err != nil {
		return err
	}
	details := listBankDetails(record)
	if len(details) == 0 {
		message.ClosingParagraphs = append(message.ClosingParagraphs, formatPaymentAdvice(record))
	}
	for _, link := range links {
		details = append(details, field{"Your Tax-Free Childcare reference", link.PaymentReference})
	}
	if len(details) > 0 {
		message.Sections = append(message.Sections, newSection("How to pay", details))
	}
	return nil
}

func newSection(title string, fields []field) mail.Section {
	section := mail.Section{Title: title}
	for _, entry := range fields {
		section.Rows = append(section.Rows, mail.Row(entry))
	}
	return section
}
