package question_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/question"
	"quibble/backend/internal/testsupport"
)

func TestListTopicsIncludesTopicThatTheRulesCover(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	topics, err := f.service.ListTopics(t.Context(), f.userID, gameID, "en-GB")

	require.NoError(t, err)
	assert.Contains(t, topics, answer.Topic("gameEnd"))
}

func TestListTopicsIsEmptyWithoutRulebook(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	topics, err := f.service.ListTopics(t.Context(), f.userID, "unknown", "en")

	require.NoError(t, err)
	assert.Empty(t, topics)
}

func TestAlternativesNeedNoQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(9)
	outcome := f.askQuestion(newRequest(answerableText))

	alternatives, err := f.service.ListAlternatives(t.Context(), f.userID, outcome.QuestionID)

	require.NoError(t, err)
	require.NotEmpty(t, alternatives)
	assert.NotEqual(t, rulingPage, alternatives[0].Page)
}

func TestAlternativesOfRefundedQuestionAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outcome := f.dropAttempt(f.startAttempt(newRequest(answerableText)))

	_, err := f.service.ListAlternatives(t.Context(), f.userID, outcome.QuestionID)

	assert.ErrorIs(t, err, question.ErrNotFound)
}

func TestAlternativesOfAnotherUsersQuestionAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outcome := f.askQuestion(newRequest(answerableText))

	_, err := f.service.ListAlternatives(t.Context(), testsupport.CreateUser(t, f.db).ID, outcome.QuestionID)

	assert.ErrorIs(t, err, question.ErrNotFound)
}
