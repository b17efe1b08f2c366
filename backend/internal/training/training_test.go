package training

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

// buildGame returns a game with ten copies of one question about coins, whose ruling is quote. An empty quote means none.
func buildGame(slug, quote string) *evaluation.Game {
	game := evaluation.NewGame(slug, slug, []string{"a.pdf"}, []retrieval.Rulebook{retrievaltest.ParseRulebook("Rules", "en", retrievaltest.OrchardRules)})
	question := evaluation.Question{Text: "coins", ExpectedStatus: answer.StatusNotFound}
	if quote != "" {
		question.ExpectedStatus = answer.StatusAnswered
		question.Labels = []evaluation.Label{{Citation: evaluation.Citation{File: "a.pdf"}, Quote: quote}}
	}
	for range 10 {
		game.Questions = append(game.Questions, question)
	}
	return game
}

func TestFitWeightsRecoversTheLogOddsOfWeightedExamples(t *testing.T) {
	t.Parallel()
	choices := []choice{newBinaryChoice([]float64{1}, true, 300), newBinaryChoice([]float64{1}, false, 100)}

	weights, err := fitWeights(choices, 1, 0)

	require.NoError(t, err)
	assert.InDelta(t, math.Log(3), weights[0], 0.01)
}

func TestTrainedModelRanksTheLabelledSentenceFirst(t *testing.T) {
	t.Parallel()
	for _, quote := range []string{"a basket and 3 coins", "the most coins wins"} {
		examples := BuildExamples([]*evaluation.Game{buildGame("orchard", quote)}, 1)

		model, err := TrainModel(examples)

		require.NoError(t, err)
		assert.Contains(t, model.AssessSearch(examples[0].Search).Findings[0].Hits[0].Text, quote)
	}
}

func TestCrossValidationNeverLearnsFromTheGradedGame(t *testing.T) {
	t.Parallel()
	examples := BuildExamples([]*evaluation.Game{buildGame("covered", "the most coins wins"), buildGame("uncovered", "")}, 1)

	grades, err := CrossValidate(t.Context(), examples)

	require.NoError(t, err)
	assert.Equal(t, answer.StatusNotFound, grades[0].Reply.Status)
	assert.Equal(t, answer.StatusAnswered, grades[len(grades)-1].Reply.Status)
}
