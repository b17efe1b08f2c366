package rulebook_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/testsupport"
)

const (
	englishRules = "Shuffle the cards. On your turn you may draw one. The player with the most points at the end wins. "
	germanRules  = "Der Spieler am Zug darf eine Karte legen. Wer am Ende die meisten Punkte hat, gewinnt das Spiel. "
)

func (f *fixture) publishRules(path, rules string) {
	f.publisher.files.Store(path, pdftest.BuildPDF(f.t, "# Lantern Harbor\n"+strings.Repeat(rules, 8)))
}

// waitForSearch returns the languages of the game's rulebooks once the search and their ingestion have ended.
func (f *fixture) waitForSearch() []string {
	f.t.Helper()
	testsupport.WaitUntil(f.t, "the search ends", func() bool { return f.getOverview().SearchStatus != rulebook.SearchSearching })
	var languages []string
	for _, listed := range f.getOverview().Rulebooks {
		languages = append(languages, f.waitUntilProcessed(listed.ID).Language)
	}
	return languages
}

func (f *fixture) runSearch(languageTag string) []string {
	f.t.Helper()
	require.NoError(f.t, f.StartSearch(f.t.Context(), f.userID, gameID, languageTag))
	return f.waitForSearch()
}

func TestSearchPrefersTheUsersLanguage(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.publishRules("/first.pdf", englishRules)
	f.publishRules("/second.pdf", germanRules)

	assert.Equal(t, []string{"de"}, f.runSearch("de-AT"))
}

func TestSearchFallsBackToEnglish(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.publishRules("/first.pdf", germanRules)
	f.publishRules("/second.pdf", englishRules)

	assert.Equal(t, []string{"en"}, f.runSearch("it"))
}

func TestSearchAddsASecondLanguage(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.publishRules("/first.pdf", englishRules)
	f.publishRules("/second.pdf", germanRules)
	f.runSearch("en")

	assert.Equal(t, []string{"en", "de"}, f.runSearch("de"))
}

func TestGameWithALibraryRulebookIsNotSearched(t *testing.T) {
	f := newFixture(t)
	f.importPDF(pdftest.BuildPDF(t, ruleText))

	require.NoError(t, f.StartSearch(t.Context(), f.userID, gameID, "de"))

	assert.Equal(t, rulebook.SearchIdle, f.getOverview().SearchStatus)
}

func TestConcurrentRequestsShareOneSearch(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	var requests errgroup.Group

	for range 8 {
		requests.Go(func() error { return f.StartSearch(t.Context(), f.userID, gameID, "en") })
	}

	require.NoError(t, requests.Wait())
	f.waitForSearch()
	assert.EqualValues(t, 1, f.publisher.searchCount.Load())
}

func TestRecentMissIsNotRepeated(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.runSearch("en")
	f.publishRules("/first.pdf", englishRules)
	f.clock.Advance(23 * time.Hour)

	assert.Empty(t, f.runSearch("en"))
	assert.Equal(t, rulebook.SearchExhausted, f.getOverview().SearchStatus)
}

func TestMissIsRetriedAfterADay(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.runSearch("en")
	f.publishRules("/first.pdf", englishRules)
	f.clock.Advance(24 * time.Hour)
	// Redis does not follow the test's clock, and may still hold the first job's uniqueness lock.
	f.discardJobs()
	f.startWorkers()

	require.NoError(t, f.ResumeUnfinishedWork(t.Context()))

	assert.Equal(t, []string{"en"}, f.waitForSearch())
}

func TestRemovedRulebookIsNotFoundAgain(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	f.publishRules("/first.pdf", englishRules)
	content, _ := f.publisher.files.Load("/first.pdf")
	require.NoError(t, f.Remove(t.Context(), f.importPDF(content.([]byte)).ID))

	assert.Empty(t, f.runSearch("en"))
}
