package auth

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

// maxPasswordBytes is the length after which bcrypt ignores its input.
const maxPasswordBytes = 72

// HashPassword returns the bcrypt hash of password, or invalid_request for field if it is too long.
func (s *Service) HashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("must be at most %d bytes", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword returns the user with a normalized email address, or invalid_credentials. It is throttled.
func (s *Service) VerifyPassword(ctx context.Context, email, password, clientIP string) (User, error) {
	var user User
	err := s.LimitAttempts(ctx, AttemptKey{Purpose: "password", Account: email, ClientIP: clientIP}, func() error {
		var isFound bool
		var err error
		if user, isFound, err = FindUserByEmail(s.db.WithContext(ctx), email); err != nil {
			return err
		}
		if !isFound {
			// Hashing takes as long as comparing, so the response time does not reveal the account.
			_, _ = s.HashPassword("password", password)
		}
		if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) != nil {
			return apperror.New(oapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
		}
		return nil
	})
	return user, err
}
