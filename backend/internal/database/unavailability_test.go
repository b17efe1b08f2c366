package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/database"
	"quibble/backend/internal/testsupport"
)

func TestTerminatedConnectionIsUnavailability(t *testing.T) {
	t.Parallel()

	err := testsupport.NewDatabase(t).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestFailedStatementIsNotUnavailability(t *testing.T) {
	t.Parallel()

	err := testsupport.NewDatabase(t).Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}
