package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes.
const (
	ForeignKeyViolation = "23503"
	UniqueViolation     = "23505"
	CheckViolation      = "23514"
	ExclusionViolation  = "23P01"
	DataExceptionClass  = "22"

	connectionExceptionClass   = "08"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// HasCode reports whether err is a PostgreSQL error with the given SQLSTATE code or class.
func HasCode(err error, codeOrClass string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(postgresError.Code, codeOrClass)
}

// ViolatesConstraint reports whether err is a violation of the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, stopping or overloaded.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		HasCode(err, connectionExceptionClass) || HasCode(err, insufficientResourcesClass) ||
		HasCode(err, operatorInterventionClass)
}
