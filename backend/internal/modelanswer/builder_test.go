package modelanswer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
)

var editionPassages = []answer.Source{{Excerpt: "Draw three cards.", Page: 1}, {Excerpt: "Draw no cards.", Page: 2}}

// buildAnswer builds an answer that repeats the passages with passageIDs.
func buildAnswer(t *testing.T, flag answer.Status, uncoveredText string, passageIDs ...int) ([]answer.Token, answer.Result) {
	t.Helper()
	builder := answerBuilder{question: answer.Question{Text: "Do I draw, and who deals?"}, passages: editionPassages, flag: flag}
	var tokens []answer.Token
	for _, passageID := range passageIDs {
		text := editionPassages[passageID-1].Excerpt
		token, err := builder.addSentence(sentence{PassageID: passageID, Quote: text, Text: text})
		require.NoError(t, err)
		tokens = append(tokens, token)
	}
	result, err := builder.buildResult(uncoveredText)
	require.NoError(t, err)
	return tokens, result
}

func TestSourcesAreInOrderOfFirstCitation(t *testing.T) {
	t.Parallel()

	tokens, result := buildAnswer(t, answer.StatusAnswered, "", 2, 2, 1)

	assert.Equal(t, []answer.Source{editionPassages[1], editionPassages[0]}, result.Sources)
	assert.Equal(t, []answer.Token{
		{Text: "Draw no cards.", IsRuling: true},
		{Text: " Draw no cards."},
		{Text: "\n\nDraw three cards.", SourceIndex: 1},
	}, tokens)
}

func TestBothSidesOfConflictAreRulings(t *testing.T) {
	t.Parallel()

	tokens, result := buildAnswer(t, answer.StatusConflicting, "", 1, 2)

	assert.Equal(t, answer.StatusConflicting, result.Status)
	assert.True(t, tokens[0].IsRuling)
	assert.True(t, tokens[1].IsRuling)
}

func TestConflictWithOneSourceIsPartial(t *testing.T) {
	t.Parallel()

	_, result := buildAnswer(t, answer.StatusConflicting, "", 1)

	assert.Equal(t, answer.StatusPartial, result.Status)
}

func TestUncoveredTextIsKeptOnlyIfTheQuestionContainsIt(t *testing.T) {
	t.Parallel()
	for uncoveredText, expected := range map[string]string{"who deals": "who deals", "the oldest player deals": ""} {
		_, result := buildAnswer(t, answer.StatusPartial, uncoveredText, 1)

		assert.Equal(t, expected, result.UncoveredText)
	}
}
