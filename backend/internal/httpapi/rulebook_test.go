package httpapi_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/rulebook"
)

func importHarborRulebook(t *testing.T, server *apitest.Server) rulebook.Rulebook {
	t.Helper()
	imported, err := server.Rulebooks.Import(t.Context(), "13", "Rules", bytes.NewReader(buildHarborPDF(t)), func(int, int) {})
	require.NoError(t, err)
	return imported
}

func TestPlayerRulebookDoesNotExistForOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	gameID := "custom-" + uuid.NewString()
	path := "/rulebooks/" + server.NewUserClient(t).AddRulebook(gameID, "Mine", buildHarborPDF(t)).ID.String()
	other := server.NewUserClient(t)

	assert.Empty(t, other.ListRulebooks(gameID).Items)
	other.Get(path+"/pages/1").RequireError(http.StatusNotFound, "notFound")
	other.SendJSON(http.MethodPatch, path, api.RulebookUpdate{Title: new("Theirs")}).RequireError(http.StatusNotFound, "notFound")
	other.SendJSON(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "notFound")
	other.Post(path+"/reports", api.RulebookReport{Reason: "notRules"}).RequireError(http.StatusNotFound, "notFound")
}

func TestPlayerCannotChangePublicRulebook(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	path := "/rulebooks/" + importHarborRulebook(t, server).ID.String()
	client := server.NewUserClient(t)

	client.SendJSON(http.MethodPatch, path, api.RulebookUpdate{Title: new("Mine")}).RequireError(http.StatusForbidden, "forbidden")
	client.SendJSON(http.MethodDelete, path, nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestUpdateRulebookChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	expected := client.AddRulebook("13", "Mine", buildHarborPDF(t))
	expected.Title, expected.GameID = "Second edition", "822"

	for _, update := range []api.RulebookUpdate{{Title: &expected.Title}, {GameID: &expected.GameID}, {}} {
		client.SendJSON(http.MethodPatch, "/rulebooks/"+expected.ID.String(), update).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []api.Rulebook{expected}, client.ListRulebooks("822").Items)
}

func TestDeletedRulebookIsNoLongerListed(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	added := client.AddRulebook("13", "Mine", buildHarborPDF(t))

	client.SendJSON(http.MethodDelete, "/rulebooks/"+added.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, client.ListRulebooks("13").Items)
}

func TestRulebookPageIsServedAsJPEG(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.NewUserClient(t).Get("/rulebooks/" + importHarborRulebook(t, server).ID.String() + "/pages/2")

	response.RequireStatus(http.StatusOK)
	image, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, 1800, image.Height)
}

func TestPageAfterTheLastIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.NewUserClient(t).Get("/rulebooks/" + importHarborRulebook(t, server).ID.String() + "/pages/3")

	response.RequireError(http.StatusNotFound, "notFound")
}

func TestSecondReportReplacesTheUsersFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rulebookID := importHarborRulebook(t, server).ID
	client := server.NewUserClient(t)

	for _, reason := range []api.RulebookReportReason{"outdated", "wrongGame"} {
		client.Post("/rulebooks/"+rulebookID.String()+"/reports", api.RulebookReport{Reason: reason}).RequireStatus(http.StatusNoContent)
	}

	reports, err := server.Rulebooks.CountReports(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []rulebook.ReportCount{{RulebookID: rulebookID, Reason: "wrongGame", Count: 1}}, reports[rulebookID])
}

func TestLinkWithoutHostIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	client.Post("/games/13/rulebook-links", api.RulebookLinkRequest{URL: "https:///rules.pdf"}).RequireError(http.StatusBadRequest, "invalidRequest")
}

func TestSearchIsExhaustedWithoutCommunitySite(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	response := client.Post("/games/13/rulebook-search", api.RulebookSearchRequest{Language: "en"})

	assert.EqualValues(t, "exhausted", apitest.DecodeJSON[api.RulebookList](response, http.StatusAccepted).SearchStatus)
}

func TestRulebookListSuggestsTopicsThatItsRulebooksAnswer(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t))

	assert.Contains(t, client.ListRulebooks(harvestQuestion.GameID).SuggestedQuestions, api.QuestionTopicGameEnd)
}
