package evaluation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/pdf"
)

// The weights are trained on these questions too, so the rates guard against regressions and estimate nothing.
func TestStarterLibraryAnswersItsLabelledQuestions(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	questionPaths := []string{"../starter/testdata/questions.jsonl", "../training/testdata/direct-questions.jsonl"}
	require.NoError(t, evaluation.WriteStarterCorpus(directory, questionPaths))
	engine := pdf.NewEngine(pdf.Options{})
	t.Cleanup(engine.Close)
	games, err := evaluation.LoadCorpus(t.Context(), directory, evaluation.NewExtractFunc(engine, ""))
	require.NoError(t, err)

	var grades []evaluation.Grade
	for _, game := range games {
		for _, question := range game.Questions {
			grade, err := game.GradeEvidence(t.Context(), question, answer.FindEvidence(game.Index, game.BuildQuestion(question)))
			require.NoError(t, err)
			grades = append(grades, grade)
		}
	}

	minRateByMetric := map[string]float64{
		"rulingAccuracy":          0.78,
		"answeredPrecision":       0.84,
		"offTopicRefusalRate":     0.88,
		"hardNegativeRefusalRate": 0.75,
		"partialRecall":           0.70,
		"contextRecall":           0.95,
	}
	for _, metric := range evaluation.Metrics {
		count, total := metric.CountGrades(grades)
		assert.GreaterOrEqual(t, float64(count)/float64(max(1, total)), minRateByMetric[metric.Name], metric.Name)
	}
}
