package answer

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/retrieval"
)

func TestWeightFilesNameExactlyTheCurrentFeatures(t *testing.T) {
	t.Parallel()
	listNames := func(content []byte) []string {
		var weightByName map[string]float64
		require.NoError(t, json.Unmarshal(content, &weightByName))
		return slices.Collect(maps.Keys(weightByName))
	}

	const remedy = "run `go run ./cmd/train weights`"
	assert.ElementsMatch(t, retrieval.ListFeatureNames(), listNames(rankingWeights), remedy)
	assert.ElementsMatch(t, ListFindingFeatureNames(), listNames(coverageWeights), remedy)
	assert.ElementsMatch(t, ListFindingFeatureNames(), listNames(confidenceWeights), remedy)
}

func TestUncertainMatchIsPartialWithoutUncoveredText(t *testing.T) {
	t.Parallel()
	evidence := Evidence{Findings: []Finding{{CoverageProbability: 1, Confidence: minConfidence - 0.01}}}

	assert.Equal(t, Result{Status: StatusPartial}, evidence.decideOutcome())
}
