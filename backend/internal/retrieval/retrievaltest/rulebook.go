// Package retrievaltest builds rulebooks from plain text, for the tests and benchmarks of the answer engine.
package retrievaltest

import (
	"regexp"
	"strings"

	"github.com/google/uuid"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
)

// OrchardRules is the text of a small invented game.
const OrchardRules = `
# Setup
1. Place the orchard board in the middle of the table.
2. Give each player a basket and 3 coins.
3. Shuffle the fruit cards and deal 5 cards to each player.
In a 2-player game, use 6 trees. In a 3-player game, use 8 trees.
The youngest player goes first.
---
# Your turn
On your turn, draw one card from the deck. Then plant a tree or harvest a tree.
If the deck is empty, shuffle the discard pile to form a new deck.
You may trade fruit cards with other players.
# Scarecrow
Choose an opponent, who must discard one apple.
# Ladder
Harvest twice from the same tree. This ends your turn.
---
# Scoring
Each fruit scores as follows:
• An apple is worth 1 point.
• A pear is worth 2 points.
• A quince is worth 4 points.
Example: Mia has two pears and scores 4 points.
# End of the game
The game ends when the last tree is harvested. The player with the most points wins.
In case of a tie, the player with the most coins wins.
`

const lineHeight = 0.02

var (
	markerPattern   = regexp.MustCompile(`^(\d+\.|•) `)
	sentencePattern = regexp.MustCompile(`\S.*?([.?!] |$)`)
)

// ParseRulebook returns a rulebook with a passage for each line of text. "# " starts a heading, "1. " or "• " a
// list item, and "---" a page. Each sentence has one rectangle, below that of the sentence before it.
func ParseRulebook(title, language, text string) retrieval.Rulebook {
	document := passage.Document{Language: language, PageCount: 1}
	heading, top := "", float32(0)
	for line := range strings.Lines(text) {
		line = strings.TrimSpace(line)
		if name, isHeading := strings.CutPrefix(line, "# "); isHeading {
			heading = name
			continue
		}
		if line == "---" {
			document.PageCount, top = document.PageCount+1, 0
			continue
		}
		block := passage.Passage{Page: document.PageCount, Section: heading, Kind: passage.KindParagraph}
		if marker := markerPattern.FindString(line); marker != "" {
			block.Kind, block.Marker, line = passage.KindListItem, strings.TrimSpace(marker), line[len(marker):]
		}
		for _, sentence := range sentencePattern.FindAllString(line, -1) {
			top += lineHeight
			rects := []passage.Rect{{Y: top, Width: 1, Height: lineHeight}}
			block.Sentences = append(block.Sentences, passage.Sentence{Text: strings.TrimSpace(sentence), Rects: rects})
		}
		if block.Sentences != nil {
			document.Passages = append(document.Passages, block)
		}
	}
	return retrieval.Rulebook{ID: uuid.NewSHA1(uuid.Nil, []byte(title)), Title: title, Document: document}
}

// IndexEnglish returns the index of English rulebooks with the given texts, titled "Edition A", "Edition B" and so on.
func IndexEnglish(texts ...string) *retrieval.Index {
	rulebooks := make([]retrieval.Rulebook, len(texts))
	for index, text := range texts {
		rulebooks[index] = ParseRulebook("Edition "+string(rune('A'+index)), "en", text)
	}
	return retrieval.NewIndex(rulebooks)
}
