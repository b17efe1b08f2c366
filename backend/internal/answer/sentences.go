package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
)

func limitHits(hits []retrieval.Hit, count int) []retrieval.Hit { return hits[:min(len(hits), count)] }

func sumProbabilities(hits []retrieval.Hit, sentences []*retrieval.Sentence) float64 {
	sum := 0.0
	for _, hit := range hits {
		if slices.Contains(sentences, hit.Sentence) {
			sum += hit.Probability
		}
	}
	return sum
}

func countWords(sentences []*retrieval.Sentence) int {
	wordCount := 0
	for _, sentence := range sentences {
		wordCount += sentence.WordCount
	}
	return wordCount
}

func excludeSentences(sentences, excluded []*retrieval.Sentence) []*retrieval.Sentence {
	return slices.DeleteFunc(slices.Clone(sentences), func(sentence *retrieval.Sentence) bool { return slices.Contains(excluded, sentence) })
}

func sortByPosition(sentences []*retrieval.Sentence) []*retrieval.Sentence {
	return slices.SortedFunc(slices.Values(sentences), func(left, right *retrieval.Sentence) int { return left.ID - right.ID })
}
