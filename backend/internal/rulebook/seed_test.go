package rulebook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/starter"
)

func buildStarterRulebook(t *testing.T, title string) starter.Rulebook {
	t.Helper()
	return starter.Rulebook{Title: title, FileName: "harbor--en.pdf", PDF: pdftest.BuildPDF(t, "# "+title+"\n"+ruleText)}
}

func seedRulebook(t *testing.T, f *fixture, title string) []rulebook.Rulebook {
	t.Helper()
	require.NoError(t, f.SeedRulebook(t.Context(), gameID, buildStarterRulebook(t, title)))
	return f.getOverview().Rulebooks
}

func TestSeedingAgainChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := seedRulebook(t, f, "First edition")
	require.Equal(t, rulebook.StatusReady, expected[0].Status)

	assert.Equal(t, expected, seedRulebook(t, f, "First edition"))
}

func TestSeedingReplacesAnOutdatedVersion(t *testing.T) {
	f := newFixture(t)
	seedRulebook(t, f, "First edition")

	rulebooks := seedRulebook(t, f, "Second edition")

	require.Len(t, rulebooks, 1)
	assert.Equal(t, "Second edition", rulebooks[0].Title)
}

func TestPagesOfASupersededVersionStillOpen(t *testing.T) {
	f := newFixture(t)
	superseded := seedRulebook(t, f, "First edition")[0]
	seedRulebook(t, f, "Second edition")
	require.NoError(t, f.CollectGarbage(t.Context()))

	_, err := f.GetPageImage(t.Context(), f.userID, superseded.ID, 1)

	assert.NoError(t, err)
}

func TestSeedingASupersededVersionMakesItCurrentAgain(t *testing.T) {
	f := newFixture(t)
	expected := seedRulebook(t, f, "First edition")
	seedRulebook(t, f, "Second edition")

	assert.Equal(t, expected, seedRulebook(t, f, "First edition"))
}

func TestSeedingDoesNotRestoreARemovedRulebook(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.Remove(t.Context(), seedRulebook(t, f, "First edition")[0].ID))

	assert.Empty(t, seedRulebook(t, f, "First edition"))
}

func TestServersThatStartTogetherSeedOneRulebook(t *testing.T) {
	f := newFixture(t)
	typeset := buildStarterRulebook(t, "First edition")
	var servers errgroup.Group

	for range 3 {
		servers.Go(func() error { return f.SeedRulebook(t.Context(), gameID, typeset) })
	}

	require.NoError(t, servers.Wait())
	assert.Len(t, f.getOverview().Rulebooks, 1)
}
