// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"quibble/backend/internal/config"
)

const (
	connectTimeout        = 10 * time.Second
	maxConnectionIdleTime = time.Minute
)

// Open returns a connection pool after checking that PostgreSQL answers.
// Constraint violations are returned as gorm.ErrDuplicatedKey and gorm.ErrForeignKeyViolated.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(connectionError{cause: err}, pool.Close())
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Callers log the errors that they get, and GORM's logger would print query parameters.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// connectionError reports a failed connection in one line, where pgx uses a line per attempt.
type connectionError struct{ cause error }

func (e connectionError) Error() string {
	lines := strings.Split(e.cause.Error(), "\n")
	return "cannot connect to PostgreSQL (DATABASE_URL sets its address): " + strings.TrimSpace(lines[len(lines)-1])
}

func (e connectionError) Unwrap() error { return e.cause }
