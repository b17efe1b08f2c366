package modelanswer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/answer"
)

const validQuote = "each player draws three cards"

func verifyExample(quote, text, language string) error {
	passage := answer.Source{
		Language: "en",
		Section:  "Harvest phase",
		Excerpt:  "Each player draws three cards and pays a coin. A player’s hand holds 12 cards, worth 1,000 points.",
	}
	return verifySentence(sentence{Quote: quote, Text: text}, passage, answer.Question{Text: "Can 5 of us skip it?", Language: language})
}

func TestVerifySentenceAcceptsSupportedSentence(t *testing.T) {
	t.Parallel()
	for name, example := range map[string]struct{ quote, text, language string }{
		"quote with other case and punctuation": {"a player's hand holds 12 cards.", "Yes.", "en"},
		"numeral for a number word":             {validQuote, "Draw 3 cards.", "en"},
		"number word for a numeral":             {validQuote, "You may hold twelve cards.", "en"},
		"numeral for an article":                {validQuote, "Pay 1 coin.", "en"},
		"translated number word":                {validQuote, "Jeder zieht drei Karten.", "de-AT"},
		"translated separator":                  {validQuote, "Sie zählen 1.000 Punkte.", "de"},
		"number word of another language":       {validQuote, "The Elf draws due to the harvest.", "en"},
		"number from the question":              {validQuote, "All five of you draw.", "en"},
		"quotation from the section":            {validQuote, "Draw in the “Harvest phase”.", "en"},
		"quotation from the question":           {validQuote, `You cannot "skip it".`, "en"},
		"apostrophes":                           {validQuote, "You can't take other players' cards.", "en"},
	} {
		assert.NoError(t, verifyExample(example.quote, example.text, example.language), name)
	}
}

func TestVerifySentenceRefusesUnsupportedSentence(t *testing.T) {
	t.Parallel()
	for name, example := range map[string]struct{ quote, text, language, expectedError string }{
		"invented quote":           {"each player draws four cards", "Yes.", "en", "quote does not occur"},
		"quote that splits a word": {"player draws three card", "Yes.", "en", "quote does not occur"},
		"trivial quote":            {"cards", "Yes.", "en", "fewer than 3 words"},
		"invented numeral":         {validQuote, "Draw 4 cards.", "en", "number 4"},
		"part of a numeral":        {validQuote, "Draw 2 cards.", "en", "number 2"},
		"invented number word":     {validQuote, "Draw seven cards.", "en", "number 7"},
		"invented French number":   {validQuote, "Piochez dix-sept cartes.", "fr", "number 17"},
		"invented quotation":       {validQuote, `It says "discard your hand".`, "en", "quotation"},
		"single quotation marks":   {validQuote, `It says 'discard your hand'.`, "en", "quotation"},
		"German quotation marks":   {validQuote, "Es heißt „wirf alles ab“.", "de", "quotation"},
		"blank text":               {validQuote, " ", "en", "empty"},
		"U+0000":                   {validQuote, "Yes\x00", "en", "U+0000"},
	} {
		assert.ErrorContains(t, verifyExample(example.quote, example.text, example.language), example.expectedError, name)
	}
}
