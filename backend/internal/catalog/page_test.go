package catalog_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/testsupport"
)

const bareGameCSV = "id,name\n" + bggsite.NoArtGameID + ",Pocket Parliament"

type prefixTranslator struct{}

func (prefixTranslator) TranslateText(_ context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	return sourceLanguage + " to " + targetLanguage + ": " + text, nil
}

func TestAnUnknownGameIsFetchedWithItsDetailsAndArt(t *testing.T) {
	t.Parallel()
	f, _ := newSiteFixture(t)

	page := f.pollPage(bggsite.LinkedGameID, "")

	assert.Equal(t, []string{"Nautical", "Transportation"}, page.Categories)
	assert.Contains(t, page.Description.Text, "every round — a short cut")
	assert.Regexp(t, `^#[0-9A-F]{6}$`, page.ThemeColor)
}

func TestAGameThatTheSiteLacksIsNotFound(t *testing.T) {
	t.Parallel()
	f, _ := newSiteFixture(t)

	_, err := f.GetGamePage(t.Context(), "404", "")

	assert.Equal(t, apperror.NotFound, apperror.From(err).Kind)
}

func TestAnUnknownGameIsUnavailableWhileTheSiteIsDown(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	site.InjectPersistentFault(bggsite.EndpointThing, bggsite.FaultServerError)

	_, err := f.GetGamePage(t.Context(), bggsite.NoArtGameID, "")

	assert.Equal(t, apperror.Unavailable, apperror.From(err).Kind)
}

func TestAStoredGameIsServedWhileTheSiteDoesNotAnswer(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	f.importCSV(bareGameCSV)
	site.InjectPersistentFault(bggsite.EndpointThing, bggsite.FaultNoResponse)
	defer site.ClearFaults()
	f.getPage(bggsite.NoArtGameID, "")
	testsupport.WaitUntil(t, "the site is asked", func() bool { return site.CountRequests(bggsite.EndpointThing) > 0 })

	page := f.getPage(bggsite.NoArtGameID, "")

	assert.Equal(t, "Pocket Parliament", page.Name)
	assert.True(t, page.IsRefreshing)
}

func TestAFailedRefreshIsRepeatedAfterAMinute(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	f.importCSV(bareGameCSV)
	site.InjectFaults(bggsite.EndpointThing, bggsite.FaultChallenge)
	require.Zero(t, f.pollPage(bggsite.NoArtGameID, "").Year)

	f.clock.Advance(time.Minute)

	assert.Equal(t, 2015, f.pollPage(bggsite.NoArtGameID, "").Year)
}

func TestDetailsAreFetchedAgainOnlyAfterAWeek(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	f.importCSV(bareGameCSV)

	var requestCounts []int
	for range 3 {
		f.pollPage(bggsite.NoArtGameID, "")
		requestCounts = append(requestCounts, site.CountRequests(bggsite.EndpointThing))
		f.clock.Advance(4 * 24 * time.Hour)
	}

	assert.Equal(t, []int{1, 1, 2}, requestCounts)
}

func TestConcurrentRequestsShareOneRefresh(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)
	f.importCSV(bareGameCSV)

	var group errgroup.Group
	for range 12 {
		group.Go(func() error {
			_, err := f.GetGamePage(t.Context(), bggsite.NoArtGameID, "")
			return err
		})
	}
	require.NoError(t, group.Wait())
	f.pollPage(bggsite.NoArtGameID, "")

	assert.Equal(t, 1, site.CountRequests(bggsite.EndpointThing))
}

func TestADescriptionIsTranslatedIntoTheBaseLanguageOfTheTag(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{BGG: bggsite.Start(t, bggsite.Options{}).NewClient(), Translator: prefixTranslator{}})
	f.startWorkers()

	description := f.pollPage(bggsite.NoArtGameID, "de-AT").Description

	assert.Equal(t, "de", description.Language)
	assert.Contains(t, description.Text, "en to de: Eighteen cards")
}

func TestADescriptionIsInEnglishWithoutATranslator(t *testing.T) {
	t.Parallel()
	f, _ := newSiteFixture(t)

	assert.Equal(t, "en", f.pollPage(bggsite.NoArtGameID, "ja").Description.Language)
}
