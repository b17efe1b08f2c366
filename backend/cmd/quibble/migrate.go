package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command *cobra.Command, _ *gorm.DB, _ []string) error {
			command.Println("The database is up to date.")
			return nil
		}),
	}
}
