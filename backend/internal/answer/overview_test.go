package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestTurnOverviewIsTheSectionThatOutlinesATurn(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(`
# Rules
On your turn, take one of these two actions:
• Plant a tree on an empty field.
• Harvest all fruit from one tree.
# Special case: sixth turn
In the sixth turn of a season, the remaining cards are discarded instead of being passed on.`)

	actual := askQuestion(t, index, answer.Question{Text: "What can I do on my turn?"})

	assert.Contains(t, actual.text, "Harvest all fruit")
	assert.NotContains(t, actual.text, "sixth")
}

func TestScoringOverviewWithoutAScoringSectionIsTheEndOfTheGame(t *testing.T) {
	t.Parallel()
	const ending = "After the last harvest, count the points on your fruit cards. Add one for each coin that is left."
	index := retrievaltest.IndexEnglish("# End of the game\n" + ending)

	actual := askQuestion(t, index, answer.Question{Text: "How does scoring work?"})

	assert.Equal(t, answer.StatusAnswered, actual.Status)
	assert.Equal(t, ending, actual.text)
}

func TestOverviewWithoutASectionIsNeverConfident(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish("Keep the cards sorted, so that you can quickly set up a new game.\nThe youngest player goes first.")

	assert.NotEqual(t, answer.StatusAnswered, askQuestion(t, index, answer.Question{Text: "How do we set up?"}).Status)
}
