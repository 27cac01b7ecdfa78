package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
	"wellies/server/internal/emailaddress"
	"wellies/server/internal/mail"
)

const resetCodeLifetime = 30 * time.Minute

// RequestPasswordReset mails a code that replaces any earlier one. It succeeds for an unknown address too.
func (s *Service) RequestPasswordReset(ctx context.Context, request oapi.PasswordResetRequest, clientIP string) error {
	email, err := emailaddress.Normalize(request.Email)
	if err != nil {
		return err
	}
	if err := s.Auth.CountAttempt(ctx, auth.AttemptKey{Purpose: "resetRequest", Account: email, ClientIP: clientIP}); err != nil {
		return err
	}
	user, isFound, err := auth.FindUserByEmail(s.Store.GetDB(ctx), email)
	if err != nil || !isFound {
		return err
	}

	code := auth.GenerateCode()
	return s.Mailer.QueueForUser(ctx, user.ID, newResetMessage(email, code), func(db *gorm.DB) error {
		return db.Exec(`
			INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES (?, ?, ?)
			ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
			user.ID, auth.HashCode(code), s.Store.GetTime(ctx).Add(resetCodeLifetime)).Error
	})
}

// ResetPassword redeems a reset code, revokes every session of its user and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, request oapi.ResetPasswordRequest, clientIP string) (oapi.Session, error) {
	email, err := emailaddress.Normalize(request.Email)
	if err != nil {
		return oapi.Session{}, err
	}
	var userID uuid.UUID
	err = s.Auth.LimitAttempts(ctx, auth.AttemptKey{Purpose: "resetCode", Account: email, ClientIP: clientIP}, func() error {
		passwordHash, err := s.Auth.HashPassword("password", request.Password)
		if err != nil {
			return err
		}
		return s.Store.GetDB(ctx).Transaction(func(db *gorm.DB) (err error) {
			if userID, err = redeemResetCode(db, email, request.Code, s.Store.GetTime(ctx)); err != nil {
				return err
			}
			return auth.ReplacePassword(db, userID, passwordHash, uuid.Nil)
		})
	})
	if err != nil {
		return oapi.Session{}, err
	}
	if err := s.Auth.AnnounceRevocation(ctx, userID); err != nil {
		return oapi.Session{}, err
	}
	return s.Auth.StartSession(ctx, userID)
}

// ChangePassword sets a new password, cancels any reset code and revokes the user's other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Caller, request oapi.ChangePasswordRequest, clientIP string) error {
	if err := s.confirmPassword(ctx, caller.UserID, request.CurrentPassword, clientIP); err != nil {
		return err
	}
	passwordHash, err := s.Auth.HashPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	err = s.Store.GetDB(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec("DELETE FROM password_resets WHERE user_id = ?", caller.UserID).Error; err != nil {
			return fmt.Errorf("cancel reset code: %w", err)
		}
		return auth.ReplacePassword(db, caller.UserID, passwordHash, caller.SessionID)
	})
	if err != nil {
		return err
	}
	return s.Auth.AnnounceRevocation(ctx, caller.UserID)
}

func redeemResetCode(db *gorm.DB, email, code string, now time.Time) (uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Raw(`
		DELETE FROM password_resets USING users
		WHERE users.id = user_id AND email = ? AND code_hash = ? AND expires_at > ? RETURNING user_id`,
		email, auth.HashCode(code), now).Scan(&userIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("redeem reset code: %w", err)
	}
	if len(userIDs) == 0 {
		return uuid.Nil, apperror.NewFieldError(oapi.ErrorCodeInvalidCode, "code", "is incorrect, used or expired")
	}
	return userIDs[0], nil
}

func newResetMessage(email, code string) mail.Message {
	return mail.Message{
		To:         email,
		Subject:    "Reset your Wellies password",
		Heading:    "Choose a new password",
		Paragraphs: []string{"Enter this code in the Wellies app, then choose your new password."},
		Highlight: &mail.Highlight{
			Label:   "Your code",
			Value:   code,
			Caption: fmt.Sprintf("It works once, for the next %.0f minutes.", resetCodeLifetime.Minutes()),
		},
		ClosingParagraphs: []string{"If you didn’t ask for this, you can ignore this email. Your password hasn’t changed."},
	}
}
