package question_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/question"
)

var nextMonday = time.Date(2026, time.March, 9, 0, 0, 0, 0, time.UTC)

func TestAnswerUsesOneQuestion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	outcome := f.askQuestion(newRequest(answerableText))

	assert.Equal(t, 1, outcome.User.QuestionsUsedThisWeek)
	assert.Equal(t, 1, f.getUsedCount())
}

func TestEleventhQuestionIsRefusedAndNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(10)

	for _, text := range []string{answerableText, offTopicText} {
		require.ErrorIs(t, f.getStartError(newRequest(text)), question.ErrQuotaExhausted, text)
	}
	assert.Empty(t, f.listQuestions())
}

func TestQuotaIsExactUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.getUser()

	var group sync.WaitGroup
	for range 30 {
		group.Go(func() {
			if _, err := f.service.StartAttempt(t.Context(), user, newRequest(answerableText)); err != nil {
				assert.ErrorIs(t, err, question.ErrQuotaExhausted)
			}
		})
	}
	group.Wait()

	assert.Len(t, f.listQuestions(), 10)
	assert.Equal(t, 10, f.getUsedCount())
}

func TestQuotaResetsOnMondayAtMidnightUTC(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(10)
	f.clock.Set(nextMonday.Add(-time.Second))
	require.ErrorIs(t, f.getStartError(newRequest(answerableText)), question.ErrQuotaExhausted)

	f.clock.Set(nextMonday)
	f.askQuestion(newRequest(answerableText))

	assert.Equal(t, 1, f.getUsedCount())
}

func TestProUserIsNeitherLimitedNorCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(10)
	f.updateUser("is_pro", true)

	f.askQuestion(newRequest(answerableText))

	assert.Equal(t, 10, f.getUsedCount())
}

func TestFailureOfUnchargedQuestionRefundsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(5)
	f.updateUser("is_pro", true)

	f.dropAttempt(f.startAttempt(newRequest(answerableText)))

	assert.Equal(t, 5, f.getUsedCount())
}

func TestQuestionWithoutMatchingRuleNeverTouchesTheQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(5)

	attempt := f.startAttempt(newRequest(offTopicText))
	assert.Equal(t, 5, f.getUsedCount())

	assert.Equal(t, answer.StatusNotFound, f.completeAttempt(attempt).Status)
	assert.Equal(t, 5, f.getUsedCount())
}

type notFoundGenerator struct{}

func (notFoundGenerator) Generate(context.Context, answer.Evidence, func(answer.Token) error) (answer.Result, error) {
	return answer.Result{Status: answer.StatusNotFound}, nil
}

func TestNotFoundFromGeneratorIsRefunded(t *testing.T) {
	t.Parallel()
	f := newFixtureWithGenerator(t, notFoundGenerator{})

	outcome := f.askQuestion(newRequest(answerableText))

	assert.Equal(t, answer.StatusNotFound, outcome.Status)
	assert.Zero(t, f.getUsedCount())
}

func TestDroppedStreamIsRefunded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(5)

	outcome := f.dropAttempt(f.startAttempt(newRequest(answerableText)))

	assert.Equal(t, 5, outcome.User.QuestionsUsedThisWeek)
	assert.Equal(t, 5, f.getUsedCount())
}

func TestRefundSurvivesCancellationOfTheRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := f.startAttempt(newRequest(answerableText)).GenerateAnswer(ctx, func(answer.Token) error { cancel(); return nil })

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, f.getUsedCount())
}

func TestRefundDoesNotReachIntoTheNextWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lastWeeksAttempt := f.startAttempt(newRequest(answerableText))
	f.clock.Set(nextMonday)
	f.askQuestion(newRequest(answerableText))

	f.dropAttempt(lastWeeksAttempt)

	assert.Equal(t, 1, f.getUsedCount())
}

func TestOnlyAbandonedQuestionsAreFailedAndRefunded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	abandoned, running := newRequest(answerableText), newRequest(answerableText)
	f.startAttempt(abandoned)
	f.clock.Advance(2 * time.Minute)
	f.startAttempt(running)
	f.clock.Advance(2 * time.Minute)

	require.NoError(t, f.service.FailAbandonedQuestions(t.Context()))

	assert.Equal(t, 1, f.getUsedCount())
	for _, stored := range f.listQuestions() {
		assert.Equal(t, stored.ID == abandoned.ID, stored.Status == question.StatusFailed)
	}
}

func TestAbandonedQuestionIsRefundedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setUsedCount(5)
	attempt := f.startAttempt(newRequest(answerableText))
	f.clock.Advance(time.Hour)
	require.NoError(t, f.service.FailAbandonedQuestions(t.Context()))

	f.dropAttempt(attempt)

	assert.Equal(t, 5, f.getUsedCount())
}
