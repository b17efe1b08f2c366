package main

import (
	"io"
	"testing"
	"time"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/testsupport"
)

func createAccountDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db := testsupport.NewDatabase(t)
	require.NoError(t, db.Model(new(testsupport.CreateUser(t, db))).Update("email", "player@example.com").Error)
	return db
}

func readStoredUser(t *testing.T, db *gorm.DB) account.User {
	t.Helper()
	var user account.User
	require.NoError(t, db.Take(&user).Error)
	return user
}

func parseDaysFlag(t *testing.T, flags ...string) *cobra.Command {
	t.Helper()
	command := &cobra.Command{}
	command.SetOut(io.Discard)
	addDaysFlag(command)
	require.NoError(t, command.ParseFlags(flags))
	return command
}

func TestProGrantEndsAfterDays(t *testing.T) {
	t.Parallel()
	db := createAccountDatabase(t)

	require.NoError(t, grantPro(parseDaysFlag(t, "--days=30"), db, []string{"Player@example.com"}))

	user := readStoredUser(t, db)
	assert.True(t, user.ApplyExpiry(time.Now().AddDate(0, 0, 29)).IsPro)
	assert.False(t, user.ApplyExpiry(time.Now().AddDate(0, 0, 31)).IsPro)
}

func TestProGrantRefusesZeroDays(t *testing.T) {
	t.Parallel()

	err := grantPro(parseDaysFlag(t, "--days=0"), createAccountDatabase(t), []string{"player@example.com"})

	assert.ErrorContains(t, err, "--days")
}

func TestProGrantReportsUnknownEmail(t *testing.T) {
	t.Parallel()

	err := grantPro(parseDaysFlag(t), createAccountDatabase(t), []string{"other@example.com"})

	assert.ErrorIs(t, err, account.ErrUserNotFound)
}

func TestProRevokeEndsGrant(t *testing.T) {
	t.Parallel()
	db := createAccountDatabase(t)
	require.NoError(t, grantPro(parseDaysFlag(t), db, []string{"player@example.com"}))

	require.NoError(t, revokePro(parseDaysFlag(t), db, []string{"player@example.com"}))

	assert.False(t, readStoredUser(t, db).IsPro)
}
