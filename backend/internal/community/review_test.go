package community_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
)

// newUnconfirmedFixture returns a link whose first upload would send a play and a wish.
func newUnconfirmedFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, "Earlier"))
	saveValue(f, buildWish(backgammonID, 1, ""))
	f.linkAccount(username, password)
	return f
}

func TestFirstUploadIsCountedAndWaits(t *testing.T) {
	t.Parallel()
	f := newUnconfirmedFixture(t)

	f.syncUntilIdle()

	expectedCounts := map[devicesync.RecordType]community.ChangeCounts{
		devicesync.TypePlay: {AddedCount: 1}, devicesync.TypeWishlistItem: {AddedCount: 1},
	}
	assert.Equal(t, expectedCounts, f.getReview(community.ReviewFirstUpload).Counts)
	assert.Zero(t, f.countSiteWrites())
}

func TestDecliningTheFirstUploadSendsOnlyLaterRecords(t *testing.T) {
	t.Parallel()
	f := newUnconfirmedFixture(t)
	f.decideReview(community.ReviewFirstUpload, false)
	saveValue(f, buildLocalPlay(goID, "Later"))

	f.syncUntilIdle()

	require.Equal(t, 1, f.countSiteWrites())
	assert.Equal(t, "Later", f.getMember().Plays[0].Comments)
}

func TestApprovalDoesNotCoverRecordsThatTheUserWasNotShown(t *testing.T) {
	t.Parallel()
	f := newUnconfirmedFixture(t)
	saveValue(f, buildLocalPlay(goID, "Later"))

	f.decideReview(community.ReviewFirstUpload, true)

	assert.Equal(t, 2, f.getReview(community.ReviewFirstUpload).Counts[devicesync.TypePlay].AddedCount)
	assert.Zero(t, f.countSiteWrites())
}

func TestApprovalNeedsTheCredentialRef(t *testing.T) {
	t.Parallel()
	f := newUnconfirmedFixture(t)
	decision := community.Decision{Digest: f.getReview(community.ReviewFirstUpload).Digest, IsApproved: true}

	err := f.service.DecideReview(t.Context(), f.user.ID, decision)

	assert.ErrorIs(t, err, community.ErrPasswordRequired)
}

func TestUserDecidesOnARenameThatRewritesSeveralPlays(t *testing.T) {
	t.Parallel()
	for expectedName, isApproved := range map[string]bool{"Hana B": true, "Hana": false} {
		t.Run(expectedName, func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(4)})
			f.renamePlayer("Hana", "Hana B")
			f.syncUntilIdle()
			require.Zero(t, f.countSiteWrites())
			f.site.InjectFaults(bggsite.EndpointPlayWrite, bggsite.FaultRateLimited)

			f.decideReview(community.ReviewBulkUpload, isApproved)
			f.syncUntilIdle()

			assert.Empty(t, f.getAccount().Reviews)
			for _, play := range f.getMember().Plays {
				assert.Equal(t, expectedName, play.Players[1].Name)
			}
		})
	}
}

func TestShortListingDoesNotLetPartOfABulkChangeThrough(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(4)})
	f.renamePlayer("Hana", "Hana B")
	f.site.InjectFaults(bggsite.EndpointPlays, bggsite.FaultUndeclaredPartialListing)

	f.syncNow()

	assert.Equal(t, 4, f.getReview(community.ReviewBulkUpload).Counts[devicesync.TypePlay].EditedCount)
	assert.Zero(t, f.countSiteWrites())
}

func TestMergeThatRewritesFewPlaysWaitsForTheUser(t *testing.T) {
	t.Parallel()
	for _, playCount := range []int{1, 2} {
		t.Run(strconv.Itoa(playCount), func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(playCount)})
			f.mergePlayer(f.listPlays()[0].Players[1].PlayerID, "Johanna")

			f.syncUntilIdle()

			assert.Zero(t, f.countSiteWrites())
			assert.Equal(t, playCount, f.getReview(community.ReviewBulkUpload).Counts[devicesync.TypePlay].EditedCount)
		})
	}
}

func TestEditsToThreePlaysWaitForTheUser(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(3)})
	for _, play := range f.listPlays() {
		f.editPlay(play, func(play *devicesync.Play) { play.Place = "Club" })
	}

	f.syncUntilIdle()

	assert.Zero(t, f.countSiteWrites())
	assert.Equal(t, 3, f.getReview(community.ReviewBulkUpload).Counts[devicesync.TypePlay].EditedCount)
}

func TestNewPlaysWaitForTheUserFromACountOfTwenty(t *testing.T) {
	t.Parallel()
	for playCount, expectedWriteCount := range map[int]int{19: 19, 20: 0} {
		t.Run(strconv.Itoa(playCount), func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{})
			for index := range playCount {
				saveValue(f, buildLocalPlay(goID, strconv.Itoa(index)))
			}

			f.syncNow()

			assert.Equal(t, expectedWriteCount, f.countSiteWrites())
		})
	}
}
