package wordvector

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRelatedWordsAreMoreSimilarThanUnrelatedWords(t *testing.T) {
	t.Parallel()
	table := GetTable("en")

	related := ComputeSimilarity(table["ship"].Vector, table["boat"].Vector)
	unrelated := ComputeSimilarity(table["ship"].Vector, table["wheat"].Vector)

	assert.Greater(t, related, unrelated+0.4)
}

func TestUnknownStemHasNoSimilarity(t *testing.T) {
	t.Parallel()
	table := GetTable("en")

	assert.Zero(t, ComputeSimilarity(table["ship"].Vector, table["zzzzq"].Vector))
}

func TestEncodedTableHasOneUnitVectorForEachStemInOrderOfFrequency(t *testing.T) {
	t.Parallel()
	buildWord := func(stem string, period int) Word {
		vector := make([]float64, DimensionCount)
		for index := range vector {
			vector[index] = float64(index % period)
		}
		return Word{Stem: stem, Vector: vector}
	}

	table := parseTable(EncodeTable([]Word{buildWord("card", 2), buildWord("tile", 3), buildWord("card", 5)}))

	require.Len(t, table, 2)
	assert.Equal(t, 2, table["tile"].Rank)
	assert.InDelta(t, 1, ComputeSimilarity(table["card"].Vector, table["card"].Vector), 0.03)
}
