package question

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/account"
	"quibble/backend/internal/answer"
)

// StartAttempt searches the rulebooks, stores the question and, if a rule matches, reserves one question
// of a free user's quota. The caller must then call GenerateAnswer, which keeps or refunds the reservation.
//
// It stores nothing when it returns an error, such as ErrBlankText, ErrNoRulebook, ErrQuotaExhausted,
// ErrIDInUse or an apperror.RateLimited error.
func (s *Service) StartAttempt(ctx context.Context, user account.User, request Request) (*Attempt, error) {
	now := s.deps.Now()
	request.ID = cmp.Or(request.ID, uuid.New())
	request.Text = strings.TrimSpace(request.Text)
	if request.Text == "" {
		return nil, ErrBlankText
	}
	if err := s.deps.Limiter.Allow(ctx, questionRateLimit, user.ID.String()); err != nil {
		return nil, err
	}
	corpus, err := s.loadCorpus(ctx, user.ID, request.GameID, request.ExcludedRulebookIDs)
	if err != nil {
		return nil, err
	}

	attempt := &Attempt{
		service:  s,
		user:     user,
		corpus:   corpus,
		evidence: corpus.findEvidence(request),
		question: Question{Request: request, UserID: user.ID, AttemptID: uuid.New(), AttemptedAt: now, CreatedAt: now},
	}
	if err := s.deps.DB.WithContext(ctx).Transaction(attempt.storeQuestion); err != nil {
		return nil, fmt.Errorf("store question %s: %w", request.ID, err)
	}
	return attempt, nil
}

// storeQuestion inserts the question, or takes it over from an earlier attempt.
func (a *Attempt) storeQuestion(tx *gorm.DB) error {
	a.question.Status = answer.StatusNotFound
	if a.evidence.IsFound() {
		a.question.Status = StatusStreaming
		if !a.user.IsPro {
			a.question.ChargedWeekStart = new(account.ComputeWeekStart(a.question.AttemptedAt))
		}
	}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&a.question)
	if insertion.Error != nil {
		return insertion.Error
	}
	if insertion.RowsAffected == 0 {
		return a.storeRetry(tx)
	}
	return a.reserveQuota(tx)
}

func (a *Attempt) storeRetry(tx *gorm.DB) error {
	var stored Question
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&stored, "id = ?", a.question.ID).Error; err != nil {
		return err
	}
	if stored.UserID != a.user.ID {
		return ErrIDInUse
	}
	if stored.Status == StatusStreaming || stored.hasAnswer() {
		return a.reuseReservation(tx, stored)
	}

	// The earlier attempt holds no reservation, so this one starts like a new question.
	a.question.CreatedAt = stored.CreatedAt
	if err := tx.Save(&a.question).Error; err != nil {
		return err
	}
	return a.reserveQuota(tx)
}

// reuseReservation makes the attempt free. A stored answer keeps its status, so no failure can refund it.
func (a *Attempt) reuseReservation(tx *gorm.DB, stored Question) error {
	if stored.GameID != a.question.GameID || stored.Text != a.question.Text {
		return ErrIDInUse
	}
	if stored.PreviousText != a.question.PreviousText {
		// A follow-up to something else would be a new question.
		a.question.PreviousText = stored.PreviousText
		a.evidence = a.corpus.findEvidence(a.question.Request)
	}
	stored.Request = a.question.Request
	stored.AttemptID = a.question.AttemptID
	stored.AttemptedAt = a.question.AttemptedAt
	a.question = stored
	return tx.Save(&a.question).Error
}

// reserveQuota refuses a free user without questions left, whether or not this question is charged.
func (a *Attempt) reserveQuota(tx *gorm.DB) (err error) {
	if a.question.ChargedWeekStart != nil {
		a.user, err = chargeQuota(tx, a.user.ID, *a.question.ChargedWeekStart)
		return err
	}
	if !a.user.IsPro && a.user.QuestionsUsedThisWeek >= a.user.WeeklyQuota {
		return ErrQuotaExhausted
	}
	return nil
}
