package modelserver

import (
	"encoding/json"
	"fmt"
	"strings"
)

// ComposeReply answers a question with the sentences of its first passage,
// and translates a text by prefixing the name of the target language.
func ComposeReply(request Request) (string, error) {
	var input struct {
		Passages []struct {
			ID   int    `json:"id"`
			Text string `json:"text"`
		} `json:"passages"`
		TargetLanguage string `json:"targetLanguage"`
		Text           string `json:"text"`
	}
	if err := json.Unmarshal([]byte(request.Messages[len(request.Messages)-1].Content), &input); err != nil {
		return "", fmt.Errorf("decode the last message: %w", err)
	}

	if request.ResponseFormat.JSONSchema.Name == "translation" {
		return encodeJSON(jsonObject{"translation": fmt.Sprintf("[%s] %s", input.TargetLanguage, input.Text)}), nil
	}
	flag, sentences := "notFound", []jsonObject{}
	if len(input.Passages) > 0 {
		flag = "answered"
		for text := range strings.SplitAfterSeq(input.Passages[0].Text, ". ") {
			sentences = append(sentences, jsonObject{"passage": input.Passages[0].ID, "quote": input.Passages[0].Text, "text": text})
		}
	}
	return encodeJSON(jsonObject{"flag": flag, "sentences": sentences, "uncoveredText": ""}), nil
}
