package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/config"
)

func TestModelIsOptional(t *testing.T) {
	assert.NoError(t, config.Model{}.Validate())
}

func TestModelValidationNamesTheInvalidVariable(t *testing.T) {
	for expected, model := range map[string]config.Model{
		"LLM_BASE_URL must": {BaseURL: "localhost:11434", Name: "model", SentenceTimeout: time.Second},
		"LLM_MODEL must":    {BaseURL: "http://localhost:11434/v1", SentenceTimeout: time.Second},
		"LLM_TIMEOUT must":  {BaseURL: "http://localhost:11434/v1", Name: "model"},
	} {
		assert.ErrorContains(t, model.Validate(), expected)
	}
}
