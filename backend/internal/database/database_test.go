package database_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/internal/testsupport"
)

func TestOpenNamesPostgreSQLAndItsVariableInOneLine(t *testing.T) {
	t.Parallel()

	_, err := database.Open(t.Context(), config.Database{URL: "postgres:///quibble?host=" + t.TempDir()})

	require.ErrorContains(t, err, "PostgreSQL (DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	db := testsupport.NewDatabase(t)
	files := fstest.MapFS{
		"9001_create.sql": {Data: []byte("CREATE TABLE examples (id integer); CREATE INDEX ON examples (id);")},
		"9002_insert.sql": {Data: []byte("INSERT INTO examples VALUES (1);")},
	}

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return database.Migrate(t.Context(), db, files) })
	}

	require.NoError(t, group.Wait())
	var rowCount int64
	require.NoError(t, db.Table("examples").Count(&rowCount).Error)
	assert.EqualValues(t, 1, rowCount)
}

func TestFailedMigrationLeavesSchemaUnchanged(t *testing.T) {
	t.Parallel()
	db := testsupport.NewDatabase(t)
	files := fstest.MapFS{
		"9001_create.sql":  {Data: []byte("CREATE TABLE examples (id integer);")},
		"9002_invalid.sql": {Data: []byte("INSERT INTO absent VALUES (1);")},
	}

	err := database.Migrate(t.Context(), db, files)

	require.ErrorContains(t, err, "9002_invalid.sql")
	assert.False(t, db.Migrator().HasTable("examples"))
}
