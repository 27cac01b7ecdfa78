// Package apperror defines the errors that the API reports to its callers.
package apperror

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

// statusByCode lists the codes whose HTTP status is not 422.
var statusByCode = map[oapi.ErrorCode]int{
	oapi.ErrorCodeInvalidCursor:       http.StatusBadRequest,
	oapi.ErrorCodeUnauthenticated:     http.StatusUnauthorized,
	oapi.ErrorCodeTokenExpired:        http.StatusUnauthorized,
	oapi.ErrorCodeMembershipRevoked:   http.StatusUnauthorized,
	oapi.ErrorCodeInvalidSignature:    http.StatusUnauthorized,
	oapi.ErrorCodeForbidden:           http.StatusForbidden,
	oapi.ErrorCodeFieldForbidden:      http.StatusForbidden,
	oapi.ErrorCodeMembershipRequired:  http.StatusForbidden,
	oapi.ErrorCodeNotFound:            http.StatusNotFound,
	oapi.ErrorCodeDatabaseRestored:    http.StatusConflict,
	oapi.ErrorCodeEmailTaken:          http.StatusConflict,
	oapi.ErrorCodeAlreadyMember:       http.StatusConflict,
	oapi.ErrorCodeRecordExists:        http.StatusConflict,
	oapi.ErrorCodeInvoiceOutdated:     http.StatusConflict,
	oapi.ErrorCodeRequestTooLarge:     http.StatusRequestEntityTooLarge,
	oapi.ErrorCodePhotoTooLarge:       http.StatusRequestEntityTooLarge,
	oapi.ErrorCodePhotoUnsupported:    http.StatusUnsupportedMediaType,
	oapi.ErrorCodeTooManyAttempts:     http.StatusTooManyRequests,
	oapi.ErrorCodeInternalError:       http.StatusInternalServerError,
	oapi.ErrorCodeServiceUnavailable:  http.StatusServiceUnavailable,
	oapi.ErrorCodeProviderUnavailable: http.StatusServiceUnavailable,
}

// Error is a refusal whose Body is sent to the caller. Any other error is logged and answered with 500.
type Error struct {
	Body oapi.ErrorBody
}

// New returns an Error with a formatted message for developers.
func New(code oapi.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Body: oapi.ErrorBody{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// NewFieldError returns an Error that names one refused field.
func NewFieldError(code oapi.ErrorCode, field, reason string) *Error {
	err := New(code, "%s: %s", field, reason)
	err.Body.Fields = &map[string]string{field: reason}
	return err
}

// NewInvalidField returns an invalid_request Error for one field.
func NewInvalidField(field, reason string) *Error {
	return NewFieldError(oapi.ErrorCodeInvalidRequest, field, reason)
}

// NewNotFound returns the Error for a record that is missing or hidden from the caller.
func NewNotFound(entity string, id uuid.UUID) *Error {
	return New(oapi.ErrorCodeNotFound, "%s %s was not found", entity, id)
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code oapi.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Body.Code == code
}

// WithConflictingRecord sets conflictingRecordId and returns e.
func (e *Error) WithConflictingRecord(id uuid.UUID) *Error {
	e.Body.ConflictingRecordID = &id
	return e
}

// GetStatus returns the HTTP status of e.
func (e *Error) GetStatus() int {
	if status, ok := statusByCode[e.Body.Code]; ok {
		return status
	}
	return http.StatusUnprocessableEntity
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}
