package community_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
)

func TestNewPlayIsUploadedAndGetsItsRemoteID(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, "Close"))

	f.syncUntilIdle()

	plays := f.getMember().Plays
	require.Len(t, plays, 1)
	assert.Equal(t, bgg.Play{
		ID: *f.listPlays()[0].RemoteID, Item: plays[0].Item, Date: "2026-03-02", Quantity: 1, DurationMin: 45, Comments: "Close",
		Players: []bgg.Player{{Name: "Ada", Score: "31+3", Rating: "0"}},
	}, plays[0])
}

func TestEditChangesNothingElseOfTheSitesPlays(t *testing.T) {
	t.Parallel()
	plays := buildSitePlays(2)
	plays[0].Quantity, plays[0].IsExcludedFromWinStats, plays[0].Players[1].Name = 6, true, ""
	plays[1].Item.ID, plays[1].Quantity, plays[1].Date, plays[1].DurationMin = bggsite.ExpansionID, 0, "0000-00-00", 0
	f := newSyncedFixture(t, bggsite.Account{Plays: plays})
	expected := f.getMember()
	for index, play := range f.listPlays() {
		f.editPlay(play, func(play *devicesync.Play) { play.Place = "Club" })
		expected.Plays[index].Location = "Club"
	}

	f.syncUntilIdle()

	assert.Equal(t, expected, f.getMember())
}

func TestSiteEditKeepsWhatOnlyQuibbleHas(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.PhotoIDs, play.Players[1].Role = []string{uuid.NewString()}, "Host" })
	expected := f.listPlays()[0]
	f.editMember(func(member *bggsite.Account) { member.Plays[0].Players[1].Score = "0" })

	f.syncUntilIdle()

	expected.Players[1].Score, expected.UpdatedAt = new("0"), f.clock.Now()
	assert.Equal(t, []devicesync.Play{expected}, f.listPlays())
}

func TestEditsOnBothSidesWaitForTheUsersChoice(t *testing.T) {
	t.Parallel()
	for expectedPlace, keepsLocal := range map[string]bool{"Club": true, "Park": false} {
		t.Run(expectedPlace, func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
			f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.Place = "Club" })
			f.editMember(func(member *bggsite.Account) { member.Plays[0].Location = "Park" })
			f.syncUntilIdle()
			require.Zero(t, f.countSiteWrites())

			f.resolveConflict(f.listPlays()[0].Key(), keepsLocal)
			f.syncUntilIdle()

			assert.Equal(t, expectedPlace, f.listPlays()[0].Place)
			assert.Equal(t, expectedPlace, f.getMember().Plays[0].Location)
		})
	}
}

func TestFailedCreationEndsAsOnePlay(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]bggsite.Fault{
		"lost reply": bggsite.FaultLostResponse, "server error": bggsite.FaultServerError,
		"challenge": bggsite.FaultChallenge, "rate limit": bggsite.FaultRateLimited,
	} {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{})
			saveValue(f, buildLocalPlay(goID, ""))
			f.site.InjectFaults(bggsite.EndpointPlayWrite, fault)
			f.syncNow()
			require.Equal(t, community.StatusUnreachable, f.getAccount().Status)
			require.Equal(t, 1, f.getAccount().Summary.PendingCount)

			f.syncUntilIdle()

			assert.Equal(t, community.StatusOK, f.getAccount().Status)
			assert.Len(t, f.getMember().Plays, 1)
			assert.Len(t, f.listPlays(), 1)
		})
	}
}

func TestCreationWithALostReplyIsFoundDespiteAStaleListingAndALaterEdit(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, "First words"))
	f.site.InjectFaults(bggsite.EndpointPlayWrite, bggsite.FaultLostResponse)
	f.syncNow()
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.Note = "Later words" })
	f.site.InjectPersistentFault(bggsite.EndpointPlays, bggsite.FaultStaleListing)
	f.syncFor(25 * time.Minute)

	f.site.ClearFaults()
	f.syncUntilIdle()

	require.Len(t, f.getMember().Plays, 1)
	assert.Equal(t, "Later words", f.getMember().Plays[0].Comments)
}

func TestRefusedPlayIsNamedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	refusedPlay := buildLocalPlay("404", "")
	saveValue(f, refusedPlay)
	saveValue(f, buildLocalPlay(goID, ""))

	f.syncUntilIdle()

	assert.Len(t, f.getMember().Plays, 1)
	assert.Equal(t, []community.Rejection{{
		Key: refusedPlay.Key(), GameName: "Game 404", PlayedAt: "2026-03-02",
		Reason: community.ReasonRefused, Message: "Invalid item. Play not saved.",
	}}, f.getAccount().Summary.Rejections)
}

func TestCustomGamesAreNeverUploaded(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay("custom-1", ""))
	saveValue(f, buildOwnedGame("custom-1"))
	saveValue(f, buildWish("custom-1", 1, ""))

	f.syncUntilIdle()

	assert.Zero(t, f.countSiteWrites())
}

func TestRefusedPlayIsSentOnceItIsCorrected(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay("404", ""))
	f.syncUntilIdle()
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.GameID, play.GameNames = goID, buildGameNames(goID) })

	f.syncUntilIdle()

	assert.Len(t, f.getMember().Plays, 1)
	assert.Empty(t, f.getAccount().Summary.Rejections)
}

func TestRolePlayingGameIsNotTakenForTheBoardGameWithItsID(t *testing.T) {
	t.Parallel()
	plays := buildSitePlays(1)
	plays[0].Item = bgg.PlayItem{ID: chessID, Name: "Dungeons", ObjectType: "family", Subtypes: []bgg.Subtype{{Value: "rpg"}}}

	f := newSyncedFixture(t, bggsite.Account{Plays: plays})

	assert.Empty(t, f.listPlays())
}
