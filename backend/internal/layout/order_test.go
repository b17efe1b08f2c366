package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
)

func TestLeftColumnComesFirstWhateverTheContentOrder(t *testing.T) {
	passages := analyzeFrames(
		typesetText(320, 200, bodyFont, "Third comes the trade."),
		typesetText(60, 400, bodyFont, "Second comes the move."),
		typesetText(60, 200, bodyFont, "First comes the roll."),
	)

	assert.Equal(t, []string{"First comes the roll.", "Second comes the move.", "Third comes the trade."}, listTexts(passages))
}

func TestColumnsThatAreWrittenRowByRowAreSeparated(t *testing.T) {
	passages := analyzeLines(
		"Each player takes a boat      The game ends when all",
		"and puts it on a dock.        of the lanterns are lit.",
	)

	assert.Equal(t, []string{"Each player takes a boat and puts it on a dock.", "The game ends when all of the lanterns are lit."}, listTexts(passages))
}

func TestCenteredTitleDividesThePageIntoBands(t *testing.T) {
	passages := analyzeFrames(
		typesetText(272, 400, titleFont, "Scoring"),
		typesetText(60, 200, bodyFont, "Roll both dice."),
		typesetText(60, 420, bodyFont, "Count your points."),
		typesetText(360, 200, bodyFont, "Move your boat."),
	)

	assert.Equal(t, []string{"Roll both dice.", "Move your boat.", "Count your points."}, listTexts(passages))
}

func TestSentenceContinuesInTheNextColumnPastACaption(t *testing.T) {
	passages := analyzeFrames(
		typesetText(60, 600, bodyFont, "A boat can carry at most"),
		typesetText(60, 680, captionFont, "A loaded boat"),
		typesetText(320, 200, bodyFont, "four lanterns."),
	)

	assert.Equal(t, []string{"A boat can carry at most four lanterns.", "A loaded boat"}, listTexts(passages))
}

func TestParagraphAcrossPagesIsSplitBetweenSentences(t *testing.T) {
	passages := layout.Analyze([]layout.Page{
		buildPage(typesetText(60, 680, bodyFont, "A boat can carry at most")),
		buildPage(typesetText(60, 120, bodyFont, "four lanterns. Coins take no room.")),
	}).Passages

	assert.Equal(t, []string{"A boat can carry at most four lanterns.", "Coins take no room."}, listTexts(passages))
	assert.Equal(t, []int{1, 2}, mapPassages(passages, func(current passage.Passage) int { return current.Page }))
}
