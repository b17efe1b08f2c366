// Package llm calls a self-hosted language model through the OpenAI-compatible chat API,
// using only the request fields that both llama.cpp and Ollama support.
package llm

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strings"

	"github.com/sashabaranov/go-openai"

	"quibble/backend/internal/config"
)

// temperature is above zero because go-openai omits a zero, and servers then default to about 1.
const temperature = 0.1

// Request asks for one JSON reply.
type Request struct {
	// Instructions is the system message. It must hold no text from users or documents.
	Instructions string
	// Input is sent as JSON in the user message, so that no text in it can pose as another field.
	Input any
	// SchemaName and Schema give the JSON Schema that constrains the reply.
	SchemaName string
	Schema     json.RawMessage
	MaxTokens  int
}

// Client sends requests to one model.
type Client struct {
	client *openai.Client
	model  config.Model
}

// NewClient returns a Client for model. It sends no request.
func NewClient(model config.Model) *Client {
	clientConfig := openai.DefaultConfig(model.APIKey)
	clientConfig.BaseURL = model.BaseURL
	return &Client{client: openai.NewClientWithConfig(clientConfig), model: model}
}

// StreamReply returns the model's reply as it is generated. Cancelling ctx interrupts a Read.
func (c *Client) StreamReply(ctx context.Context, request Request) (io.ReadCloser, error) {
	var input strings.Builder
	encoder := json.NewEncoder(&input)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(request.Input); err != nil {
		return nil, fmt.Errorf("encode model input: %w", err)
	}
	stream, err := c.client.CreateChatCompletionStream(ctx, openai.ChatCompletionRequest{
		Model: c.model.Name,
		Messages: []openai.ChatCompletionMessage{
			{Role: openai.ChatMessageRoleSystem, Content: request.Instructions},
			{Role: openai.ChatMessageRoleUser, Content: input.String()},
		},
		MaxTokens:       request.MaxTokens, //nolint:staticcheck // Ollama does not support max_completion_tokens
		Temperature:     temperature,
		ReasoningEffort: c.model.ReasoningEffort,
		ResponseFormat: &openai.ChatCompletionResponseFormat{
			Type:       openai.ChatCompletionResponseFormatTypeJSONSchema,
			JSONSchema: &openai.ChatCompletionResponseFormatJSONSchema{Name: request.SchemaName, Schema: request.Schema, Strict: true},
		},
	})
	if err != nil {
		return nil, fmt.Errorf("request a reply from model %s: %w", c.model.Name, err)
	}
	return &replyReader{stream: stream}, nil
}

// replyReader concatenates the content of a stream's chunks. Reasoning is in other fields, and is skipped.
type replyReader struct {
	stream *openai.ChatCompletionStream
	unread strings.Reader
}

func (r *replyReader) Read(buffer []byte) (int, error) {
	for r.unread.Len() == 0 {
		chunk, err := r.stream.Recv()
		if err != nil {
			return 0, err
		}
		if len(chunk.Choices) > 0 {
			r.unread.Reset(chunk.Choices[0].Delta.Content)
		}
	}
	return r.unread.Read(buffer)
}

func (r *replyReader) Close() error { return r.stream.Close() }
