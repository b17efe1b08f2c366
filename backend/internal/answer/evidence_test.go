package answer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestUncoveredQuestionGetsNoText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"what's the weather tomorrow", "is there a time limit for my turn", "how do I castle", "???", ""} {
		assert.Equal(t, reply{Result: answer.Result{Status: answer.StatusNotFound}}, askOrchard(t, text), text)
	}
}

func TestIndexWithoutRulebooksFindsNothing(t *testing.T) {
	t.Parallel()
	assert.False(t, answer.FindEvidence(retrieval.NewIndex(nil), answer.Question{Text: "Who goes first?"}).IsFound())
}

func TestEvidenceCountsThePagesOfAllSearchedRulebooks(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, "Bees pollinate trees.")

	assert.Equal(t, 4, answer.FindEvidence(index, answer.Question{Text: "weather"}).SearchedPageCount)
}

func TestHalfCoveredQuestionNamesItsUncoveredPart(t *testing.T) {
	t.Parallel()
	actual := askOrchard(t, "What happens in a tie, and is there a time limit?")

	assert.Equal(t, answer.StatusPartial, actual.Status)
	assert.Equal(t, "is there a time limit?", actual.UncoveredText)
	assert.Equal(t, tieRuling, actual.text)
}

func TestConjunctionInAScenarioDoesNotSplitTheQuestion(t *testing.T) {
	t.Parallel()
	evidence := answer.FindEvidence(orchardIndex, answer.Question{Text: "I must draw and can see no deck, what now?"})

	assert.Len(t, evidence.Findings, 1)
}

func TestFollowUpUsesThePreviousQuestion(t *testing.T) {
	t.Parallel()
	actual := askQuestion(t, orchardIndex, answer.Question{Text: "what about 2?", PreviousText: "how many trees for 3 players"})

	assert.Equal(t, []string{"In a 2-player game, use 6 trees."}, actual.rulings)
}

func TestCompleteQuestionIgnoresThePreviousQuestion(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"and who goes first?", "is it legal to trade", "when is it over"} {
		actual := askQuestion(t, orchardIndex, answer.Question{Text: text, PreviousText: "what is a quince worth"})

		assert.Equal(t, askOrchard(t, text), actual, text)
	}
}

func TestGameNameIsNotSearchedFor(t *testing.T) {
	t.Parallel()
	actual := askQuestion(t, orchardIndex, answer.Question{Text: "who wins in Orchard?", GameName: "Orchard"})

	assert.Equal(t, askOrchard(t, "who wins?"), actual)
}

func TestQuestionInTheDeviceLanguageFindsAnEnglishRulebook(t *testing.T) {
	t.Parallel()
	textByLanguage := map[string]string{
		"de": "Was passiert bei Gleichstand?",
		"fr": "Qui gagne en cas d'égalité ?",
		"es": "¿Qué pasa si hay empate?",
		"it": "Cosa succede se c'è un pareggio?",
	}
	for language, text := range textByLanguage {
		actual := askQuestion(t, orchardIndex, answer.Question{Text: text, Language: language})

		assert.Equal(t, []string{tieRuling}, actual.rulings, language)
	}
}

func TestItalianRulebookAnswersAnItalianQuestion(t *testing.T) {
	t.Parallel()
	rules := "# Preparazione\nOgni giocatore riceve 5 carte.\nMescolate il mazzo.\n# Fine\nIn caso di parità vince chi ha più monete."
	index := retrieval.NewIndex([]retrieval.Rulebook{retrievaltest.ParseRulebook("Regole", "it", rules)})

	actual := askQuestion(t, index, answer.Question{Text: "quante carte ricevo?", Language: "it"})

	assert.Equal(t, []string{"Ogni giocatore riceve 5 carte."}, actual.rulings)
}

func TestAnyQuestionGetsOnlyTextFromItsSources(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(retrievaltest.OrchardRules, "Deal 7 cards to each player.\nThe oldest player begins.")
	words := append(strings.Fields(retrievaltest.OrchardRules), "how", "many", "who", "can't", "and", "it", "?", ",", "'", "wie", "\xff", "\u0301")
	generateWords := rapid.SliceOfN(rapid.OneOf(rapid.SampledFrom(words), rapid.SampledFrom(words), rapid.StringN(0, 5, -1)), 0, 12)
	generateQuestion := rapid.Custom(func(t *rapid.T) answer.Question {
		return answer.Question{
			Text:         strings.Join(generateWords.Draw(t, "text"), " "),
			PreviousText: strings.Join(generateWords.Draw(t, "previousText"), " "),
			Language:     rapid.SampledFrom([]string{"en", "de", "fr", "es", "it", "ja", ""}).Draw(t, "language"),
			GameName:     rapid.SampledFrom(words).Draw(t, "gameName"),
		}
	})
	for seed := range 500 {
		actual := askQuestion(t, index, generateQuestion.Example(seed))

		require.Equal(t, actual.Status == answer.StatusNotFound, actual.text == "", "seed %d", seed)
		for _, token := range actual.tokens {
			require.Less(t, token.SourceIndex, len(actual.Sources), "seed %d", seed)
			if token.IsRuling {
				require.Contains(t, actual.Sources[token.SourceIndex].Excerpt, token.Text, "seed %d", seed)
			}
		}
	}
}
