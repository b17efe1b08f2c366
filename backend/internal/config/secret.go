package config

import (
	"fmt"
	"slices"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

// validateSecret refuses a secret that is too short or too repetitive to be random.
func validateSecret(variableName, secret string) error {
	sortedBytes := slices.Sorted(slices.Values([]byte(secret)))
	if len(secret) < minSecretLength || len(slices.Compact(sortedBytes)) < minSecretDistinctBytes {
		return fmt.Errorf("%s must be at least %d random characters: generate it with `openssl rand -hex 32`",
			variableName, minSecretLength)
	}
	return nil
}
