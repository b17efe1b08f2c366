package starter

import (
	"bytes"
	"crypto/sha256"
	"image/jpeg"
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/starter/typeset"
)

func listBlockKinds(t *testing.T, game Game, language string) []typeset.BlockKind {
	t.Helper()
	document, err := game.parseRules(language)
	require.NoError(t, err)
	kinds := make([]typeset.BlockKind, len(document.Blocks))
	for index, block := range document.Blocks {
		kinds[index] = block.Kind
	}
	return kinds
}

func TestGamesListsEveryGameDirectory(t *testing.T) {
	t.Parallel()
	directories, err := fs.Glob(gameFiles, "games/*")
	require.NoError(t, err)

	var listedDirectories []string
	for _, game := range Games() {
		listedDirectories = append(listedDirectories, game.getDirectory())
	}

	assert.Equal(t, directories, listedDirectories)
}

func TestCoversAreSquareJPEGImages(t *testing.T) {
	t.Parallel()
	for _, game := range Games() {
		cover, err := game.ReadCover()
		require.NoError(t, err)

		config, err := jpeg.DecodeConfig(bytes.NewReader(cover))

		require.NoError(t, err, game.Slug)
		assert.Equal(t, config.Width, config.Height, game.Slug)
	}
}

func TestDescriptionIsTheSummaryInEachLanguage(t *testing.T) {
	t.Parallel()

	descriptions, err := Game{Slug: "chess"}.ReadDescriptions()

	require.NoError(t, err)
	assert.Contains(t, descriptions["en"], "Two armies")
	assert.Contains(t, descriptions["de"], "Zwei Heere")
	assert.Contains(t, descriptions["fr"], "Deux armées")
	assert.Contains(t, descriptions["es"], "Dos ejércitos")
}

func TestTranslationsHaveEveryBlockOfTheEnglishRules(t *testing.T) {
	t.Parallel()
	for _, game := range Games() {
		englishKinds := listBlockKinds(t, game, "en")

		for _, language := range languages[1:] {
			assert.Equal(t, englishKinds, listBlockKinds(t, game, language), "%s/%s.md", game.Slug, language)
		}
	}
}

func TestTypesettingTwiceGivesTheSameBytes(t *testing.T) {
	t.Parallel()
	for _, game := range Games() {
		firstRulebooks, err := game.TypesetRulebooks()
		require.NoError(t, err)

		secondRulebooks, err := game.TypesetRulebooks()

		require.NoError(t, err)
		require.Len(t, secondRulebooks, len(languages))
		for index, rulebook := range secondRulebooks {
			assert.Equal(t, sha256.Sum256(firstRulebooks[index].PDF), sha256.Sum256(rulebook.PDF), rulebook.FileName)
		}
	}
}

// BenchmarkTypesetLibrary typesets every game in every language.
func BenchmarkTypesetLibrary(b *testing.B) {
	for b.Loop() {
		for _, game := range Games() {
			_, err := game.TypesetRulebooks()
			require.NoError(b, err)
		}
	}
}
