// Package modelanswer words answers with a language model, and streams only the sentences that it can
// check against the retrieved passages.
package modelanswer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/llm"
)

var errSentenceTimeout = errors.New("the model exceeded the timeout for a sentence")

// Model generates replies. *llm.Client implements it.
type Model interface {
	StreamReply(ctx context.Context, request llm.Request) (io.ReadCloser, error)
}

// Generator implements answer.Generator with a language model.
type Generator struct {
	Model Model
	// Fallback answers when the model fails before its first verified sentence.
	Fallback answer.Generator
	// SentenceTimeout limits the wait for each sentence.
	SentenceTimeout time.Duration
	Logger          *slog.Logger
}

// Generate implements answer.Generator. Once a sentence has been emitted, a failure of the model is
// returned, because another generator could contradict that sentence.
func (g Generator) Generate(ctx context.Context, evidence answer.Evidence, emit func(answer.Token) error) (answer.Result, error) {
	if !evidence.IsFound() {
		return answer.Result{Status: answer.StatusNotFound}, nil
	}
	modelCtx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	timer := time.AfterFunc(g.SentenceTimeout, func() { cancel(errSentenceTimeout) })
	defer timer.Stop()

	hasEmitted := false
	result, err := g.streamAnswer(modelCtx, evidence, func(token answer.Token) error {
		hasEmitted = true
		timer.Reset(g.SentenceTimeout)
		return emit(token)
	})
	if err == nil {
		return result, nil
	}
	if hasEmitted || ctx.Err() != nil {
		return answer.Result{}, fmt.Errorf("generate answer with the model: %w", err)
	}
	g.Logger.WarnContext(ctx, "the model failed, so the fallback generator answers", "error", err)
	return g.Fallback.Generate(ctx, evidence, emit)
}

func (g Generator) streamAnswer(ctx context.Context, evidence answer.Evidence, emit func(answer.Token) error) (answer.Result, error) {
	passages := evidence.ListContextPassages()
	reader, err := g.Model.StreamReply(ctx, buildRequest(evidence.Question, passages))
	if err != nil {
		return answer.Result{}, err
	}
	defer reader.Close()

	reply := newReplyDecoder(reader)
	flag, err := reply.readFlag()
	if err != nil {
		return answer.Result{}, err
	}
	if flag == answer.StatusNotFound {
		return answer.Result{Status: flag}, nil
	}

	builder := answerBuilder{question: evidence.Question, passages: passages, flag: flag}
	err = reply.readSentences(func(next sentence) error {
		token, err := builder.addSentence(next)
		if err != nil {
			return err
		}
		return emit(token)
	})
	if err != nil {
		return answer.Result{}, err
	}
	uncoveredText, err := reply.readUncoveredText()
	if err != nil {
		return answer.Result{}, err
	}
	return builder.buildResult(uncoveredText)
}
