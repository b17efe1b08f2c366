package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"quibble/backend/internal/app"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/namesearch"
	"quibble/backend/internal/rulebook"
)

var catalogGameID = regexp.MustCompile(`^[1-9]\d{0,17}$`)

// importOptions holds the flags of `rulebook import`. An empty one is derived from each file's name.
type importOptions struct {
	game  string
	title string
}

func newRulebookImportCommand() *cobra.Command {
	var options importOptions
	command := &cobra.Command{
		Use:   "import PATH",
		Short: "Add a PDF, or every PDF below a directory, to the public library",
		Long: `Add a PDF, or every PDF below a directory, to the public library.

Without --game, name each file GAME--TITLE.pdf. GAME is a catalogue id or the name
of a game in the catalogue, as in 171--laws.pdf or chess--laws.pdf.`,
		Args: cobra.ExactArgs(1),
		RunE: withRulebookApp(func(command *cobra.Command, server *app.App, args []string) error {
			return importRulebooks(command, server, args[0], options)
		}),
	}
	command.Flags().StringVar(&options.game, "game", "", "id or name of the game")
	command.Flags().StringVar(&options.title, "title", "", "title that players see (default: from the file name)")
	return command
}

// importRulebooks continues past a file that fails, and returns an error at the end when any did.
func importRulebooks(command *cobra.Command, server *app.App, rootPath string, options importOptions) error {
	paths, err := listPDFPaths(rootPath)
	if err != nil {
		return err
	}
	failureCount := 0
	for index, path := range paths {
		label := fmt.Sprintf("[%d/%d] %s", index+1, len(paths), filepath.Base(path))
		imported, err := importRulebook(command, server, path, label, options)
		switch {
		case command.Context().Err() != nil:
			return command.Context().Err()
		case err != nil:
			failureCount++
			command.PrintErrf("%s: %v\n", label, err)
		default:
			command.Printf("%s: %s as %q of game %s, %d pages\n", label, imported.Status, imported.Title, imported.GameID, imported.PageCount)
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d files were not imported", failureCount, len(paths))
	}
	return nil
}

func listPDFPaths(rootPath string) ([]string, error) {
	if info, err := os.Stat(rootPath); err != nil || !info.IsDir() {
		return []string{rootPath}, err
	}
	var paths []string
	err := fs.WalkDir(os.DirFS(rootPath), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && strings.EqualFold(filepath.Ext(path), ".pdf") {
			paths = append(paths, filepath.Join(rootPath, path))
		}
		return err
	})
	if err == nil && len(paths) == 0 {
		return nil, fmt.Errorf("directory %s holds no PDF", rootPath)
	}
	return paths, err
}

func importRulebook(command *cobra.Command, server *app.App, path, label string, options importOptions) (rulebook.Rulebook, error) {
	game, fileName, hasGame := strings.Cut(filepath.Base(path), "--")
	if !hasGame {
		game, fileName = "", game
	}
	gameID, err := resolveGameID(command.Context(), server.Catalog, cmp.Or(options.game, game))
	if err != nil {
		return rulebook.Rulebook{}, err
	}
	file, err := os.Open(path)
	if err != nil {
		return rulebook.Rulebook{}, err
	}
	defer file.Close()

	// A progress bar that cannot be drawn is no reason to stop.
	bar := progressbar.NewOptions(-1,
		progressbar.OptionSetWriter(command.ErrOrStderr()), progressbar.OptionSetDescription(label),
		progressbar.OptionShowCount(), progressbar.OptionClearOnFinish(), progressbar.OptionSetSpinnerChangeInterval(0),
	)
	defer func() { _ = bar.Finish() }()
	title := cmp.Or(options.title, rulebook.DeriveTitle(fileName))
	return server.Rulebooks.Import(command.Context(), gameID, title, file, func(_, pageCount int) {
		bar.ChangeMax(pageCount)
		_ = bar.Add(1)
	})
}

// resolveGameID accepts any id, since the catalogue can be imported later. Of games with one name it takes the most popular.
func resolveGameID(ctx context.Context, games *catalog.Service, idOrName string) (string, error) {
	const candidateCount = 10
	if idOrName == "" {
		return "", errors.New("pass --game, or name the file GAME--TITLE.pdf")
	}
	if catalogGameID.MatchString(idOrName) {
		return idOrName, nil
	}
	result, err := games.SearchGames(ctx, idOrName, candidateCount)
	if err != nil {
		return "", err
	}
	for _, game := range result.Games {
		if slices.Equal(namesearch.ParseName(game.Name), namesearch.ParseName(idOrName)) {
			return game.ID, nil
		}
	}
	return "", fmt.Errorf("the catalogue has no game named %q; use the game's id", idOrName)
}
