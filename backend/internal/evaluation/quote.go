package evaluation

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"quibble/backend/internal/retrieval"
)

// minQuoteShare is the share of a quote's words that must occur in order.
// The match is approximate because a label's text may come from another PDF extractor.
const minQuoteShare = 0.8

// FindRulings returns the sentences of collection that hold a labelled ruling of question.
// Where a quote spans sentences, the one that holds most of it counts.
func (g *Game) FindRulings(collection *retrieval.Collection, question Question) map[*retrieval.Sentence]bool {
	isRuling := map[*retrieval.Sentence]bool{}
	for _, label := range question.Labels {
		quoteWords := splitWords(label.Quote)
		var best *retrieval.Sentence
		bestShare := minQuoteShare / 2
		for _, sentence := range collection.Sentences {
			if !label.isOnPage(Citation{File: g.fileByRulebookID[sentence.Rulebook().ID], Page: sentence.Passage.Page}) {
				continue
			}
			share := computeQuoteShare(splitWords(sentence.Text), quoteWords)
			if share >= minQuoteShare {
				isRuling[sentence] = true
			}
			if share > bestShare {
				best, bestShare = sentence, share
			}
		}
		if best != nil {
			isRuling[best] = true
		}
	}
	return isRuling
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(norm.NFKC.String(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character)
	})
}

func containsQuote(words []string, quote string) bool {
	return computeQuoteShare(words, splitWords(quote)) >= minQuoteShare
}

// computeQuoteShare returns the largest share of quoteWords that occurs in order within 1.5 times their length.
func computeQuoteShare(words, quoteWords []string) float64 {
	windowLength := (3*len(quoteWords) + 1) / 2
	longest := 0
	for start, word := range words {
		if slices.Contains(quoteWords, word) {
			longest = max(longest, countCommonSubsequence(quoteWords, words[start:min(len(words), start+windowLength)]))
		}
	}
	return float64(longest) / float64(max(1, len(quoteWords)))
}

func countCommonSubsequence(left, right []string) int {
	previous, current := make([]int, len(right)+1), make([]int, len(right)+1)
	for _, leftWord := range left {
		for index, rightWord := range right {
			if leftWord == rightWord {
				current[index+1] = previous[index] + 1
			} else {
				current[index+1] = max(previous[index+1], current[index])
			}
		}
		previous, current = current, previous
	}
	return previous[len(right)]
}
