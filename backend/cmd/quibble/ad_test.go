package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/testsupport"
)

// useNewDatabase points DATABASE_URL at an empty database until the test ends.
func useNewDatabase(t *testing.T) {
	t.Helper()
	pool, err := testsupport.NewDatabase(t).DB()
	require.NoError(t, err)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.Raw(func(driverConnection any) error {
		t.Setenv("DATABASE_URL", driverConnection.(*stdlib.Conn).Conn().Config().ConnString())
		return nil
	}))
}

func runAdCommand(t *testing.T, args ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(append([]string{"ad"}, args...))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

// listAdRows returns the rows that `ad list` prints below its header.
func listAdRows(t *testing.T) []string {
	t.Helper()
	output, err := runAdCommand(t, "list")
	require.NoError(t, err)
	return strings.Split(strings.TrimSpace(output), "\n")[1:]
}

func TestAdListShowsAnAddedAd(t *testing.T) {
	useNewDatabase(t)

	_, err := runAdCommand(t, "add", "--title=Spieleabend", "--url=https://example.com/de", "--language=de", "--days=7")

	require.NoError(t, err)
	rows := listAdRows(t)
	require.Len(t, rows, 1)
	assert.Regexp(t, `Spieleabend +de +until \d{4}-.* UTC +https://example\.com/de$`, rows[0])
}

func TestAdAddStoresNothingWithoutAURL(t *testing.T) {
	useNewDatabase(t)

	_, err := runAdCommand(t, "add", "--title=Game night")

	require.ErrorContains(t, err, "url must be")
	assert.Empty(t, listAdRows(t))
}

func TestAdRemoveDeletesOnlyTheAdWithThatID(t *testing.T) {
	useNewDatabase(t)
	for _, title := range []string{"First", "Second"} {
		_, err := runAdCommand(t, "add", "--title", title, "--url=https://example.com")
		require.NoError(t, err)
	}
	rows := listAdRows(t)

	_, err := runAdCommand(t, "remove", strings.Fields(rows[0])[0])

	require.NoError(t, err)
	remainingRows := listAdRows(t)
	require.Len(t, remainingRows, 1)
	assert.Equal(t, strings.Fields(rows[1]), strings.Fields(remainingRows[0]))
}

func TestAdRemoveReportsAnUnknownID(t *testing.T) {
	useNewDatabase(t)

	_, err := runAdCommand(t, "remove", uuid.NewString())

	assert.ErrorContains(t, err, "no ad has the id")
}
