// Package invitation gives guardians access with single-use codes, and revokes that access.
package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
)

const (
	codeLifetimeDays = 7
	codeLifetime     = codeLifetimeDays * 24 * time.Hour
)

const upsertInvitationSQL = `
	INSERT INTO invitations (setting_id, guardian_id, code_hash, mail_reference_id) VALUES (?, ?, ?, ?)
	ON CONFLICT (setting_id, guardian_id) DO UPDATE SET code_hash = excluded.code_hash, mail_reference_id = excluded.mail_reference_id`

// Listener cancels a code when its guardian loses access, or is given another address before joining.
var Listener = entity.OnChange(guardian.Table, cancelStaleCode)

// Service issues, redeems and revokes invitations.
type Service struct {
	Store  *entity.Store
	Auth   *auth.Service
	Mailer *mail.Mailer
}

type invitation struct {
	SettingID  uuid.UUID
	GuardianID uuid.UUID
}

// Invite mails a new code to a guardian who has not joined, which cancels any earlier code.
func (s *Service) Invite(ctx context.Context, actor changelog.Actor, guardianID uuid.UUID) (oapi.ChangedRecords, error) {
	// The limit keeps repeated requests from flooding one recipient.
	key := auth.AttemptKey{Purpose: "invite", Account: actor.SettingID.String() + "/" + guardianID.String()}
	if err := s.Auth.CountAttempt(ctx, key); err != nil {
		return oapi.ChangedRecords{}, err
	}
	return s.Store.WriteAndListChanges(ctx, actor, func(tx *entity.Tx) error {
		record, err := guardian.Table.Get(tx.DB, tx.SettingID, guardianID)
		if err != nil {
			return err
		}
		if record.UserID != nil {
			return apperror.New(oapi.ErrorCodeAlreadyMember, "guardian %s has already joined", guardianID)
		}
		return s.issueCode(tx, record)
	})
}

func (s *Service) issueCode(tx *entity.Tx, record oapi.Guardian) error {
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return err
	}
	code, mailReferenceID := auth.GenerateCode(), uuid.New()
	if err := tx.DB.Exec(upsertInvitationSQL, tx.SettingID, record.ID, auth.HashCode(code), mailReferenceID).Error; err != nil {
		return fmt.Errorf("store invitation of guardian %s: %w", record.ID, err)
	}
	record.InviteStatus = new(oapi.InviteStatusInvited)
	record.InviteExpiresAt = new(datetime.NewTimestamp(tx.Now.Add(codeLifetime)))
	record.InviteFailedAt = nil
	if err := guardian.Table.Update(tx, record); err != nil {
		return err
	}
	return s.Mailer.Queue(tx, newInvitationMail(details, record, code, mailReferenceID))
}

// Revoke cancels a guardian's code and membership. Repeating it changes nothing.
func (s *Service) Revoke(ctx context.Context, actor changelog.Actor, guardianID uuid.UUID) (oapi.ChangedRecords, error) {
	return s.Store.WriteAndListChanges(ctx, actor, func(tx *entity.Tx) error {
		record, err := guardian.Table.Get(tx.DB, tx.SettingID, guardianID)
		if err != nil {
			return err
		}
		return guardian.Table.Update(tx, guardian.DetachUser(record))
	})
}

// Accept redeems code for the caller's account, and returns a session for the new membership.
func (s *Service) Accept(ctx context.Context, caller auth.Caller, code, clientIP string) (oapi.Session, error) {
	var found invitation
	key := auth.AttemptKey{Purpose: "acceptInvite", Account: caller.UserID.String(), ClientIP: clientIP}
	err := s.Auth.LimitAttempts(ctx, key, func() (err error) {
		if found, err = getInvitation(s.Store.GetDB(ctx), code); err != nil {
			return err
		}
		return s.Store.Write(ctx, changelog.NewSystemActor(found.SettingID), func(tx *entity.Tx) error {
			return redeemCode(tx, code, caller.UserID)
		})
	})
	if err != nil {
		return oapi.Session{}, err
	}
	return s.Auth.SwitchSetting(ctx, caller, found.SettingID)
}

func redeemCode(tx *entity.Tx, code string, userID uuid.UUID) error {
	// The code may have been cancelled while this transaction waited for the setting's lock.
	found, err := getInvitation(tx.DB, code)
	if err != nil {
		return err
	}
	record, err := guardian.Table.Get(tx.DB, tx.SettingID, found.GuardianID)
	switch {
	case err != nil:
		return err
	case record.UserID != nil && *record.UserID == userID:
		return nil
	case record.UserID != nil || !tx.Now.Before(record.InviteExpiresAt.Time):
		return newInvalidCodeError()
	}
	record.UserID, record.InviteStatus = &userID, new(oapi.InviteStatusJoined)
	record.InviteExpiresAt, record.InviteFailedAt = nil, nil
	return guardian.Table.Update(tx, record)
}

func getInvitation(db *gorm.DB, code string) (invitation, error) {
	var found invitation
	query := db.Where("code_hash = ?", auth.HashCode(code)).Find(&found)
	if query.Error != nil {
		return found, fmt.Errorf("load invitation: %w", query.Error)
	}
	if query.RowsAffected == 0 {
		return found, newInvalidCodeError()
	}
	return found, nil
}

// newInvalidCodeError gives every cause the same reply, so that it reveals nothing about a code.
func newInvalidCodeError() error {
	return apperror.NewFieldError(oapi.ErrorCodeInvalidCode, "code", "is unknown, expired or already used")
}

func cancelStaleCode(tx *entity.Tx, before, after *oapi.Guardian) error {
	switch {
	case before == nil || after == nil:
		return nil
	case *after.InviteStatus == oapi.InviteStatusInvited && after.Email != before.Email:
		// The code went to the earlier address, which may be a stranger's.
		return guardian.Table.Update(tx, guardian.DetachUser(*after))
	case *after.InviteStatus == oapi.InviteStatusNone && *before.InviteStatus != oapi.InviteStatusNone:
		return tx.DB.Where("setting_id = ? AND guardian_id = ?", tx.SettingID, after.ID).Delete(&invitation{}).Error
	default:
		return nil
	}
}
