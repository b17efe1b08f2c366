package bgg_test

import (
	_ "embed"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

//go:embed testdata/thing.xml
var thingXML string

func TestGetGamesParsesGamesAndSkipsOtherItems(t *testing.T) {
	games, err := newFixtureClient(t, thingXML).GetGames(t.Context(), []string{"7", "8", "x"})

	require.NoError(t, err)
	assert.Equal(t, []bgg.Game{{
		ID: "7", Name: "Reef & Tide: Neptune's Flood", AlternateNames: []string{"Die Flut"}, Year: -200, IsExpansion: true,
		Description: "Rough seas — for 5 €.\n\nGrößer.", ImageURL: "https://images.test/7.png",
		MinPlayers: 2, MaxPlayers: 5, PlayingTimeMin: 40, Categories: []string{"Nautical"}, Mechanics: []string{"Tile Placement"},
		Rating: 7.25, RatingCount: 12, Complexity: 1.5,
	}}, games)
}

func TestGetGamesSplitsMoreThanTwentyIDs(t *testing.T) {
	_, client := startSite(t)

	games, err := client.GetGames(t.Context(), bggsite.HotGameIDs)

	require.NoError(t, err)
	assert.Len(t, games, 25)
}

func TestSearchGamesListsAnExpansionOnce(t *testing.T) {
	_, client := startSite(t)

	summaries, err := client.SearchGames(t.Context(), "lantern")

	require.NoError(t, err)
	assert.Equal(t, []bgg.GameSummary{
		{ID: bggsite.LinkedGameID, Name: "Lantern Harbor", Year: 2024},
		{ID: bggsite.ExpansionID, Name: "Lantern Harbor: Winter Festival", Year: 2025, IsExpansion: true},
	}, summaries)
}

func TestListRulesLinksGivesLanguageCodes(t *testing.T) {
	_, client := startSite(t)

	links, err := client.ListRulesLinks(t.Context(), bggsite.LinkedGameID)

	require.NoError(t, err)
	assert.Equal(t, []bgg.WebLink{{URL: "https://publisher.test/rules.pdf", Name: "Official rules", Languages: []string{"en"}}}, links)
}

func TestListRulesLinksSkipsOtherCategories(t *testing.T) {
	client := newFixtureClient(t, `{"weblinks": [{"url": "https://blog.test/", "categories": ["Review"]}]}`)

	links, err := client.ListRulesLinks(t.Context(), "1")

	require.NoError(t, err)
	assert.Empty(t, links)
}

func TestGetPublisherURLIsEmptyOnlyForAGameWithoutAPage(t *testing.T) {
	_, client := startSite(t)
	for gameID, expected := range map[string]string{bggsite.LinkedGameID: "https://publisher.test/", bggsite.NoArtGameID: ""} {
		publisherURL, err := client.GetPublisherURL(t.Context(), gameID)

		require.NoError(t, err)
		assert.Equal(t, expected, publisherURL)
	}
}
