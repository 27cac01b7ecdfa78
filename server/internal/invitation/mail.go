package invitation

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/mail"
)

// newInvitationMail names no child, because the address may be mistyped.
func newInvitationMail(details oapi.Setting, recipient oapi.Guardian, code string) mail.Message {
	return mail.Message{
		To:         recipient.Email,
		ToName:     recipient.Name,
		SenderName: details.Name,
		Subject:    fmt.Sprintf("Join %s on Wellies", details.Name),
		Heading:    fmt.Sprintf("%s has invited you to Wellies", details.OwnerName),
		Paragraphs: []string{
			fmt.Sprintf("%s uses Wellies to keep you in touch: drop-offs and pick-ups, photos, messages and invoices.", details.Name),
			"Open the Wellies app, tap “I’m a parent or carer” and enter this code.",
		},
		Highlight: &mail.Highlight{
			Label:   "Your invitation code",
			Value:   code,
			Caption: fmt.Sprintf("It works once, for %d days. Please don’t share it.", codeLifetimeDays),
		},
		ClosingParagraphs: []string{"If you weren’t expecting this, you can ignore it."},
	}
}
