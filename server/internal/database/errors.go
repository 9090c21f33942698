package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

// IsConstraintViolation reports whether err violates the constraint or index constraintName.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether err refers to a missing row, or deletes a referenced one.
func IsForeignKeyViolation(err error) bool { return getSQLState(err) == "23503" }

// ToRefusal returns the refusal for a database error that is not a defect of ours, or nil.
func ToRefusal(err error) *apperror.Error {
	if isUnreachable(err) {
		return apperror.New(api.ErrorCodeServiceUnavailable, "the database is unreachable")
	}
	switch state := getSQLState(err); {
	case strings.HasPrefix(state, "22"): // data_exception, such as a sum that overflows its column
		return apperror.New(api.ErrorCodeInvalidRequest, "a value is malformed or out of range (SQLSTATE %s)", state)
	case IsForeignKeyViolation(err): // A concurrent request deleted the referenced row
		return apperror.New(api.ErrorCodeNotFound, "a referenced record no longer exists")
	default:
		return nil
	}
}

func getSQLState(err error) string {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return postgresError.Code
	}
	return ""
}

func isUnreachable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	// Not net.Error, which the errno of a failed file operation also implements.
	_, isNetworkError := errors.AsType[*net.OpError](err)
	// Class 08 is connection_exception; 57P covers shutdown and start-up.
	state := getSQLState(err)
	return isConnectError || isNetworkError ||
		strings.HasPrefix(state, "08") || strings.HasPrefix(state, "57P") ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
