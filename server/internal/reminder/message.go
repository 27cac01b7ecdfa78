package reminder

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
	"wellies/server/internal/mail"
)

// newMessage rewords the invoice's own mail, and keeps its balance, payment details and PDF.
func newMessage(tx *entity.Tx, record oapi.Invoice, recipient oapi.Guardian, isFirstReminder bool) (mail.Message, error) {
	message, err := invoice.NewMessage(tx, record, recipient)
	if err != nil {
		return mail.Message{}, err
	}
	request := fmt.Sprintf("Just a note that invoice %s for %s’s childcare is now past its due date.", *record.Number, *record.ChildName)
	message.Heading = "A friendly reminder"
	message.Subject = fmt.Sprintf("Reminder: invoice %s for %s", *record.Number, *record.ChildName)
	if !isFirstReminder {
		request = fmt.Sprintf("Invoice %s for %s’s childcare is still waiting to be paid. "+
			"If paying is difficult at the moment, please get in touch.", *record.Number, *record.ChildName)
		message.Heading = "A second reminder"
		message.Subject = fmt.Sprintf("Second reminder: invoice %s for %s", *record.Number, *record.ChildName)
	}
	message.Paragraphs = []string{
		fmt.Sprintf("Hello %s,", recipient.Name),
		request,
		"If you have paid in the last few days, thank you, and please ignore this email.",
	}
	message.Highlight.Caption = "Was due on " + record.DueDate.Format(invoice.DueDateLayout)
	return message, nil
}
