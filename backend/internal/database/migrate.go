package database

import (
	"context"
	"fmt"
	"io/fs"
	"strings"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// Migrate applies the *.sql files that db lacks, in the order of their names and in one transaction.
// Concurrent calls wait for each other.
func Migrate(ctx context.Context, db *gorm.DB, files fs.FS) error {
	migrations, err := loadMigrations(files)
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// gormigrate takes no lock of its own.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations'))").Error; err != nil {
			return fmt.Errorf("acquire the migration lock: %w", err)
		}
		return gormigrate.New(tx, &gormigrate.Options{}, migrations).Migrate()
	})
}

func loadMigrations(files fs.FS) ([]*gormigrate.Migration, error) {
	fileNames, err := fs.Glob(files, "*.sql")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	migrations := make([]*gormigrate.Migration, 0, len(fileNames))
	for _, fileName := range fileNames {
		statements, err := fs.ReadFile(files, fileName)
		if err != nil {
			return nil, fmt.Errorf("read migration %s: %w", fileName, err)
		}
		migrations = append(migrations, &gormigrate.Migration{
			ID: strings.TrimSuffix(fileName, ".sql"),
			Migrate: func(tx *gorm.DB) error {
				if err := tx.Exec(string(statements)).Error; err != nil {
					return fmt.Errorf("apply migration %s: %w", fileName, err)
				}
				return nil
			},
		})
	}
	return migrations, nil
}
