package migrations_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/database"
	"quibble/backend/internal/testsupport"
	"quibble/backend/migrations"
)

// Each file in testdata holds the rows of one release, and has the number of that release's last migration as its name.
func TestUpgradeKeepsEveryValueOfEachRelease(t *testing.T) {
	t.Parallel()
	dumpPaths, err := filepath.Glob("testdata/*.sql")
	require.NoError(t, err)
	require.NotEmpty(t, dumpPaths)

	for _, dumpPath := range dumpPaths {
		t.Run(filepath.Base(dumpPath), func(t *testing.T) {
			db := restoreRelease(t, dumpPath)
			rowsByTable := readTables(t, db)

			require.NoError(t, database.Migrate(t.Context(), db, migrations.Files))

			upgradedRowsByTable := readTables(t, db)
			for tableName, rows := range rowsByTable {
				var isContained bool
				require.NoError(t, db.Raw("SELECT jsonb_contains(?, ?)", upgradedRowsByTable[tableName], rows).Scan(&isContained).Error)
				assert.True(t, isContained, "table %s lost a row or a value", tableName)
			}
		})
	}
}

// restoreRelease returns a database with the schema and the rows of the release that dumpPath names.
func restoreRelease(t *testing.T, dumpPath string) *gorm.DB {
	t.Helper()
	db := testsupport.NewDatabase(t)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	lastNumber := strings.TrimSuffix(filepath.Base(dumpPath), ".sql")
	require.NoError(t, database.Migrate(t.Context(), db, selectMigrations(t, lastNumber)))
	dump, err := os.ReadFile(dumpPath)
	require.NoError(t, err)
	// GORM would read a question mark in the dump as a placeholder.
	_, err = db.ConnPool.ExecContext(t.Context(), string(dump))
	require.NoError(t, err)
	return db
}

func selectMigrations(t *testing.T, lastNumber string) fs.FS {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	selected := fstest.MapFS{}
	for _, fileName := range fileNames {
		if number, _, _ := strings.Cut(fileName, "_"); number <= lastNumber {
			statements, err := migrations.Files.ReadFile(fileName)
			require.NoError(t, err)
			selected[fileName] = &fstest.MapFile{Data: statements}
		}
	}
	return selected
}

// readTables returns the rows of each table as a JSON array of objects.
func readTables(t *testing.T, db *gorm.DB) map[string]string {
	t.Helper()
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string]string{}
	for _, tableName := range tableNames {
		var rows string
		require.NoError(t, db.Table(tableName+" AS stored").Select("coalesce(jsonb_agg(stored), '[]')").Scan(&rows).Error)
		rowsByTable[tableName] = rows
	}
	return rowsByTable
}
