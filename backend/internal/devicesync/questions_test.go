package devicesync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/question"
)

func (d device) storeQuestion() string {
	d.tb.Helper()
	stored := question.Question{
		Request: question.Request{ID: uuid.New(), Text: "Who starts?"},
		UserID:  d.User.ID, Status: answer.StatusAnswered, AnswerText: "White.",
	}
	require.NoError(d.tb, d.server.DB.Create(&stored).Error)
	return stored.ID.String()
}

func (d device) readQuestionText() string {
	d.tb.Helper()
	var text string
	require.NoError(d.tb, d.server.DB.Raw("SELECT text || answer_text FROM questions").Scan(&text).Error)
	return text
}

func TestSyncedDeletionErasesTheQuestionText(t *testing.T) {
	t.Parallel()
	d := startDevice(t)

	d.syncChanges("", buildDeletion(api.RecordTypeQuestion, d.storeQuestion(), 0))

	assert.Empty(t, d.readQuestionText())
}

func TestOnlyItsOwnerErasesAQuestion(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	path := "/questions/" + d.storeQuestion()

	d.server.NewUserClient(t).SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	assert.NotEmpty(t, d.readQuestionText())

	d.SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	assert.Empty(t, d.readQuestionText())
}
