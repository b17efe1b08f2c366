package modelanswer

import (
	_ "embed"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/llm"
)

const maxReplyTokens = 2048

//go:embed instructions.txt
var instructions string

//go:embed reply_schema.json
var replySchema []byte

// promptInput has the question last, where a model attends to it best.
type promptInput struct {
	Passages         []promptPassage `json:"passages"`
	PreviousQuestion string          `json:"previousQuestion,omitempty"`
	Question         string          `json:"question"`
	AnswerLanguage   string          `json:"answerLanguage"`
}

type promptPassage struct {
	// ID is the 1-based position of the passage.
	ID       int    `json:"id"`
	Rulebook string `json:"rulebook"`
	Section  string `json:"section,omitempty"`
	Text     string `json:"text"`
}

func buildRequest(question answer.Question, passages []answer.Source) llm.Request {
	input := promptInput{
		PreviousQuestion: question.PreviousText,
		Question:         question.Text,
		AnswerLanguage:   llm.GetLanguageName(question.Language),
	}
	for index, passage := range passages {
		input.Passages = append(input.Passages, promptPassage{
			ID: index + 1, Rulebook: passage.RulebookTitle, Section: passage.Section, Text: passage.Excerpt,
		})
	}
	return llm.Request{Instructions: instructions, Input: input, SchemaName: "answer", Schema: replySchema, MaxTokens: maxReplyTokens}
}
