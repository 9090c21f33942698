// Package apperror defines the refusals that reach a client. Any other error is logged and hidden.
package apperror

import (
	"fmt"

	"sizerun.app/server/api"
)

// Error is a refusal with a stable code.
type Error struct {
	Code    api.ErrorCode
	Message string
	Details []api.ErrorDetail
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Message) }

// New returns a refusal with a message in technical English.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), Details: []api.ErrorDetail{}}
}

// WithField names the request field that caused the refusal.
func (e *Error) WithField(field string) *Error {
	return e.WithDetails(api.ErrorDetail{Field: &field})
}

// WithDetails adds details, such as every failing line.
func (e *Error) WithDetails(details ...api.ErrorDetail) *Error {
	e.Details = append(e.Details, details...)
	return e
}

// InvalidField refuses a malformed or out-of-range field with 400.
func InvalidField(field, format string, arguments ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, format, arguments...).WithField(field)
}

// NotFound refuses an unknown ID, or an ID of another business, with 404.
func NotFound(resource string, id any) *Error {
	return New(api.ErrorCodeNotFound, "%s %v does not exist", resource, id)
}

// Forbidden refuses a request with 403.
func Forbidden(format string, arguments ...any) *Error {
	return New(api.ErrorCodeForbidden, format, arguments...)
}

// InvalidState refuses, with 409, an action that the document's state does not allow.
func InvalidState(format string, arguments ...any) *Error {
	return New(api.ErrorCodeInvalidState, format, arguments...)
}
