package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":   "postgres:///quibble",
	"REDIS_URL":      "redis://127.0.0.1:6379",
	"BLOB_URL":       "file:///var/lib/quibble",
	"SESSION_SECRET": "0123456789abcdef0123456789abcdef",
}

func setRequiredVariables(t *testing.T) {
	t.Helper()
	for name, value := range requiredVariables {
		t.Setenv(name, value)
	}
}

func TestLoadServerSplitsTrustedProxiesAtCommas(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8,192.0.2.1")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, settings.TrustedProxies)
}

func TestLoadServerNamesMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, "")

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServerRefusesWeakSecret(t *testing.T) {
	for name, secret := range map[string]string{"short": "0123456789abcdef", "repetitive": strings.Repeat("changeme", 8)} {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv("SESSION_SECRET", secret)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, "SESSION_SECRET must be")
		})
	}
}
