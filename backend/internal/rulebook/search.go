package rulebook

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
)

// SearchStatus is the state of the automatic search for a game's rulebook.
type SearchStatus string

// The statuses of a search.
const (
	SearchIdle      SearchStatus = "idle"
	SearchSearching SearchStatus = "searching"
	SearchFound     SearchStatus = "found"
	SearchExhausted SearchStatus = "exhausted"
)

const (
	customGamePrefix = "custom-"
	// Each retry delay doubles with every miss, up to maxAutomaticRetryCount times.
	missRetryDelay  = 24 * time.Hour
	errorRetryDelay = 15 * time.Minute
	// maxAutomaticRetryCount is how often a miss is retried without a player asking again.
	maxAutomaticRetryCount = 4
	// maxRestartedSearchCount spreads due retries over several minutes.
	maxRestartedSearchCount = 3
)

var (
	searchJob       = jobs.Type[searchKey]{Name: "rulebook:search", Priority: jobs.Download, Timeout: crawlTimeout + time.Minute, MaxRetries: 1, UniqueFor: 2 * crawlTimeout}
	searchRateLimit = ratelimit.Rule{Name: "rulebookSearches", Count: 120, Period: time.Hour}
)

type searchKey struct {
	GameID   string
	Language string
}

// searchRow is a row of rulebook_searches.
type searchRow struct {
	GameID    string `gorm:"primaryKey"`
	Language  string `gorm:"primaryKey"`
	Status    SearchStatus
	MissCount int
	RetryAt   time.Time
}

func (searchRow) TableName() string { return "rulebook_searches" }

// Overview is what a player sees of one game's rulebooks.
type Overview struct {
	Rulebooks    []Rulebook
	SearchStatus SearchStatus
}

// GetOverview returns the rulebooks of gameID that userID can see, and the state of the search for one.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID, gameID string) (Overview, error) {
	// A search adds its rulebook before it ends, so reading in this order never shows a finished search without its result.
	var statuses []SearchStatus
	if err := s.deps.DB.WithContext(ctx).Model(&searchRow{}).Where("game_id = ?", gameID).Pluck("status", &statuses).Error; err != nil {
		return Overview{}, fmt.Errorf("list searches of game %s: %w", gameID, err)
	}
	rulebooks, err := s.List(ctx, userID, gameID)
	if err != nil {
		return Overview{}, err
	}

	overview := Overview{Rulebooks: rulebooks, SearchStatus: SearchIdle}
	hasRulebook := slices.ContainsFunc(rulebooks, func(candidate Rulebook) bool { return candidate.Status != StatusFailed })
	switch {
	case slices.Contains(statuses, SearchSearching):
		overview.SearchStatus = SearchSearching
	case slices.ContainsFunc(rulebooks, func(candidate Rulebook) bool { return candidate.Origin == OriginFound }):
		overview.SearchStatus = SearchFound
	case !hasRulebook && (len(statuses) > 0 || !s.canSearch(gameID)):
		overview.SearchStatus = SearchExhausted
	}
	return overview, nil
}

func (s *Service) canSearch(gameID string) bool {
	return s.deps.Games != nil && !strings.HasPrefix(gameID, customGamePrefix)
}

// StartSearch looks for the rulebook of gameID in the language of the BCP 47 languageTag. It does nothing when
// userID has a rulebook for it, or when that search is running or ended recently. It can return an apperror.RateLimited error.
func (s *Service) StartSearch(ctx context.Context, userID uuid.UUID, gameID, languageTag string) error {
	language, _, _ := strings.Cut(strings.ToLower(languageTag), "-")
	key := searchKey{GameID: gameID, Language: language}
	if isNeeded, err := s.isSearchNeeded(ctx, userID, key); err != nil || !isNeeded {
		return err
	}
	if err := s.deps.Limiter.Allow(ctx, searchRateLimit, userID.String()); err != nil {
		return err
	}
	result := s.deps.DB.WithContext(ctx).Exec(`
		INSERT INTO rulebook_searches AS s VALUES (?, ?, 'searching', 0, ?)
		ON CONFLICT (game_id, language) DO UPDATE SET status = 'searching'
		WHERE s.status <> 'searching' AND s.retry_at <= excluded.retry_at`, gameID, language, s.deps.Now())
	if result.Error != nil {
		return fmt.Errorf("start search for game %s: %w", gameID, result.Error)
	}
	if result.RowsAffected > 0 {
		s.logDeferredError(ctx, searchJob.Enqueue(ctx, s.deps.Queue, key))
	}
	return nil
}

func (s *Service) isSearchNeeded(ctx context.Context, userID uuid.UUID, key searchKey) (bool, error) {
	if !s.canSearch(key.GameID) {
		return false, nil
	}
	rulebooks, err := s.List(ctx, userID, key.GameID)
	if err != nil {
		return false, err
	}
	// A rulebook that was found for a player of another language leaves this one's to be found.
	if slices.ContainsFunc(rulebooks, func(candidate Rulebook) bool {
		isOtherLanguage := candidate.Origin == OriginFound && candidate.Status == StatusReady && candidate.Language != key.Language
		return candidate.Status != StatusFailed && !isOtherLanguage
	}) {
		return false, nil
	}
	var recentCount int64
	err = s.deps.DB.WithContext(ctx).Model(&searchRow{}).
		Where("game_id = ? AND language = ? AND (status = 'searching' OR retry_at > ?)", key.GameID, key.Language, s.deps.Now()).
		Count(&recentCount).Error
	if err != nil {
		return false, fmt.Errorf("look up search for game %s: %w", key.GameID, err)
	}
	return recentCount == 0, nil
}

func (s *Service) runSearch(ctx context.Context, key searchKey) error {
	db := s.deps.DB.WithContext(ctx)
	search := searchRow{GameID: key.GameID, Language: key.Language}
	if result := db.Find(&search, "status = ?", SearchSearching); result.RowsAffected == 0 {
		return result.Error
	}
	isFound, err := s.findRulebook(ctx, key)
	retryDelay := missRetryDelay
	if err != nil {
		if !jobs.IsLastAttempt(ctx) {
			return err
		}
		s.logDeferredError(ctx, err)
		retryDelay = errorRetryDelay
	}

	search.Status, search.RetryAt = SearchFound, s.deps.Now().Add(retryDelay<<min(search.MissCount, maxAutomaticRetryCount))
	if !isFound {
		search.Status = SearchExhausted
		search.MissCount++
	}
	return db.Save(&search).Error
}

func (s *Service) restartDueSearches(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	due := db.Model(&searchRow{}).Select("game_id", "language").
		Where("status = ? AND retry_at <= ? AND miss_count <= ?", SearchExhausted, s.deps.Now(), maxAutomaticRetryCount).
		Order("retry_at").Limit(maxRestartedSearchCount)
	if err := db.Model(&searchRow{}).Where("(game_id, language) IN (?)", due).Update("status", SearchSearching).Error; err != nil {
		return fmt.Errorf("restart due searches: %w", err)
	}
	return nil
}
