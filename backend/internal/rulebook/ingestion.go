package rulebook

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/extraction"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/pdf"
)

const (
	ingestionTimeout = 10 * time.Minute
	// maxAttemptCount ends the retries of a file that crashes its worker each time.
	maxAttemptCount  = 8
	leaseDuration    = 20 * time.Second
	progressInterval = 200 * time.Millisecond
)

var (
	ingestJob = jobs.Type[uuid.UUID]{Name: "rulebook:ingest", Timeout: ingestionTimeout + time.Minute, MaxRetries: 2}
	// expiredLease is in the past on every server, whatever its clock says.
	expiredLease = time.Unix(0, 0)
)

func selectProcessingFile(db *gorm.DB, fileID uuid.UUID) *gorm.DB {
	return db.Model(&fileRow{}).Where("id = ? AND status = ?", fileID, StatusProcessing)
}

func (s *Service) ingestFile(ctx context.Context, fileID uuid.UUID) error {
	return s.ingestFileWithProgress(ctx, fileID, func(int, int) {})
}

// ingestFileWithProgress makes a file ready or failed. It does nothing when that has happened or
// another worker holds the file's lease, and returns an error only when another attempt may succeed.
func (s *Service) ingestFileWithProgress(ctx context.Context, fileID uuid.UUID, onProgress extraction.ProgressFunc) error {
	var file fileRow
	db, now := s.deps.DB.WithContext(ctx), s.deps.Now()
	claim := selectProcessingFile(db, fileID).Model(&file).Clauses(clause.Returning{}).Where("lease_expires_at <= ?", now).
		Updates(map[string]any{"lease_expires_at": now.Add(leaseDuration), "attempt_count": gorm.Expr("attempt_count + 1")})
	if claim.RowsAffected == 0 {
		return claim.Error
	}

	err := fmt.Errorf("%w: %d attempts failed", pdf.ErrUnreadable, maxAttemptCount)
	if file.AttemptCount <= maxAttemptCount {
		err = s.readFile(ctx, fileID, onProgress)
	}
	if failure := classifyFailure(err); failure != "" {
		s.deps.Logger.InfoContext(ctx, "rulebook file is refused", "fileId", fileID, "error", err)
		return selectProcessingFile(db, fileID).Updates(fileRow{Status: StatusFailed, Failure: failure}).Error
	}
	if err != nil {
		releaseErr := selectProcessingFile(db, fileID).Update("lease_expires_at", expiredLease).Error
		return errors.Join(fmt.Errorf("ingest file %s: %w", fileID, err), releaseErr)
	}
	s.logDeferredError(ctx, renderAheadJob.Enqueue(ctx, s.deps.Queue, fileID))
	return nil
}

func (s *Service) readFile(ctx context.Context, fileID uuid.UUID, onProgress extraction.ProgressFunc) error {
	var processedPageCount atomic.Int64
	var heartbeat sync.WaitGroup
	isDone := make(chan struct{})
	heartbeat.Go(func() { s.renewLeaseUntil(ctx, isDone, fileID, &processedPageCount) })
	defer heartbeat.Wait()
	defer close(isDone)

	source, err := s.downloadSource(ctx, fileID)
	if err != nil {
		return err
	}
	defer source.Remove()

	extractionCtx, cancel := context.WithTimeout(ctx, ingestionTimeout)
	defer cancel()
	document, err := s.extractor.Extract(extractionCtx, source.path, func(processed, total int) {
		processedPageCount.Add(1)
		onProgress(processed, total)
	})
	if errors.Is(err, context.DeadlineExceeded) {
		return pdf.ErrTimeout
	}
	if err != nil {
		return err
	}
	return s.saveDocument(ctx, fileID, document)
}

// renewLeaseUntil publishes processedPageCount and extends the file's lease until isDone is closed.
func (s *Service) renewLeaseUntil(ctx context.Context, isDone <-chan struct{}, fileID uuid.UUID, processedPageCount *atomic.Int64) {
	ticks := time.Tick(progressInterval)
	for {
		select {
		case <-isDone:
			return
		case <-ticks:
			progress := fileRow{ProcessedPageCount: int(processedPageCount.Load()), LeaseExpiresAt: s.deps.Now().Add(leaseDuration)}
			s.logDeferredError(ctx, selectProcessingFile(s.deps.DB.WithContext(ctx), fileID).Updates(progress).Error)
		}
	}
}
