package main

import (
	"context"
	"errors"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/migrations"
)

// runWithDatabase returns the RunE of a command that needs only the database, which it migrates first.
func runWithDatabase(runCommand func(*cobra.Command, *gorm.DB, []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.Load[config.Database]()
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings)
		if err != nil {
			return err
		}
		defer database.Close(db)
		if err := database.Migrate(command.Context(), db, migrations.Files); err != nil {
			return err
		}
		return runCommand(command, db.WithContext(command.Context()), args)
	}
}

// openMigratedStores connects to every store and applies the pending migrations.
func openMigratedStores(ctx context.Context, settings config.Stores) (app.Stores, error) {
	stores, err := app.OpenStores(ctx, settings)
	if err != nil {
		return app.Stores{}, err
	}
	if err := database.Migrate(ctx, stores.DB, migrations.Files); err != nil {
		return app.Stores{}, errors.Join(err, stores.Close())
	}
	return stores, nil
}
