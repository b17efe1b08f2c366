// Package answer decides whether a game's rulebooks cover a question, and words the reply.
package answer

import (
	"context"

	"github.com/google/uuid"

	"quibble/backend/internal/passage"
)

// Question is what a player asked.
type Question struct {
	Text string
	// PreviousText is the player's previous question. It is used only when Text is a follow-up.
	PreviousText string
	// Language is the BCP 47 tag of the player's device.
	Language string
	// GameName is optional. It keeps "in chess" from being searched for as a rule.
	GameName string
}

// Status is the outcome of a question. Its values are those of the API's QuestionStatus.
type Status string

// The outcomes of a question.
const (
	StatusAnswered    Status = "answered"
	StatusPartial     Status = "partial"
	StatusConflicting Status = "conflicting"
	StatusNotFound    Status = "notFound"
)

// Source is quoted text on one page of a rulebook.
type Source struct {
	RulebookID    uuid.UUID
	RulebookTitle string
	// Language is the ISO 639-1 code of the rulebook.
	Language string
	// Page is the 1-based page of the PDF.
	Page      int
	PageCount int
	Section   string
	Excerpt   string
	// Rects cover the quoted sentences.
	Rects []passage.Rect
}

// Token is a piece of an answer. The answer's text is the concatenation of its tokens, whitespace included.
type Token struct {
	Text string
	// IsRuling reports whether Text is part of a sentence that decides the question.
	IsRuling bool
	// SourceIndex is the index in Result.Sources of the source that Text comes from.
	SourceIndex int
}

// Result describes a completed answer.
type Result struct {
	Status Status
	// UncoveredText is the part of the question that no rule covers, in the player's words.
	// It is set only with StatusPartial, and is empty when the whole match is uncertain.
	UncoveredText string
	Sources       []Source
}

// Generator words an answer from retrieved evidence.
type Generator interface {
	// Generate calls emit for each token in order. It stops at the first error of emit or ctx and returns it.
	Generate(ctx context.Context, evidence Evidence, emit func(Token) error) (Result, error)
}
