package invitation

import (
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/mail"
)

// MailTopic is the topic of the mails that carry a code.
const MailTopic = "invitation"

// RecordDeliveryFailure sets InviteFailedAt, unless the mail's code has since been replaced, cancelled or redeemed.
func RecordDeliveryFailure(tx *entity.Tx, failure mail.Failure) error {
	var found invitation
	query := tx.DB.Where("setting_id = ? AND mail_reference_id = ?", tx.SettingID, failure.ReferenceID).Find(&found)
	if query.Error != nil || query.RowsAffected == 0 {
		return query.Error
	}
	record, err := guardian.Table.Get(tx.DB, tx.SettingID, found.GuardianID)
	if err != nil || record.UserID != nil {
		return err
	}
	record.InviteFailedAt = new(datetime.NewTimestamp(tx.Now))
	return guardian.Table.Update(tx, record)
}

// newInvitationMail names no child, because the address may be mistyped.
func newInvitationMail(details oapi.Setting, recipient oapi.Guardian, code string, referenceID uuid.UUID) mail.Message {
	return mail.Message{
		To:         recipient.Email,
		ToName:     recipient.Name,
		SenderName: details.Name,
		Subject:    fmt.Sprintf("Join %s on Wellies", details.Name),
		Heading:    fmt.Sprintf("%s has invited you to Wellies", details.OwnerName),
		Paragraphs: []string{
			fmt.Sprintf("%s uses Wellies to keep you in touch: drop-offs and pick-ups, photos, messages and invoices.", details.Name),
			"Install the Wellies app on your phone. Open it, tap “I’m a parent or carer” and enter this code.",
		},
		Highlight: &mail.Highlight{
			Label:   "Your invitation code",
			Value:   code,
			Caption: fmt.Sprintf("It works once, for %d days. Please don’t share it.", codeLifetimeDays),
		},
		ClosingParagraphs: []string{"If you weren’t expecting this, you can ignore it."},
		Topic:             MailTopic,
		ReferenceID:       referenceID,
	}
}
