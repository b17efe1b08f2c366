package community_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
)

// newOwnPlayerFixture returns a synced fixture whose user had their own player, "Me", before plays were imported.
func newOwnPlayerFixture(t *testing.T, plays []bgg.Play) (f *fixture, ownPlayerID string) {
	t.Helper()
	f, ownPlayerID = newFixture(t, bggsite.Account{Plays: plays}), uuid.NewString()
	saveValue(f, devicesync.Player{ID: ownPlayerID, Name: "Me", IsMe: true, UpdatedAt: editTime})
	f.linkAccount(username, password)
	f.decideReview(community.ReviewFirstUpload, true)
	return f, ownPlayerID
}

func TestUsersOwnSeatIsUploadedWithTheirUsername(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	play := buildLocalPlay(goID, "")
	saveValue(f, devicesync.Player{ID: play.Players[0].PlayerID, Name: "Ada", IsMe: true, UpdatedAt: editTime})
	saveValue(f, play)

	f.syncUntilIdle()

	assert.Equal(t, username, f.getMember().Plays[0].Players[0].Username)
}

func TestRenamedPlayerKeepsTheirUsername(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	expected := f.getMember()
	f.renamePlayer("Hana", "Hana B")
	f.syncNow()

	f.decideReview(community.ReviewBulkUpload, true)

	expected.Plays[0].Players[1].Name = "Hana B"
	assert.Equal(t, expected, f.getMember())
}

func TestReplacedPlayerDoesNotInheritAUsername(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) {
		play.Players[1].PlayerID, play.Players[1].Name = uuid.NewString(), "Jonah"
	})

	f.syncUntilIdle()

	expected := bgg.Player{Name: "Jonah", StartPosition: "1", Color: "White", Score: "resigned", Rating: "0"}
	assert.Equal(t, expected, f.getMember().Plays[0].Players[1])
}

func TestPlayerWhoReplacesTheUserDoesNotInheritTheirUsername(t *testing.T) {
	t.Parallel()
	f, _ := newOwnPlayerFixture(t, buildSitePlays(1))
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) {
		play.Players[0].PlayerID, play.Players[0].Name = uuid.NewString(), "Jonah"
	})

	f.syncUntilIdle()

	expected := bgg.Player{Name: "Jonah", StartPosition: "2", Color: "Black", Score: "1", Rating: "0", IsWinner: true}
	assert.Equal(t, expected, f.getMember().Plays[0].Players[0])
}

func TestUserWhoReplacesAPlayerIsUploadedWithTheirUsername(t *testing.T) {
	t.Parallel()
	plays := buildSitePlays(1)
	plays[0].Players = plays[0].Players[1:]
	f, ownPlayerID := newOwnPlayerFixture(t, plays)
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.Players[0].PlayerID = ownPlayerID })

	f.syncUntilIdle()

	assert.Equal(t, username, f.getMember().Plays[0].Players[0].Username)
}

func TestRenamedUserKeepsTheirRatingWhenAGuestHasTheirNameOnTheSite(t *testing.T) {
	t.Parallel()
	f, _ := newOwnPlayerFixture(t, buildSitePlays(1))
	saveValue(f, devicesync.Player{ID: uuid.NewString(), Name: "Sam", UpdatedAt: editTime})
	expected := f.getMember()
	f.renamePlayer("Me", "Samuel")
	f.syncNow()

	f.decideReview(community.ReviewBulkUpload, true)

	expected.Plays[0].Players[0].Name = "Samuel"
	assert.Equal(t, expected, f.getMember())
}

// newUnsentRenameFixture returns a fixture that has imported a second play of "Hana" since she was renamed "Hana B".
func newUnsentRenameFixture(t *testing.T) *fixture {
	t.Helper()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	f.renamePlayer("Hana", "Hana B")
	f.editMember(func(member *bggsite.Account) { member.Plays = append(member.Plays, buildSitePlays(2)[1]) })
	f.syncUntilIdle()
	return f
}

func TestImportUnderAFormerNameCreatesNoPlayer(t *testing.T) {
	t.Parallel()

	f := newUnsentRenameFixture(t)

	assert.Len(t, listValues[devicesync.Player](f), 2)
}

func TestRenameWaitsForTheUserDespiteAnImportUnderTheFormerName(t *testing.T) {
	t.Parallel()

	f := newUnsentRenameFixture(t)

	assert.Equal(t, "hana1", f.getMember().Plays[0].Players[1].Username)
	assert.Equal(t, 1, f.getReview(community.ReviewBulkUpload).Counts[devicesync.TypePlay].EditedCount)
}
