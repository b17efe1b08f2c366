package question_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/question"
	"quibble/backend/internal/testsupport"
)

func TestRetryOfAnsweredQuestionIsFreeWithExhaustedQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(9)
	request := newRequest(answerableText)
	first := f.askQuestion(request)

	second := f.askQuestion(request)

	assert.Equal(t, first.Status, second.Status)
	assert.Equal(t, 10, f.getUsedCount())
}

func TestRetryReplacesStoredSources(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	f.askQuestion(request)

	outcome := f.askQuestion(request)

	assert.Equal(t, outcome.Sources, f.listSources())
}

func TestRetryOfRefundedQuestionIsCharged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	f.dropAttempt(f.startAttempt(request))

	f.askQuestion(request)

	assert.Equal(t, 1, f.getUsedCount())
	assert.Len(t, f.listQuestions(), 1)
}

func TestDroppedRetryKeepsTheAnswerAndItsCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	first := f.askQuestion(request)

	f.dropAttempt(f.startAttempt(request))

	assert.Equal(t, first.Status, f.listQuestions()[0].Status)
	assert.Equal(t, 1, f.getUsedCount())
}

func TestLateFailureOfEarlierAttemptDoesNotRefundItsRetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	earlier, retry := f.startAttempt(request), f.startAttempt(request)

	f.dropAttempt(earlier)
	f.completeAttempt(retry)

	assert.Equal(t, 1, f.getUsedCount())
}

func TestConcurrentRetriesAreChargedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user, request := f.getUser(), newRequest(answerableText)

	var group errgroup.Group
	for range 10 {
		group.Go(func() error {
			attempt, err := f.service.StartAttempt(t.Context(), user, request)
			if err == nil {
				_, err = attempt.GenerateAnswer(t.Context(), acceptToken)
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 1, f.getUsedCount())
}

func TestIDOfAnsweredQuestionIsRefusedForOtherText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	f.askQuestion(request)

	request.Text = "How many spaces does a ship move?"

	assert.ErrorIs(t, f.getStartError(request), question.ErrIDInUse)
}

func TestIDIsRefusedForAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	f.askQuestion(request)

	_, err := f.service.StartAttempt(t.Context(), testsupport.CreateUser(t, f.db), request)

	assert.ErrorIs(t, err, question.ErrIDInUse)
}

func TestFreeRetryKeepsTheOriginalPreviousText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	f.askQuestion(request)

	request.PreviousText = "How many spaces does a ship move?"
	f.askQuestion(request)

	assert.Empty(t, f.listQuestions()[0].PreviousText)
}
