package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net"
	"slices"
	"time"

	"gorm.io/gorm"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/starter"
)

// bggSitePath is where the development server serves the stand-in for BoardGameGeek.
const bggSitePath = "/dev/bgg"

// getLoopbackURL returns the address at which the server on listener reaches itself.
func getLoopbackURL(listener net.Listener) string {
	return fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
}

// seedCatalog stores the starter games, every game of site, and two days of rankings.
func seedCatalog(ctx context.Context, db *gorm.DB, games *catalog.Service, site *bggsite.Site) error {
	if err := games.SeedCatalog(ctx, starter.Games()); err != nil {
		return err
	}
	if err := games.RefreshGames(ctx, site.ListGameIDs()); err != nil {
		return err
	}
	if err := db.WithContext(ctx).Save(buildPreviousSnapshot(time.Now())).Error; err != nil {
		return fmt.Errorf("save the previous ranking snapshot: %w", err)
	}
	return games.UpdateRanking(ctx)
}

// buildPreviousSnapshot returns a ranking against which games rise, fall and stay, and one is new.
func buildPreviousSnapshot(now time.Time) *catalog.RankingSnapshot {
	const shuffleGroupSize = 5
	gameIDs := slices.DeleteFunc(slices.Clone(bggsite.HotGameIDs), func(gameID string) bool { return gameID == bggsite.LongNameGameID })
	random := rand.New(rand.NewPCG(3, 1))
	for group := range slices.Chunk(gameIDs, shuffleGroupSize) {
		random.Shuffle(len(group), func(left, right int) { group[left], group[right] = group[right], group[left] })
	}
	yesterday := now.UTC().Truncate(24*time.Hour).AddDate(0, 0, -1)
	return &catalog.RankingSnapshot{Date: yesterday, Source: catalog.RankingFromBGG, GameIDs: gameIDs}
}
