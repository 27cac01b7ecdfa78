package signoff

import (
	"slices"

	"github.com/google/uuid"

	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
)

// MailFamily queues the result of buildMessage for every guardian of the child, including those without an account.
func MailFamily(tx *entity.Tx, mailer *mail.Mailer, childID uuid.UUID, buildMessage func(childName string) mail.Message) error {
	subject, err := child.Table.GetReference(tx, childID)
	if err != nil {
		return err
	}
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return err
	}
	family, err := guardian.ListFamily(tx.DB, tx.SettingID, childID)
	if err != nil {
		return err
	}
	message := buildMessage(subject.FirstName)
	message.SenderName = details.Name
	for _, recipient := range family {
		message.To, message.ToName = recipient.Email, recipient.Name
		if err := mailer.Queue(tx, message); err != nil {
			return err
		}
	}
	return nil
}

// NewMailSections returns one section with the rows that have a value.
func NewMailSections(title string, rows ...mail.Row) []mail.Section {
	return []mail.Section{{Title: title, Rows: slices.DeleteFunc(rows, func(row mail.Row) bool { return row.Value == "" })}}
}

// FormatTime returns London time in the form "Tue 12 Jan at 10:15".
func FormatTime(timestamp datetime.Timestamp) string {
	return timestamp.In(datetime.London).Format("Mon 2 Jan at 15:04")
}
