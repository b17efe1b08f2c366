package devicesync

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/account"
	"quibble/backend/internal/ratelimit"
)

// A page ends at whichever of these limits it reaches first.
const (
	MaxPageRecordCount = 1000
	maxPageBytes       = 2 << 20
)

var exchangeRateLimit = ratelimit.Rule{Name: "sync", Count: 600, Period: time.Minute}

// Request is what a device sends.
type Request struct {
	// OwnerID is the user to whom the device's records belong. The zero value skips the check.
	OwnerID uuid.UUID
	// Cursor is "" on a device that has received nothing.
	Cursor  string
	Changes []Change
}

// Reply is what a device receives.
type Reply struct {
	Results []Result
	// Records changed after the request's cursor, other than by its own changes.
	Records []Record
	Cursor  string
	HasMore bool
}

// ExchangeChanges applies the changes of request and returns the next page of records. It applies nothing when it
// returns account.ErrSignInRequired, ErrAccountMismatch, ErrCursorExpired or an apperror.RateLimited error.
func (s *Service) ExchangeChanges(ctx context.Context, user account.User, request Request) (Reply, error) {
	if user.IsAnonymous {
		return Reply{}, account.ErrSignInRequired
	}
	if request.OwnerID != uuid.Nil && request.OwnerID != user.ID {
		return Reply{}, ErrAccountMismatch
	}
	if err := s.deps.Limiter.Allow(ctx, exchangeRateLimit, user.ID.String()); err != nil {
		return Reply{}, err
	}
	afterVersion, err := s.resolveCursor(ctx, user.ID, request.Cursor)
	if err != nil {
		return Reply{}, err
	}
	results, err := s.ApplyChanges(ctx, user.ID, request.Changes)
	if err != nil {
		return Reply{}, err
	}
	reply, err := s.readPage(ctx, user.ID, afterVersion)
	if err != nil {
		return Reply{}, fmt.Errorf("read records of user %s after version %d: %w", user.ID, afterVersion, err)
	}

	isOwnVersion := make(map[int]bool, len(results))
	for _, result := range results {
		isOwnVersion[result.Version] = true
	}
	reply.Results = results
	reply.Records = slices.DeleteFunc(reply.Records, func(record Record) bool { return isOwnVersion[record.Version] })
	return reply, nil
}

// readPage takes no lock. A record that is rewritten between its two queries moves past the cursor that it returns.
func (s *Service) readPage(ctx context.Context, userID uuid.UUID, afterVersion int) (Reply, error) {
	db := s.deps.DB.WithContext(ctx)
	var state syncState
	if err := db.Find(&state, "user_id = ?", userID).Error; err != nil {
		return Reply{}, err
	}
	var records []Record
	err := db.Raw(`
		SELECT * FROM (
			SELECT *, sum(byte_count) OVER (ORDER BY version) AS page_bytes FROM (
				SELECT * FROM sync_records WHERE user_id = ? AND version > ? AND version <= ? ORDER BY version LIMIT ?
			) AS candidates
		) AS page WHERE page_bytes <= ? ORDER BY version`,
		userID, afterVersion, state.Version, MaxPageRecordCount, maxPageBytes).Scan(&records).Error
	if err != nil {
		return Reply{}, err
	}
	lastVersion := state.Version
	if len(records) > 0 {
		lastVersion = records[len(records)-1].Version
	}
	return Reply{Records: records, Cursor: formatCursor(lastVersion, state.Epoch), HasMore: lastVersion < state.Version}, nil
}
