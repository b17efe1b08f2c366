package community

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/bgg"
)

// maxListingAge is how long an interrupted listing can be resumed. It exceeds the longest backoff.
const maxListingAge = 3 * time.Hour

// storedPage is a row of community_play_pages.
type storedPage struct {
	LinkID     uuid.UUID
	PageNumber int
	Page       bgg.PlayPage `gorm:"serializer:json"`
	FetchedAt  time.Time
}

// TableName implements GORM's Tabler.
func (storedPage) TableName() string { return "community_play_pages" }

// listPlays returns the member's plays. It continues after the pages that an interrupted run has stored.
func (r *run) listPlays(ctx context.Context) ([]bgg.Play, error) {
	storedPages, err := r.loadStoredPages(ctx)
	if err != nil {
		return nil, err
	}
	var plays []bgg.Play
	var totalCount int
	for _, stored := range storedPages {
		plays, totalCount = append(plays, stored.Page.Plays...), stored.Page.TotalCount
	}

	for pageNumber := len(storedPages) + 1; ; pageNumber++ {
		page, err := r.deps.BGG.GetPlayPage(ctx, bgg.PlayFilter{Username: r.link.Username}, pageNumber)
		if err != nil {
			return nil, err
		}
		if pageNumber > 1 && page.TotalCount != totalCount {
			err := fmt.Errorf("%w: the total changed from %d to %d plays", bgg.ErrIncompleteListing, totalCount, page.TotalCount)
			return nil, errors.Join(err, r.deleteStoredPages(ctx))
		}
		plays, totalCount = append(plays, page.Plays...), page.TotalCount
		if err := r.reportProgress(ctx, Progress{PhasePlays, len(plays), totalCount}); err != nil {
			return nil, err
		}
		if page.IsLast {
			return plays, r.deleteStoredPages(ctx)
		}
		if err := r.getDB(ctx).Create(&storedPage{r.link.ID, pageNumber, page, r.deps.Now()}).Error; err != nil {
			return nil, fmt.Errorf("store page %d of the plays: %w", pageNumber, err)
		}
	}
}

func (r *run) loadStoredPages(ctx context.Context) ([]storedPage, error) {
	var pages []storedPage
	if err := r.getDB(ctx).Order("page_number").Find(&pages, "link_id = ?", r.link.ID).Error; err != nil {
		return nil, fmt.Errorf("load stored pages: %w", err)
	}
	if len(pages) > 0 && r.deps.Now().Sub(pages[0].FetchedAt) > maxListingAge {
		return nil, r.deleteStoredPages(ctx)
	}
	return pages, nil
}

func (r *run) deleteStoredPages(ctx context.Context) error {
	if err := r.getDB(ctx).Delete(&storedPage{}, "link_id = ?", r.link.ID).Error; err != nil {
		return fmt.Errorf("delete stored pages: %w", err)
	}
	return nil
}
