package main

import (
	"fmt"
	"os"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"quibble/backend/internal/catalog"
)

func newCatalogCommand() *cobra.Command {
	command := &cobra.Command{Use: "catalog", Short: "Manage the catalogue of games"}
	command.AddCommand(&cobra.Command{
		Use:   "import FILE",
		Short: "Add and update games from BoardGameGeek's ranks CSV",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithDatabase(runCatalogImport),
	})
	return command
}

func runCatalogImport(command *cobra.Command, db *gorm.DB, args []string) error {
	games, err := readRanksFile(args[0])
	if err != nil {
		return err
	}

	bar := progressbar.NewOptions(len(games),
		progressbar.OptionSetWriter(command.ErrOrStderr()),
		progressbar.OptionSetDescription("Importing"),
		progressbar.OptionShowCount(),
		progressbar.OptionClearOnFinish(),
	)
	// A progress bar that cannot be drawn is no reason to stop.
	changedCount, err := catalog.ImportGames(command.Context(), db, games, func(gameCount int) { _ = bar.Add(gameCount) })
	if err != nil {
		return err
	}
	command.Printf("Read %d games: %d added or updated, %d unchanged.\n", len(games), changedCount, len(games)-changedCount)
	return nil
}

func readRanksFile(path string) ([]catalog.Game, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	games, err := catalog.ReadRanksCSV(file)
	if err != nil {
		return nil, fmt.Errorf("%s: %w; nothing was imported", path, err)
	}
	return games, nil
}
