package rulebook

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"quibble/backend/internal/jobs"
)

const maxResumedJobCount = 500

// ResumeUnfinishedWork enqueues the work that PostgreSQL lists as unfinished, since Redis can lose
// jobs and a worker can die, and restarts the searches whose retry is due. It runs every minute.
func (s *Service) ResumeUnfinishedWork(ctx context.Context) error {
	if err := s.restartDueSearches(ctx); err != nil {
		return err
	}
	db := s.deps.DB.WithContext(ctx)
	abandonedFiles := db.Model(&fileRow{}).Where("status = ? AND lease_expires_at <= ?", StatusProcessing, s.deps.Now())
	runningSearches := db.Model(&searchRow{}).Where("status = ?", SearchSearching)
	return errors.Join(
		enqueueSelected(ctx, s.deps.Queue, ingestJob, abandonedFiles.Select("id")),
		enqueueSelected(ctx, s.deps.Queue, downloadJob, selectPendingLinks(db).Select("id")),
		enqueueSelected(ctx, s.deps.Queue, searchJob, runningSearches.Select("game_id", "language")),
	)
}

// enqueueSelected enqueues a job for each payload that query selects.
func enqueueSelected[Payload any](ctx context.Context, queue *jobs.Queue, jobType jobs.Type[Payload], query *gorm.DB) error {
	var payloads []Payload
	if err := query.Limit(maxResumedJobCount).Scan(&payloads).Error; err != nil {
		return fmt.Errorf("list unfinished %s jobs: %w", jobType.Name, err)
	}
	for _, payload := range payloads {
		if err := jobType.Enqueue(ctx, queue, payload); err != nil {
			return err
		}
	}
	return nil
}
