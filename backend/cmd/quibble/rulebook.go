package main

import (
	"cmp"
	"fmt"
	"log/slog"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/rulebook"
)

func newRulebookCommand() *cobra.Command {
	command := &cobra.Command{Use: "rulebook", Short: "Manage the public rulebooks"}
	command.AddCommand(newRulebookImportCommand(), newRulebookListCommand(), newRulebookRemoveCommand())
	return command
}

// withRulebookApp gives run the server's services on migrated stores, without a listener or job workers.
func withRulebookApp(run func(command *cobra.Command, server *app.App, args []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.Load[config.Stores]()
		if err != nil {
			return err
		}
		stores, err := openMigratedStores(command.Context(), settings)
		if err != nil {
			return err
		}
		defer stores.Close()
		pdfEngine := pdf.NewEngine(pdf.Options{})
		defer pdfEngine.Close()
		logger := slog.New(slog.NewTextHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: slog.LevelWarn}))
		return run(command, app.New(app.Dependencies{Stores: stores, Logger: logger, Now: time.Now, PDFEngine: pdfEngine}), args)
	}
}

func newRulebookListCommand() *cobra.Command {
	command := &cobra.Command{Use: "list", Short: "List the public rulebooks and players' reports of them", Args: cobra.NoArgs}
	gameID := command.Flags().String("game", "", "list only the rulebooks of this game id")
	isReportedOnly := command.Flags().Bool("reported", false, "list only reported rulebooks")
	command.RunE = withRulebookApp(func(command *cobra.Command, server *app.App, _ []string) error {
		rulebooks, err := server.Rulebooks.ListPublic(command.Context(), *gameID)
		if err != nil {
			return err
		}
		reports, err := server.Rulebooks.CountReports(command.Context())
		if err != nil {
			return err
		}
		table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
		fmt.Fprintln(table, "ID\tGAME\tTITLE\tORIGIN\tSTATUS\tLANGUAGE\tPAGES\tREPORTS\tSOURCE")
		for _, listed := range rulebooks {
			if len(reports[listed.ID]) > 0 || !*isReportedOnly {
				fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\t%d\t%s\t%s\n",
					listed.ID, listed.GameID, listed.Title, listed.Origin, cmp.Or(string(listed.Failure), string(listed.Status)),
					listed.Language, listed.PageCount, formatReports(reports[listed.ID]), listed.SourceURL)
			}
		}
		return table.Flush()
	})
	return command
}

func formatReports(counts []rulebook.ReportCount) string {
	parts := make([]string, len(counts))
	for index, count := range counts {
		parts[index] = fmt.Sprintf("%s=%d", count.Reason, count.Count)
	}
	return strings.Join(parts, ",")
}

func newRulebookRemoveCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove ID",
		Short: "Remove a public rulebook, and keep searches from finding the same file again",
		Args:  cobra.ExactArgs(1),
		RunE: withRulebookApp(func(command *cobra.Command, server *app.App, args []string) error {
			rulebookID, err := uuid.Parse(args[0])
			if err != nil {
				return fmt.Errorf("%q is not an id from `quibble rulebook list`", args[0])
			}
			if err := server.Rulebooks.Remove(command.Context(), rulebookID); err != nil {
				return err
			}
			command.Printf("Removed rulebook %s.\n", rulebookID)
			return nil
		}),
	}
}
