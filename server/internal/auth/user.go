package auth

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/apperror"
)

// User is a row of the users table.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
}

// GetUser returns the user with id, or not_found.
func GetUser(db *gorm.DB, id uuid.UUID) (User, error) {
	var user User
	query := db.Where("id = ?", id).Find(&user)
	if query.Error != nil {
		return user, fmt.Errorf("load user %s: %w", id, query.Error)
	}
	if query.RowsAffected == 0 {
		return user, apperror.NewNotFound("user", id)
	}
	return user, nil
}

// FindUserByEmail returns the user with a normalized email address.
func FindUserByEmail(db *gorm.DB, email string) (user User, isFound bool, err error) {
	query := db.Where("email = ?", email).Find(&user)
	if query.Error != nil {
		return user, false, fmt.Errorf("load user by email: %w", query.Error)
	}
	return user, query.RowsAffected > 0, nil
}
