package evaluation

import (
	"fmt"
	"os"
	"path/filepath"

	"quibble/backend/internal/starter"
)

// WriteStarterCorpus writes the starter library to directory as a corpus, with the questions in the files at questionPaths.
func WriteStarterCorpus(directory string, questionPaths []string) error {
	var manifest []ManifestEntry
	for _, game := range starter.Games() {
		rulebooks, err := game.TypesetRulebooks()
		if err != nil {
			return fmt.Errorf("typeset the rulebooks of %s: %w", game.Slug, err)
		}
		for _, rulebook := range rulebooks {
			if err := writeFile(filepath.Join(directory, "rulebooks", rulebook.FileName), rulebook.PDF); err != nil {
				return err
			}
			manifest = append(manifest, ManifestEntry{File: rulebook.FileName, GameSlug: game.Slug, GameName: game.Name, Title: rulebook.Title})
		}
	}
	if err := writeJSON(filepath.Join(directory, "manifest.json"), manifest); err != nil {
		return err
	}
	var questions []byte
	for _, path := range questionPaths {
		content, err := os.ReadFile(path)
		if err != nil {
			return err
		}
		questions = append(questions, content...)
	}
	return writeFile(filepath.Join(directory, "questions.jsonl"), questions)
}
