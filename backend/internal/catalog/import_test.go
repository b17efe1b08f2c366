package catalog_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/starter"
)

const chessID = "171"

// seedChess seeds one starter game, since each cover takes time to resize.
func (f fixture) seedChess() {
	f.tb.Helper()
	games := slices.DeleteFunc(starter.Games(), func(game starter.Game) bool { return game.Name != "Chess" })
	require.NoError(f.tb, f.SeedCatalog(f.tb.Context(), games))
}

func TestARepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})

	assert.Equal(t, []int{20, 0}, []int{f.importCSV(searchCSV), f.importCSV(searchCSV)})
}

func TestANewerImportUpdatesTheSearchIndex(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})
	f.importCSV(searchCSV)

	f.importCSV(strings.Replace(searchCSV, "Catnip", "Valerian", 1))

	assert.Equal(t, []string{"Valerian"}, listNames(f.pollSearch("valerian")))
}

func TestAnImportAcceptsARepeatedIDAndANameWithoutLetters(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})

	f.importCSV("id,name\n1,???\n1,!!!")

	assert.Equal(t, "!!!", f.getPage("1", "").Name)
}

func TestAnOlderImportLeavesFetchedDetailsUnchanged(t *testing.T) {
	t.Parallel()
	f, _ := newSiteFixture(t)
	expected := f.pollPage(bggsite.LinkedGameID, "")

	f.importCSV("id,name,average,usersrated,weight,mechanics\n" + bggsite.LinkedGameID + ",Lantern Harbor,5,10,4,Dice Rolling")

	assert.Equal(t, expected, f.getPage(bggsite.LinkedGameID, ""))
}

func TestAnImportAddsOnlyItsRatingToAStarterGame(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})
	f.seedChess()
	expected := f.getPage(chessID, "")
	expected.Rating, expected.RatingCount = 7.2, 40000

	f.importCSV("id,name,yearpublished,average,usersrated\n171,Chess,1999,7.2,40000")

	assert.Equal(t, expected, f.getPage(chessID, ""))
}

func TestSeedingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})
	f.seedChess()
	f.importCSV("id,name,average,usersrated\n171,Western Chess,7.2,40000")
	expected := f.getPage(chessID, "")

	f.seedChess()

	assert.Equal(t, expected, f.getPage(chessID, ""))
}

func TestSeedingRestoresArtThatTheBlobStoreLost(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Options{})
	f.seedChess()
	require.NoError(t, blobstore.DeletePrefix(t.Context(), f.options.Bucket, "games/"))

	f.seedChess()

	_, _, err := f.ReadArt(t.Context(), chessID, catalog.ArtThumbnail)
	assert.NoError(t, err)
}
