package bggsite_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/media"
)

func TestNamedGameOfAnAccountBecomesKnown(t *testing.T) {
	site := bggsite.Start(t, bggsite.Options{})

	site.SetAccount(bggsite.Account{Username: "member", Collection: []bgg.CollectionItem{{GameID: "5", Name: "More Tiles"}}})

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
