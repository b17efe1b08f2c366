package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/testsupport"
)

type fixture struct {
	*catalog.Service
	tb    testing.TB
	deps  catalog.Dependencies
	clock *testsupport.Clock
}

// newFixture completes deps with stores of the test's own. No job runs until startWorkers.
func newFixture(tb testing.TB, deps catalog.Dependencies) fixture {
	tb.Helper()
	clock := testsupport.NewClock()
	deps.DB, deps.Bucket = testsupport.NewDatabase(tb), testsupport.NewBucket(tb)
	deps.Queue, deps.Logger, deps.Now = testsupport.NewQueue(tb), testsupport.NewLogger(tb), clock.Now
	return fixture{catalog.NewService(deps), tb, deps, clock}
}

// newSiteFixture returns a catalogue whose jobs run against a stand-in site.
func newSiteFixture(t *testing.T) (fixture, *bggsite.Site) {
	t.Helper()
	site := bggsite.Start(t, bggsite.Options{})
	f := newFixture(t, catalog.Dependencies{BGG: site.NewClient()})
	f.startWorkers()
	return f, site
}

func (f fixture) startWorkers() { testsupport.StartWorkers(f.tb, f.deps.Queue) }

func (f fixture) importCSV(text string) (changedCount int) {
	f.tb.Helper()
	games, err := catalog.ReadRanksCSV(strings.NewReader(text))
	require.NoError(f.tb, err)
	changedCount, err = catalog.ImportGames(f.tb.Context(), f.deps.DB, games, func(int) {})
	require.NoError(f.tb, err)
	return changedCount
}

func (f fixture) getPage(gameID, languageTag string) catalog.GamePage {
	f.tb.Helper()
	page, err := f.GetGamePage(f.tb.Context(), gameID, languageTag)
	require.NoError(f.tb, err)
	return page
}

// pollPage asks again while the page is refreshing, as the app does.
func (f fixture) pollPage(gameID, languageTag string) (page catalog.GamePage) {
	f.tb.Helper()
	testsupport.WaitUntil(f.tb, "the page is refreshed", func() bool {
		page = f.getPage(gameID, languageTag)
		return !page.IsRefreshing
	})
	return page
}

func (f fixture) pollSearch(text string) (games []catalog.Game) {
	f.tb.Helper()
	testsupport.WaitUntil(f.tb, "the search is refreshed", func() bool {
		result, err := f.SearchGames(f.tb.Context(), text, 5)
		require.NoError(f.tb, err)
		games = result.Games
		return !result.IsRefreshing
	})
	return games
}

func listNames(games []catalog.Game) []string {
	var names []string
	for _, game := range games {
		names = append(names, game.Name)
	}
	return names
}
