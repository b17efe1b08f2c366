package httpapi_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/testsupport"
)

const harvestRule = "Each player draws three cards during the harvest."

var harvestQuestion = api.AskRequest{GameID: "harbor", Text: "How many cards does each player draw during the harvest?", Language: "en"}

var harborPages = []string{
	"Place the board in the middle of the table and give each player a ship.",
	harvestRule,
	"Cards may be sold at the market for one coin.",
	"The game ends when the last lighthouse is built.",
}

// newAskingClient returns a user who owns a rulebook with harborPages. Its rows are inserted directly,
// because reading and rendering a PDF would cost each test seconds.
func newAskingClient(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	client, fileID := server.NewUserClient(t), uuid.New()
	// Outside a transaction, the garbage collection job could delete the file before its rulebook exists.
	tx := server.DB.Begin()
	defer tx.Rollback()
	insertRow := func(table string, row map[string]any) { require.NoError(t, tx.Table(table).Create(row).Error) }
	insertRow("rulebook_files", map[string]any{
		"id": fileID, "sha256": fileID.String(), "status": "ready", "failure": "", "language": "en",
		"page_count": len(harborPages), "processed_page_count": len(harborPages), "rendered_page_count": len(harborPages),
		"attempt_count": 1, "lease_expires_at": server.Clock.Now(),
	})
	for index, text := range harborPages {
		insertRow("rulebook_passages", map[string]any{
			"file_id": fileID, "position": index, "page": index + 1, "section": "", "parent_section": "",
			"kind": "paragraph", "marker": "", "sentences": fmt.Sprintf(`[{"text": %q}]`, text),
		})
	}
	insertRow("rulebooks", map[string]any{
		"id": uuid.New(), "game_id": harvestQuestion.GameID, "owner_id": client.User.ID, "file_id": fileID,
		"title": "Harbor rules", "origin": "player", "source_url": "", "download_failure": "", "created_at": server.Clock.Now(),
	})
	require.NoError(t, tx.Commit().Error)
	return client
}

func askQuestion(client *apitest.Client, request api.AskRequest) []apitest.Event {
	return client.OpenStream(http.MethodPost, "/ask", request).ReadAll()
}

// listEventNames lists consecutive events with one name once.
func listEventNames(events []apitest.Event) []string {
	var names []string
	for _, event := range events {
		names = append(names, event.Name)
	}
	return slices.Compact(names)
}

func decodeNamedEvent[Data any](t *testing.T, events []apitest.Event, name string) Data {
	t.Helper()
	index := slices.IndexFunc(events, func(event apitest.Event) bool { return event.Name == name })
	require.GreaterOrEqual(t, index, 0, "no %s event among %v", name, listEventNames(events))
	return apitest.DecodeEvent[Data](events[index])
}

// oneTokenGenerator emits one token, and then ends as its function does.
type oneTokenGenerator func(context.Context) (answer.Result, error)

func (g oneTokenGenerator) Generate(ctx context.Context, _ answer.Evidence, emit func(answer.Token) error) (answer.Result, error) {
	if err := emit(answer.Token{Text: "First sentence."}); err != nil {
		return answer.Result{}, err
	}
	return g(ctx)
}

func withGenerator(generator oneTokenGenerator) apitest.Option {
	return func(deps *app.Dependencies) { deps.Generator = generator }
}

func TestAskStreamsRulingFromUploadedPDFAndThenItsSource(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	client.AddRulebook(harvestQuestion.GameID, "Harbor rules", pdftest.BuildPDF(t, harborPages...))

	events := askQuestion(client, harvestQuestion)

	require.Equal(t, []string{"token", "sources", "done"}, listEventNames(events))
	assert.Equal(t, api.TokenEvent{Text: harvestRule, IsRuling: new(true), SourceIndex: new(0)}, apitest.DecodeEvent[api.TokenEvent](events[0]))
	source := decodeNamedEvent[api.SourceList](t, events, "sources").Items[0]
	assert.Equal(t, "Harbor rules", source.RulebookTitle)
	assert.Equal(t, 2, source.Page)
	assert.NotEmpty(t, source.Rects)
}

