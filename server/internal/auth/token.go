package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

const (
	tokenLifetime = 7 * 24 * time.Hour
	// renewalPeriod is how long after its expiry a token can be renewed. It outlasts a year of parental leave.
	renewalPeriod = 400 * 24 * time.Hour
)

const selectCallerSQL = `
	SELECT sessions.user_id, memberships.setting_id, coalesce(memberships.role, ''), memberships.guardian_id,
		coalesce(memberships.display_name, ''), coalesce(memberships.access_version, 0),
		coalesce(settings.revision, 0), database_state.epoch
	FROM sessions
	CROSS JOIN database_state
	LEFT JOIN memberships ON memberships.id = ? AND memberships.user_id = sessions.user_id
	LEFT JOIN settings ON settings.id = memberships.setting_id
	WHERE sessions.id = ?`

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID    uuid.UUID `json:"sid"`
	MembershipID uuid.UUID `json:"mid,omitzero"`
}

// signToken uses the system time, because expiry is a security rule that no Clock may move.
func (s *Service) signToken(sessionID, membershipID uuid.UUID) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(time.Now().Add(tokenLifetime))},
		SessionID:        sessionID,
		MembershipID:     membershipID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenSecret)
}

// Authenticate verifies token and checks in one query that its session and membership still exist.
// acceptsExpired extends the token's validity by renewalPeriod.
func (s *Service) Authenticate(ctx context.Context, token string, acceptsExpired bool) (Caller, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	// The parser verifies the signature before the claims, so an expired token is an authentic one.
	isExpired := errors.Is(err, jwt.ErrTokenExpired)
	if err != nil && !isExpired {
		return Caller{}, apperror.New(oapi.ErrorCodeUnauthenticated, "bearer token is missing or invalid")
	}
	if isExpired && time.Since(claims.ExpiresAt.Time) > renewalPeriod {
		return Caller{}, s.getRevocationError(ctx, claims.MembershipID)
	}
	if isExpired && !acceptsExpired {
		return Caller{}, apperror.New(oapi.ErrorCodeTokenExpired, "bearer token has expired; call /auth/renew")
	}
	return s.loadCaller(ctx, claims)
}

func (s *Service) loadCaller(ctx context.Context, claims tokenClaims) (Caller, error) {
	member := Member{MembershipID: claims.MembershipID}
	err := s.db.WithContext(ctx).Raw(selectCallerSQL, claims.MembershipID, claims.SessionID).Row().Scan(
		&member.UserID, &member.SettingID, &member.Role, &member.GuardianID,
		&member.DisplayName, &member.AccessVersion, &member.SettingRevision, &member.DatabaseEpoch)

	caller := Caller{UserID: member.UserID, SessionID: claims.SessionID}
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Caller{}, s.getRevocationError(ctx, claims.MembershipID)
	case err != nil:
		return Caller{}, fmt.Errorf("load session %s: %w", claims.SessionID, err)
	case claims.MembershipID == uuid.Nil:
		return caller, nil
	case member.SettingID == uuid.Nil:
		return Caller{}, s.getRevocationError(ctx, claims.MembershipID)
	default:
		caller.Member = &member
		return caller, nil
	}
}

func (s *Service) getRevocationError(ctx context.Context, membershipID uuid.UUID) error {
	var revokedCount int64
	err := s.db.WithContext(ctx).Table("revoked_memberships").Where("id = ?", membershipID).Count(&revokedCount).Error
	if err != nil {
		return fmt.Errorf("check revocation of membership %s: %w", membershipID, err)
	}
	if revokedCount > 0 {
		return apperror.New(oapi.ErrorCodeMembershipRevoked, "membership %s was revoked", membershipID)
	}
	return apperror.New(oapi.ErrorCodeUnauthenticated, "bearer token was revoked or is too old to renew")
}
