package main

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/retrieval/retrievaltest"
)

// writeCorpus returns a directory that is both a corpus of one game and the cache of its extracted text.
func writeCorpus(t *testing.T, questions string) string {
	t.Helper()
	document, err := json.Marshal(retrievaltest.ParseRulebook("Rules", "en", retrievaltest.OrchardRules).Document)
	require.NoError(t, err)
	directory := t.TempDir()
	for name, content := range map[string]string{
		"manifest.json":    `[{"file": "orchard.pdf", "gameSlug": "orchard"}]`,
		"questions.jsonl":  questions,
		"orchard.pdf.json": string(document),
	} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(content), 0o600))
	}
	return directory
}

func TestAnswerCorpusPrintsALineForEachQuestion(t *testing.T) {
	t.Parallel()
	directory := writeCorpus(t, `{"id": "1", "gameSlug": "orchard", "language": "en", "question": "Who goes first?"}
{"id": "2", "gameSlug": "orchard", "language": "en", "question": "Where can I order pizza?"}
`)
	var output strings.Builder

	require.NoError(t, answerCorpus(t.Context(), directory, directory, &output))

	lines := strings.Split(strings.TrimSpace(output.String()), "\n")
	require.Len(t, lines, 2)
	assert.JSONEq(t, `{"id": "1", "status": "answered", "answerText": "The youngest player goes first.", "sources": [{"file": "orchard.pdf", "page": 1}]}`, lines[0])
	assert.JSONEq(t, `{"id": "2", "status": "notFound", "answerText": "", "sources": []}`, lines[1])
}

func TestAnswerCorpusNamesTheFaultOfABadCorpus(t *testing.T) {
	t.Parallel()
	expectedErrorByQuestions := map[string]string{
		`{"gameSlug": "vineyard"}`:        `no rulebook with gameSlug "vineyard"`,
		`{"gameSlug": "orchard"} {"id": `: "parse question 2",
	}
	for questions, expectedError := range expectedErrorByQuestions {
		directory := writeCorpus(t, questions)

		require.ErrorContains(t, answerCorpus(t.Context(), directory, directory, &strings.Builder{}), expectedError)
	}
}
