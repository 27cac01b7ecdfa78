// Package account resets and changes passwords, and deletes accounts.
package account

import (
	"context"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"wellies/server/internal/auth"
	"wellies/server/internal/entity"
	"wellies/server/internal/job"
	"wellies/server/internal/mail"
)

// Service implements the account routes.
type Service struct {
	Store  *entity.Store
	Auth   *auth.Service
	Mailer *mail.Mailer
	Jobs   *job.Runner
	Bucket *blob.Bucket
}

// confirmPassword returns invalid_credentials unless password belongs to the user.
func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, password, clientIP string) error {
	user, err := auth.GetUser(s.Store.GetDB(ctx), userID)
	if err != nil {
		return err
	}
	_, err = s.Auth.VerifyPassword(ctx, user.Email, password, clientIP)
	return err
}
