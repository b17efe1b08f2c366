package community_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/testsupport"
)

// buildHistory returns a member with four rows for every three games: two owned copies, a wish and a "Don't buy this".
func buildHistory(rowCount, playCount int) bggsite.Account {
	statuses := []bgg.CollectionStatus{ownedStatus, ownedStatus, buildWishStatus(2), buildWishStatus(bgg.PriorityDoNotBuy)}
	member := bggsite.Account{Plays: buildSitePlays(playCount)}
	for index := range rowCount {
		gameID := strconv.Itoa(1000_000 + index/4*4 + max(index%4, 1))
		member.Collection = append(member.Collection, bgg.CollectionItem{GameID: gameID, Name: "Game " + gameID, Status: statuses[index%4]})
	}
	return member
}

func TestHistoryIsImportedAndASecondSyncWritesNothing(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, buildHistory(464, 270))
	revision := f.getAccount().Revision

	f.syncUntilIdle()

	assert.Len(t, listValues[devicesync.CollectionItem](f), 116)
	assert.Len(t, listValues[devicesync.WishlistItem](f), 116)
	assert.Len(t, f.listPlays(), 270)
	assert.Len(t, listValues[devicesync.Player](f), 2)
	assert.Equal(t, revision, f.getAccount().Revision)
	assert.Zero(t, f.countSiteWrites())
}

func TestLinkWithoutPasswordOnlyImports(t *testing.T) {
	t.Parallel()
	f := newFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	saveValue(f, buildLocalPlay(goID, ""))

	f.linkAccount(username, "")

	assert.Len(t, f.listPlays(), 2)
	assert.Equal(t, community.StatusOK, f.getAccount().Status)
	assert.Empty(t, f.getAccount().Reviews)
	assert.Zero(t, f.countSiteWrites())
}

func TestInterruptedImportResumesAtTheFailedPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, bggsite.Account{Plays: buildSitePlays(101)})
	f.site.InjectFaults(bggsite.EndpointPlays, bggsite.FaultNone, bggsite.FaultChallenge)
	f.linkAccount(username, "")
	require.Equal(t, community.StatusUnreachable, f.getAccount().Status)

	f.syncUntilIdle()

	assert.Len(t, f.listPlays(), 101)
	assert.Equal(t, 3, f.site.CountRequests(bggsite.EndpointPlays))
}

func TestPlayBeyondTheLimitsIsNamedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	plays := buildSitePlays(2)
	plays[0].Location = strings.Repeat("x", 201)

	f := newSyncedFixture(t, bggsite.Account{Plays: plays})

	assert.Len(t, f.listPlays(), 1)
	rejections := f.getAccount().Summary.Rejections
	require.Len(t, rejections, 1)
	assert.Equal(t, community.Rejection{Key: rejections[0].Key, GameName: "Chess", PlayedAt: "2026-03-01", Reason: community.ReasonNotImported}, rejections[0])
}

// buildFilePlay returns the site's first play as a BG Stats file has it: with its id, and in other words.
func buildFilePlay(f *fixture) devicesync.Play {
	play := buildLocalPlay(chessID, "From the file")
	play.RemoteID = &f.getMember().Plays[0].ID
	return play
}

func TestImportingAFileThenLinkingChangesNeitherSide(t *testing.T) {
	t.Parallel()
	f := newFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	saveValue(f, buildFilePlay(f))
	expectedPlays := f.listPlays()

	f.linkAccount(username, password)
	f.decideReview(community.ReviewFirstUpload, true)

	assert.Equal(t, expectedPlays, f.listPlays())
	assert.Zero(t, f.countSiteWrites())
}

func TestLinkingThenImportingAFileKeepsOnlyTheFilesPlay(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(1)})
	filePlay := buildFilePlay(f)
	saveValue(f, filePlay)

	f.syncNow()
	f.syncUntilIdle()

	require.Len(t, f.listPlays(), 1)
	assert.Equal(t, filePlay.ID, f.listPlays()[0].ID)
	assert.Zero(t, f.countSiteWrites())
}

func TestLinkingAgainOffersTheEditsMadeMeanwhileAndNoDeletion(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, buildHistory(4, 2))
	f.unlinkAccount()
	plays := f.listPlays()
	f.deleteRecord(plays[0].Key())
	f.editPlay(plays[1], func(play *devicesync.Play) { play.Place = "Club" })

	f.linkAccount(username, password)

	assert.Len(t, f.listPlays(), 2)
	expectedCounts := map[devicesync.RecordType]community.ChangeCounts{devicesync.TypePlay: {EditedCount: 1}}
	assert.Equal(t, expectedCounts, f.getReview(community.ReviewFirstUpload).Counts)
}

func TestLinkingAgainImportsADeletedRecordWhoseUploadWasNotYetListed(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildOwnedGame(goID))
	f.syncNow()
	f.unlinkAccount()
	f.deleteRecord(buildOwnedGame(goID).Key())

	f.linkAccount(username, password)

	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
	assert.Empty(t, f.getReview(community.ReviewFirstUpload).Counts)
}

func TestLinkingAnotherMemberDeletesNothingAndSendsNoPlayOfTheFirst(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, buildHistory(4, 2))
	firstMember := f.getMember()
	f.site.SetAccount(bggsite.Account{Username: "other", Password: password, Plays: buildSitePlays(1)})
	f.unlinkAccount()

	f.linkAccount("other", password)
	f.decideReview(community.ReviewFirstUpload, true)
	f.syncUntilIdle()

	assert.Len(t, f.listPlays(), 3)
	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
	assert.Len(t, f.site.GetAccount("other").Plays, 1)
	assert.Equal(t, firstMember, f.getMember())
}

func BenchmarkImport(b *testing.B) {
	for _, playCount := range []int{270, 10_000} {
		b.Run(fmt.Sprintf("%d plays", playCount), func(b *testing.B) {
			for b.Loop() {
				b.StopTimer()
				f := newFixtureInDatabase(b, testsupport.NewDatabase(b), buildHistory(464, playCount))
				b.StartTimer()
				f.linkAccount(username, "")
			}
		})
	}
}
