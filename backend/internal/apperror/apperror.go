// Package apperror defines the errors that a client may see. Any other error is reported as internal.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind is a class of errors. It selects the HTTP status and is the default wire code.
type Kind string

// The kinds of errors.
const (
	InvalidRequest  Kind = "invalidRequest"
	Unauthenticated Kind = "unauthenticated"
	PaymentRequired Kind = "paymentRequired"
	Forbidden       Kind = "forbidden"
	NotFound        Kind = "notFound"
	Conflict        Kind = "conflict"
	RequestTooLarge Kind = "requestTooLarge"
	RateLimited     Kind = "rateLimited"
	Unavailable     Kind = "unavailable"
	Internal        Kind = "internal"
)

// Error is a failure whose Code and Message are safe to send to a client.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// RetryAfter, when positive, is the delay after which the same request may succeed.
	RetryAfter time.Duration
}

// New returns an Error whose code is the name of kind.
func New(kind Kind, format string, args ...any) *Error {
	return NewWithCode(kind, string(kind), format, args...)
}

// NewWithCode returns an Error with a code that clients distinguish from others of its kind.
func NewWithCode(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string { return e.Message }

// From returns the Error that err wraps, or an Internal one that reveals nothing of err.
func From(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	return New(Internal, "internal server error")
}
