package catalog

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/apperror"
)

// saveBatchSize keeps a statement within PostgreSQL's 65,535 parameters.
const saveBatchSize = 1000

// GetGame returns the stored game gameID, or an apperror.NotFound error.
func (s *Service) GetGame(ctx context.Context, gameID string) (Game, error) {
	games, err := s.ListGames(ctx, []string{gameID})
	if err != nil {
		return Game{}, err
	}
	if len(games) == 0 {
		return Game{}, apperror.New(apperror.NotFound, "game %s is not in the catalogue", gameID)
	}
	return games[0], nil
}

// ListGames returns the stored games among gameIDs, in that order and once each.
func (s *Service) ListGames(ctx context.Context, gameIDs []string) ([]Game, error) {
	gameByID, err := loadGames(s.getDB(ctx), gameIDs)
	if err != nil {
		return nil, err
	}
	games := make([]Game, 0, len(gameByID))
	for _, gameID := range gameIDs {
		if game, isStored := gameByID[gameID]; isStored {
			games = append(games, game)
			delete(gameByID, gameID)
		}
	}
	return games, nil
}

// listPopularGames returns up to limit games: those of leadingIDs, then the most rated base games.
func (s *Service) listPopularGames(ctx context.Context, leadingIDs []string, limit int) ([]Game, error) {
	var popularIDs []string
	err := s.getDB(ctx).Model(&Game{}).Where("NOT is_expansion").Order("rating_count DESC, name").Limit(limit).Pluck("id", &popularIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list popular games: %w", err)
	}
	games, err := s.ListGames(ctx, slices.Concat(leadingIDs, popularIDs))
	return truncateSlice(games, limit), err
}

func loadGames(db *gorm.DB, gameIDs []string) (map[string]Game, error) {
	gameByID := make(map[string]Game, len(gameIDs))
	for batch := range slices.Chunk(gameIDs, saveBatchSize) {
		var games []Game
		if err := db.Where("id IN ?", batch).Find(&games).Error; err != nil {
			return nil, fmt.Errorf("load %d games: %w", len(batch), err)
		}
		for _, game := range games {
			gameByID[game.ID] = game
		}
	}
	return gameByID, nil
}

// saveGames merges games into the catalogue and its search index, and returns how many it added or changed.
func saveGames(db *gorm.DB, games []Game) (changedCount int, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		// Row locks cannot cover games that two writers are both about to add.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('catalog:save-games'))").Error; err != nil {
			return err
		}
		storedByID, err := loadGames(tx, listGameIDs(games))
		if err != nil {
			return err
		}
		changedGames := listChangedGames(storedByID, games)
		if changedCount = len(changedGames); changedCount == 0 {
			return nil
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(changedGames).Error; err != nil {
			return err
		}
		return indexGames(tx, changedGames)
	})
	if err != nil {
		return 0, fmt.Errorf("save %d games: %w", len(games), err)
	}
	return changedCount, nil
}

// listChangedGames merges games into storedByID, and returns the merged games that differ from it.
func listChangedGames(storedByID map[string]Game, games []Game) []Game {
	changedByID := map[string]Game{}
	for _, game := range games {
		stored, isStored := storedByID[game.ID]
		if isStored {
			game = mergeGame(stored, game)
		}
		if !reflect.DeepEqual(game, stored) {
			storedByID[game.ID], changedByID[game.ID] = game, game
		}
	}
	return slices.Collect(maps.Values(changedByID))
}

// ImportGames merges games into the catalogue in db, and returns how many it added or changed.
// It commits in batches and calls reportProgress with the size of each. Repeating it is safe.
func ImportGames(ctx context.Context, db *gorm.DB, games []Game, reportProgress func(gameCount int)) (int, error) {
	totalChangedCount := 0
	for batch := range slices.Chunk(games, saveBatchSize) {
		changedCount, err := saveGames(db.WithContext(ctx), batch)
		if err != nil {
			return totalChangedCount, err
		}
		totalChangedCount += changedCount
		reportProgress(len(batch))
	}
	// The plan of a search depends on how common its terms are.
	if err := db.WithContext(ctx).Exec("ANALYZE games, game_names, game_name_words").Error; err != nil {
		return totalChangedCount, fmt.Errorf("analyze the catalogue: %w", err)
	}
	return totalChangedCount, nil
}

func truncateSlice[Item any](items []Item, maxLength int) []Item {
	return items[:min(len(items), maxLength)]
}
