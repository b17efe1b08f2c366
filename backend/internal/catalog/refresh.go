package catalog

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"quibble/backend/internal/jobs"
)

const (
	day = 24 * time.Hour
	// failureLifetime is the time for which a failed refresh is not repeated.
	failureLifetime = time.Minute
	// maxConcurrentRefreshes leaves workers for other jobs while the site is slow.
	maxConcurrentRefreshes = 5
)

// refreshKind is a kind of data that a job fetches. It determines what a subject is.
type refreshKind string

const (
	refreshDetails     refreshKind = "details"     // game ids
	refreshPhotos      refreshKind = "photos"      // one game id
	refreshSearch      refreshKind = "search"      // one query
	refreshTranslation refreshKind = "translation" // one "<game id>:<language>"
)

var lifetimeByKind = map[refreshKind]time.Duration{
	refreshDetails: 7 * day,
	refreshPhotos:  7 * day,
	refreshSearch:  day,
	// A translation is requested only while none is stored.
	refreshTranslation: 0,
}

type catalogRefresh struct {
	Kind      refreshKind `gorm:"primaryKey"`
	Subject   string      `gorm:"primaryKey"`
	IsPending bool
	ExpiresAt time.Time
}

type refreshPayload struct {
	Kind     refreshKind
	Subjects []string
}

var (
	fetchJob     = jobs.Type[refreshPayload]{Name: "catalog:fetch", Timeout: time.Minute}
	translateJob = jobs.Type[refreshPayload]{Name: "catalog:translate", Priority: jobs.Background, Timeout: 3 * time.Minute}
)

func (k refreshKind) getJobType() jobs.Type[refreshPayload] {
	if k == refreshTranslation {
		return translateJob
	}
	return fetchJob
}

// requestRefresh enqueues a job for the subjects that are due, and reports whether any subject is
// being fetched. It only logs a failure, since the caller still has stored data to return.
func (s *Service) requestRefresh(ctx context.Context, kind refreshKind, subjects ...string) bool {
	isDue, isPending, err := s.getRefreshState(ctx, kind, subjects)
	if isDue = isDue && s.isRefreshAllowed(ctx, kind); isDue {
		// A client that disconnects must not leave a claim without its job.
		err = s.enqueueRefresh(context.WithoutCancel(ctx), kind, subjects)
	}
	if err != nil && ctx.Err() == nil {
		s.deps.Logger.WarnContext(ctx, "cannot request a catalogue refresh", "kind", kind, "error", err)
	}
	return err == nil && (isDue || isPending)
}

// getRefreshState reports whether any of the distinct subjects is due, and whether any is pending.
func (s *Service) getRefreshState(ctx context.Context, kind refreshKind, subjects []string) (isDue, isPending bool, err error) {
	var pendingFlags []bool
	err = s.getDB(ctx).Model(&catalogRefresh{}).
		Where("kind = ? AND subject IN ? AND expires_at > ?", kind, subjects, s.deps.Now()).Pluck("is_pending", &pendingFlags).Error
	if err != nil {
		return false, false, fmt.Errorf("load %s refreshes: %w", kind, err)
	}
	return len(pendingFlags) < len(subjects), slices.Contains(pendingFlags, true), nil
}

// enqueueRefresh claims the due subjects, and enqueues those that no other request claimed first.
func (s *Service) enqueueRefresh(ctx context.Context, kind refreshKind, subjects []string) error {
	const claimSubjects = `
		INSERT INTO catalog_refreshes (kind, subject, is_pending, expires_at)
		SELECT ?, subject, true, ? FROM string_to_table(?, E'\n') AS subject ORDER BY subject COLLATE "C"
		ON CONFLICT (kind, subject) DO UPDATE SET is_pending = true, expires_at = excluded.expires_at
		WHERE catalog_refreshes.expires_at <= ?
		RETURNING subject`
	jobType, now := kind.getJobType(), s.deps.Now()
	// The claim expires, so a refresh whose job was lost is requested again.
	expiresAt := now.Add(2 * jobType.Timeout)
	var claimedSubjects []string
	if err := s.getDB(ctx).Raw(claimSubjects, kind, expiresAt, strings.Join(subjects, "\n"), now).Scan(&claimedSubjects).Error; err != nil {
		return fmt.Errorf("claim %s refreshes: %w", kind, err)
	}
	if len(claimedSubjects) == 0 {
		return nil
	}
	return jobType.Enqueue(ctx, s.deps.Queue, refreshPayload{kind, claimedSubjects})
}

func (s *Service) runFetchJob(ctx context.Context, payload refreshPayload) error {
	if !s.refreshSlots.TryAcquire(1) {
		// A client that still needs the data asks again, which requests the refresh again.
		return s.finishRefresh(ctx, payload, 0)
	}
	defer s.refreshSlots.Release(1)
	return s.refreshSubjects(ctx, payload)
}

func (s *Service) refreshSubjects(ctx context.Context, payload refreshPayload) error {
	if err := s.fetchSubjects(ctx, payload); err != nil {
		return errors.Join(err, s.finishRefresh(ctx, payload, failureLifetime))
	}
	return s.finishRefresh(ctx, payload, lifetimeByKind[payload.Kind])
}

func (s *Service) fetchSubjects(ctx context.Context, payload refreshPayload) error {
	hasSite := s.deps.BGG != nil
	switch kind := payload.Kind; {
	case kind == refreshDetails && hasSite:
		return s.fetchDetails(ctx, payload.Subjects)
	case kind == refreshPhotos && hasSite:
		return s.fetchPhotos(ctx, payload.Subjects[0])
	case kind == refreshSearch && hasSite:
		return s.fetchSearchResults(ctx, payload.Subjects[0])
	case kind == refreshTranslation && s.deps.Translator != nil:
		gameID, language, _ := strings.Cut(payload.Subjects[0], ":")
		return s.translateDescription(ctx, gameID, language)
	default:
		return fmt.Errorf("this server has no source for refresh kind %q", kind)
	}
}

// finishRefresh makes the subjects of payload due again after lifetime, even when ctx has timed out.
func (s *Service) finishRefresh(ctx context.Context, payload refreshPayload, lifetime time.Duration) error {
	var refreshes []catalogRefresh
	// Locking rows in the same order as enqueueRefresh prevents a deadlock.
	for _, subject := range slices.Compact(slices.Sorted(slices.Values(payload.Subjects))) {
		refreshes = append(refreshes, catalogRefresh{Kind: payload.Kind, Subject: subject, ExpiresAt: s.deps.Now().Add(lifetime)})
	}
	if err := s.getDB(context.WithoutCancel(ctx)).Clauses(clause.OnConflict{UpdateAll: true}).Create(refreshes).Error; err != nil {
		return fmt.Errorf("finish %s refresh: %w", payload.Kind, err)
	}
	return nil
}

func (s *Service) deleteExpiredRefreshes(ctx context.Context) error {
	if err := s.getDB(ctx).Delete(&catalogRefresh{}, "expires_at <= ?", s.deps.Now()).Error; err != nil {
		return fmt.Errorf("delete expired refreshes: %w", err)
	}
	return nil
}
