package app

import (
	"log/slog"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/config"
	"quibble/backend/internal/llm"
	"quibble/backend/internal/modelanswer"
)

// NewGenerator returns the model generator, or the extractive one when no model is configured.
func NewGenerator(model config.Model, logger *slog.Logger) answer.Generator {
	if model.BaseURL == "" {
		return answer.ExtractiveGenerator{}
	}
	return modelanswer.Generator{
		Model:           llm.NewClient(model),
		Fallback:        answer.ExtractiveGenerator{},
		SentenceTimeout: model.SentenceTimeout,
		Logger:          logger,
	}
}

// NewTranslator returns nil when no model is configured.
func NewTranslator(model config.Model) catalog.Translator {
	if model.BaseURL == "" {
		return nil
	}
	return llm.NewClient(model)
}
