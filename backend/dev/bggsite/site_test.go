package bggsite_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/media"
)

func TestLoadedListingIsServedAndItsGamesBecomeKnown(t *testing.T) {
	const listing = `<items><item objectid="5" collid="50" subtype="boardgameexpansion"><name>More Tiles</name><status own="1"/></item></items>`
	site := bggsite.Start(t, bggsite.Options{})
	account := bggsite.Account{Username: "member"}
	require.NoError(t, account.LoadListing([]byte(listing)))

	site.SetAccount(account)

	items, err := site.NewClient().ListCollection(t.Context(), "member")
	require.NoError(t, err)
	expected := bgg.CollectionItem{ID: "50", GameID: "5", Name: "More Tiles", IsExpansion: true, Status: bgg.CollectionStatus{Own: true}}
	expected.Status.LastModified = items[0].Status.LastModified
	assert.Equal(t, []bgg.CollectionItem{expected}, items)
	assert.Contains(t, site.ListGameIDs(), "5")
}

func TestStaleListingPredatesTheLatestChange(t *testing.T) {
	site := bggsite.Start(t, bggsite.Options{})
	previous := site.GetAccount(bggsite.DevUsername)
	site.SetAccount(bggsite.Account{Username: bggsite.DevUsername})
	site.InjectPersistentFault(bggsite.EndpointCollection, bggsite.FaultStaleListing)

	items, err := site.NewClient().ListCollection(t.Context(), bggsite.DevUsername)

	require.NoError(t, err)
	assert.ElementsMatch(t, previous.Collection, items)
}

func TestEveryPhotoOfAGalleryIsAnImage(t *testing.T) {
	client := bggsite.Start(t, bggsite.Options{}).NewClient()
	photos, err := client.ListPhotos(t.Context(), bggsite.LinkedGameID)
	require.NoError(t, err)
	require.NotEmpty(t, photos)

	for _, photo := range photos {
		data, err := client.DownloadImage(t.Context(), photo.PageURL)
		require.NoError(t, err)
		_, err = media.DecodeImage(data)
		assert.NoError(t, err)
	}
}
