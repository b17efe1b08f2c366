package question

import (
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/passage"
)

// The statuses of a question without an outcome. Package answer defines the others.
const (
	StatusStreaming answer.Status = "streaming"
	StatusFailed    answer.Status = "failed"
)

// Request is what a player asks.
type Request struct {
	// ID identifies the question across retries. A zero ID is replaced with a new one.
	ID     uuid.UUID
	GameID string
	Text   string
	// PreviousText is the question before this one, which a follow-up refers to.
	PreviousText        string
	Language            string
	ExcludedRulebookIDs []uuid.UUID `gorm:"column:excluded_rulebook_ids;serializer:json"`
	ViaVoice            bool
}

// Question is a row of the questions table.
type Question struct {
	Request
	UserID     uuid.UUID
	Status     answer.Status
	AnswerText string
	// AttemptID identifies the latest request with this ID. Only that request may end the question.
	AttemptID   uuid.UUID
	AttemptedAt time.Time
	// ChargedWeekStart is the week whose quota was charged, or nil if none was.
	ChargedWeekStart *time.Time
	CreatedAt        time.Time
}

// hasAnswer reports whether an attempt has completed with text.
func (q Question) hasAnswer() bool {
	return q.Status == answer.StatusAnswered || q.Status == answer.StatusPartial || q.Status == answer.StatusConflicting
}

// Source is a row of the sources table.
type Source struct {
	ID         uuid.UUID
	QuestionID uuid.UUID
	// Position is the index of the source among those of its question.
	Position      int
	RulebookID    uuid.UUID
	RulebookTitle string
	Language      string
	Page          int
	PageCount     int
	Section       string
	Excerpt       string
	Rects         []passage.Rect `gorm:"serializer:json"`
}

func buildSources(questionID uuid.UUID, citations []answer.Source) []Source {
	sources := make([]Source, len(citations))
	for index, citation := range citations {
		sources[index] = Source{
			ID:            uuid.New(),
			QuestionID:    questionID,
			Position:      index,
			RulebookID:    citation.RulebookID,
			RulebookTitle: citation.RulebookTitle,
			Language:      citation.Language,
			Page:          citation.Page,
			PageCount:     citation.PageCount,
			Section:       citation.Section,
			Excerpt:       citation.Excerpt,
			Rects:         citation.Rects,
		}
	}
	return sources
}
