// Package testsupport gives each test its own PostgreSQL database, Redis namespace, bucket and clock.
// TEST_DATABASE_URL and TEST_REDIS_URL select servers other than the local ones.
package testsupport

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/migrations"
)

// maxConnections keeps parallel tests within PostgreSQL's default of 100 connections.
const maxConnections = 4

// NewDatabase returns an empty, migrated database, which is dropped when the test passes.
func NewDatabase(tb testing.TB) *gorm.DB {
	tb.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	require.NoError(tb, err, "parse TEST_DATABASE_URL")

	instance := pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName: "pgx",
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   url.QueryEscape(server.Password),
		Database:   server.Database,
		// The host may be a socket directory, which fits only in the query of a URL.
		Options: url.Values{"host": {server.Host}}.Encode(),
		// Peer authentication admits no role but the user's own.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
		ForceTerminateConnections: true,
	}, templateMigrator{})

	db, err := database.Open(tb.Context(), config.Database{URL: instance.URL(), MaxConnections: maxConnections})
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, database.Close(db)) })
	return db
}

// templateMigrator builds the template that pgtestdb copies for each test.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(ctx, config.Database{URL: template.URL(), MaxConnections: 1})
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db, migrations.Files), database.Close(db))
}
