package catalog_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/catalog"
)

// azulID has no art on the stand-in site, so it is quick to fetch.
const azulID = "230802"

func (f fixture) getRanking() catalog.Ranking {
	f.tb.Helper()
	ranking, err := f.GetRanking(f.tb.Context())
	require.NoError(f.tb, err)
	return ranking
}

func (f fixture) rankNextDay(site *bggsite.Site, hotGameIDs ...string) error {
	f.clock.Advance(24 * time.Hour)
	site.SetHotGames(hotGameIDs...)
	return f.UpdateRanking(f.tb.Context())
}

func TestANewServerHasARankingWithoutMovement(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})

	f.seedStarterGame("Chess")

	assert.Equal(t, []catalog.RankingEntry{{Rank: 1, Movement: new(0), Game: f.getPage(chessID, "").Game}}, f.getRanking().Entries)
}

func TestTheActivityRankingPutsActiveGamesBeforePopularOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{CountUsersByGame: func(context.Context, time.Time) (map[string]int, error) {
		return map[string]int{"3": 1, "8": 2, "custom-1": 9}, nil
	}})
	f.importCSV(searchCSV)

	require.NoError(t, f.UpdateRanking(t.Context()))

	entries := f.getRanking().Entries
	assert.Equal(t, []string{"Orléans", "Catnip", "Catan"}, []string{entries[0].Game.Name, entries[1].Game.Name, entries[2].Game.Name})
}

func TestMovementComparesWithThePreviousSnapshot(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	require.NoError(t, f.rankNextDay(site, azulID, bggsite.NoArtGameID))

	require.NoError(t, f.rankNextDay(site, bggsite.NoArtGameID, chessID, azulID))

	entries := f.getRanking().Entries
	assert.Equal(t, []*int{new(1), nil, new(-2)}, []*int{entries[0].Movement, entries[1].Movement, entries[2].Movement})
}

func TestTheHotListReplacesTheFirstRankingAndIsReadOnceADay(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	f.seedStarterGame("Chess")
	site.SetHotGames(azulID)

	require.NoError(t, f.UpdateRanking(t.Context()))
	require.NoError(t, f.UpdateRanking(t.Context()))

	assert.Equal(t, catalog.RankingFromBGG, f.getRanking().Source)
	assert.Equal(t, 1, site.CountRequests(bggsite.EndpointHot))
}

func TestAnEmptyHotListLeavesThePreviousRanking(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	require.NoError(t, f.rankNextDay(site, azulID))
	expected := f.getRanking()

	require.Error(t, f.rankNextDay(site))

	assert.Equal(t, expected, f.getRanking())
}
