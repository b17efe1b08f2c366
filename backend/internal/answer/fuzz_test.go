package answer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
	"quibble/backend/internal/testsupport"
)

// sanitizeText does what request validation and layout analysis do before any text reaches this package.
func sanitizeText(text string) string {
	return strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "")
}

func FuzzAnyQuestionGetsOnlyRulingsFromItsRulebooks(f *testing.F) {
	languages := []string{"en", "de", "fr", "es", "it", "ja"}
	f.Add("Who wins a tie, and can we trade?", "", "# End\nIn a tie, the oldest player wins.", uint8(0))
	f.Add("And with 2 players?", "How many coins do I get?", "# Setup\nDo this:\n1. Take 9 coins.\n---\n• Shuffle.", uint8(0))
	f.Add("How do we set up in Orchard?", "", "", uint8(0))
	f.Add("Wer beginnt? Wie viele Münzen?", "", "# Aufbau\nDer jüngste Spieler beginnt.", uint8(1))

	f.Fuzz(func(t *testing.T, text, previousText, rules string, languageIndex uint8) {
		language := languages[int(languageIndex)%len(languages)]
		rules = sanitizeText(rules)
		index := retrieval.NewIndex([]retrieval.Rulebook{
			retrievaltest.ParseRulebook("Edition A", "en", retrievaltest.OrchardRules),
			retrievaltest.ParseRulebook("Edition B", language, rules),
		})

		actual := askQuestion(t, index, answer.Question{
			Text: sanitizeText(text), PreviousText: sanitizeText(previousText), Language: language, GameName: "Orchard",
		})

		testsupport.RequireStorable(t, actual.Result)
		for _, ruling := range actual.rulings {
			require.Contains(t, retrievaltest.OrchardRules+rules, ruling)
		}
	})
}
