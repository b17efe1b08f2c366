// Package evaluation reads a corpus of rulebooks and labelled questions, answers the questions and grades the answers.
// docs/answers.md describes the corpus format.
package evaluation

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
)

// Question is a line of questions.jsonl.
type Question struct {
	ID       string `json:"id"`
	GameSlug string `json:"gameSlug"`
	Language string `json:"language"`
	Text     string `json:"question"`
	// PreviousText is the question that Text follows up, or empty.
	PreviousText   string        `json:"previousQuestion"`
	Kind           string        `json:"kind"`
	ExpectedStatus answer.Status `json:"expectedStatus"`
	// Labels are the rulings, any one of which answers the question.
	Labels []Label `json:"evidence"`
}

// Citation names a page of a corpus file.
type Citation struct {
	File string `json:"file"`
	Page int    `json:"page"`
}

// Label is the wording of a ruling and its page. Without a page, any page of the file counts.
type Label struct {
	Citation
	Quote string `json:"quote"`
}

func (l Label) isOnPage(citation Citation) bool {
	return l.File == citation.File && (l.Page == 0 || l.Page == citation.Page)
}

// ManifestEntry is an element of manifest.json.
type ManifestEntry struct {
	File     string `json:"file"`
	GameSlug string `json:"gameSlug"`
	GameName string `json:"gameName"`
	Title    string `json:"title"`
}

// Game is the index of a game's rulebooks, with the questions about it.
type Game struct {
	Slug      string
	Name      string
	Rulebooks []retrieval.Rulebook
	Index     *retrieval.Index
	Questions []Question

	fileByRulebookID map[uuid.UUID]string
}

// NewGame indexes rulebooks. files has the name by which labels refer to each of them.
func NewGame(slug, name string, files []string, rulebooks []retrieval.Rulebook) *Game {
	game := &Game{Slug: slug, Name: name, Rulebooks: rulebooks, Index: retrieval.NewIndex(rulebooks), fileByRulebookID: map[uuid.UUID]string{}}
	for index, rulebook := range rulebooks {
		game.fileByRulebookID[rulebook.ID] = files[index]
	}
	return game
}

// ExtractFunc returns the text of the PDF at path.
type ExtractFunc func(ctx context.Context, path string) (passage.Document, error)

// LoadCorpus reads the corpus in directory and indexes each game that has a question.
func LoadCorpus(ctx context.Context, directory string, extract ExtractFunc) ([]*Game, error) {
	var manifest []ManifestEntry
	if err := readJSON(filepath.Join(directory, "manifest.json"), &manifest); err != nil {
		return nil, err
	}
	questions, err := readQuestions(filepath.Join(directory, "questions.jsonl"))
	if err != nil {
		return nil, err
	}

	var games []*Game
	for _, question := range questions {
		index := slices.IndexFunc(games, func(game *Game) bool { return game.Slug == question.GameSlug })
		if index < 0 {
			game, err := loadGame(ctx, filepath.Join(directory, "rulebooks"), manifest, question.GameSlug, extract)
			if err != nil {
				return nil, err
			}
			index, games = len(games), append(games, game)
		}
		games[index].Questions = append(games[index].Questions, question)
	}
	return games, nil
}

func loadGame(ctx context.Context, directory string, manifest []ManifestEntry, slug string, extract ExtractFunc) (*Game, error) {
	var name string
	var files []string
	var rulebooks []retrieval.Rulebook
	for _, entry := range manifest {
		if entry.GameSlug != slug {
			continue
		}
		document, err := extract(ctx, filepath.Join(directory, entry.File))
		if err != nil {
			return nil, fmt.Errorf("extract %s: %w", entry.File, err)
		}
		id := uuid.NewSHA1(uuid.NameSpaceURL, []byte(entry.File))
		name, files = entry.GameName, append(files, entry.File)
		rulebooks = append(rulebooks, retrieval.Rulebook{ID: id, Title: entry.Title, Document: document})
	}
	if len(rulebooks) == 0 {
		return nil, fmt.Errorf("manifest.json has no rulebook with gameSlug %q", slug)
	}
	return NewGame(slug, name, files, rulebooks), nil
}

func readQuestions(path string) ([]Question, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var questions []Question
	for decoder := json.NewDecoder(bytes.NewReader(content)); decoder.More(); {
		var question Question
		if err := decoder.Decode(&question); err != nil {
			return nil, fmt.Errorf("parse question %d of %s: %w", len(questions)+1, path, err)
		}
		questions = append(questions, question)
	}
	return questions, nil
}

func readJSON(path string, target any) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}
