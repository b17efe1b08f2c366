package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
)

const (
	// maxAnswerWordCount is about what fits on a phone's screen. The ruling itself is never cut.
	maxAnswerWordCount = 110
	maxExcerptCount    = 3
	// minProbabilityPerWord is what further text must add to the chance of showing the ruling, for each of its words.
	minProbabilityPerWord = 0.0012
	// excerptWordCost is the effort of reading text from another place, in words.
	excerptWordCost = 12
	// The word overlap from which a sentence repeats another. Another edition usually rewords the same rule.
	minRepetitionSimilarity = 0.7
	minRewordingSimilarity  = 0.5
	// maxSelectableHitCount bounds the work of selection. Later hits are too improbable to be worth their length.
	maxSelectableHitCount = 20
)

// budget limits the size of a selection.
type budget struct{ wordCount, excerptCount int }

// divide returns the budget of each of partCount parts of an answer.
func (b budget) divide(partCount int) budget {
	return budget{wordCount: b.wordCount / partCount, excerptCount: (b.excerptCount + partCount - 1) / partCount}
}

// selection is the set of sentences that an answer quotes.
type selection struct {
	collection *retrieval.Collection
	hits       []retrieval.Hit
	budget     budget
	// sentences are in the order in which they were selected.
	sentences []*retrieval.Sentence
}

// selectSentences returns the best of the ranked hits, then the further sentences that are worth their length.
func selectSentences(collection *retrieval.Collection, hits []retrieval.Hit, budget budget) []*retrieval.Sentence {
	s := selection{
		collection: collection,
		hits:       limitHits(hits, maxSelectableHitCount),
		budget:     budget,
		sentences:  completeStatement(collection, hits[0].Sentence),
	}
	for addition := s.findBestAddition(); addition != nil; addition = s.findBestAddition() {
		s.sentences = append(s.sentences, addition...)
	}
	return s.sentences
}

func (s *selection) findBestAddition() []*retrieval.Sentence {
	var best []*retrieval.Sentence
	bestValue := minProbabilityPerWord
	excerptCount := len(groupExcerpts(s.sentences))
	for _, hit := range s.hits {
		if isRepeated(hit.Sentence, s.sentences) {
			continue
		}
		addition := slices.DeleteFunc(completeStatement(s.collection, hit.Sentence), s.containsSentence)
		extended := slices.Concat(s.sentences, addition)
		extendedExcerptCount := len(groupExcerpts(extended))
		if countWords(extended) > s.budget.wordCount || extendedExcerptCount > s.budget.excerptCount {
			continue
		}
		cost := countWords(addition) + excerptWordCost*max(0, extendedExcerptCount-excerptCount)
		if value := sumProbabilities(s.hits, addition) / float64(cost); value > bestValue {
			best, bestValue = addition, value
		}
	}
	return best
}

func (s *selection) containsSentence(sentence *retrieval.Sentence) bool {
	return slices.Contains(s.sentences, sentence)
}

// isRepeated reports whether sentence says nothing beyond one of shown.
func isRepeated(sentence *retrieval.Sentence, shown []*retrieval.Sentence) bool {
	return slices.ContainsFunc(shown, func(other *retrieval.Sentence) bool {
		if sentence.Rulebook() != other.Rulebook() {
			return sentence.ComputeSimilarity(other) >= minRewordingSimilarity
		}
		return sentence == other || computeOverlap(sentence, other) >= minRepetitionSimilarity
	})
}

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
