package retrieval

import (
	"strings"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// Bonuses on the share of a question that a language recognizes.
const (
	deviceLanguageBonus = 0.15
	englishBonus        = 0.01
)

// SelectCollection returns the rulebooks in the language of text.
// Where the words of text leave that open, it prefers deviceLanguage, which is a BCP 47 tag, and then English.
func (i *Index) SelectCollection(text, deviceLanguage string) *Collection {
	best, bestScore := i.collections[0], 0.0
	if len(i.collections) == 1 {
		return best
	}
	for _, collection := range i.collections {
		score := collection.computeKnownShare(text) +
			deviceLanguageBonus*scoring.Indicate(collection.Language == GetBaseLanguage(deviceLanguage)) +
			englishBonus*scoring.Indicate(collection.Language == analysis.English)
		// A question in the device's language reaches an English rulebook through translation.
		if collection.Language == analysis.English {
			score = max(score, computeKnownShare(text, analysis.GetLexicon(GetBaseLanguage(deviceLanguage)), nil))
		}
		if score > bestScore {
			best, bestScore = collection, score
		}
	}
	return best
}

// SelectLexicon returns the lexicon with which to read text. That is the collection's own,
// unless the collection is English and text is in deviceLanguage, and so needs Lexicon.TranslateToEnglish.
func (c *Collection) SelectLexicon(text, deviceLanguage string) *analysis.Lexicon {
	deviceLexicon := analysis.GetLexicon(GetBaseLanguage(deviceLanguage))
	if c.Language == analysis.English && deviceLexicon != c.Lexicon && computeKnownShare(text, deviceLexicon, nil) > computeKnownShare(text, c.Lexicon, nil) {
		return deviceLexicon
	}
	return c.Lexicon
}

// GetBaseLanguage returns the ISO 639-1 code of a BCP 47 tag: "de" for "de-AT".
func GetBaseLanguage(tag string) string {
	language, _, _ := strings.Cut(strings.ToLower(tag), "-")
	return language
}

func (c *Collection) computeKnownShare(text string) float64 {
	return computeKnownShare(text, c.Lexicon, c.vocabulary.stemByWord)
}

// computeKnownShare returns the share of the bytes of text outside the words that both lexicon and stemByWord lack.
func computeKnownShare(text string, lexicon *analysis.Lexicon, stemByWord map[string]string) float64 {
	unknownByteCount := 0
	for _, token := range analysis.NewAnalyzer(lexicon).TokenizeText(text) {
		if stemByWord[token.Word] == "" && !lexicon.HasStem(token.Stem) && token.Class != analysis.ClassNumber {
			unknownByteCount += token.End - token.Start
		}
	}
	return 1 - float64(unknownByteCount)/float64(len(text)+1)
}
