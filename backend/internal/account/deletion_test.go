package account_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
	"quibble/backend/internal/testsupport"
)

func deleteNewUser(t *testing.T, deleteFiles account.FileDeletion) error {
	t.Helper()
	db := testsupport.NewDatabase(t)
	service := account.NewService(account.Dependencies{
		DB: db, Logger: testsupport.NewLogger(t), DeleteFiles: []account.FileDeletion{deleteFiles},
	})
	return service.DeleteUser(t.Context(), testsupport.CreateUser(t, db))
}

func TestDeleteUserLimitsTheTimeSpentOnFiles(t *testing.T) {
	t.Parallel()
	var hasDeadline bool

	require.NoError(t, deleteNewUser(t, func(ctx context.Context, _ uuid.UUID) error {
		_, hasDeadline = ctx.Deadline()
		return nil
	}))

	assert.True(t, hasDeadline)
}

func TestDeleteUserSucceedsWhenFileDeletionTimesOut(t *testing.T) {
	t.Parallel()

	err := deleteNewUser(t, func(context.Context, uuid.UUID) error { return context.DeadlineExceeded })

	assert.NoError(t, err)
}
