package layout_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
)

const bodyText = "Each player takes one boat and three coins from the supply."

func TestHeadingsNestByProminence(t *testing.T) {
	passages := analyzeFrames(
		typesetText(60, 150, titleFont, "Your turn"),
		typesetText(60, 170, boldFont, "Sailing"),
		typesetText(60, 182, bodyFont, bodyText),
		typesetText(60, 220, titleFont, "Scoring"),
		typesetText(60, 240, bodyFont, bodyText),
	)

	assert.Equal(t, []string{"Your turn/Sailing", "/Scoring"}, listSections(passages))
}

func TestOutlineNumbersGiveHeadingsInTheBodyFont(t *testing.T) {
	passages := analyzeLines("702. Abilities", "", "702.1. Flying", "", "702.1a A flying boat ignores the tide.")

	assert.Equal(t, []string{"702. Abilities/702.1. Flying"}, listSections(passages))
}

func TestLabelInCapitalsOpensASection(t *testing.T) {
	passages := analyzeLines("THE BANK: It holds all spare coins.", "", "It never runs out.")

	assert.Equal(t, []string{"/THE BANK", "/THE BANK"}, listSections(passages))
}

func TestExampleEndsWithItsPage(t *testing.T) {
	passages := layout.Analyze([]layout.Page{
		buildPage(
			typesetText(60, 150, boldFont, "Sailing"), typesetText(60, 162, bodyFont, bodyText),
			typesetText(60, 300, titleFont, "An example"), typesetText(60, 320, bodyFont, bodyText),
		),
		buildPage(typesetText(60, 150, bodyFont, bodyText)),
	}).Passages

	assert.Equal(t, []string{"/Sailing", "Sailing/An example", "/Sailing"}, listSections(passages))
}

func TestBoldLabelWithoutTextBelowIsACaption(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, bodyText), typesetText(400, 500, boldFont, "Tide marker"))

	assert.Equal(t, []passage.Kind{passage.KindParagraph, passage.KindCaption}, listKinds(passages))
}

func TestListNumbersThatAreDrawnFirstJoinTheirItems(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, "1.", "2."), typesetText(80, 200, bodyFont, "Roll the dice", "Move the boat"))

	items := mapPassages(passages, func(current passage.Passage) string { return current.Marker + "|" + current.Text() })
	assert.Equal(t, []string{"1.|Roll the dice", "2.|Move the boat"}, items)
}

func TestWrappedNumberIsNoListMarker(t *testing.T) {
	passages := analyzeLines("You lose a coin each time that you roll a", "7. Then the next player takes the dice.")

	assert.Equal(t, []passage.Kind{passage.KindParagraph}, listKinds(passages))
}

func TestTableIsReadRowByRow(t *testing.T) {
	expected := []string{"Two players – 7 tokens", "Three players – 5 tokens"}

	drawnByRow := analyzeLines("Two players        7 tokens", "Three players      5 tokens")
	drawnByColumn := analyzeFrames(typesetText(60, 200, bodyFont, "Two players", "Three players"), typesetText(160, 200, bodyFont, "7 tokens", "5 tokens"))

	assert.Equal(t, expected, listTexts(drawnByRow))
	assert.Equal(t, expected, listTexts(drawnByColumn))
}

func TestItalicSentenceIsAnAside(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, bodyText), typesetText(60, 230, italicFont, "Red takes the red boat."))

	assert.Equal(t, []bool{false, true}, mapPassages(passages, func(current passage.Passage) bool { return current.Sentences[0].IsAside }))
}

func TestShortLineInTheBodyFontThatNamesItsTextIsAHeading(t *testing.T) {
	assert.Equal(t, []string{"/The boats"}, listSections(analyzeLines("The boats", bodyText)))
}

func TestLabelBeforeADashTitlesItsParagraph(t *testing.T) {
	passages := analyzeLines("Old Mill – Draw two cards and discard one.", "", bodyText)

	assert.Equal(t, []string{"/Old Mill", "/"}, listSections(passages))
}

func TestRemarkLabelOfTwoWordsOpensNoSection(t *testing.T) {
	assert.Equal(t, []string{"/"}, listSections(analyzeLines("IMPORTANT NOTE: The bank never runs out.")))
}

func TestVeryLongSectionEndsWithItsPage(t *testing.T) {
	longText := slices.Repeat([]string{bodyText + " Then roll the die and move on."}, 45)

	passages := layout.Analyze([]layout.Page{
		buildPage(typesetText(60, 110, boldFont, "Sailing"), typesetText(60, 122, bodyFont, longText...)),
		buildPage(typesetText(60, 150, bodyFont, bodyText)),
	}).Passages

	assert.Equal(t, []string{"/Sailing", "/"}, listSections(passages))
}

func TestTableOfNumbersWithDistantColumnsKeepsItsRows(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, "4", "5"), typesetText(290, 200, bodyFont, "7", "10"))

	assert.Equal(t, []string{"4 – 7", "5 – 10"}, listTexts(passages))
}

func TestPictureInsideASentenceLeavesAMark(t *testing.T) {
	passages := analyzeLines("The player with the most    wins 3   .")

	assert.Equal(t, []string{"The player with the most ◇ wins 3 ◇."}, listTexts(passages))
}

func TestJustifiedLineGetsNoPictureMark(t *testing.T) {
	assert.Equal(t, []string{"Take one boat each."}, listTexts(analyzeLines("Take   one   boat   each.")))
}
