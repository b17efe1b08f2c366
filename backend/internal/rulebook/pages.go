package rulebook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/ratelimit"
)

const (
	// pagePixelSize is the longer side of a page image.
	pagePixelSize = 1800
	// maxRenderAheadPageCount covers a usual rulebook. Later pages are rendered when cited or opened.
	maxRenderAheadPageCount  = 48
	pageRenderTimeout        = time.Minute
	prioritizedPageCacheSize = 10_000
)

type pageReference struct {
	FileID uuid.UUID
	Page   int
}

func (p pageReference) buildKey() string {
	return fmt.Sprintf("%spage-%d.jpg", buildBlobPrefix(p.FileID), p.Page)
}

var (
	renderAheadJob  = jobs.Type[uuid.UUID]{Name: "rulebook:renderAhead", Priority: jobs.Background, Timeout: 10 * time.Minute, MaxRetries: 2}
	renderCitedJob  = jobs.Type[pageReference]{Name: "rulebook:renderCited", Timeout: pageRenderTimeout}
	renderRateLimit = ratelimit.Rule{Name: "pageRenders", Count: 1000, Period: 10 * time.Minute}
)

// GetPageImage returns the 1-based page as a JPEG image, and renders it first when it is missing.
// It returns an apperror.NotFound error when userID cannot see the rulebook or it has no such page.
func (s *Service) GetPageImage(ctx context.Context, userID, rulebookID uuid.UUID, page int) ([]byte, error) {
	visible, err := s.Get(ctx, userID, rulebookID)
	if err != nil {
		return nil, err
	}
	if page < 1 || page > visible.PageCount || visible.Status == StatusFailed {
		return nil, apperror.New(apperror.NotFound, "the rulebook has no page %d", page)
	}
	reference := pageReference{FileID: visible.FileID, Page: page}
	image, err := s.deps.Bucket.ReadAll(ctx, reference.buildKey())
	if !blobstore.IsNotFound(err) {
		return image, err
	}
	if err := s.deps.Limiter.Allow(ctx, renderRateLimit, userID.String()); err != nil {
		return nil, err
	}
	image, err = s.renderPageOnce(ctx, reference)
	if blobstore.IsNotFound(err) {
		return nil, errNotFound
	}
	return image, toClientError(err)
}

// PrioritizePages has the cited pages of a rulebook rendered before any others. It does no I/O for pages that it has seen.
func (s *Service) PrioritizePages(ctx context.Context, rulebook Rulebook, pages []int) error {
	for _, page := range pages {
		reference := pageReference{FileID: rulebook.FileID, Page: page}
		if page <= rulebook.RenderedPageCount || s.prioritizedPages.Contains(reference.buildKey()) {
			continue
		}
		if err := renderCitedJob.Enqueue(ctx, s.deps.Queue, reference); err != nil {
			return err
		}
		s.prioritizedPages.Add(reference.buildKey(), struct{}{})
	}
	return nil
}

func (s *Service) renderCitedPage(ctx context.Context, reference pageReference) error {
	isStored, err := s.deps.Bucket.Exists(ctx, reference.buildKey())
	if err == nil && !isStored {
		_, err = s.renderPageOnce(ctx, reference)
	}
	return err
}

// renderPageOnce shares one rendering among concurrent callers, and finishes it when they disconnect.
func (s *Service) renderPageOnce(ctx context.Context, reference pageReference) ([]byte, error) {
	result, err, _ := s.pageRenders.Do(reference.buildKey(), func() (any, error) {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pageRenderTimeout)
		defer cancel()
		source, err := s.downloadSource(ctx, reference.FileID)
		if err != nil {
			return nil, err
		}
		defer source.Remove()
		document, err := s.deps.PDFEngine.Open(ctx, source.path)
		if err != nil {
			return nil, err
		}
		return s.renderAndStorePage(ctx, document, reference)
	})
	image, _ := result.([]byte)
	return image, err
}

func (s *Service) renderAndStorePage(ctx context.Context, document *pdf.Document, reference pageReference) ([]byte, error) {
	image, err := document.RenderPage(ctx, reference.Page, pagePixelSize)
	if err != nil {
		return nil, err
	}
	if err := s.deps.Bucket.WriteAll(ctx, reference.buildKey(), image, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return nil, fmt.Errorf("store page %d of file %s: %w", reference.Page, reference.FileID, err)
	}
	return image, nil
}

// renderAhead stores the images of a file's leading pages, resuming where an earlier attempt stopped.
func (s *Service) renderAhead(ctx context.Context, fileID uuid.UUID) error {
	db := s.deps.DB.WithContext(ctx)
	var file fileRow
	if result := db.Find(&file, "id = ?", fileID); result.RowsAffected == 0 {
		return result.Error
	}
	source, err := s.downloadSource(ctx, fileID)
	if err != nil {
		return err
	}
	defer source.Remove()
	document, err := s.deps.PDFEngine.OpenInBackground(ctx, source.path)
	if err != nil {
		return err
	}

	for page := file.RenderedPageCount + 1; page <= min(file.PageCount, maxRenderAheadPageCount); page++ {
		reference := pageReference{FileID: fileID, Page: page}
		isStored, err := s.deps.Bucket.Exists(ctx, reference.buildKey())
		if err == nil && !isStored {
			_, err = s.renderAndStorePage(ctx, document, reference)
		}
		if err != nil {
			return err
		}
		if result := db.Model(&file).Update("rendered_page_count", page); result.RowsAffected == 0 {
			return result.Error
		}
	}
	return nil
}
