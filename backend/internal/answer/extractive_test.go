package answer_test

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

const tieRuling = "In case of a tie, the player with the most coins wins."

var orchardIndex = retrievaltest.IndexEnglish(retrievaltest.OrchardRules)

type reply struct {
	answer.Result
	tokens  []answer.Token
	text    string
	rulings []string
}

func askQuestion(t require.TestingT, index *retrieval.Index, question answer.Question) reply {
	var actual reply
	var err error
	actual.Result, err = answer.ExtractiveGenerator{}.Generate(context.Background(), answer.FindEvidence(index, question), func(token answer.Token) error {
		actual.tokens, actual.text = append(actual.tokens, token), actual.text+token.Text
		if token.IsRuling {
			actual.rulings = append(actual.rulings, token.Text)
		}
		return nil
	})
	require.NoError(t, err)
	return actual
}

func askOrchard(t require.TestingT, text string) reply {
	return askQuestion(t, orchardIndex, answer.Question{Text: text, Language: "en"})
}

func TestConfidentAnswerIsTheRulingAlone(t *testing.T) {
	t.Parallel()
	actual := askOrchard(t, "whats the tiebraker")

	assert.Equal(t, answer.StatusAnswered, actual.Status)
	assert.Equal(t, []answer.Token{{Text: tieRuling, IsRuling: true}}, actual.tokens)
}

func TestSourceLocatesTheQuotedSentence(t *testing.T) {
	t.Parallel()
	rulebook := retrievaltest.ParseRulebook("Edition A", "en", retrievaltest.OrchardRules)
	lastPassage := rulebook.Document.Passages[len(rulebook.Document.Passages)-1]

	actual := askOrchard(t, "What happens in a tie?")

	assert.Equal(t, []answer.Source{{
		RulebookID: rulebook.ID, RulebookTitle: "Edition A", Language: "en", Page: 3, PageCount: 3,
		Section: "End of the game", Excerpt: tieRuling, Rects: lastPassage.Sentences[0].Rects,
	}}, actual.Sources)
}

func TestHeadingPrecedesARulingThatLacksItsSubject(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Scarecrow: Choose an opponent, who must discard one apple.", askOrchard(t, "what does the scarecrow do").text)
}

func TestSentenceThatRefersBackComesWithItsAntecedent(t *testing.T) {
	t.Parallel()
	actual := askOrchard(t, "does the ladder end my turn")

	assert.Equal(t, []string{"This ends your turn."}, actual.rulings)
	assert.Contains(t, actual.text, "Harvest twice from the same tree. This ends your turn.")
}

func TestExceptionAfterTheRulingIsQuoted(t *testing.T) {
	t.Parallel()
	const exception = "However, a frost marker on either of the two neighboring fields prevents that until the beginning of the following spring season."
	index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules + "# Bees\nYou may move a beehive to any other field of your own orchard. " + exception)

	assert.Contains(t, askQuestion(t, index, answer.Question{Text: "can I move a beehive"}).text, exception)
}

func TestOneOfManyEqualMatchesIsNotEmphasized(t *testing.T) {
	t.Parallel()
	var rules strings.Builder
	for _, destination := range []string{"muddy ponds", "tall hedges", "red barns", "stone wells", "wooden fences", "gravel paths", "glass sheds", "iron gates"} {
		rules.WriteString("# Near " + destination + "\nYou may move a beehive to " + destination + ".\n")
	}

	actual := askQuestion(t, retrievaltest.IndexEnglish(retrievaltest.OrchardRules+rules.String()), answer.Question{Text: "can I move a beehive"})

	assert.NotEmpty(t, actual.text)
	assert.Empty(t, actual.rulings)
}

func TestTwoQuestionsGetAParagraphAndASourceEach(t *testing.T) {
	t.Parallel()
	actual := askOrchard(t, "Who goes first, and what happens in a tie?")

	assert.Equal(t, answer.StatusAnswered, actual.Status)
	assert.Equal(t, []answer.Token{
		{Text: "The youngest player goes first.", IsRuling: true},
		{Text: "\n\n", SourceIndex: 1},
		{Text: tieRuling, IsRuling: true, SourceIndex: 1},
	}, actual.tokens)
}

func TestSetupQuestionGetsTheStepsInOrder(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{
		"Setup:",
		"1. Place the orchard board in the middle of the table.",
		"2. Give each player a basket and 3 coins.",
		"3. Shuffle the fruit cards and deal 5 cards to each player.",
		"In a 2-player game, use 6 trees. In a 3-player game, use 8 trees.",
		"The youngest player goes first.",
	}, strings.Split(askOrchard(t, "How do I set up?").text, "\n"))
}

func TestScoringOverviewLeavesOutExamples(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{
		"Each fruit scores as follows:",
		"• An apple is worth 1 point.",
		"• A pear is worth 2 points.",
		"• A quince is worth 4 points.",
	}, strings.Split(askOrchard(t, "how does scoring work?").text, "\n"))
}

func TestLongOverviewKeepsTheOpeningOfItsLastStep(t *testing.T) {
	t.Parallel()
	longStep := "• Sort the tiles. " + strings.Repeat("Check that none of the tiles is bent or scratched. ", 10) + "\n"
	index := retrievaltest.IndexEnglish("# Setup\n" + strings.Repeat(longStep, 8) + "• Deal the cards.")

	actual := askQuestion(t, index, answer.Question{Text: "How do we set up?"})

	assert.Less(t, len(strings.Fields(actual.text)), 400)
	assert.Contains(t, actual.text, "Deal the cards.")
}

func TestGenerateStopsAtTheFirstErrorOfEmit(t *testing.T) {
	t.Parallel()
	errClosed, callCount := errors.New("closed"), 0
	evidence := answer.FindEvidence(orchardIndex, answer.Question{Text: "How do we set up?"})

	_, err := answer.ExtractiveGenerator{}.Generate(t.Context(), evidence, func(answer.Token) error {
		callCount++
		return errClosed
	})

	require.ErrorIs(t, err, errClosed)
	assert.Equal(t, 1, callCount)
}

func TestGenerateStopsWhenItsContextIsCanceled(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	evidence := answer.FindEvidence(orchardIndex, answer.Question{Text: "Who goes first?"})

	_, err := answer.ExtractiveGenerator{}.Generate(ctx, evidence, func(answer.Token) error { return nil })

	require.ErrorIs(t, err, context.Canceled)
}
