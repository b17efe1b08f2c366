package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/account"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/question"
)

const ownedGameID = "13"

func setQuestionCount(t *testing.T, server *apitest.Server, userID uuid.UUID, questionCount int) {
	t.Helper()
	require.NoError(t, server.DB.Model(&account.User{ID: userID}).Update("questions_used_this_week", questionCount).Error)
}

func insertQuestion(t *testing.T, server *apitest.Server, userID uuid.UUID) question.Question {
	t.Helper()
	row := question.Question{Request: question.Request{ID: uuid.New()}, UserID: userID, Status: question.StatusFailed}
	require.NoError(t, server.DB.Create(&row).Error)
	return row
}

func TestFirstSignInKeepsAnonymousUserAndRevokesItsToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	anonymousSession := client.Session

	client.SignIn(playerEmail)

	assert.Equal(t, anonymousSession.User.ID, client.User.ID)
	client.UseSession(anonymousSession)
	client.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSignInMovesQuestionsAndRulebooksToExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstDevice, secondDevice := server.NewSignedInClient(t, playerEmail), server.NewUserClient(t)
	asked := insertQuestion(t, server, secondDevice.User.ID)
	secondDevice.UploadRulebook(ownedGameID, "Rules", buildHarborPDF(t)).RequireStatus(http.StatusAccepted)

	secondDevice.SignIn(playerEmail)

	require.NoError(t, server.DB.Take(&asked).Error)
	assert.Equal(t, firstDevice.User.ID, asked.UserID)
	assert.Len(t, firstDevice.ListRulebooks(ownedGameID).Items, 1)
}

func TestSignInAddsWeeklyCounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	setQuestionCount(t, server, server.NewSignedInClient(t, playerEmail).User.ID, 4)
	client := server.NewUserClient(t)
	setQuestionCount(t, server, client.User.ID, 3)

	client.SignIn(playerEmail)

	assert.Equal(t, 7, getUser(client).QuestionsUsedThisWeek)
}

func TestSignInIgnoresCountOfPastWeek(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	setQuestionCount(t, server, server.NewSignedInClient(t, playerEmail).User.ID, 4)
	server.Clock.Advance(7 * 24 * time.Hour)
	client := server.NewUserClient(t)
	setQuestionCount(t, server, client.User.ID, 3)

	client.SignIn(playerEmail)

	assert.Equal(t, 3, getUser(client).QuestionsUsedThisWeek)
}

// signOutAfterFourQuestions returns a client of the anonymous user that follows the account of playerEmail.
func signOutAfterFourQuestions(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	client := server.NewSignedInClient(t, playerEmail)
	setQuestionCount(t, server, client.User.ID, 4)
	client.UseSession(apitest.DecodeJSON[api.Session](client.Post("/auth/device?carriedQuestionCount=4", nil), http.StatusOK))
	return client
}

func TestAnonymousUserStartsWithTheCarriedCount(t *testing.T) {
	t.Parallel()

	client := signOutAfterFourQuestions(t, apitest.StartServer(t))

	assert.Equal(t, 4, getUser(client).QuestionsUsedThisWeek)
}

func TestSignInDoesNotAddTheCarriedCountAgain(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := signOutAfterFourQuestions(t, server)
	setQuestionCount(t, server, client.User.ID, 4+3)

	client.SignIn(playerEmail)

	assert.Equal(t, 7, getUser(client).QuestionsUsedThisWeek)
}

func TestSignInDoesNotSubtractTheCarriedCountOfAPastWeek(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := signOutAfterFourQuestions(t, server)
	server.Clock.Advance(7 * 24 * time.Hour)
	thisWeek := account.User{WeekStart: account.ComputeWeekStart(server.Clock.Now()), QuestionsUsedThisWeek: 3}
	require.NoError(t, server.DB.Model(&account.User{ID: client.User.ID}).Updates(thisWeek).Error)

	client.SignIn(playerEmail)

	assert.Equal(t, 3, getUser(client).QuestionsUsedThisWeek)
}

func TestSignInNeverMergesTwoAccounts(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewSignedInClient(t, playerEmail)
	firstSession := client.Session

	client.SignIn("other@example.com")

	assert.NotEqual(t, firstSession.User.ID, client.User.ID)
	client.UseSession(firstSession)
	assert.Equal(t, firstSession.User, getUser(client))
}
