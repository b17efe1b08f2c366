package billing_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/billing"
	"quibble/backend/internal/testsupport"
)

const adURL = "https://shop.example/dice"

func storeAds(t *testing.T, ads ...billing.Ad) *gorm.DB {
	t.Helper()
	db := testsupport.NewDatabase(t)
	for _, ad := range ads {
		ad.URL = adURL
		_, err := billing.AddAd(db, ad)
		require.NoError(t, err)
	}
	return db
}

func listCurrentTitles(t *testing.T, db *gorm.DB, user account.User, languageTag string) []string {
	t.Helper()
	service := billing.NewService(billing.Dependencies{DB: db, Now: testsupport.NewClock().Now})
	ads, err := service.ListCurrentAds(t.Context(), user, languageTag)
	require.NoError(t, err)
	var titles []string
	for _, ad := range ads {
		titles = append(titles, ad.Title)
	}
	return titles
}

func TestOnlyFreeUsersGetAds(t *testing.T) {
	t.Parallel()
	db := storeAds(t, billing.Ad{Title: "Dice"})

	assert.Equal(t, []string{"Dice"}, listCurrentTitles(t, db, account.User{}, "en"))
	assert.Empty(t, listCurrentTitles(t, db, account.User{IsPro: true}, "en"))
}

func TestAdsMatchBaseLanguage(t *testing.T) {
	t.Parallel()
	db := storeAds(t, billing.Ad{Title: "Dice"}, billing.Ad{Title: "Würfel", Language: "de"}, billing.Ad{Title: "Dés", Language: "fr"})

	assert.ElementsMatch(t, []string{"Dice", "Würfel"}, listCurrentTitles(t, db, account.User{}, "de-AT"))
}

func TestAdStopsAtItsEnd(t *testing.T) {
	t.Parallel()
	now := testsupport.NewClock().Now()
	db := storeAds(t, billing.Ad{Title: "Ended", EndsAt: &now}, billing.Ad{Title: "Running", EndsAt: new(now.Add(time.Second))})

	assert.Equal(t, []string{"Running"}, listCurrentTitles(t, db, account.User{}, "en"))
}

func TestRemovedAdIsGone(t *testing.T) {
	t.Parallel()
	db := storeAds(t)
	adID, err := billing.AddAd(db, billing.Ad{Title: "Dice", URL: adURL})
	require.NoError(t, err)

	require.NoError(t, billing.RemoveAd(db, adID))

	assert.ErrorContains(t, billing.RemoveAd(db, adID), "no ad has the id")
}

func TestAddAdNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	db := storeAds(t)
	for fieldName, ad := range map[string]billing.Ad{
		"title":    {Title: strings.Repeat("a", billing.MaxAdTitleLength+1), URL: adURL},
		"text":     {Title: "Dice", Text: "Two\nlines", URL: adURL},
		"url":      {Title: "Dice", URL: "shop.example"},
		"language": {Title: "Dice", URL: adURL, Language: "German"},
	} {
		_, err := billing.AddAd(db, ad)

		assert.ErrorContains(t, err, fieldName+" must be")
	}
}
