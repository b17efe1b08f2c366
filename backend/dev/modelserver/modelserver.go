// Package modelserver is a stand-in for an OpenAI-compatible model server. It runs no model.
package modelserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
)

// chunkRuneCount is about the length of a model's token.
const chunkRuneCount = 4

// Request holds the fields of a chat request that llama.cpp and Ollama both read.
type Request struct {
	Model    string `json:"model"`
	Messages []struct {
		Role    string `json:"role"`
		Content string `json:"content"`
	} `json:"messages"`
	Stream          bool    `json:"stream"`
	MaxTokens       int     `json:"max_tokens"`
	Temperature     float64 `json:"temperature"`
	ReasoningEffort string  `json:"reasoning_effort"`
	ResponseFormat  struct {
		Type       string `json:"type"`
		JSONSchema struct {
			Name   string          `json:"name"`
			Schema json.RawMessage `json:"schema"`
			Strict bool            `json:"strict"`
		} `json:"json_schema"`
	} `json:"response_format"`
}

// NewHandler serves POST /v1/chat/completions by streaming what composeReply returns.
// It refuses a request with a field that Request lacks, which a real server would silently ignore.
func NewHandler(composeReply func(Request) (string, error)) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, httpRequest *http.Request) {
		var request Request
		decoder := json.NewDecoder(httpRequest.Body)
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&request); err != nil {
			writeError(writer, http.StatusBadRequest, err.Error())
			return
		}
		if !request.Stream || len(request.Messages) == 0 {
			writeError(writer, http.StatusBadRequest, "stream must be true and messages must not be empty")
			return
		}
		reply, err := composeReply(request)
		if err != nil {
			writeError(writer, http.StatusInternalServerError, err.Error())
			return
		}
		streamReply(writer, reply)
	})
	return mux
}

type jsonObject = map[string]any

func streamReply(writer http.ResponseWriter, reply string) {
	writeChunk := func(choices ...jsonObject) {
		fmt.Fprintf(writer, "data: %s\n\n", encodeJSON(jsonObject{"object": "chat.completion.chunk", "choices": choices}))
	}
	writer.Header().Set("Content-Type", "text/event-stream")
	writeChunk(jsonObject{"delta": jsonObject{"role": "assistant", "content": nil}})
	writeChunk(jsonObject{"delta": jsonObject{"reasoning_content": "Reasoning is no part of the reply."}})
	for runes := range slices.Chunk([]rune(reply), chunkRuneCount) {
		writeChunk(jsonObject{"delta": jsonObject{"content": string(runes)}})
	}
	writeChunk(jsonObject{"delta": jsonObject{}, "finish_reason": "stop"})
	writeChunk() // usage statistics come in a chunk without choices
	fmt.Fprint(writer, "data: [DONE]\n\n")
}

func writeError(writer http.ResponseWriter, status int, message string) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	fmt.Fprint(writer, encodeJSON(jsonObject{"error": jsonObject{"code": status, "message": message}}))
}

func encodeJSON(object jsonObject) string {
	encoded, _ := json.Marshal(object) // strings and numbers always encode
	return string(encoded)
}
