package evaluation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestGradeRequiresTheLabelledWordsOnTheLabelledPage(t *testing.T) {
	t.Parallel()
	game := evaluation.NewGame("orchard", "Orchard", []string{"a.pdf"}, []retrieval.Rulebook{retrievaltest.ParseRulebook("Rules", "en", retrievaltest.OrchardRules)})
	testCases := map[string]struct {
		page     int
		quote    string
		expected bool
	}{
		"same words":       {3, "the player with the most coins wins", true},
		"one word missing": {3, "the tied player with the most coins wins", true},
		"any page":         {0, "the player with the most coins wins", true},
		"other page":       {2, "the player with the most coins wins", false},
		"other rule":       {3, "A quince is worth 4 points", false},
	}
	for name, testCase := range testCases {
		label := evaluation.Label{Citation: evaluation.Citation{File: "a.pdf", Page: testCase.page}, Quote: testCase.quote}
		question := evaluation.Question{Text: "What happens in a tie?", Labels: []evaluation.Label{label}}

		grade, err := game.GradeEvidence(t.Context(), question, answer.FindEvidence(game.Index, game.BuildQuestion(question)))

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, grade.HasRuling, name)
	}
}
