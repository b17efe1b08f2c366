package answer

import (
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
)

const (
	minCoverage         = 0.25
	maxContextWordCount = 3000
	maxAlternativeCount = 5
)

// Evidence is the result of retrieval, which every Generator starts from.
type Evidence struct {
	Question Question
	// SearchedPageCount is the number of pages of the rulebooks that were searched.
	SearchedPageCount int
	hits              []retrieval.Hit
}

// FindEvidence searches index for question. Equal arguments give equal evidence.
func FindEvidence(index *retrieval.Index, question Question) Evidence {
	return Evidence{Question: question, SearchedPageCount: index.PageCount, hits: index.Search(question.Text)}
}

// IsFound reports whether a rule matches. If none does, the status is StatusNotFound and no Generator is needed.
func (e Evidence) IsFound() bool {
	return len(e.hits) > 0 && e.hits[0].Coverage >= minCoverage
}

// ListContextPassages returns whole passages for a language model, best first, of up to 3,000 words in total.
func (e Evidence) ListContextPassages() []Source {
	var sources []Source
	isListed := map[*passage.Passage]bool{}
	wordCount := 0
	for _, hit := range e.hits {
		if isListed[hit.Passage] {
			continue
		}
		isListed[hit.Passage] = true
		source := buildSource(hit)
		if wordCount += len(strings.Fields(source.Excerpt)); wordCount > maxContextWordCount {
			break
		}
		sources = append(sources, source)
	}
	return sources
}

// ListAlternatives returns the best passages that the extractive answer does not quote.
func (e Evidence) ListAlternatives() []Source {
	sources := e.ListContextPassages()
	return sources[min(1, len(sources)):min(1+maxAlternativeCount, len(sources))]
}

func buildSource(hit retrieval.Hit) Source {
	return Source{
		RulebookID:    hit.Rulebook.ID,
		RulebookTitle: hit.Rulebook.Title,
		Language:      hit.Rulebook.Document.Language,
		Page:          hit.Passage.Page,
		PageCount:     hit.Rulebook.Document.PageCount,
		Section:       hit.Passage.Section,
		Excerpt:       hit.Passage.Text(),
		Rects:         hit.Sentence.Rects,
	}
}
