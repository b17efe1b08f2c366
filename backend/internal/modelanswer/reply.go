package modelanswer

import (
	"encoding/json"
	"fmt"
	"io"

	"quibble/backend/internal/answer"
)

// sentence is an item of the reply's "sentences".
type sentence struct {
	PassageID int    `json:"passage"`
	Quote     string `json:"quote"`
	Text      string `json:"text"`
}

// replyDecoder reads the fields of reply_schema.json in their order, each as soon as it is complete.
type replyDecoder struct{ decoder *json.Decoder }

func newReplyDecoder(reader io.Reader) replyDecoder {
	return replyDecoder{json.NewDecoder(reader)}
}

// readFlag reads up to the first sentence.
func (r replyDecoder) readFlag() (answer.Status, error) {
	if err := r.expectTokens(json.Delim('{'), "flag"); err != nil {
		return "", err
	}
	var flag answer.Status
	if err := r.decoder.Decode(&flag); err != nil {
		return "", fmt.Errorf("read flag: %w", err)
	}
	switch flag {
	case answer.StatusAnswered, answer.StatusPartial, answer.StatusConflicting, answer.StatusNotFound:
		return flag, r.expectTokens("sentences", json.Delim('['))
	default:
		return "", fmt.Errorf("unknown flag %.40q", flag)
	}
}

// readSentences calls visit for each sentence, and stops at its first error.
func (r replyDecoder) readSentences(visit func(sentence) error) error {
	for r.decoder.More() {
		var next sentence
		if err := r.decoder.Decode(&next); err != nil {
			return fmt.Errorf("read sentence: %w", err)
		}
		if err := visit(next); err != nil {
			return err
		}
	}
	return r.expectTokens(json.Delim(']'))
}

func (r replyDecoder) readUncoveredText() (string, error) {
	if err := r.expectTokens("uncoveredText"); err != nil {
		return "", err
	}
	var text string
	if err := r.decoder.Decode(&text); err != nil {
		return "", fmt.Errorf("read uncoveredText: %w", err)
	}
	return text, nil
}

func (r replyDecoder) expectTokens(expectedTokens ...json.Token) error {
	for _, expected := range expectedTokens {
		token, err := r.decoder.Token()
		if err != nil {
			return fmt.Errorf("read JSON token %v: %w", expected, err)
		}
		if token != expected {
			return fmt.Errorf("expected JSON token %v at offset %d", expected, r.decoder.InputOffset())
		}
	}
	return nil
}
