package answer

import (
	"cmp"
	"slices"

	"quibble/backend/internal/retrieval"
)

const (
	maxContextWordCount = 3000
	maxAlternativeCount = 5
)

// ListContextPassages returns whole passages for a language model, best first, of up to 3,000 words in total.
// The other passages of their sections fill what the matching ones leave.
func (e Evidence) ListContextPassages() []Source {
	var sources []Source
	remainingWordCount := maxContextWordCount
	var passages, neighbors []*retrieval.Passage
	for _, hit := range e.listBestHitOfEachPassage() {
		passages, neighbors = append(passages, hit.Passage), append(neighbors, hit.Passage.Section.Passages...)
	}
	isListed := map[*retrieval.Passage]bool{}
	for _, block := range append(passages, neighbors...) {
		if wordCount := countWords(block.Sentences); wordCount <= remainingWordCount && !isListed[block] {
			sources = append(sources, buildSource(block.Sentences))
			remainingWordCount -= wordCount
			isListed[block] = true
		}
	}
	return sources
}

// ListAlternatives returns the best passages that the extractive answer does not quote.
func (e Evidence) ListAlternatives() []Source {
	var shown []*retrieval.Sentence
	for _, finding := range e.Findings {
		shown = append(shown, finding.Sentences...)
	}
	var sources []Source
	for _, hit := range e.listBestHitOfEachPassage() {
		if len(sources) < maxAlternativeCount && !isRepeated(hit.Sentence, shown) {
			sources = append(sources, buildSource(hit.Passage.Sentences))
			shown = append(shown, hit.Sentence)
		}
	}
	return sources
}

func (e Evidence) listBestHitOfEachPassage() []retrieval.Hit {
	var hits []retrieval.Hit
	for _, finding := range e.Findings {
		hits = append(hits, finding.Hits...)
	}
	slices.SortStableFunc(hits, func(left, right retrieval.Hit) int { return cmp.Compare(right.Probability, left.Probability) })
	isListed := map[*retrieval.Passage]bool{}
	return slices.DeleteFunc(hits, func(hit retrieval.Hit) bool {
		isRepeated := isListed[hit.Passage]
		isListed[hit.Passage] = true
		return isRepeated
	})
}
