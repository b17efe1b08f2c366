package community_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
)

// listRows returns the member's rows without the fields that the site fills in.
func (f *fixture) listRows() []bgg.CollectionItem {
	var rows []bgg.CollectionItem
	for _, row := range f.getMember().Collection {
		row.Status.LastModified = ""
		rows = append(rows, bgg.CollectionItem{GameID: row.GameID, Status: row.Status, Comment: row.Comment, WishlistComment: row.WishlistComment})
	}
	return rows
}

func TestRemovingAGameClearsOneFlagOfEachCopy(t *testing.T) {
	t.Parallel()
	rows := []bgg.CollectionItem{
		{GameID: chessID, Status: bgg.CollectionStatus{Own: true, WantToPlay: true}, Comment: "Wooden"},
		{GameID: chessID, Status: bgg.CollectionStatus{Own: true, Wishlist: true, WishlistPriority: 2}, WishlistComment: "Larger"},
	}
	f := newSyncedFixture(t, bggsite.Account{Collection: rows})
	f.deleteRecord(buildOwnedGame(chessID).Key())

	f.syncUntilIdle()

	rows[0].Status.Own, rows[1].Status.Own = false, false
	assert.Equal(t, rows, f.listRows())
}

func TestOwnedAndWishedGameGetsOneRowDespiteLostReplies(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildOwnedGame(goID))
	saveValue(f, buildWish(goID, 4, "A better board"))
	f.site.InjectFaults(bggsite.EndpointCollectionWrite, bggsite.FaultLostResponse, bggsite.FaultLostResponse)

	f.syncUntilIdle()

	status := bgg.CollectionStatus{Own: true, Wishlist: true, WishlistPriority: 4}
	assert.Equal(t, []bgg.CollectionItem{{GameID: goID, Status: status, WishlistComment: "A better board"}}, f.listRows())
}

func TestNewWishLeavesADoNotBuyRowUntouched(t *testing.T) {
	t.Parallel()
	doNotBuy := bgg.CollectionItem{GameID: goID, Status: buildWishStatus(bgg.PriorityDoNotBuy), WishlistComment: "Not this edition"}
	f := newSyncedFixture(t, bggsite.Account{Collection: []bgg.CollectionItem{doNotBuy}})
	saveValue(f, buildWish(goID, 1, "Birthday"))

	f.syncUntilIdle()

	assert.Equal(t, []bgg.CollectionItem{doNotBuy, {GameID: goID, Status: buildWishStatus(1), WishlistComment: "Birthday"}}, f.listRows())
}

func TestFlagsChangedOnTheSiteApplyAtOnce(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Collection: []bgg.CollectionItem{{GameID: goID, Status: buildWishStatus(1)}}})
	f.editMember(func(member *bggsite.Account) { member.Collection[0].Status = ownedStatus })

	f.syncNow()

	assert.Len(t, listValues[devicesync.CollectionItem](f), 1)
	assert.Empty(t, listValues[devicesync.WishlistItem](f))
}

func TestShortenedWishlistNoteIsNeverWrittenBack(t *testing.T) {
	t.Parallel()
	rows := []bgg.CollectionItem{{GameID: goID, Status: buildWishStatus(1), WishlistComment: strings.Repeat("é", 600)}}
	f := newSyncedFixture(t, bggsite.Account{Collection: rows})
	require.Equal(t, strings.Repeat("é", 500), listValues[devicesync.WishlistItem](f)[0].Note)
	saveValue(f, buildWish(goID, 1, strings.Repeat("é", 499)))

	f.syncUntilIdle()

	assert.Equal(t, rows, f.listRows())
	assert.Equal(t, community.ReasonNoteTooLong, f.getAccount().Summary.Rejections[0].Reason)
}

func TestWriteKeepsAFlagThatAStaleListingLacks(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Collection: []bgg.CollectionItem{{GameID: goID, Status: ownedStatus}}})
	f.editMember(func(member *bggsite.Account) { member.Collection[0].Status.WantToPlay = true })
	f.deleteRecord(buildOwnedGame(goID).Key())
	f.site.InjectFaults(bggsite.EndpointCollection, bggsite.FaultStaleListing)

	f.syncUntilIdle()

	assert.Equal(t, []bgg.CollectionItem{{GameID: goID, Status: bgg.CollectionStatus{WantToPlay: true}}}, f.listRows())
}
