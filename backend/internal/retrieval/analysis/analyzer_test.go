package analysis_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/retrieval/analysis"
)

func analyzeText(language, text string) analysis.Text {
	return analysis.NewAnalyzer(analysis.GetLexicon(language)).AnalyzeText(text)
}

func listStems(language, text string) []string {
	var stems []string
	for _, token := range analyzeText(language, text).Tokens {
		stems = append(stems, token.Stem)
	}
	return stems
}

func TestFormsOfTheSameWordsHaveTheSameStems(t *testing.T) {
	t.Parallel()
	testCases := []struct{ language, left, right string }{
		{"en", "drew the cards", "draws a card"},
		{"en", "can’t", "cannot"},
		{"en", "Two-player", "2 players"},
		{"en", "ﬁrst colour", "1st color"},
		{"de", "die Städte gezogen", "eine Stadt ziehen"},
		{"fr", "l’abbaye complétée", "les abbayes complétées"},
		{"es", "muevo las fichas", "mover una ficha"},
		{"it", "pescare le carte", "pescato una carta"},
	}
	for _, testCase := range testCases {
		assert.Equal(t, listStems(testCase.language, testCase.left), listStems(testCase.language, testCase.right), testCase.left)
	}
}

func TestShortWordsKeepTheirDiacritics(t *testing.T) {
	t.Parallel()
	assert.NotEqual(t, listStems("fr", "de"), listStems("fr", "dé"))
}

func TestUnsupportedLanguageKeepsWordsAsSpelled(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"trek", "twee", "kaarten"}, listStems("nl", "Trek twee kaarten."))
}

func TestTokensLocateTheirWordsInTheText(t *testing.T) {
	t.Parallel()
	text := "¿Cuántas fichas?"

	token := analyzeText("es", text).Tokens[1]

	assert.Equal(t, "fichas", text[token.Start:token.End])
}

func TestPhraseMatchesAcrossAGap(t *testing.T) {
	t.Parallel()
	matches := analyzeText("en", "take my last move back").Matches

	assert.True(t, slices.ContainsFunc(matches, func(match analysis.Match) bool {
		return match.Term == "take back" && match.Contains(3) && !match.Contains(2)
	}))
}

func TestAnchoredCueMatchesOnlyAtTheStart(t *testing.T) {
	t.Parallel()
	assert.True(t, analyzeText("en", "For example, Mia scores 4.").Cues.Has(analysis.MarksExample))
	assert.False(t, analyzeText("en", "Choose who starts at random, for example with dice.").Cues.Has(analysis.MarksExample))
}

func TestConditionEndsAtItsComma(t *testing.T) {
	t.Parallel()
	text := "If blocked, pass."

	roles := analyzeText("en", text).AssignRoles(text)

	assert.Equal(t, []analysis.Roles{analysis.RoleCondition, analysis.RoleConsequence}, roles[1:])
}

func TestTranslateToEnglishKeepsUnknownContentWords(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "how many card the scarecrow", analysis.GetLexicon("de").TranslateToEnglish("Wie viele Karten hat die Scarecrow?"))
}
