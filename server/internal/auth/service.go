// Package auth manages users, sessions, tokens and memberships.
package auth

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/datetime"
	"wellies/server/internal/emailaddress"
)

// Service signs users up, in and out.
type Service struct {
	db            *gorm.DB
	clock         datetime.Clock
	tokenSecret   []byte
	bcryptCost    int
	notifySetting func(settingID uuid.UUID)
}

// NewService returns a Service. It calls notifySetting to make that setting's live sockets authenticate again.
func NewService(cfg config.Config, db *gorm.DB, clock datetime.Clock, notifySetting func(settingID uuid.UUID)) *Service {
	return &Service{db: db, clock: clock, tokenSecret: []byte(cfg.TokenSecret), bcryptCost: cfg.BcryptCost, notifySetting: notifySetting}
}

// SignUp creates a user and returns a session without a membership.
func (s *Service) SignUp(ctx context.Context, credentials oapi.Credentials) (oapi.Session, error) {
	email, err := emailaddress.Normalize(credentials.Email)
	if err != nil {
		return oapi.Session{}, err
	}
	passwordHash, err := s.HashPassword("password", credentials.Password)
	if err != nil {
		return oapi.Session{}, err
	}
	user := User{ID: uuid.New(), Email: email, PasswordHash: passwordHash}
	err = s.db.WithContext(ctx).Create(&user).Error
	if database.ViolatesConstraint(err, "users_email_key") {
		return oapi.Session{}, apperror.NewFieldError(oapi.ErrorCodeEmailTaken, "email", "already has an account")
	}
	if err != nil {
		return oapi.Session{}, fmt.Errorf("insert user: %w", err)
	}
	return s.StartSession(ctx, user.ID)
}

// LogIn verifies credentials and returns a session for the most recently used membership.
func (s *Service) LogIn(ctx context.Context, credentials oapi.Credentials, clientIP string) (oapi.Session, error) {
	email, err := emailaddress.Normalize(credentials.Email)
	if err != nil {
		return oapi.Session{}, err
	}
	user, err := s.VerifyPassword(ctx, email, credentials.Password, clientIP)
	if err != nil {
		return oapi.Session{}, err
	}
	return s.StartSession(ctx, user.ID)
}

// StartSession signs in a user whose identity is already verified.
func (s *Service) StartSession(ctx context.Context, userID uuid.UUID) (oapi.Session, error) {
	caller := Caller{UserID: userID, SessionID: uuid.New()}
	err := s.db.WithContext(ctx).Exec("INSERT INTO sessions (id, user_id) VALUES (?, ?)", caller.SessionID, userID).Error
	if err != nil {
		return oapi.Session{}, fmt.Errorf("insert session: %w", err)
	}
	return s.Renew(ctx, caller, nil)
}

// Renew returns a new token in the caller's session; earlier ones stay valid, so a lost reply is harmless.
// A nil membershipID keeps the caller's membership, or else selects the most recently used one.
func (s *Service) Renew(ctx context.Context, caller Caller, membershipID *uuid.UUID) (oapi.Session, error) {
	if membershipID == nil && caller.Member != nil {
		membershipID = &caller.Member.MembershipID
	}
	return s.issueSession(ctx, caller, membershipID != nil, func(membership oapi.Membership) bool {
		return membershipID == nil || membership.ID == *membershipID
	})
}

// SwitchSetting returns a token for the caller's membership in a setting.
func (s *Service) SwitchSetting(ctx context.Context, caller Caller, settingID uuid.UUID) (oapi.Session, error) {
	return s.issueSession(ctx, caller, true, func(membership oapi.Membership) bool {
		return membership.SettingID == settingID
	})
}

func (s *Service) issueSession(
	ctx context.Context, caller Caller, requiresMembership bool, isSelected func(oapi.Membership) bool,
) (oapi.Session, error) {
	db := s.db.WithContext(ctx)
	user, err := GetUser(db, caller.UserID)
	if err != nil {
		return oapi.Session{}, err
	}
	session := oapi.Session{User: oapi.User{ID: user.ID, Email: user.Email}}
	if session.Memberships, err = ListMemberships(db, user.ID); err != nil {
		return oapi.Session{}, err
	}

	var membershipID uuid.UUID
	if index := slices.IndexFunc(session.Memberships, isSelected); index >= 0 {
		session.Membership = &session.Memberships[index]
		membershipID = session.Membership.ID
		if err := db.Exec("UPDATE memberships SET last_used_at = now() WHERE id = ?", membershipID).Error; err != nil {
			return oapi.Session{}, fmt.Errorf("mark membership %s as used: %w", membershipID, err)
		}
	} else if requiresMembership {
		return oapi.Session{}, apperror.New(oapi.ErrorCodeNotFound, "user %s has no such membership", user.ID)
	}
	session.Token, err = s.signToken(caller.SessionID, membershipID)
	return session, err
}
