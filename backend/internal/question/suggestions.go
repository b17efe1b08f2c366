package question

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/text/language"

	"quibble/backend/internal/answer"
)

// ListTopics returns the common topics that userID's rulebooks for gameID answer in the language of
// languageTag, or none without a rulebook. It also builds the index that the first question will need.
func (s *Service) ListTopics(ctx context.Context, userID uuid.UUID, gameID, languageTag string) ([]answer.Topic, error) {
	corpus, err := s.loadCorpus(ctx, userID, gameID, nil)
	if errors.Is(err, ErrNoRulebook) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	base, _ := language.Make(languageTag).Base()
	if topics, ok := corpus.topicsByLanguage.Load(base); ok {
		return topics.([]answer.Topic), nil
	}
	topics := answer.ListTopics(corpus.index, base.String())
	corpus.topicsByLanguage.Store(base, topics)
	return topics, nil
}

// ListAlternatives returns the next best passages for a question of userID, without using the quota.
// It returns ErrNotFound unless the question was answered, and ErrNoRulebook if its rulebooks are gone.
func (s *Service) ListAlternatives(ctx context.Context, userID, questionID uuid.UUID) ([]Source, error) {
	if err := s.deps.Limiter.Allow(ctx, questionRateLimit, userID.String()); err != nil {
		return nil, err
	}
	var question Question
	if err := s.deps.DB.WithContext(ctx).Find(&question, "id = ? AND user_id = ?", questionID, userID).Error; err != nil {
		return nil, fmt.Errorf("get question %s: %w", questionID, err)
	}
	if !question.hasAnswer() {
		return nil, ErrNotFound
	}
	corpus, err := s.loadCorpus(ctx, userID, question.GameID, question.ExcludedRulebookIDs)
	if err != nil {
		return nil, err
	}
	return buildSources(questionID, corpus.findEvidence(question.Request).ListAlternatives()), nil
}
