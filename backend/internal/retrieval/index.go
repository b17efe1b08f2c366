// Package retrieval indexes a game's rulebooks in memory and ranks their sentences for a question.
package retrieval

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval/analysis"
)

// Rulebook is one document of a game.
type Rulebook struct {
	ID       uuid.UUID
	Title    string
	Document passage.Document
}

// Index holds the rulebooks of one game. It is immutable and safe for concurrent use.
type Index struct {
	collections []*Collection
}

// NewIndex indexes rulebooks. The caller must not modify them afterwards.
func NewIndex(rulebooks []Rulebook) *Index {
	rulebooksByLanguage := map[string][]*Rulebook{}
	for _, rulebook := range rulebooks {
		language := rulebook.Document.Language
		rulebooksByLanguage[language] = append(rulebooksByLanguage[language], &rulebook)
	}
	if len(rulebooks) == 0 {
		rulebooksByLanguage[analysis.English] = nil
	}
	index := &Index{}
	for language, group := range rulebooksByLanguage {
		index.collections = append(index.collections, buildCollection(language, group))
	}
	slices.SortFunc(index.collections, func(left, right *Collection) int { return cmp.Compare(left.Language, right.Language) })
	return index
}

// ByteSize returns the approximate memory that the index retains, its rulebooks included.
func (i *Index) ByteSize() int {
	byteSize := 0
	for _, collection := range i.collections {
		byteSize += collection.estimateByteSize()
	}
	return byteSize
}
