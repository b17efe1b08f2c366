package bgg_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

var allPlays = bgg.PlayFilter{Username: username}

func buildPlay(gameID, date string) bgg.Play {
	return bgg.Play{Item: bgg.PlayItem{ID: gameID}, Date: date, Quantity: 1}
}

func buildPlayerAccount(playCount int) bggsite.Account {
	return bggsite.Account{Plays: slices.Repeat([]bgg.Play{buildPlay("171", "2026-01-02")}, playCount)}
}

func listPlays(t *testing.T, client *bgg.Client, filter bgg.PlayFilter) []bgg.Play {
	t.Helper()
	plays, err := client.ListPlays(t.Context(), filter)
	require.NoError(t, err)
	return plays
}

func TestListPlaysReadsEveryPage(t *testing.T) {
	for _, playCount := range []int{0, 100, 201} {
		_, client, _ := startSession(t, buildPlayerAccount(playCount))

		assert.Len(t, listPlays(t, client, allPlays), playCount)
	}
}

func TestListPlaysFiltersByGameAndDate(t *testing.T) {
	site, client, _ := startSession(t, bggsite.Account{Plays: []bgg.Play{
		buildPlay("171", "2026-01-02"), buildPlay("188", "2026-01-02"), buildPlay("171", "2026-01-01"), buildPlay("171", "2026-01-03"),
	}})

	plays := listPlays(t, client, bgg.PlayFilter{Username: username, GameID: "171", MinDate: "2026-01-02", MaxDate: "2026-01-02"})

	assert.Equal(t, site.GetAccount(username).Plays[:1], plays)
}

func TestListPlaysRefusesADamagedSecondPage(t *testing.T) {
	for _, fault := range []bggsite.Fault{bggsite.FaultEmptyListing, bggsite.FaultPartialListing, bggsite.FaultUndeclaredPartialListing} {
		site, client, _ := startSession(t, buildPlayerAccount(150))
		site.InjectFaults(bggsite.EndpointPlays, bggsite.FaultNone, fault)

		_, err := client.ListPlays(t.Context(), allPlays)

		assert.ErrorIs(t, err, bgg.ErrIncompleteListing)
	}
}

func TestListPlaysDropsCharactersThatXMLForbids(t *testing.T) {
	account := buildPlayerAccount(1)
	account.Plays[0].Comments = "close\x0b\uFFFE\uFFFF game"
	_, client, _ := startSession(t, account)

	assert.Equal(t, "close game", listPlays(t, client, allPlays)[0].Comments)
}

func TestOddValuesSurviveSavingAndReading(t *testing.T) {
	_, client, session := startSession(t, bggsite.Account{})
	play := bgg.Play{
		Item: bgg.PlayItem{ID: "171", Name: "Chess", ObjectType: "thing", Subtypes: []bgg.Subtype{{Value: "boardgame"}}},
		Date: "0000-00-00", Quantity: 0, DurationMin: 2000, IsIncomplete: true, IsExcludedFromWinStats: true,
		Location: `Café "A&B"`, Comments: " <b>one</b>\n\ntwo &amp; 三 ",
		Players: []bgg.Player{
			{Username: username, StartPosition: "last", Color: "teal", Score: "-3.50", Rating: "7.5", IsNew: true},
			{Name: "O'Neil", Score: "lots", Rating: "0", IsWinner: true},
		},
	}

	playID, err := client.SavePlay(t.Context(), session, play)

	require.NoError(t, err)
	play.ID = playID
	assert.Equal(t, []bgg.Play{play}, listPlays(t, client, allPlays))
}

func TestSavePlayWithAnIDReplacesThatPlay(t *testing.T) {
	_, client, session := startSession(t, buildPlayerAccount(2))
	plays := listPlays(t, client, allPlays)
	plays[1].Location = "Library"

	_, err := client.SavePlay(t.Context(), session, plays[1])

	require.NoError(t, err)
	assert.Equal(t, plays, listPlays(t, client, allPlays))
}

func TestDeletePlayCanBeRepeated(t *testing.T) {
	_, client, session := startSession(t, buildPlayerAccount(2))
	plays := listPlays(t, client, allPlays)

	require.NoError(t, client.DeletePlay(t.Context(), session, plays[0].ID))
	require.NoError(t, client.DeletePlay(t.Context(), session, plays[0].ID))

	assert.Equal(t, plays[1:], listPlays(t, client, allPlays))
}

func TestFamilyIsNotABoardGameWhateverItsSubtype(t *testing.T) {
	item := bgg.PlayItem{ObjectType: "family", Subtypes: []bgg.Subtype{{Value: "boardgame"}}}

	assert.False(t, item.IsBoardGame())
}
