package evaluation

import (
	"context"
	"strings"

	"quibble/backend/internal/answer"
)

// Reply is a line of the answers file.
type Reply struct {
	ID      string        `json:"id"`
	Status  answer.Status `json:"status"`
	Text    string        `json:"answerText"`
	Sources []Citation    `json:"sources"`

	emphasizedTexts []string
}

// BuildQuestion returns what POST /ask passes to package answer for question. It carries none of the labels.
func (g *Game) BuildQuestion(question Question) answer.Question {
	return answer.Question{Text: question.Text, PreviousText: question.PreviousText, Language: question.Language, GameName: g.Name}
}

// GenerateReply runs the extractive generator on the evidence for the question with questionID.
func (g *Game) GenerateReply(ctx context.Context, questionID string, evidence answer.Evidence) (Reply, error) {
	var text strings.Builder
	var emphasizedTexts []string
	result, err := answer.ExtractiveGenerator{}.Generate(ctx, evidence, func(token answer.Token) error {
		if token.IsRuling {
			emphasizedTexts = append(emphasizedTexts, token.Text)
		}
		_, err := text.WriteString(token.Text)
		return err
	})
	if err != nil {
		return Reply{}, err
	}
	reply := Reply{ID: questionID, Status: result.Status, Text: text.String(), Sources: []Citation{}, emphasizedTexts: emphasizedTexts}
	for _, source := range result.Sources {
		reply.Sources = append(reply.Sources, g.citeSource(source))
	}
	return reply, nil
}

func (g *Game) citeSource(source answer.Source) Citation {
	return Citation{File: g.fileByRulebookID[source.RulebookID], Page: source.Page}
}
