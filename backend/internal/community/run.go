package community

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

// run is one comparison of a user's records with the site. The next run continues from wherever it stops.
type run struct {
	*Service
	link    Link
	pairs   []*pair
	players *playerIndex
	// nextRunAt is nil when the run leaves no work.
	nextRunAt *time.Time
}

// RunDueSync runs the sync of userID if it is due. A failure of the site sets the link's status, and is no error.
func (s *Service) RunDueSync(ctx context.Context, userID uuid.UUID) error {
	err := s.runWithLease(ctx, userID)
	switch {
	case err == nil, errors.Is(err, errLeaseLost):
		return nil
	case errors.Is(err, bgg.ErrUnreachable), errors.Is(err, bgg.ErrAuthenticationFailed), errors.Is(err, bgg.ErrUserNotFound):
		s.deps.Logger.InfoContext(ctx, "the community sync stopped", "userId", userID, "error", err)
		return nil
	default:
		return fmt.Errorf("sync user %s: %w", userID, err)
	}
}

func (s *Service) runWithLease(ctx context.Context, userID uuid.UUID) error {
	link, err := s.acquireLease(ctx, userID)
	if err != nil {
		return err
	}
	r := &run{Service: s, link: link}
	runErr := r.syncRecords(ctx)
	if err := r.releaseLease(context.WithoutCancel(ctx), runErr); err != nil {
		return err
	}
	return runErr
}

func (r *run) syncRecords(ctx context.Context) error {
	if err := r.loadPairs(ctx); err != nil {
		return err
	}
	defer func() { r.link.Summary = r.buildSummary() }()
	if err := r.verifyListing(ctx); err != nil {
		return err
	}
	if err := r.applyDownloads(ctx); err != nil {
		return err
	}
	if r.link.CredentialRef == nil {
		return nil
	}
	return r.sendUploads(ctx)
}

// loadPairs reads the site first, which is slow, so that the user's records are recent when they are compared.
func (r *run) loadPairs(ctx context.Context) error {
	rows, err := r.deps.BGG.ListCollection(ctx, r.link.Username)
	if err != nil {
		return err
	}
	listedPlays, err := r.listPlays(ctx)
	if err != nil {
		return err
	}

	records, userID := r.deps.Records, r.link.UserID
	players, playersErr := devicesync.ListEntries[devicesync.Player](ctx, records, userID)
	plays, playsErr := devicesync.ListEntries[devicesync.Play](ctx, records, userID)
	ownedGames, ownedErr := devicesync.ListEntries[devicesync.CollectionItem](ctx, records, userID)
	wishes, wishesErr := devicesync.ListEntries[devicesync.WishlistItem](ctx, records, userID)
	snapshots, snapshotsErr := r.loadSnapshots(ctx)
	if err := errors.Join(playersErr, playsErr, ownedErr, wishesErr, snapshotsErr); err != nil {
		return err
	}

	r.players = newPlayerIndex(players, r.link.Username, r.getRecordTime())
	r.pairs = slices.Concat(
		pairGames(r, snapshots, ownedGames, rows, newOwnedAdapter),
		pairGames(r, snapshots, wishes, rows, newWishAdapter),
		r.pairPlays(snapshots, plays, listedPlays),
	)
	return nil
}

func (r *run) scheduleRun(instant time.Time) {
	if r.nextRunAt == nil || instant.Before(*r.nextRunAt) {
		r.nextRunAt = &instant
	}
}

// getRecordTime returns the time that the run writes into records, in the precision of a device.
func (r *run) getRecordTime() time.Time {
	return r.link.StartedAt.UTC().Truncate(time.Millisecond)
}
