package question_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/question"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/testsupport"
)

func TestAnswerIsStoredWithItsSources(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := newRequest(answerableText)
	request.ViaVoice = true
	request.ExcludedRulebookIDs = []uuid.UUID{uuid.New()}

	outcome := f.askQuestion(request)

	stored := f.listQuestions()[0]
	assert.Equal(t, request, stored.Request)
	assert.Equal(t, outcome.Status, stored.Status)
	assert.Contains(t, stored.AnswerText, rulingText)
	assert.Equal(t, outcome.Sources, f.listSources())
}

func TestDroppedStreamIsStoredAsFailedWithItsPartialText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.dropAttempt(f.startAttempt(newRequest(answerableText)))

	stored := f.listQuestions()[0]
	assert.Equal(t, question.StatusFailed, stored.Status)
	assert.NotEmpty(t, stored.AnswerText)
}

func TestCitedPageIsPrioritized(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.askQuestion(newRequest(answerableText))

	assert.Contains(t, f.library.prioritizedPages, rulingPage)
}

func TestBlankTextIsRefused(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, newFixture(t).getStartError(newRequest(" \n")), question.ErrBlankText)
}

func TestQuestionsAreRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := question.Request{GameID: "unknown", Text: answerableText}

	var kinds []apperror.Kind
	for range 100 {
		kinds = append(kinds, apperror.From(f.getStartError(request)).Kind)
	}

	assert.NotContains(t, kinds[:60], apperror.RateLimited)
	assert.Contains(t, kinds[60:], apperror.RateLimited)
}

func TestExcludedRulebookIsNotCited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.library.rulebooks = append(f.library.rulebooks, rulebook.Rulebook{ID: uuid.New(), Title: "Second edition"})
	f.askQuestion(newRequest(answerableText))
	request := newRequest(answerableText)
	request.ExcludedRulebookIDs = []uuid.UUID{f.library.rulebooks[0].ID}

	sources := f.askQuestion(request).Sources

	require.NotEmpty(t, sources)
	for _, source := range sources {
		assert.Equal(t, "Second edition", source.RulebookTitle)
	}
}

func TestRulebookIsLoadedOnceForSeveralQuestions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.askQuestion(newRequest(answerableText))
	f.askQuestion(newRequest(offTopicText))

	assert.Equal(t, 1, f.library.loadCount)
}

func TestRenamedRulebookIsCitedByItsNewTitle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.askQuestion(newRequest(answerableText))

	f.library.rulebooks[0].Title = "House rules"

	assert.Equal(t, "House rules", f.askQuestion(newRequest(answerableText)).Sources[0].RulebookTitle)
}

func TestCountUsersByGameCountsEachRecentUserOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.askQuestion(newRequest(answerableText))
	f.clock.Advance(time.Hour)
	f.userID = testsupport.CreateUser(t, f.db).ID
	f.askQuestion(newRequest(answerableText))
	f.askQuestion(newRequest(answerableText))

	userCounts, err := f.service.CountUsersByGame(t.Context(), f.clock.Now())

	require.NoError(t, err)
	assert.Equal(t, map[string]int{gameID: 1}, userCounts)
}
