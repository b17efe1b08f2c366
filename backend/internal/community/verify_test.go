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

func TestDefectiveListingsChangeNothing(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		fault    bggsite.Fault
		duration time.Duration
	}{
		"empty":              {bggsite.FaultEmptyListing, 25 * time.Hour},
		"partial":            {bggsite.FaultPartialListing, 2 * time.Hour},
		"undeclared partial": {bggsite.FaultUndeclaredPartialListing, 2 * time.Hour},
		"failed":             {bggsite.FaultServerError, 2 * time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t, buildHistory(8, 4))
			revision := f.getAccount().Revision
			f.site.InjectPersistentFault(bggsite.EndpointCollection, test.fault)
			f.site.InjectPersistentFault(bggsite.EndpointPlays, test.fault)

			f.syncFor(test.duration)
			f.site.ClearFaults()
			f.syncUntilIdle()

			assert.Equal(t, revision, f.getAccount().Revision)
			assert.Empty(t, f.getAccount().Reviews)
			assert.Zero(t, f.countSiteWrites())
		})
	}
}

func TestStaleListingDoesNotUndoAnUpload(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Collection: []bgg.CollectionItem{{GameID: goID}}})
	saveValue(f, buildOwnedGame(goID))
	f.syncUntilIdle()
	f.site.InjectPersistentFault(bggsite.EndpointCollection, bggsite.FaultStaleListing)

	f.syncFor(25 * time.Minute)

	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
	assert.Equal(t, 1, f.countSiteWrites())
}

func TestDeletionOnTheSiteAppliesOnceItIsVerified(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, buildHistory(8, 2))
	f.editMember(func(member *bggsite.Account) {
		member.Collection, member.Plays = member.Collection[2:], member.Plays[1:]
	})
	f.syncNow()
	require.Equal(t, 2, f.getAccount().Summary.MissingCount)

	f.syncUntilIdle()

	assert.Len(t, f.listPlays(), 1)
	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
}

func TestVerificationDelayRestartsWhenAnotherCopyDisappears(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, buildHistory(8, 0))
	deleteFirstRow := func(member *bggsite.Account) { member.Collection = member.Collection[1:] }
	f.editMember(deleteFirstRow)
	f.syncUntilIdle()
	f.clock.Advance(time.Hour)
	f.editMember(deleteFirstRow)

	f.syncFor(25 * time.Minute)

	assert.Len(t, listValues[devicesync.CollectionItem](f), 2)
}

func TestUserDecidesOnABulkRemoval(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		isApproved        bool
		expectedPlayCount int
	}{"approved": {true, 1}, "declined": {false, 11}} {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(11)})
			f.editMember(func(member *bggsite.Account) { member.Plays = member.Plays[:1] })
			f.syncUntilIdle()
			require.Len(t, f.listPlays(), 11)

			f.decideReview(community.ReviewRemoval, test.isApproved)
			f.syncUntilIdle()

			assert.Len(t, f.listPlays(), test.expectedPlayCount)
			assert.Empty(t, f.getAccount().Reviews)
			assert.Zero(t, f.countSiteWrites())
		})
	}
}

func TestUserDecidesOnTheRemovalOfAPlayWithPhotos(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Plays: buildSitePlays(2)})
	f.editPlay(f.listPlays()[0], func(play *devicesync.Play) { play.PhotoIDs = []string{uuid.NewString()} })
	f.editMember(func(member *bggsite.Account) { member.Plays = member.Plays[1:] })

	f.syncUntilIdle()

	assert.Len(t, f.listPlays(), 2)
	assert.Equal(t, 1, f.getReview(community.ReviewRemoval).Counts[devicesync.TypePlay].RemovedCount)
}

func TestWriteThatTheSiteNeverListsIsNamedAndItsRecordKept(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildOwnedGame(goID))
	f.syncNow()
	f.editMember(func(member *bggsite.Account) { member.Collection = nil })

	f.syncUntilIdle()

	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
	assert.Equal(t, community.ReasonNotApplied, f.getAccount().Summary.Rejections[0].Reason)
}
