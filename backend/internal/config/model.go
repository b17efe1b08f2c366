package config

import (
	"errors"
	"net/url"
	"time"
)

// Model holds the settings of the optional language model. An empty BaseURL means that there is none.
type Model struct {
	BaseURL         string        `env:"LLM_BASE_URL"`
	Name            string        `env:"LLM_MODEL"`
	APIKey          string        `env:"LLM_API_KEY"`
	ReasoningEffort string        `env:"LLM_REASONING_EFFORT"`
	SentenceTimeout time.Duration `env:"LLM_TIMEOUT" envDefault:"20s"`
}

// Validate refuses settings with which every request to the model would fail.
func (m Model) Validate() error {
	if m.BaseURL == "" && m.Name == "" {
		return nil
	}
	if baseURL, err := url.Parse(m.BaseURL); err != nil || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return errors.New("LLM_BASE_URL must be an http or https URL, such as http://127.0.0.1:11434/v1")
	}
	if m.Name == "" {
		return errors.New("LLM_MODEL must be set when LLM_BASE_URL is")
	}
	if m.SentenceTimeout <= 0 {
		return errors.New("LLM_TIMEOUT must be positive")
	}
	return nil
}