func TestDoneEventCarriesTheIDAndTheNewCount(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t))
	request := harvestQuestion
	request.ID = new(uuid.New())

	done := decodeNamedEvent[api.DoneEvent](t, askQuestion(client, request), "done")

	assert.Equal(t, *request.ID, done.ID)
	assert.Equal(t, 1, done.User.QuestionsUsedThisWeek)
}

func TestAskSendsNoTextWithoutMatchingRule(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t))
	request := harvestQuestion
	request.Text = "Which dinosaur invented the saxophone?"

	events := askQuestion(client, request)

	assert.Equal(t, []string{"notFound", "done"}, listEventNames(events))
	assert.Equal(t, 4, decodeNamedEvent[api.NotFoundEvent](t, events, "notFound").SearchedPageCount)
}

func TestAskRefusesTheEleventhQuestionWith402(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t))
	for range 10 {
		askQuestion(client, harvestQuestion)
	}

	client.Post("/ask", harvestQuestion).RequireError(http.StatusPaymentRequired, "quotaExhausted")
}

func TestAskDoesNotUseAnotherUsersRulebook(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	askQuestion(newAskingClient(t, server), harvestQuestion)

	server.NewUserClient(t).Post("/ask", harvestQuestion).RequireError(http.StatusConflict, "noRulebook")
}

func TestAskFlagsPartialAnswerAfterItsSources(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t, withGenerator(func(context.Context) (answer.Result, error) {
		return answer.Result{Status: answer.StatusPartial, UncoveredText: "harvest", Sources: []answer.Source{{Page: 1}}}, nil
	})))

	events := askQuestion(client, harvestQuestion)

	assert.Equal(t, []string{"token", "sources", "flag", "done"}, listEventNames(events))
	assert.Equal(t, api.FlagEvent{Status: "partial", UncoveredText: new("harvest")}, decodeNamedEvent[api.FlagEvent](t, events, "flag"))
}

func TestFailureAfterFirstTokenEndsWithFailedStatus(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t, withGenerator(func(context.Context) (answer.Result, error) {
		return answer.Result{}, errors.New("expected failure")
	})))

	events := askQuestion(client, harvestQuestion)

	assert.Equal(t, []string{"token", "done"}, listEventNames(events))
	assert.Equal(t, api.QuestionStatusFailed, decodeNamedEvent[api.DoneEvent](t, events, "done").Status)
}

func TestDisconnectionDuringAnswerIsRefunded(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t, withGenerator(func(ctx context.Context) (answer.Result, error) {
		<-ctx.Done()
		return answer.Result{}, ctx.Err()
	})))
	getUsedCount := func() int {
		return apitest.DecodeJSON[api.User](client.Get("/me"), http.StatusOK).QuestionsUsedThisWeek
	}
	stream := client.OpenStream(http.MethodPost, "/ask", harvestQuestion)
	firstEvent, _ := stream.ReadEvent()
	require.Equal(t, "token", firstEvent.Name)
	require.Equal(t, 1, getUsedCount())

	stream.Close()

	testsupport.WaitUntil(t, "the question is refunded", func() bool { return getUsedCount() == 0 })
}

func TestAlternativesListOtherPassages(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, apitest.StartServer(t))
	done := decodeNamedEvent[api.DoneEvent](t, askQuestion(client, harvestQuestion), "done")

	alternatives := apitest.DecodeJSON[api.SourceList](client.Get("/questions/"+done.ID.String()+"/alternatives"), http.StatusOK)

	require.NotEmpty(t, alternatives.Items)
	assert.NotEqual(t, harvestRule, alternatives.Items[0].Excerpt)
}
