package bgg_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

func listCollection(t *testing.T, client *bgg.Client, gameIDs ...string) []bgg.CollectionItem {
	t.Helper()
	items, err := client.ListCollection(t.Context(), username, gameIDs...)
	require.NoError(t, err)
	return items
}

func buildOwnerAccount() bggsite.Account {
	return bggsite.Account{Collection: []bgg.CollectionItem{
		{GameID: "171", Status: bgg.CollectionStatus{Own: true, ForTrade: true}, Comment: "Wooden"},
		{GameID: "171", Status: bgg.CollectionStatus{Own: true}},
	}}
}

func TestListCollectionWaitsForTheQueueAndLabelsExpansions(t *testing.T) {
	site, client := startSite(t)

	items, err := client.ListCollection(t.Context(), bggsite.DevUsername)

	require.NoError(t, err)
	assert.ElementsMatch(t, site.GetAccount(bggsite.DevUsername).Collection, items)
}

func TestListCollectionRefusesAPartialListing(t *testing.T) {
	site, client := startSite(t)
	site.InjectFaults(bggsite.EndpointCollection, bggsite.FaultPartialListing)

	_, err := client.ListCollection(t.Context(), bggsite.DevUsername)

	assert.ErrorIs(t, err, bgg.ErrIncompleteListing)
}

func TestListCollectionReportsAListingThatStaysQueued(t *testing.T) {
	site, client := startSite(t)
	site.InjectPersistentFault(bggsite.EndpointCollection, bggsite.FaultQueuedListing)

	_, err := client.ListCollection(t.Context(), bggsite.DevUsername)

	assert.ErrorIs(t, err, bgg.ErrCollectionQueued)
}

func TestAddCollectionItemSetsEveryFlag(t *testing.T) {
	_, client, session := startSession(t, buildOwnerAccount())
	status := bgg.CollectionStatus{
		Own: true, PreviouslyOwned: true, ForTrade: true, WantInTrade: true, WantToPlay: true,
		WantToBuy: true, Wishlist: true, Preordered: true, WishlistPriority: bgg.PriorityDoNotBuy,
	}

	require.NoError(t, client.AddCollectionItem(t.Context(), session, "188", status))

	items := listCollection(t, client, "188")
	require.Len(t, items, 1)
	status.LastModified = items[0].Status.LastModified
	assert.Equal(t, status, items[0].Status)
}

func TestSaveCollectionStatusChangesOneFlagOfOneCopy(t *testing.T) {
	_, client, session := startSession(t, buildOwnerAccount())
	items := listCollection(t, client)
	items[0].Status.Own = false

	require.NoError(t, client.SaveCollectionStatus(t.Context(), session, items[0]))

	savedItems := listCollection(t, client)
	assert.Greater(t, savedItems[0].Status.LastModified, items[0].Status.LastModified)
	items[0].Status.LastModified = savedItems[0].Status.LastModified
	assert.Equal(t, items, savedItems)
}

func TestSaveWishlistCommentKeepsMarkupAsText(t *testing.T) {
	_, client, session := startSession(t, buildOwnerAccount())
	items := listCollection(t, client)
	items[1].WishlistComment = "<div class='messagebox error'>login</div> & more"

	require.NoError(t, client.SaveWishlistComment(t.Context(), session, items[1]))

	assert.Equal(t, items, listCollection(t, client))
}

func TestSaveWishlistCommentRefusesAnItemWithoutID(t *testing.T) {
	site, client, session := startSession(t, bggsite.Account{})

	err := client.SaveWishlistComment(t.Context(), session, bgg.CollectionItem{GameID: "171"})

	require.Error(t, err)
	assert.Empty(t, site.GetAccount(username).Collection)
}
