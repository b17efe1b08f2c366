package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
)

const (
	// minProbabilityPerWord is what further text must add to the chance of showing the ruling, for each of its words.
	minProbabilityPerWord = 0.001
	// excerptWordCost is the effort of reading text from another place, in words.
	excerptWordCost = 12
	// Once the ruling's passage has minDecisiveProbability, a sentence of another passage needs minRivalProbability.
	minDecisiveProbability = 0.6
	minRivalProbability    = 0.2
	// maxSelectableHitCount bounds the work of selection. Later hits are too improbable to be worth their length.
	maxSelectableHitCount = 20

	// The word overlap from which a sentence repeats another. Another edition usually rewords the same rule.
	minRepetitionSimilarity = 0.7
	minRewordingSimilarity  = 0.6
)

// budget limits the size of a selection. The ruling itself is never cut.
type budget struct{ wordCount, excerptCount int }

// answerBudget is about what fits on a phone's screen.
var answerBudget = budget{wordCount: 110, excerptCount: 3}

// divideAmong returns the budget of each of partCount parts of an answer.
func (b budget) divideAmong(partCount int) budget {
	return budget{wordCount: b.wordCount / partCount, excerptCount: (b.excerptCount + partCount - 1) / partCount}
}

// selectSentences returns the statement of the first of hits, then the further statements that are worth their length.
func (f Finding) selectSentences(hits []retrieval.Hit, share budget) []*retrieval.Sentence {
	ruling := hits[0].Sentence
	hits = limitHits(hits, maxSelectableHitCount)
	if f.computeRulingProbability(ruling.Passage.Sentences) >= minDecisiveProbability {
		hits = slices.DeleteFunc(slices.Clone(hits), func(hit retrieval.Hit) bool {
			return hit.Passage != ruling.Passage && hit.Probability < minRivalProbability
		})
	}
	var selected []*retrieval.Sentence
	for addition := completeRuling(f.collection, ruling, share.wordCount); addition != nil; addition = f.findBestAddition(hits, selected, share) {
		selected = append(selected, addition...)
	}
	return selected
}

// findBestAddition returns the sentences that add the most probability for each word, or nil if none add enough.
func (f Finding) findBestAddition(hits []retrieval.Hit, selected []*retrieval.Sentence, share budget) []*retrieval.Sentence {
	var best []*retrieval.Sentence
	bestValue := minProbabilityPerWord
	excerptCount := len(groupExcerpts(selected))
	isShown := func(sentence *retrieval.Sentence) bool { return isRepeated(sentence, selected) }
	for _, hit := range hits {
		addition := excludeSentences(completeStatement(f.collection, hit.Sentence), selected)
		probability, wordCount := sumProbabilities(hits, addition), countWords(addition)
		if probability <= bestValue*float64(wordCount) || isShown(hit.Sentence) || slices.ContainsFunc(addition, isShown) {
			continue
		}
		extendedExcerptCount := len(groupExcerpts(slices.Concat(selected, addition)))
		value := probability / float64(wordCount+excerptWordCost*max(0, extendedExcerptCount-excerptCount))
		if value > bestValue && countWords(selected)+wordCount <= share.wordCount && extendedExcerptCount <= share.excerptCount {
			best, bestValue = addition, value
		}
	}
	return best
}

// isRepeated reports whether sentence says nothing beyond one of shown.
func isRepeated(sentence *retrieval.Sentence, shown []*retrieval.Sentence) bool {
	return slices.ContainsFunc(shown, func(other *retrieval.Sentence) bool {
		if sentence.Rulebook() != other.Rulebook() {
			return sentence.ComputeSimilarity(other) >= minRewordingSimilarity
		}
		return sentence == other || sentence.ComputeOverlap(other) >= minRepetitionSimilarity
	})
}
