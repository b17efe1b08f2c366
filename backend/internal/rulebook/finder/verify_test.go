package finder_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/rulebook/finder"
)

var (
	harborGame = finder.Game{Names: []string{"Lantern Harbor", "Hafen der Laternen"}}
	rulesText  = strings.Repeat("Shuffle the cards. On your turn you may draw one. The player with the most points at the end wins. ", 10)
)

func verifyText(game finder.Game, url, text string) error {
	document := passage.Document{Passages: []passage.Passage{{Sentences: []passage.Sentence{{Text: text}}}}}
	return finder.VerifyRulebook(game, finder.Link{URL: url}, document)
}

func TestRulesThatNameTheGameAreAccepted(t *testing.T) {
	assert.NoError(t, verifyText(harborGame, "/a.pdf", "Welcome to LANTERN HARBOR! "+rulesText))
}

func TestRulesUnderAnAlternateNameAreAccepted(t *testing.T) {
	text := strings.Repeat("Der Spieler am Zug darf eine Karte legen. Wer am Ende die meisten Punkte hat, gewinnt. ", 10)

	assert.NoError(t, verifyText(harborGame, "/a.pdf", "Hafen der Laternen. "+text))
}

func TestRulesThatOnlyTheFileNameIdentifiesAreAccepted(t *testing.T) {
	assert.NoError(t, verifyText(harborGame, "/LanternHarbor_EN.pdf", rulesText))
}

func TestOtherDocumentsAreRejectedWithAReason(t *testing.T) {
	for name, testCase := range map[string]struct{ text, expectedReason string }{
		"product list":  {"Lantern Harbor " + strings.Repeat("costs $39.99. ", 4) + rulesText, "lists products"},
		"press release": {strings.Repeat("Lantern Harbor arrives in shops this spring. ", 30), "states no rules"},
		"advertisement": {"Orchard Post. " + rulesText + "Also try Lantern Harbor.", "another game"},
		"sequel":        {strings.Repeat("In Lantern Harbor Duel, you sail. ", 3) + rulesText, "another game"},
		"expansion":     {"An expansion for Lantern Harbor. This expansion adds storms. " + rulesText, "an expansion"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, verifyText(harborGame, "/a.pdf", testCase.text), testCase.expectedReason)
		})
	}
}
