package scoring_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/retrieval/scoring"
)

func TestParsedWeightsFollowFeatureNamesRatherThanPositions(t *testing.T) {
	t.Parallel()
	content, err := scoring.Weights{1.234, -2}.FormatJSON([]string{"first", "second"})
	require.NoError(t, err)

	weights := scoring.MustParseWeights(content, []string{"second", "added", "first"})

	assert.Equal(t, scoring.Weights{-2, 0, 1.23}, weights)
}

func TestApplySoftmaxDoesNotOverflow(t *testing.T) {
	t.Parallel()
	scores := []float64{5000, 5000, 0}

	scoring.ApplySoftmax(scores)

	assert.InDeltaSlice(t, []float64{0.5, 0.5, 0}, scores, 1e-9)
}
