package main

import (
	"github.com/spf13/cobra"

	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/migrations"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE:  runMigrations,
	}
}

func runMigrations(command *cobra.Command, _ []string) error {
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
	command.Println("The database is up to date.")
	return nil
}
