package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/job"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
)

const reminderDelay = 15 * time.Minute

const (
	insertRemindersSQL = `
		INSERT INTO unread_reminders (setting_id, user_id, child_id, sequence, due_at)
		SELECT setting_id, user_id, @child, @sequence, @dueAt FROM memberships
		WHERE setting_id = @setting AND user_id <> @sender AND (role = 'childminder' OR guardian_id IN (
			SELECT guardian_id FROM guardian_links WHERE setting_id = @setting AND child_id = @child))`
	// takeRemindersSQL also takes the reminders that are not due yet, because one mail covers them all.
	takeRemindersSQL = `
		DELETE FROM unread_reminders WHERE setting_id = @setting AND user_id IN (
			SELECT user_id FROM unread_reminders WHERE setting_id = @setting AND due_at <= @now)
		RETURNING user_id`
	deleteUnlinkedRemindersSQL = `
		DELETE FROM unread_reminders WHERE setting_id = @setting AND child_id = @child AND user_id IN (
			SELECT user_id FROM memberships WHERE setting_id = @setting AND guardian_id = @guardian)`
)

// UnlinkListener cancels a guardian's reminders for a child that they no longer belong to.
var UnlinkListener = entity.OnPreDelete(guardian.LinkTable, func(tx *entity.Tx, link oapi.GuardianLink) error {
	return tx.DB.Exec(deleteUnlinkedRemindersSQL,
		map[string]any{"setting": tx.SettingID, "child": link.ChildID, "guardian": link.GuardianID}).Error
})

// Reminder mails users whose messages are still unread after 15 minutes.
type Reminder struct {
	Store  *entity.Store
	Mailer *mail.Mailer
}

// SendDueMails is a periodic job.
func (r Reminder) SendDueMails(ctx context.Context) error {
	var settingIDs []uuid.UUID
	err := r.Store.GetDB(ctx).Table("unread_reminders").Where("due_at <= ?", r.Store.GetTime(ctx)).
		Distinct().Pluck("setting_id", &settingIDs).Error
	if err != nil {
		return fmt.Errorf("list settings with due reminders: %w", err)
	}
	return job.RunForEach(settingIDs, func(settingID uuid.UUID) error {
		return r.Store.Write(ctx, changelog.NewSystemActor(settingID), r.queueMails)
	})
}

func (r Reminder) queueMails(tx *entity.Tx) error {
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	if err := tx.DB.Raw(takeRemindersSQL, map[string]any{"setting": tx.SettingID, "now": tx.Now}).Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("take reminders of setting %s: %w", tx.SettingID, err)
	}
	unreadCounts := map[uuid.UUID]int{}
	for _, userID := range userIDs {
		unreadCounts[userID]++
	}
	for userID, unreadCount := range unreadCounts {
		user, err := auth.GetUser(tx.DB, userID)
		if err != nil {
			return err
		}
		if err := r.Mailer.Queue(tx, newReminderMail(details.Name, user.Email, unreadCount)); err != nil {
			return err
		}
	}
	return nil
}

// newReminderMail holds neither the text of a message nor the name of a child.
func newReminderMail(settingName, recipient string, unreadCount int) mail.Message {
	heading := "You have a new message"
	if unreadCount > 1 {
		heading = fmt.Sprintf("You have %d new messages", unreadCount)
	}
	return mail.Message{
		To:                recipient,
		Subject:           fmt.Sprintf("%s at %s", heading, settingName),
		Heading:           heading,
		Paragraphs:        []string{fmt.Sprintf("Open the Wellies app and tap Messages to catch up with %s.", settingName)},
		ClosingParagraphs: []string{"To keep them private, we never put messages in emails. Please reply in the app."},
	}
}

func scheduleReminders(tx *entity.Tx, before, after *oapi.Message) error {
	if before != nil {
		return nil
	}
	return tx.DB.Exec(insertRemindersSQL, map[string]any{
		"setting": tx.SettingID, "child": after.ChildID, "sender": after.SenderUserID,
		"sequence": *after.Sequence, "dueAt": tx.Now.Add(reminderDelay),
	}).Error
}

func cancelReminders(tx *entity.Tx, _, after *oapi.ReadMark) error {
	if after == nil {
		return nil
	}
	return tx.DB.Exec("DELETE FROM unread_reminders WHERE setting_id = ? AND user_id = ? AND child_id = ? AND sequence <= ?",
		tx.SettingID, after.UserID, after.ChildID, after.Sequence).Error
}
