package question_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
)

func TestQuestionErasedWhileStreamingStoresNoAnswerText(t *testing.T) {
	t.Parallel()
	f, request := newFixture(t), newRequest(answerableText)
	attempt := f.startAttempt(request)
	require.NoError(t, f.service.EraseText(t.Context(), f.getUser().ID, request.ID))

	f.completeAttempt(attempt)

	stored := f.listQuestions()[0]
	assert.Equal(t, answer.StatusAnswered, stored.Status)
	assert.Empty(t, stored.AnswerText)
	assert.Empty(t, f.listSources())
}
