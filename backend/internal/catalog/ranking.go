package catalog

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm/clause"

	"quibble/backend/internal/apperror"
)

const (
	rankingLength  = 50
	activityWindow = 7 * day
)

// RankingSource is what a ranking measures.
type RankingSource string

// The sources of a ranking.
const (
	RankingFromBGG      RankingSource = "boardGameGeek"
	RankingFromActivity RankingSource = "serverActivity"
)

// RankingSnapshot is the ranking of one UTC day.
type RankingSnapshot struct {
	Date    time.Time `gorm:"primaryKey"`
	Source  RankingSource
	GameIDs []string `gorm:"serializer:json"`
}

// Ranking is the latest RankingSnapshot, with its games.
type Ranking struct {
	Date    time.Time
	Source  RankingSource
	Entries []RankingEntry
}

// RankingEntry is a game at a rank, counted from 1.
type RankingEntry struct {
	Rank int
	// Movement is the number of ranks gained since the previous snapshot, and nil for a new entry.
	Movement *int
	Game     Game
}

// GetRanking returns the latest ranking. Without a previous snapshot from the same source, every
// movement is 0. Before SeedCatalog has run, it returns an apperror.Unavailable error.
func (s *Service) GetRanking(ctx context.Context) (Ranking, error) {
	latest, previous, err := s.loadSnapshots(ctx)
	if err != nil {
		return Ranking{}, err
	}
	if latest.Date.IsZero() {
		return Ranking{}, apperror.New(apperror.Unavailable, "the first ranking is not stored yet")
	}
	if previous.Source != latest.Source {
		previous = latest
	}
	games, err := s.ListGames(ctx, latest.GameIDs)
	if err != nil {
		return Ranking{}, err
	}
	ranking := Ranking{Date: latest.Date, Source: latest.Source}
	for index, game := range games {
		entry := RankingEntry{Rank: index + 1, Game: game}
		if previousIndex := slices.Index(previous.GameIDs, game.ID); previousIndex >= 0 {
			entry.Movement = new(previousIndex - index)
		}
		ranking.Entries = append(ranking.Entries, entry)
	}
	return ranking, nil
}

// UpdateRanking stores today's snapshot unless it exists: the site's hot list or, without
// Dependencies.BGG, this server's activity. When the site fails, the previous snapshot stays the latest.
func (s *Service) UpdateRanking(ctx context.Context) error {
	latest, _, err := s.loadSnapshots(ctx)
	if err != nil {
		return err
	}
	switch isCurrent := latest.Date.Equal(s.getToday()); {
	case s.deps.BGG != nil && (!isCurrent || latest.Source != RankingFromBGG):
		return s.storeHotRanking(ctx)
	case !isCurrent:
		return s.storeActivityRanking(ctx)
	default:
		return nil
	}
}

func (s *Service) storeHotRanking(ctx context.Context) error {
	summaries, err := s.deps.BGG.ListHotGames(ctx)
	if err != nil {
		return err
	}
	if len(summaries) == 0 {
		return errors.New("the hot list is empty")
	}
	if err := s.AddGames(ctx, summaries); err != nil {
		return err
	}
	gameIDs := make([]string, len(summaries))
	for index, summary := range summaries {
		gameIDs[index] = summary.ID
	}
	// Phones cache the ranking, so its art comes first. A ranking without some of it is still of use.
	if err := s.RefreshGames(ctx, gameIDs); err != nil {
		s.deps.Logger.WarnContext(ctx, "cannot fetch the details of the hot list", "error", err)
	}
	return s.saveSnapshot(ctx, RankingFromBGG, gameIDs)
}

func (s *Service) storeActivityRanking(ctx context.Context) (err error) {
	var userCountByGameID map[string]int
	if s.deps.CountUsersByGame != nil {
		if userCountByGameID, err = s.deps.CountUsersByGame(ctx, s.deps.Now().Add(-activityWindow)); err != nil {
			return fmt.Errorf("count active users: %w", err)
		}
	}
	activeIDs := slices.SortedFunc(maps.Keys(userCountByGameID), func(left, right string) int {
		return cmp.Or(cmp.Compare(userCountByGameID[right], userCountByGameID[left]), cmp.Compare(left, right))
	})
	games, err := s.listPopularGames(ctx, activeIDs, rankingLength)
	if err != nil || len(games) == 0 {
		return err
	}
	return s.saveSnapshot(ctx, RankingFromActivity, listGameIDs(games))
}

// loadSnapshots returns the zero value for each snapshot that does not exist.
func (s *Service) loadSnapshots(ctx context.Context) (latest, previous RankingSnapshot, err error) {
	var snapshots []RankingSnapshot
	if err := s.getDB(ctx).Order("date DESC").Limit(2).Find(&snapshots).Error; err != nil {
		return latest, previous, fmt.Errorf("load ranking snapshots: %w", err)
	}
	snapshots = append(snapshots, RankingSnapshot{}, RankingSnapshot{})
	return snapshots[0], snapshots[1], nil
}

func (s *Service) saveSnapshot(ctx context.Context, source RankingSource, gameIDs []string) error {
	snapshot := RankingSnapshot{Date: s.getToday(), Source: source, GameIDs: gameIDs}
	if err := s.getDB(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&snapshot).Error; err != nil {
		return fmt.Errorf("save ranking snapshot: %w", err)
	}
	return nil
}

func (s *Service) getToday() time.Time {
	return s.deps.Now().UTC().Truncate(day)
}
