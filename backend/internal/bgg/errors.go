package bgg

import (
	"errors"
	"fmt"
)

var (
	// ErrUnreachable reports a failure that a later attempt may not meet: a network error, a
	// throttled request, a challenge page, a server error, a refused application token or a
	// malformed response.
	ErrUnreachable = errors.New("BoardGameGeek is unreachable")

	// ErrOutcomeUnknown reports a write that the site may have applied. Look the record up before
	// repeating the write. It also matches ErrUnreachable.
	ErrOutcomeUnknown = fmt.Errorf("%w: the write may have been applied", ErrUnreachable)

	// ErrIncompleteListing reports a listing whose row count differs from the total that it
	// declares. It also matches ErrUnreachable.
	ErrIncompleteListing = fmt.Errorf("%w: incomplete listing", ErrUnreachable)

	// ErrCollectionQueued reports that the site was still preparing a collection after every retry,
	// as it can be for minutes. It also matches ErrUnreachable.
	ErrCollectionQueued = fmt.Errorf("%w: the collection is being prepared", ErrUnreachable)

	// ErrAuthenticationFailed reports a wrong password or an expired Session.
	ErrAuthenticationFailed = errors.New("BoardGameGeek authentication failed")

	// ErrUserNotFound reports a username that the site does not know.
	ErrUserNotFound = errors.New("BoardGameGeek user not found")
)

// RejectedError reports that the site refused a request, which would fail again if repeated.
type RejectedError struct {
	// Message is the site's own explanation.
	Message string
}

func (e *RejectedError) Error() string {
	return "BoardGameGeek rejected the request: " + e.Message
}
