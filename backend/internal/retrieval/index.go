// Package retrieval indexes a game's rulebooks in memory and ranks their sentences for a question.
package retrieval

import (
	"cmp"
	"math"
	"slices"

	"github.com/google/uuid"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval/analysis"
)

const bytesPerTextByte = 8

// Rulebook is one document of a game.
type Rulebook struct {
	ID       uuid.UUID
	Title    string
	Document passage.Document
}

// Index holds the rulebooks of one game. It is immutable and safe for concurrent use.
type Index struct {
	// PageCount is the number of pages of all rulebooks.
	PageCount int
	sentences []Hit
	postings  map[string][]int
	byteSize  int
}

// Hit is a sentence that matches a question.
type Hit struct {
	Rulebook *Rulebook
	Passage  *passage.Passage
	Sentence passage.Sentence
	// Coverage is the share of the question's inverse document frequency that the sentence contains.
	Coverage float64
}

// NewIndex indexes rulebooks. The caller must not modify them afterwards.
func NewIndex(rulebooks []Rulebook) *Index {
	index := &Index{postings: map[string][]int{}}
	for _, rulebook := range rulebooks {
		index.PageCount += rulebook.Document.PageCount
		for _, block := range rulebook.Document.Passages {
			for _, sentence := range block.Sentences {
				for _, stem := range slices.Compact(slices.Sorted(slices.Values(analysis.ListStems(sentence.Text)))) {
					index.postings[stem] = append(index.postings[stem], len(index.sentences))
				}
				index.sentences = append(index.sentences, Hit{Rulebook: &rulebook, Passage: &block, Sentence: sentence})
				index.byteSize += bytesPerTextByte * len(sentence.Text)
			}
		}
	}
	return index
}

// ByteSize returns the approximate memory that the index retains, its rulebooks included.
func (i *Index) ByteSize() int { return i.byteSize }

// Search returns the sentences that share a term with text, best first.
func (i *Index) Search(text string) []Hit {
	hits := slices.Clone(i.sentences)
	totalWeight := 0.0
	for _, stem := range analysis.ListStems(text) {
		weight := math.Log(1 + float64(len(hits))/float64(1+len(i.postings[stem])))
		totalWeight += weight
		for _, sentenceIndex := range i.postings[stem] {
			hits[sentenceIndex].Coverage += weight
		}
	}
	hits = slices.DeleteFunc(hits, func(hit Hit) bool { return hit.Coverage == 0 })
	for index := range hits {
		hits[index].Coverage /= totalWeight
	}
	slices.SortStableFunc(hits, func(left, right Hit) int { return cmp.Compare(right.Coverage, left.Coverage) })
	return hits
}
