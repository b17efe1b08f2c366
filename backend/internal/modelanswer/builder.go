package modelanswer

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"quibble/backend/internal/answer"
)

// answerBuilder converts the model's sentences to tokens, and collects the passages that they cite.
type answerBuilder struct {
	question answer.Question
	passages []answer.Source
	flag     answer.Status
	// citedIDs is in the order of first citation, which is the order of the result's sources.
	citedIDs   []int
	previousID int
}

// addSentence returns the token for next, or an error if its passage does not support it.
func (b *answerBuilder) addSentence(next sentence) (answer.Token, error) {
	if next.PassageID < 1 || next.PassageID > len(b.passages) {
		return answer.Token{}, fmt.Errorf("sentence cites passage %d of %d", next.PassageID, len(b.passages))
	}
	if err := verifySentence(next, b.passages[next.PassageID-1], b.question); err != nil {
		return answer.Token{}, fmt.Errorf("verify sentence against passage %d: %w", next.PassageID, err)
	}

	isFirst := len(b.citedIDs) == 0
	isNewSource := !slices.Contains(b.citedIDs, next.PassageID)
	if isNewSource {
		b.citedIDs = append(b.citedIDs, next.PassageID)
	}
	token := answer.Token{
		Text:        b.chooseSeparator(next.PassageID) + strings.TrimSpace(next.Text),
		IsRuling:    isFirst || (isNewSource && b.flag == answer.StatusConflicting),
		SourceIndex: slices.Index(b.citedIDs, next.PassageID),
	}
	b.previousID = next.PassageID
	return token, nil
}

// chooseSeparator starts a paragraph whenever the cited passage changes.
func (b *answerBuilder) chooseSeparator(passageID int) string {
	switch b.previousID {
	case 0:
		return ""
	case passageID:
		return " "
	default:
		return "\n\n"
	}
}

func (b *answerBuilder) buildResult(uncoveredText string) (answer.Result, error) {
	if len(b.citedIDs) == 0 {
		return answer.Result{}, errors.New("the reply has no sentences")
	}
	result := answer.Result{Status: b.flag}
	for _, passageID := range b.citedIDs {
		result.Sources = append(result.Sources, b.passages[passageID-1])
	}
	if b.flag == answer.StatusConflicting && len(result.Sources) == 1 {
		// One side of a conflict is an incomplete answer.
		result.Status = answer.StatusPartial
	}
	if b.flag == answer.StatusPartial && containsPhrase(b.question.Text, uncoveredText) {
		result.UncoveredText = strings.TrimSpace(uncoveredText)
	}
	return result, nil
}
