package retrieval

import (
	"maps"
	"math"
	"slices"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/wordvector"
)

const (
	// By Zipf's law, the word of rank r occurs in about zipfSentenceShare / r of the sentences of general text.
	zipfSentenceShare = 1.5
	// The ranks assumed for a stem without a word vector.
	lexiconStemRank = 1000
	unknownStemRank = 10000
	// maxLogFrequencyRatio is the logarithm of the overuse at which a term's keyness reaches 1.
	maxLogFrequencyRatio = 6
)

// term is a stem or a phrase of the rulebooks.
type term struct {
	text        string
	sentenceIDs []int32
	headingIDs  []int32
	// entry is set for a stem that is neither a number nor a function word.
	entry wordvector.Entry
	// rarity is the inverse sentence frequency, from 0 for a term in every sentence to 1 for a term in none.
	rarity float64
	// keyness is high for a term that the rulebooks use far more often than general text does.
	keyness     float64
	cues        analysis.Cues
	isTableTalk bool
	isWord      bool
}

type vocabulary struct {
	terms      []term
	idByText   map[string]int32
	stemByWord map[string]string
	// words are the sorted keys of stemByWord.
	words         []string
	vectors       wordvector.Table
	sentenceCount int
}

func newVocabulary(language string) *vocabulary {
	return &vocabulary{idByText: map[string]int32{}, stemByWord: map[string]string{}, vectors: wordvector.GetTable(language)}
}

func (v *vocabulary) hasTerm(text string) bool {
	_, isKnown := v.idByText[text]
	return isKnown
}

func (v *vocabulary) addTerm(text string) int32 {
	id, isKnown := v.idByText[text]
	if !isKnown {
		id = int32(len(v.terms))
		v.idByText[text] = id
		v.terms = append(v.terms, term{text: text})
	}
	return id
}

func (v *vocabulary) addToken(token analysis.Token) int32 {
	id := v.addTerm(token.Stem)
	if token.Class == analysis.ClassContent || token.Class == analysis.ClassLight {
		v.stemByWord[token.Word] = token.Stem
		v.terms[id].isWord = true
	}
	return id
}

func (v *vocabulary) computeWeights(sentenceCount int, lexicon *analysis.Lexicon) {
	v.sentenceCount, v.words = sentenceCount, slices.Sorted(maps.Keys(v.stemByWord))
	for id := range v.terms {
		term := &v.terms[id]
		term.rarity = v.computeRarity(max(1, len(term.sentenceIDs)))
		term.isTableTalk = lexicon.HasStem(term.text)
		term.cues = lexicon.GetStemCues(term.text)
		if term.isWord {
			term.entry = v.vectors[term.text]
			term.keyness = v.computeKeyness(term)
		}
	}
}

func (v *vocabulary) computeRarity(sentenceFrequency int) float64 {
	total := float64(v.sentenceCount + 2)
	return max(0, math.Log(total/float64(sentenceFrequency+1))/math.Log(total))
}

func (v *vocabulary) computeKeyness(term *term) float64 {
	rank := term.entry.Rank
	if rank == 0 && term.isTableTalk {
		rank = lexiconStemRank
	} else if rank == 0 {
		rank = unknownStemRank
	}
	expectedFrequency := zipfSentenceShare * float64(v.sentenceCount) / float64(rank)
	frequency := float64(len(term.sentenceIDs) + len(term.headingIDs))
	return max(0, min(1, math.Log(frequency/(expectedFrequency+0.3))/maxLogFrequencyRatio))
}
