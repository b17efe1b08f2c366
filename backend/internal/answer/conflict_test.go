package answer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestRulebooksThatDisagreeShowBothRulings(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ text, ruling, otherRuling string }{
		"number":       {"how many points is a quince", "A quince is worth 4 points.", "Each quince scores five points."},
		"option":       {"Who goes first?", "The youngest player goes first.", "The oldest player goes first."},
		"first player": {"Who goes first?", "The youngest player goes first.", "Whoever most recently ate a plum goes first."},
		"polarity":     {"can I trade fruit cards", "You may trade fruit cards with other players.", "Players may not trade fruit cards."},
	}
	for name, testCase := range testCases {
		index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, testCase.otherRuling)

		actual := askQuestion(t, index, answer.Question{Text: testCase.text})

		assert.Equal(t, answer.StatusConflicting, actual.Status, name)
		assert.ElementsMatch(t, []string{testCase.ruling, testCase.otherRuling}, actual.rulings, name)
	}
}

func TestConflictingRulingsAreTitledWithTheirRulebooks(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, "The oldest player goes first.")

	actual := askQuestion(t, index, answer.Question{Text: "Who goes first?"})

	assert.Equal(t, "Edition A: The youngest player goes first.\n\nEdition B: The oldest player goes first.", actual.text)
	assert.Len(t, actual.Sources, 2)
}

func TestRuleRewrittenInAnOtherwiseIdenticalEditionConflicts(t *testing.T) {
	t.Parallel()
	revisedRules := strings.Replace(retrievaltest.OrchardRules, "shuffle the discard pile to form a new deck", "everyone keeps playing without drawing", 1)

	actual := askQuestion(t, retrievaltest.IndexEnglish(retrievaltest.OrchardRules, revisedRules), answer.Question{Text: "what if the deck is empty"})

	assert.Equal(t, answer.StatusConflicting, actual.Status)
}

func TestRulebooksThatDoNotDisagreeGiveOneAnswer(t *testing.T) {
	t.Parallel()
	otherRulesByName := map[string]string{
		"identical": retrievaltest.OrchardRules,
		"reworded":  "Each quince scores four points.",
		"silent":    "A beehive costs 7 coins.",
	}
	for name, otherRules := range otherRulesByName {
		index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, otherRules)

		actual := askQuestion(t, index, answer.Question{Text: "how many points is a quince"})

		assert.Equal(t, answer.StatusAnswered, actual.Status, name)
		assert.Equal(t, 1, strings.Count(actual.text, "quince"), name)
	}
}

func TestDifferentTiebreakersConflict(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, "If there is a tie, play another round.")

	assert.Equal(t, answer.StatusConflicting, askQuestion(t, index, answer.Question{Text: "What happens in a tie?"}).Status)
}

func TestProhibitionInBothRulebooksOutweighsASimilarPermission(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(
		retrievaltest.OrchardRules+"A player may not look through the discard pile.",
		"You cannot look through your discard pile.\nPlayers can look through the trash pile.",
	)

	assert.Equal(t, answer.StatusAnswered, askQuestion(t, index, answer.Question{Text: "can I look through the discard pile"}).Status)
}
