package rulebook

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"path"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/download"
	"quibble/backend/internal/jobs"
)

const downloadTimeout = 2 * time.Minute

var downloadJob = jobs.Type[uuid.UUID]{
	Name: "rulebook:download", Priority: jobs.Download, Timeout: 2 * downloadTimeout, MaxRetries: 1, UniqueFor: 2 * downloadTimeout,
}

// AddLink starts downloading rawURL as a rulebook that only userID can see. An empty title is derived from rawURL.
// It returns an apperror.InvalidRequest or apperror.RateLimited error, or one with the code tooManyRulebooks.
func (s *Service) AddLink(ctx context.Context, userID uuid.UUID, gameID, title, rawURL string) (added Rulebook, err error) {
	link, err := url.Parse(rawURL)
	if err != nil || link.Hostname() == "" || link.User != nil {
		return Rulebook{}, apperror.New(apperror.InvalidRequest, "url must be absolute and hold no credentials")
	}
	if err := s.deps.Limiter.Allow(ctx, addRateLimit, userID.String()); err != nil {
		return Rulebook{}, err
	}

	row := rulebookRow{GameID: gameID, OwnerID: &userID, Title: cmp.Or(title, deriveLinkTitle(link)), Origin: OriginPlayer, SourceURL: rawURL}
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Adding a link again retries its download.
		sameLink := rulebookRow{GameID: gameID, OwnerID: &userID, SourceURL: rawURL}
		if err := tx.Model(&rulebookRow{}).Where(sameLink).Update("download_failure", "").Error; err != nil {
			return fmt.Errorf("reset link of game %s: %w", gameID, err)
		}
		added, err = s.findOrCreateRulebook(tx, selectRulebooks(tx).Where("r.owner_id = ? AND r.source_url = ?", userID, rawURL), row)
		return err
	})
	if err != nil {
		return Rulebook{}, err
	}
	s.logDeferredError(ctx, downloadJob.Enqueue(ctx, s.deps.Queue, added.ID))
	return added, nil
}

func deriveLinkTitle(link *url.URL) string {
	_, fileName := path.Split(link.Path)
	return DeriveTitle(fileName)
}

func selectPendingLinks(db *gorm.DB) *gorm.DB {
	return db.Model(&rulebookRow{}).Where("file_id IS NULL AND download_failure = ''")
}

func (s *Service) downloadLink(ctx context.Context, rulebookID uuid.UUID) error {
	db := s.deps.DB.WithContext(ctx)
	var row rulebookRow
	if result := selectPendingLinks(db).Find(&row, "id = ?", rulebookID); result.RowsAffected == 0 {
		return result.Error
	}
	err := s.attachLinkedFile(ctx, row)
	failure := classifyFailure(err)
	if err == nil || failure == "" && isTransientDownloadError(err) && !jobs.IsLastAttempt(ctx) {
		return err
	}
	s.deps.Logger.InfoContext(ctx, "rulebook download failed", "rulebookId", rulebookID, "error", err)
	return selectPendingLinks(db).Where("id = ?", rulebookID).Update("download_failure", cmp.Or(failure, FailureDownloadFailed)).Error
}

func (s *Service) attachLinkedFile(ctx context.Context, row rulebookRow) error {
	source, err := s.downloadURL(ctx, row.SourceURL)
	if err != nil {
		return err
	}
	defer source.Remove()
	err = s.storeFile(ctx, source, func(tx *gorm.DB, fileID uuid.UUID) error {
		row.FileID = &fileID
		return selectPendingLinks(tx).Where("id = ?", row.ID).Update("file_id", fileID).Error
	})
	if err != nil {
		return err
	}
	s.logDeferredError(ctx, ingestJob.Enqueue(ctx, s.deps.Queue, *row.FileID))
	return nil
}

func (s *Service) downloadURL(ctx context.Context, rawURL string) (*TempFile, error) {
	response, err := s.deps.Downloader.Get(ctx, download.Request{URL: rawURL, MaxBytes: MaxFileBytes, Timeout: downloadTimeout})
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errFileTooLarge
	}
	// A private link can hold an access token, so the error that gets logged omits it.
	if urlError, hasURL := errors.AsType[*url.Error](err); hasURL {
		return nil, urlError.Err
	}
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	return writeTempFile(response.Body)
}

func isTransientDownloadError(err error) bool {
	if statusError, hasStatus := errors.AsType[*download.StatusError](err); hasStatus {
		return statusError.StatusCode >= http.StatusInternalServerError
	}
	return !errors.Is(err, download.ErrForbiddenAddress)
}
