package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/migrations"
)

const (
	dataDirectory          = ".data"
	maxDatabaseConnections = 10
)

// prepareStores opens the stores, after creating and migrating the database as needed.
func prepareStores(ctx context.Context, settings devSettings, shouldReset bool) (app.Stores, error) {
	namespace, err := ensureDatabase(ctx, settings.DatabaseURL, shouldReset)
	if err != nil {
		return app.Stores{}, err
	}
	blobDirectory, err := filepath.Abs(filepath.Join(dataDirectory, namespace))
	if err != nil {
		return app.Stores{}, err
	}
	blobURL := url.URL{Scheme: "file", Path: filepath.ToSlash(blobDirectory), RawQuery: "create_dir=true&no_tmp_dir=true"}
	stores, err := app.OpenStores(ctx, config.Stores{
		Database: config.Database{URL: settings.DatabaseURL, MaxConnections: maxDatabaseConnections},
		Redis:    config.Redis{URL: settings.RedisURL, KeyPrefix: namespace},
		BlobURL:  blobURL.String(),
	})
	if err != nil {
		return app.Stores{}, err
	}
	if err := database.Migrate(ctx, stores.DB, migrations.Files); err != nil {
		return app.Stores{}, errors.Join(err, stores.Close())
	}
	return stores, nil
}

// ensureDatabase creates the database of databaseURL if it is absent. It returns a namespace made of
// the database's name and OID, so that a recreated database inherits no jobs or files.
func ensureDatabase(ctx context.Context, databaseURL string, shouldReset bool) (namespace string, err error) {
	maintenanceURL, err := url.Parse(databaseURL)
	if err != nil || maintenanceURL.Scheme == "" || len(maintenanceURL.Path) <= 1 {
		return "", errors.New("DATABASE_URL must have the form postgres://[user[:password]@][host[:port]]/database")
	}
	name := strings.TrimPrefix(maintenanceURL.Path, "/")
	maintenanceURL.Path = "/postgres"
	db, err := database.Open(ctx, config.Database{URL: maintenanceURL.String(), MaxConnections: 1})
	if err != nil {
		return "", err
	}
	defer database.Close(db)

	oid, err := findDatabaseOID(ctx, db, name)
	if oid != 0 && shouldReset {
		if err := deleteDatabase(ctx, db, name, oid); err != nil {
			return "", fmt.Errorf("delete database %s: %w", name, err)
		}
		oid = 0
	}
	if err == nil && oid == 0 {
		if err := db.WithContext(ctx).Exec("CREATE DATABASE " + pgx.Identifier{name}.Sanitize()).Error; err != nil {
			return "", fmt.Errorf("create database %s (DATABASE_URL sets it): %w", name, err)
		}
		oid, err = findDatabaseOID(ctx, db, name)
	}
	if err != nil {
		return "", fmt.Errorf("find database %s: %w", name, err)
	}
	return buildNamespace(name, oid), nil
}

func buildNamespace(name string, oid int64) string {
	return fmt.Sprintf("%s-%d", name, oid)
}

// deleteDatabase drops the database and removes its blob directory.
func deleteDatabase(ctx context.Context, db *gorm.DB, name string, oid int64) error {
	if err := db.WithContext(ctx).Exec("DROP DATABASE " + pgx.Identifier{name}.Sanitize()).Error; err != nil {
		return err
	}
	return os.RemoveAll(filepath.Join(dataDirectory, buildNamespace(name, oid)))
}

// findDatabaseOID returns 0 when no database has the name.
func findDatabaseOID(ctx context.Context, db *gorm.DB, name string) (oid int64, err error) {
	err = db.WithContext(ctx).Raw("SELECT oid::bigint FROM pg_database WHERE datname = ?", name).Scan(&oid).Error
	return oid, err
}
