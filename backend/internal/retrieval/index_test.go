package retrieval_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestSelectCollectionChoosesTheLanguage(t *testing.T) {
	t.Parallel()
	index := retrieval.NewIndex([]retrieval.Rulebook{
		retrievaltest.ParseRulebook("Regeln", "de", "Der Joker ersetzt jede Karte."),
		retrievaltest.ParseRulebook("Rules", "en", "The joker replaces any card."),
	})
	testCases := map[string]struct{ text, deviceLanguage, expected string }{
		"of the device for a word of both":       {"Joker", "de-AT", "de"},
		"of an English question":                 {"what does the joker do", "de", "en"},
		"of a German question":                   {"Was macht der Joker?", "en-GB", "de"},
		"English if no rulebook has the other's": {"Que fait le joker ?", "fr", "en"},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expected, index.SelectCollection(testCase.text, testCase.deviceLanguage).Language, name)
	}
}

func TestByteSizeExceedsTheTextOfTheRulebooks(t *testing.T) {
	t.Parallel()
	text := strings.Repeat(retrievaltest.OrchardRules, 100)

	assert.Greater(t, retrievaltest.IndexEnglish(text).ByteSize(), len(text))
}
