package medicine

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
	"wellies/server/internal/signoff"
)

var flagWarnings = map[oapi.DoseFlag]string{
	oapi.DoseFlagPermissionWithdrawn: "This dose was given after permission had been withdrawn. Please speak to your childminder.",
	oapi.DoseFlagPermissionMissing:   "We have no signed permission that covers this dose. Please speak to your childminder.",
}

func newRequestMail(childName string, record oapi.MedicinePermission) mail.Message {
	heading := "Permission needed to give " + childName + " medicine"
	return mail.Message{
		Subject: heading,
		Heading: heading,
		Sections: signoff.NewMailSections("Details",
			mail.Row{Label: "Medicine", Value: record.MedicineName},
			mail.Row{Label: "Dose", Value: record.Dose},
			mail.Row{Label: "What it’s for", Value: record.Reason},
		),
		ClosingParagraphs: []string{"It can’t be given until you agree. Answer in the Wellies app, or sign on your childminder’s tablet."},
	}
}

func newDoseMail(childName string, record oapi.MedicineDose) mail.Message {
	heading := childName + " was given medicine"
	message := mail.Message{
		Subject: heading,
		Heading: heading,
		Sections: signoff.NewMailSections("Details",
			mail.Row{Label: "Medicine", Value: record.MedicineName},
			mail.Row{Label: "Dose", Value: record.Dose},
			mail.Row{Label: "When", Value: signoff.FormatTime(record.GivenAt)},
			mail.Row{Label: "Note", Value: record.Note},
		),
		ClosingParagraphs: []string{"Please confirm that you have read this in the Wellies app, or sign for it at pick-up."},
	}
	if record.Flag != nil {
		message.Paragraphs = append(message.Paragraphs, flagWarnings[*record.Flag])
	}
	if record.IsEarly {
		message.Paragraphs = append(message.Paragraphs, "This dose was given sooner after another one than the permission allows.")
	}
	return message
}

// mailWithdrawal tells the childminder, whose device may be offline when the next dose is due.
func mailWithdrawal(tx *entity.Tx, mailer *mail.Mailer, record oapi.MedicinePermission) error {
	subject, err := child.Table.Get(tx.DB, tx.SettingID, record.ChildID)
	if err != nil {
		return err
	}
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return err
	}
	owner, err := auth.GetUser(tx.DB, *details.OwnerUserID)
	if err != nil {
		return err
	}
	heading := fmt.Sprintf("Please don’t give %s %s", subject.FirstName, record.MedicineName)
	return mailer.Queue(tx, mail.Message{
		To: owner.Email, Subject: heading, Heading: heading,
		Paragraphs: []string{fmt.Sprintf("%s said no to this medicine on %s.", tx.Actor.DisplayName, signoff.FormatTime(*record.WithdrawnAt))},
	})
}
