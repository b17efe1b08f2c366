package typeset_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/starter/typeset"
)

const titleAndSummary = "# Nim rules\n\nTake the last match.\n\n"

func TestParseMarkdownReturnsBlocksInSourceOrder(t *testing.T) {
	t.Parallel()
	source := titleAndSummary + "## Setup\n\nMake three rows.\n\n![The rows.](rows.png)\n\n- Take one.\n- Take two.\n"

	document, err := typeset.ParseMarkdown([]byte(source))

	require.NoError(t, err)
	assert.Equal(t, typeset.Document{
		Title:   "Nim rules",
		Summary: "Take the last match.",
		Blocks: []typeset.Block{
			{Kind: typeset.Heading, Text: "Setup"},
			{Kind: typeset.Paragraph, Text: "Make three rows."},
			{Kind: typeset.Figure, Text: "The rows.", ImagePath: "rows.png"},
			{Kind: typeset.ListItem, Text: "Take one."},
			{Kind: typeset.ListItem, Text: "Take two."},
		},
	}, document)
}

func TestParseMarkdownJoinsWrappedLines(t *testing.T) {
	t.Parallel()

	document, err := typeset.ParseMarkdown([]byte("# Nim rules\n\nTake the\nlast match.\n"))

	require.NoError(t, err)
	assert.Equal(t, "Take the last match.", document.Summary)
}

func TestParseMarkdownRejectsSourceOutsideTheSubset(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ source, expectedError string }{
		"empty source":    {"", "level-1 heading"},
		"no title":        {"## Setup\n", "level-1 heading"},
		"no summary":      {"# Nim rules\n\n## Setup\n", "summary paragraph"},
		"level-3 heading": {titleAndSummary + "### Rows\n", "block Heading"},
		"numbered list":   {titleAndSummary + "1. Take one.\n", "block List"},
		"nested list":     {titleAndSummary + "- Take one.\n  - Or two.\n", "block ListItem"},
		"emphasis":        {titleAndSummary + "Take *one* match.\n", `inline Emphasis after "Take "`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := typeset.ParseMarkdown([]byte(testCase.source))

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
