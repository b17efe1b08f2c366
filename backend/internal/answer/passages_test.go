package answer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestContextStartsWithTheWholePassageOfTheRuling(t *testing.T) {
	t.Parallel()
	passages := answer.FindEvidence(orchardIndex, answer.Question{Text: "how many trees for 3 players"}).ListContextPassages()

	require.NotEmpty(t, passages)
	assert.Equal(t, "In a 2-player game, use 6 trees. In a 3-player game, use 8 trees.", passages[0].Excerpt)
}

func TestContextStopsAtThreeThousandWords(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(strings.Repeat("Water"+strings.Repeat(" trees", 99)+".\n", 50))

	wordCount := 0
	for _, source := range answer.FindEvidence(index, answer.Question{Text: "water"}).ListContextPassages() {
		wordCount += len(strings.Fields(source.Excerpt))
	}

	assert.Equal(t, 3000, wordCount)
}

func TestAlternativesLeaveOutWhatTheAnswerQuotes(t *testing.T) {
	t.Parallel()
	question := answer.Question{Text: "how many cards are dealt"}
	answerText := askQuestion(t, orchardIndex, question).text

	alternatives := answer.FindEvidence(orchardIndex, question).ListAlternatives()

	require.NotEmpty(t, alternatives)
	for _, alternative := range alternatives {
		assert.NotContains(t, answerText, alternative.Excerpt)
	}
}

func TestContextIncludesTheOtherPassagesOfAMatchingSection(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(strings.Repeat("Water a tree.\n", 100) + "Never on Sundays.")

	passages := answer.FindEvidence(index, answer.Question{Text: "water"}).ListContextPassages()

	assert.Equal(t, "Never on Sundays.", passages[len(passages)-1].Excerpt)
}
