package question

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/account"
	"quibble/backend/internal/answer"
)

// releaseTimeout limits a refund, which runs even when the request's context is done.
const releaseTimeout = 5 * time.Second

// Attempt is one request to answer a question. A retry is another Attempt at the same question.
type Attempt struct {
	service  *Service
	user     account.User
	question Question
	corpus   corpus
	evidence answer.Evidence
}

// Outcome describes how an Attempt ended.
type Outcome struct {
	QuestionID uuid.UUID
	Status     answer.Status
	Sources    []Source
	// UncoveredText is set only with answer.StatusPartial.
	UncoveredText string
	// SearchedPageCount is the number of pages of the rulebooks that were searched.
	SearchedPageCount int
	// User has the question count after the charge or refund.
	User account.User
}

// GenerateAnswer calls emit for each token and stores the answer. If no answer completes, because no
// rule matches, the generator or emit fails or ctx is done, the reserved question is refunded.
//
// With an error, the Outcome is still valid and has StatusFailed.
func (a *Attempt) GenerateAnswer(ctx context.Context, emit func(answer.Token) error) (Outcome, error) {
	outcome, err := a.streamAnswer(ctx, emit)
	answerCount.WithLabelValues(string(outcome.Status)).Inc()
	return outcome, err
}

func (a *Attempt) streamAnswer(ctx context.Context, emit func(answer.Token) error) (Outcome, error) {
	if !a.evidence.IsFound() {
		return a.endWithoutAnswer(ctx, answer.StatusNotFound, nil)
	}
	a.question.AnswerText = ""
	result, err := a.service.deps.Generator.Generate(ctx, a.evidence, func(token answer.Token) error {
		if a.question.AnswerText == "" {
			firstTokenDelay.Observe(a.service.deps.Now().Sub(a.question.AttemptedAt).Seconds())
		}
		a.question.AnswerText += token.Text
		return emit(token)
	})
	if err != nil {
		return a.endWithoutAnswer(ctx, StatusFailed, fmt.Errorf("answer question %s: %w", a.question.ID, err))
	}
	if result.Status == answer.StatusNotFound {
		return a.endWithoutAnswer(ctx, answer.StatusNotFound, nil)
	}

	outcome := a.buildOutcome(result.Status)
	outcome.Sources = buildSources(a.question.ID, result.Sources)
	outcome.UncoveredText = result.UncoveredText
	if err := a.storeAnswer(ctx, outcome); err != nil {
		return a.endWithoutAnswer(ctx, StatusFailed, fmt.Errorf("store answer to question %s: %w", a.question.ID, err))
	}
	a.prioritizeCitedPages(ctx, outcome.Sources)
	return outcome, nil
}

// storeAnswer changes nothing once a later attempt has taken the question over.
// Of a question that was erased meanwhile, it stores only the status.
func (a *Attempt) storeAnswer(ctx context.Context, outcome Outcome) error {
	return a.service.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored Question
		update := tx.Model(&stored).Clauses(clause.Returning{Columns: []clause.Column{{Name: "text"}}}).
			Where("id = ? AND attempt_id = ?", a.question.ID, a.question.AttemptID).
			Updates(map[string]any{"status": outcome.Status, "answer_text": omitIfErased(a.question.AnswerText)})
		if update.Error != nil || stored.Text == "" {
			return update.Error
		}
		if a.question.hasAnswer() {
			if err := tx.Delete(&Source{}, "question_id = ?", a.question.ID).Error; err != nil {
				return err
			}
		}
		return tx.Create(outcome.Sources).Error
	})
}

func (a *Attempt) endWithoutAnswer(ctx context.Context, status answer.Status, cause error) (Outcome, error) {
	if a.question.Status != StatusStreaming {
		return a.buildOutcome(status), cause
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	err := a.service.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := releaseQuestion(tx, a.question, status); err != nil {
			return err
		}
		return tx.Find(&a.user).Error
	})
	if err != nil {
		// FailAbandonedQuestions refunds the question later.
		return a.buildOutcome(StatusFailed), errors.Join(cause, err)
	}
	return a.buildOutcome(status), cause
}

func (a *Attempt) buildOutcome(status answer.Status) Outcome {
	return Outcome{
		QuestionID:        a.question.ID,
		Status:            status,
		SearchedPageCount: a.evidence.SearchedPageCount,
		User:              a.user.ApplyExpiry(a.service.deps.Now()),
	}
}

// prioritizeCitedPages has the cited pages rendered before the player opens them.
// A failure is only logged, since the answer is complete without it.
func (a *Attempt) prioritizeCitedPages(ctx context.Context, sources []Source) {
	pagesByRulebook := map[uuid.UUID][]int{}
	for _, source := range sources {
		pagesByRulebook[source.RulebookID] = append(pagesByRulebook[source.RulebookID], source.Page)
	}
	for _, book := range a.corpus.rulebooks {
		if pages := pagesByRulebook[book.ID]; len(pages) > 0 {
			if err := a.service.deps.Library.PrioritizePages(ctx, book, pages); err != nil {
				a.service.deps.Logger.WarnContext(ctx, "cannot prioritize cited pages", "rulebookId", book.ID, "error", err)
			}
		}
	}
}
