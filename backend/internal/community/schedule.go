package community

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
)

const (
	// minRunInterval separates two runs when there is something to send.
	minRunInterval = time.Minute
	// idleRunInterval separates two runs when only the site can have changed.
	idleRunInterval = 15 * time.Minute
)

var (
	// syncJob has no retries of its own: Link.DueAt schedules them.
	syncJob             = jobs.Type[uuid.UUID]{Name: "community:sync", Priority: jobs.Throttled, Timeout: 30 * time.Minute}
	manualSyncRateLimit = ratelimit.Rule{Name: "communitySyncs", Count: 20, Period: time.Hour}

	syncedTypes = []devicesync.RecordType{
		devicesync.TypePlay, devicesync.TypePlayer, devicesync.TypeCollectionItem, devicesync.TypeWishlistItem,
	}
)

// ScheduleSync is called with the changes of each device sync. It schedules a run for a linked user unless one is
// recent, already scheduled or backing off. A failure is only logged, since the device's sync has succeeded.
func (s *Service) ScheduleSync(ctx context.Context, userID uuid.UUID, changes []devicesync.Change) {
	if !s.IsAvailable() {
		return
	}
	now := s.deps.Now()
	hasEdits := slices.ContainsFunc(changes, func(change devicesync.Change) bool { return slices.Contains(syncedTypes, change.Type) })
	var isDue bool
	err := s.getDB(ctx).Raw(`
		UPDATE community_links SET due_at = GREATEST(@now, started_at + make_interval(secs => @interval))
		WHERE user_id = @userID AND failure_count = 0 AND (@hasEdits OR started_at <= @idleSince)
		  AND (due_at IS NULL OR due_at > @now)
		RETURNING due_at <= @now`,
		map[string]any{
			"userID": userID, "now": now, "hasEdits": hasEdits,
			"interval": minRunInterval.Seconds(), "idleSince": now.Add(-idleRunInterval),
		}).Scan(&isDue).Error
	if err != nil {
		s.deps.Logger.ErrorContext(ctx, "cannot schedule the community sync", "userId", userID, "error", err)
	}
	if isDue {
		s.enqueueSync(ctx, userID)
	}
}

// StartSync starts a run at once, in which rejected records are tried again.
// It returns ErrUnavailable, ErrNotLinked or an apperror.RateLimited error.
func (s *Service) StartSync(ctx context.Context, userID uuid.UUID) error {
	if !s.IsAvailable() {
		return ErrUnavailable
	}
	if err := s.deps.Limiter.Allow(ctx, manualSyncRateLimit, userID.String()); err != nil {
		return err
	}
	return s.markDue(ctx, userID, map[string]any{"manual_sync_count": gorm.Expr("manual_sync_count + 1")})
}

// EnqueueDueSyncs enqueues the runs that are due, and those whose server has died. It runs every minute.
func (s *Service) EnqueueDueSyncs(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := s.selectDueLinks(ctx).Model(&Link{}).Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("list due links: %w", err)
	}
	// While the workers are behind, each call would otherwise add another job for every waiting link.
	uniqueJob := syncJob
	uniqueJob.UniqueFor = leaseDuration
	for _, userID := range userIDs {
		if err := uniqueJob.Enqueue(ctx, s.deps.Queue, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) selectDueLinks(ctx context.Context) *gorm.DB {
	now := s.deps.Now()
	return s.getDB(ctx).Where("(due_at <= ? AND lease_id IS NULL) OR lease_expires_at <= ?", now, now)
}

// markDue updates columns of the link of userID, and starts a run.
func (s *Service) markDue(ctx context.Context, userID uuid.UUID, columns map[string]any) error {
	columns["due_at"] = s.deps.Now()
	result := s.getDB(ctx).Model(&Link{}).Where("user_id = ?", userID).Updates(columns)
	if result.Error != nil {
		return fmt.Errorf("schedule sync of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrNotLinked
	}
	s.enqueueSync(ctx, userID)
	return nil
}

func (s *Service) enqueueSync(ctx context.Context, userID uuid.UUID) {
	if err := syncJob.Enqueue(ctx, s.deps.Queue, userID); err != nil {
		s.deps.Logger.WarnContext(ctx, "the community sync is left to the periodic job", "userId", userID, "error", err)
	}
}
