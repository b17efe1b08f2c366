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

// seedStarterGame seeds only one game, since each cover takes time to resize.
func (f fixture) seedStarterGame(name string) {
	f.tb.Helper()
	games := slices.DeleteFunc(starter.Games(), func(game starter.Game) bool { return game.Name != name })
	require.NoError(f.tb, f.SeedCatalog(f.tb.Context(), games))
}

func TestARepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})

	assert.Equal(t, []int{20, 0}, []int{f.importCSV(searchCSV), f.importCSV(searchCSV)})
}

func TestANewerImportUpdatesTheSearchIndex(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.importCSV(searchCSV)

	f.importCSV(strings.Replace(searchCSV, "Catnip", "Valerian", 1))

	assert.Equal(t, []string{"Valerian"}, listNames(f.pollSearch("valerian")))
}

func TestAnImportAcceptsARepeatedIDAndANameWithoutLetters(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})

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
	f := newFixture(t, catalog.Dependencies{})
	f.seedStarterGame("Chess")
	expected := f.getPage(chessID, "")
	expected.Rating, expected.RatingCount = 7.2, 40000

	f.importCSV("id,name,yearpublished,average,usersrated\n171,Chess,1999,7.2,40000")

	assert.Equal(t, expected, f.getPage(chessID, ""))
}

func TestAnImportNeitherRenamesNorDatesAStarterGame(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.seedStarterGame("Dominoes")

	f.importCSV("id,name,yearpublished\n2394,Tile Game,1500")

	game := f.pollSearch("tile game")[0]
	assert.Equal(t, "Dominoes", game.Name)
	assert.Zero(t, game.Year)
}

func TestSeedingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.seedStarterGame("Chess")
	f.importCSV("id,name,average,usersrated\n171,Western Chess,7.2,40000")
	expected := f.getPage(chessID, "")

	f.seedStarterGame("Chess")

	assert.Equal(t, expected, f.getPage(chessID, ""))
}

func TestSeedingRestoresArtThatTheBlobStoreLost(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.seedStarterGame("Chess")
	require.NoError(t, blobstore.DeletePrefix(t.Context(), f.deps.Bucket, "games/"))

	f.seedStarterGame("Chess")

	_, _, err := f.ReadArt(t.Context(), chessID, catalog.ArtThumbnail)
	assert.NoError(t, err)
}
