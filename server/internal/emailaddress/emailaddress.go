// Package emailaddress normalizes and validates email addresses.
package emailaddress

import (
	"net/mail"
	"strings"

	"wellies/server/internal/apperror"
)

// Normalize trims and lower-cases text. It returns invalid_request for the field "email" unless the
// result is one bare address whose domain contains a dot.
func Normalize(text string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") {
		return "", apperror.NewInvalidField("email", "must be a valid email address")
	}
	return address, nil
}
