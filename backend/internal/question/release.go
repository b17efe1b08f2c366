package question

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/answer"
)

// abandonmentTimeout exceeds the timeout of POST /ask, so a question streams this long only if its server died.
const abandonmentTimeout = 150 * time.Second

// FailAbandonedQuestions fails and refunds the questions that no server is answering any more.
func (s *Service) FailAbandonedQuestions(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	var abandoned []Question
	err := db.Find(&abandoned, "status = 'streaming' AND attempted_at < ?", s.deps.Now().Add(-abandonmentTimeout)).Error
	if err != nil {
		return fmt.Errorf("list abandoned questions: %w", err)
	}
	for _, question := range abandoned {
		if err := db.Transaction(func(tx *gorm.DB) error { return releaseQuestion(tx, question, StatusFailed) }); err != nil {
			return err
		}
	}
	return nil
}

// releaseQuestion ends a streaming question with status and its text so far, and refunds it.
// It changes nothing once the question has ended or a later attempt has taken it over.
func releaseQuestion(tx *gorm.DB, question Question, status answer.Status) error {
	var released Question
	err := tx.Model(&released).Clauses(clause.Returning{}).
		Where("id = ? AND attempt_id = ? AND status = ?", question.ID, question.AttemptID, StatusStreaming).
		Updates(map[string]any{"status": status, "answer_text": omitIfErased(question.AnswerText)}).Error
	if err != nil {
		return fmt.Errorf("set status of question %s to %s: %w", question.ID, status, err)
	}
	if released.ChargedWeekStart == nil {
		return nil
	}
	return refundQuota(tx, released.UserID, *released.ChargedWeekStart)
}
