package invoice

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
)

// MessageBuilder returns the mail about record for one recipient.
type MessageBuilder func(tx *entity.Tx, record oapi.Invoice, recipient oapi.Guardian) (mail.Message, error)

// QueueMails queues one mail for each recipient, and stores record with an event of kind.
func QueueMails(
	tx *entity.Tx, mailer *mail.Mailer, record oapi.Invoice, recipients []oapi.Guardian,
	kind oapi.InvoiceEventKind, buildMessage MessageBuilder,
) error {
	var names []string
	for _, recipient := range recipients {
		message, err := buildMessage(tx, record, recipient)
		if err != nil {
			return err
		}
		if err := mailer.Queue(tx, message); err != nil {
			return err
		}
		names = append(names, recipient.Name)
	}
	appendEvent(tx, &record, kind, names)
	return Table.Update(tx, record)
}

func recordDeliveryFailure(tx *entity.Tx, failure mail.Failure) error {
	record, err := Table.Get(tx.DB, tx.SettingID, failure.ReferenceID)
	if err != nil {
		return err
	}
	appendEvent(tx, &record, oapi.InvoiceEventKindDeliveryFailed, []string{failure.RecipientName})
	return Table.Update(tx, record)
}
