package starter

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/extraction"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/starter/typeset"
)

// extractedRulebook pairs the source of a rulebook with the text that ingestion reads from its PDF.
type extractedRulebook struct {
	language  string
	source    typeset.Document
	extracted passage.Document
}

type labelledQuestion struct {
	ID       string
	Evidence []struct {
		File  string
		Page  int
		Quote string
	}
}

// extractLibrary returns every rulebook by file name.
func extractLibrary(t *testing.T) map[string]extractedRulebook {
	t.Helper()
	engine := pdf.NewEngine(pdf.Options{WorkerCount: 1})
	t.Cleanup(engine.Close)
	extractor := extraction.New(engine, nil)
	directory := t.TempDir()

	library := map[string]extractedRulebook{}
	for _, game := range Games() {
		rulebooks, err := game.TypesetRulebooks()
		require.NoError(t, err)
		for _, rulebook := range rulebooks {
			source, err := game.parseRules(rulebook.Language)
			require.NoError(t, err)
			pdfPath := filepath.Join(directory, rulebook.FileName)
			require.NoError(t, os.WriteFile(pdfPath, rulebook.PDF, 0o600))
			extracted, err := extractor.Extract(t.Context(), pdfPath, nil)
			require.NoError(t, err, rulebook.FileName)
			library[rulebook.FileName] = extractedRulebook{language: rulebook.Language, source: source, extracted: extracted}
		}
	}
	return library
}

func readQuestions(t *testing.T) []labelledQuestion {
	t.Helper()
	content, err := os.ReadFile("testdata/questions.jsonl")
	require.NoError(t, err)
	var questions []labelledQuestion
	for line := range bytes.Lines(content) {
		var question labelledQuestion
		require.NoError(t, json.Unmarshal(line, &question))
		questions = append(questions, question)
	}
	require.NotEmpty(t, questions)
	return questions
}

// listSourceParagraphs returns each paragraph and list item as "heading: text", with ordinary spaces.
func listSourceParagraphs(document typeset.Document) []string {
	var heading string
	var paragraphs []string
	for _, block := range document.Blocks {
		switch block.Kind {
		case typeset.Heading:
			heading = block.Text
		case typeset.Paragraph, typeset.ListItem:
			paragraphs = append(paragraphs, heading+": "+strings.ReplaceAll(block.Text, "\u00a0", " "))
		}
	}
	return paragraphs
}

// The subtests share one extraction of the library, which takes most of the package's test time.
func TestExtractedRulebooks(t *testing.T) {
	t.Parallel()
	library := extractLibrary(t)

	t.Run("have three to six pages", func(t *testing.T) {
		for fileName, rulebook := range library {
			assert.Contains(t, []int{3, 4, 5, 6}, rulebook.extracted.PageCount, fileName)
		}
	})

	t.Run("are detected as their own language", func(t *testing.T) {
		for fileName, rulebook := range library {
			assert.Equal(t, rulebook.language, rulebook.extracted.Language, fileName)
		}
	})

	t.Run("have every source paragraph under its heading", func(t *testing.T) {
		for fileName, rulebook := range library {
			missingParagraphs := slices.DeleteFunc(listSourceParagraphs(rulebook.source), func(paragraph string) bool {
				return slices.ContainsFunc(rulebook.extracted.Passages, func(candidate passage.Passage) bool {
					return candidate.Section+": "+candidate.Text() == paragraph
				})
			})
			assert.Empty(t, missingParagraphs, fileName)
		}
	})

	t.Run("have each labelled quote on its labelled page", func(t *testing.T) {
		for _, question := range readQuestions(t) {
			for _, evidence := range question.Evidence {
				var pageNumbers []int
				for _, candidate := range library[evidence.File].extracted.Passages {
					if strings.Contains(candidate.Text(), evidence.Quote) {
						pageNumbers = append(pageNumbers, candidate.Page)
					}
				}
				assert.Contains(t, pageNumbers, evidence.Page, "question %s, quote %q", question.ID, evidence.Quote)
			}
		}
	})
}
