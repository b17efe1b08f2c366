package layout_test

import (
	"encoding/json"
	"fmt"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
)

func TestHyphenatedWordIsJoined(t *testing.T) {
	assert.Equal(t, []string{"Build a settlement here."}, listTexts(analyzeLines("Build a settle-", "ment here.")))
}

func TestCompoundKeepsTheHyphenThatItHasElsewhere(t *testing.T) {
	assert.Equal(t, []string{"A face-up card stays face-up."}, listTexts(analyzeLines("A face-up card stays face-", "up.")))
}

func TestLigaturesBecomeLetters(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, "Shuﬄe the fi"), typesetText(120, 200, bodyFont, "rst deck."))

	assert.Equal(t, []string{"Shuffle the first deck."}, listTexts(passages))
}

func TestShadowTextIsReadOnce(t *testing.T) {
	passages := analyzeFrames(typesetText(61, 201, bodyFont, bodyText), typesetText(60, 200, bodyFont, bodyText))

	assert.Equal(t, []string{bodyText}, listTexts(passages))
}

func TestTextOfPicturedCardsIsDropped(t *testing.T) {
	passages := analyzeFrames(
		typesetText(60, 200, bodyFont, bodyText),
		typesetText(60, 400, layout.Font{Name: "Card", Size: 2}, "Too small to read."),
		typesetText(-30, 500, captionFont, "Cut by the edge of the page."),
	)

	assert.Equal(t, []string{bodyText}, listTexts(passages))
}

func TestRunningHeadersAndPageNumbersAreDropped(t *testing.T) {
	var pages []layout.Page
	for pageNumber := 1; pageNumber <= 3; pageNumber++ {
		pages = append(pages, buildPage(
			typesetText(60, 30, bodyFont, fmt.Sprintf("Harbor rules, page %d", pageNumber)),
			typesetText(60, 200, bodyFont, bodyText),
			typesetText(300, 780, bodyFont, fmt.Sprint(pageNumber)),
		))
	}

	assert.Equal(t, []string{bodyText, bodyText, bodyText}, listTexts(layout.Analyze(pages).Passages))
}

func TestPrinterMarkIsDropped(t *testing.T) {
	passages := analyzeFrames(typesetText(60, 200, bodyFont, bodyText), typesetText(20, 790, captionFont, "rules_final.indd 4"))

	assert.Equal(t, []string{bodyText}, listTexts(passages))
}

func TestAbbreviationDoesNotEndASentence(t *testing.T) {
	assert.Len(t, analyzeLines("Name a color, e.g. Red, as on p. 4. Then draw.")[0].Sentences, 2)
}

func TestSentenceHasARectangleForEachOfItsLines(t *testing.T) {
	sentence := analyzeLines("Roll a die. Then move", "your boat.")[0].Sentences[1]

	assert.Equal(t, []passage.Rect{
		{X: 0.1987, Y: 0.2392, Width: 0.0776, Height: 0.0145},
		{X: 0.0987, Y: 0.2542, Width: 0.086, Height: 0.0146},
	}, sentence.Rects)
}

func TestLanguageIsDetected(t *testing.T) {
	for expected, text := range map[string]string{
		"en": "The player with the most points at the end of the game is the winner.",
		"de": "Der Spieler mit den meisten Punkten gewinnt am Ende das Spiel.",
		"fr": "Le joueur qui a le plus de points à la fin de la partie est le vainqueur.",
		"es": "El jugador que tenga más puntos al final de la partida es el ganador.",
		"it": "Il giocatore che ha più punti alla fine della partita è il vincitore.",
	} {
		assert.Equal(t, expected, layout.Analyze([]layout.Page{buildPage(typesetText(60, 200, bodyFont, text))}).Language)
	}
}

func buildRandomPage(random *rand.Rand) layout.Page {
	texts := []string{"•", "1.", "a)", "-", ".", "7", "7.1a", "word", "End.", "settle-", "TITLE:", "Example", "\x00", "\uf0b7", "\u00ad", "é", "", "     "}
	fonts := []layout.Font{bodyFont, bodyFont, bodyFont, boldFont, titleFont, captionFont, {}, {Size: float32(math.NaN())}, {Size: float32(math.Inf(1))}}
	var frames [][]layout.Word
	for range random.IntN(12) {
		lines := make([]string, 1+random.IntN(4))
		for index := range lines {
			for range 1 + random.IntN(5) {
				lines[index] += texts[random.IntN(len(texts))] + " "
			}
		}
		frames = append(frames, typesetText(float32(random.IntN(40)*5-20), float32(random.IntN(20)*6), fonts[random.IntN(len(fonts))], lines...))
	}
	return buildPage(frames...)
}

func FuzzAnyWordsGiveAStorableDocument(f *testing.F) {
	for seed := range uint64(200) {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, seed uint64) {
		random := rand.New(rand.NewPCG(seed, 0))

		document := layout.Analyze([]layout.Page{buildRandomPage(random), buildRandomPage(random)})

		encoded, err := json.Marshal(document)
		require.NoError(t, err)
		assert.NotRegexp(t, `\\u0000|"text":""|"(sentences|rects)":null`, string(encoded))
	})
}
