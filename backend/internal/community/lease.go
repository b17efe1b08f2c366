package community

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/bgg"
)

const (
	// leaseDuration exceeds the longest read of the site, with its retries.
	leaseDuration = 10 * time.Minute
	// maxBackoffExponent limits the delay after a failure to 64 times minRunInterval.
	maxBackoffExponent = 6
)

// errLeaseLost stops a run whose link was deleted, or has been given to another run.
var errLeaseLost = errors.New("the run no longer holds the lease of its link")

// acquireLease returns the link of userID, or errLeaseLost when it is not due or another run has it.
func (s *Service) acquireLease(ctx context.Context, userID uuid.UUID) (Link, error) {
	now := s.deps.Now()
	link := Link{
		UserID: userID, LeaseID: new(uuid.New()), LeaseExpiresAt: new(now.Add(leaseDuration)),
		StartedAt: now, Progress: Progress{Phase: PhaseCollection},
	}
	result := s.selectDueLinks(ctx).Clauses(clause.Returning{}).
		Select("lease_id", "lease_expires_at", "started_at", "progress", "due_at").Updates(&link)
	return link, checkLeaseUpdate(result)
}

// reportProgress stores progress and renews the lease. It returns errLeaseLost when the run must stop.
func (r *run) reportProgress(ctx context.Context, progress Progress) error {
	r.link.Progress, r.link.LeaseExpiresAt = progress, new(r.deps.Now().Add(leaseDuration))
	return r.saveLinkColumns(ctx, "progress", "lease_expires_at")
}

func (r *run) renewLease(ctx context.Context) error {
	return r.reportProgress(ctx, r.link.Progress)
}

// releaseLease stores the outcome of a run that ended with runErr, and schedules the next run.
func (r *run) releaseLease(ctx context.Context, runErr error) error {
	link, now := &r.link, r.deps.Now()
	switch {
	case runErr == nil:
		link.Status, link.FailureCount, link.LastSyncAt = StatusOK, 0, &now
	case errors.Is(runErr, context.Canceled):
		// The server is shutting down, which says nothing about the site.
		r.scheduleRun(now)
	case errors.Is(runErr, bgg.ErrAuthenticationFailed):
		link.Status, link.FailureCount, link.EncryptedSession = StatusAuthFailed, 0, nil
	case errors.Is(runErr, bgg.ErrUserNotFound):
		link.Status, link.FailureCount = StatusAuthFailed, 0
	default:
		r.nextRunAt = new(now.Add(minRunInterval << min(link.FailureCount, maxBackoffExponent)))
		link.Status = StatusUnreachable
		link.FailureCount++
	}
	if err := r.saveLinkColumns(ctx, "status", "failure_count", "last_sync_at", "encrypted_session", "summary"); err != nil {
		return err
	}

	// due_at is set if a run was requested during this one.
	result := r.selectLeasedLink(ctx).Clauses(clause.Returning{Columns: []clause.Column{{Name: "due_at"}}}).
		Updates(map[string]any{"lease_id": nil, "lease_expires_at": nil, "due_at": gorm.Expr("LEAST(due_at, ?)", r.nextRunAt)})
	if link.DueAt != nil && !link.DueAt.After(r.deps.Now()) {
		r.enqueueSync(ctx, link.UserID)
	}
	return checkLeaseUpdate(result)
}

func (r *run) saveLinkColumns(ctx context.Context, columns ...string) error {
	return checkLeaseUpdate(r.selectLeasedLink(ctx).Select(columns).Updates(&r.link))
}

func (r *run) selectLeasedLink(ctx context.Context) *gorm.DB {
	return r.getDB(ctx).Model(&r.link).Where("lease_id = ?", *r.link.LeaseID)
}

func checkLeaseUpdate(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("update link: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errLeaseLost
	}
	return nil
}
