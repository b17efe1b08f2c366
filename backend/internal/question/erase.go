package question

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// EraseTexts removes the text, answer and sources of those of questionIDs that belong to userID.
// The rows stay, since refunds and the ranking read them.
func EraseTexts(db *gorm.DB, userID uuid.UUID, questionIDs []uuid.UUID) error {
	err := db.Exec(`
		WITH erased AS (
			UPDATE questions SET text = '', previous_text = '', answer_text = ''
			WHERE user_id = ? AND id IN ? RETURNING id
		)
		DELETE FROM sources WHERE question_id IN (SELECT id FROM erased)`, userID, questionIDs).Error
	if err != nil {
		return fmt.Errorf("erase questions of user %s: %w", userID, err)
	}
	return nil
}

// EraseText applies EraseTexts to one question.
func (s *Service) EraseText(ctx context.Context, userID, questionID uuid.UUID) error {
	return EraseTexts(s.deps.DB.WithContext(ctx), userID, []uuid.UUID{questionID})
}

// omitIfErased returns the value for the column answer_text, which stays empty in an erased question.
func omitIfErased(answerText string) clause.Expr {
	return gorm.Expr("CASE WHEN text = '' THEN '' ELSE ? END", answerText)
}
