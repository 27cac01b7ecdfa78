package accident

import (
	"slices"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/mail"
	"wellies/server/internal/signoff"
)

// newMail holds the whole account, because it is all that a guardian without the app receives before pick-up.
func newMail(childName string, record oapi.Accident) mail.Message {
	heading := "An accident record for " + childName
	if record.Kind == oapi.AccidentKindExistingInjury {
		heading = "A record of an injury that " + childName + " arrived with"
	}
	return mail.Message{
		Subject:    heading,
		Heading:    heading,
		Paragraphs: []string{record.Description},
		Sections: signoff.NewMailSections("Details",
			mail.Row{Label: "When", Value: signoff.FormatTime(record.OccurredAt)},
			mail.Row{Label: "Where", Value: record.Location},
			mail.Row{Label: "Injury", Value: record.Injury},
			mail.Row{Label: "First aid", Value: record.FirstAid},
		),
		ClosingParagraphs: []string{"Please confirm that you have read this in the Wellies app, or sign for it at pick-up."},
	}
}

func newEditMail(childName string, record oapi.Accident) mail.Message {
	message := newMail(childName, record)
	message.Subject = "Updated: " + message.Subject
	message.Paragraphs = slices.Insert(message.Paragraphs, 0, "This record has been changed. These details replace the ones we sent earlier.")
	return message
}
