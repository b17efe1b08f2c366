package modelanswer_test

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/modelserver"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/config"
	"quibble/backend/internal/llm"
	"quibble/backend/internal/modelanswer"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
)

const (
	sentenceTimeout = 20 * time.Second
	fallbackText    = "Text of the fallback generator."
	ruleText        = "Each player draws three cards at the start of the harvest."

	replyStart       = `{"flag": "answered", "sentences": [`
	validSentence    = `{"passage": 1, "quote": "draws three cards", "text": "You draw 3."}`
	inventedSentence = `{"passage": 1, "quote": "draws three cards", "text": "You draw 4."}`
	replyEnd         = `], "uncoveredText": ""}`
)

// scriptedModel sends each chunk after chunkDelay.
type scriptedModel struct {
	chunks     []string
	chunkDelay time.Duration
}

func (m scriptedModel) StreamReply(ctx context.Context, _ llm.Request) (io.ReadCloser, error) {
	reader, writer := io.Pipe()
	go func() {
		defer func() { writer.CloseWithError(ctx.Err()) }()
		for _, chunk := range m.chunks {
			select {
			case <-ctx.Done():
				return
			case <-time.After(m.chunkDelay):
				_, _ = io.WriteString(writer, chunk) // fails only once the generator has stopped reading
			}
		}
	}()
	return reader, nil
}

type fallbackGenerator struct{}

func (fallbackGenerator) Generate(_ context.Context, _ answer.Evidence, emit func(answer.Token) error) (answer.Result, error) {
	return answer.Result{Status: answer.StatusAnswered}, emit(answer.Token{Text: fallbackText})
}

func generateAnswer(t *testing.T, model modelanswer.Model) (string, answer.Result, error) {
	t.Helper()
	index := retrieval.NewIndex([]retrieval.Rulebook{{Title: "Rules", Document: passage.Document{
		Language: "en", PageCount: 1,
		Passages: []passage.Passage{{Page: 1, Section: "Harvest", Kind: passage.KindParagraph, Sentences: []passage.Sentence{{Text: ruleText}}}},
	}}})
	evidence := answer.FindEvidence(index, answer.Question{Text: "How many cards does each player draw at the start of the harvest?", Language: "en"})
	require.True(t, evidence.IsFound())
	generator := modelanswer.Generator{Model: model, Fallback: fallbackGenerator{}, SentenceTimeout: sentenceTimeout, Logger: slog.New(slog.DiscardHandler)}

	var text strings.Builder
	result, err := generator.Generate(t.Context(), evidence, func(token answer.Token) error {
		text.WriteString(token.Text)
		return nil
	})
	return text.String(), result, err
}

func startModelServer(t *testing.T, composeReply func(modelserver.Request) (string, error)) *llm.Client {
	t.Helper()
	server := httptest.NewServer(modelserver.NewHandler(composeReply))
	t.Cleanup(server.Close)
	return llm.NewClient(config.Model{BaseURL: server.URL + "/v1", Name: "test-model"})
}

func TestGenerateAnswersThroughModelServer(t *testing.T) {
	t.Parallel()

	text, result, err := generateAnswer(t, startModelServer(t, modelserver.ComposeReply))

	require.NoError(t, err)
	assert.Equal(t, ruleText, text)
	require.Len(t, result.Sources, 1)
	assert.Equal(t, ruleText, result.Sources[0].Excerpt)
}

func TestRulebookTextStaysOutOfTheSystemMessage(t *testing.T) {
	t.Parallel()
	requests := make(chan modelserver.Request, 1)

	_, _, err := generateAnswer(t, startModelServer(t, func(request modelserver.Request) (string, error) {
		requests <- request
		return modelserver.ComposeReply(request)
	}))

	require.NoError(t, err)
	for _, message := range (<-requests).Messages {
		assert.Equal(t, message.Role == "user", strings.Contains(message.Content, "harvest"), message.Role)
	}
}

func TestNotFoundFlagEmitsNoText(t *testing.T) {
	t.Parallel()

	text, result, err := generateAnswer(t, scriptedModel{chunks: []string{`{"flag": "notFound", "sentences": [`, validSentence, replyEnd}})

	require.NoError(t, err)
	assert.Equal(t, answer.StatusNotFound, result.Status)
	assert.Empty(t, text)
}

func TestFallbackAnswersWhenModelServerRefuses(t *testing.T) {
	t.Parallel()
	model := startModelServer(t, func(modelserver.Request) (string, error) { return "", errors.New("model is loading") })

	text, _, err := generateAnswer(t, model)

	require.NoError(t, err)
	assert.Equal(t, fallbackText, text)
}

func TestFallbackAnswersWhenFirstSentenceIsUnusable(t *testing.T) {
	t.Parallel()
	for name, chunks := range map[string][]string{
		"plain text":       {"You draw three cards."},
		"unknown flag":     {`{"flag": "maybe", "sentences": [`, validSentence, replyEnd},
		"no sentences":     {replyStart, replyEnd},
		"cut off":          {replyStart, `{"passage": 1`},
		"invented number":  {replyStart, inventedSentence, replyEnd},
		"unknown passage":  {replyStart, `{"passage": 2, "quote": "draws three cards", "text": "Yes."}`, replyEnd},
		"missing citation": {replyStart, `{"quote": "draws three cards", "text": "Yes."}`, replyEnd},
	} {
		text, _, err := generateAnswer(t, scriptedModel{chunks: chunks})

		require.NoError(t, err, name)
		assert.Equal(t, fallbackText, text, name)
	}
}

func TestGenerateFailsWhenLaterSentenceIsUnusable(t *testing.T) {
	t.Parallel()
	for name, chunks := range map[string][]string{
		"cut off":         {replyStart, validSentence},
		"invented number": {replyStart, validSentence, ",", inventedSentence, replyEnd},
	} {
		text, _, err := generateAnswer(t, scriptedModel{chunks: chunks})

		require.Error(t, err, name)
		assert.Equal(t, "You draw 3.", text, name)
	}
}

func TestFallbackAnswersWhenModelStallsBeforeFirstSentence(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		model := scriptedModel{chunks: []string{replyStart, validSentence + replyEnd}, chunkDelay: sentenceTimeout - time.Second}

		text, _, err := generateAnswer(t, model)

		require.NoError(t, err)
		assert.Equal(t, fallbackText, text)
	})
}

func TestGenerateFailsWhenModelStallsAfterFirstSentence(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		model := scriptedModel{chunks: []string{replyStart + validSentence, " ", replyEnd}, chunkDelay: sentenceTimeout - time.Second}

		text, _, err := generateAnswer(t, model)

		require.Error(t, err)
		assert.Equal(t, "You draw 3.", text)
	})
}

func TestEachSentenceRestartsTheTimeout(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		model := scriptedModel{chunks: []string{replyStart + validSentence, "," + validSentence, replyEnd}, chunkDelay: sentenceTimeout - time.Second}

		text, _, err := generateAnswer(t, model)

		require.NoError(t, err)
		assert.Equal(t, "You draw 3. You draw 3.", text)
	})
}

func FuzzGenerateNeverEmitsUnsupportedDigit(f *testing.F) {
	f.Add(replyStart + validSentence + "," + inventedSentence + replyEnd)
	f.Fuzz(func(t *testing.T, reply string) {
		text, _, _ := generateAnswer(t, scriptedModel{chunks: []string{reply}})

		assert.NotContains(t, text, "4")
	})
}
