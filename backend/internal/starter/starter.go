// Package starter is the library of traditional games that every server ships with: their
// catalogue data, covers, descriptions and rulebooks. It needs no database.
//
// To add a game:
//
//  1. Add it to [Games], under its BoardGameGeek id.
//  2. Draw it in scripts/art/games/<slug>.mjs and run `npm run art`, which writes
//     games/<slug>/cover.jpg and, if the module draws one, diagram.png.
//  3. Write games/<slug>/<language>.md for each language, in the Markdown subset of package typeset.
//     The paragraph below the title is also the game's description. Answers quote single
//     sentences, so each sentence must be a complete ruling without its neighbours.
//  4. Add model-labelled questions to testdata/questions.jsonl.
//
// Any edit of a source or image changes the content hash of its rulebook, and may move a quote of
// questions.jsonl to another page. The tests name each such quote.
package starter

import (
	"embed"
	"fmt"
	"image/color"
	"io/fs"
	"path"

	"quibble/backend/internal/starter/typeset"
)

const coverFileName = "cover.jpg"

// languages lists the languages in which every game is written.
var languages = []string{"en", "de", "fr", "es"}

//go:embed games
var gameFiles embed.FS

// Game is a game of the starter library.
type Game struct {
	// ID is the game's BoardGameGeek id, so that a catalogue import does not duplicate it.
	ID int64
	// Slug names the game's directory and rulebook files.
	Slug           string
	Name           string
	AlternateNames []string
	// Year is the approximate year of origin: negative before the common era, and 0 if unknown.
	Year           int
	MinPlayers     int
	MaxPlayers     int
	PlayingMinutes int
	MinAge         int
	// Complexity is Quibble's own estimate, from 1 to 5.
	Complexity float64
	// Categories and Mechanics use BoardGameGeek's English names.
	Categories []string
	Mechanics  []string

	headingColor color.RGBA
}

// Rulebook is the rules of one game in one language.
type Rulebook struct {
	// Language is an ISO 639-1 code.
	Language string
	Title    string
	// FileName has the form <slug>--<language>.pdf.
	FileName string
	PDF      []byte
}

// ReadCover returns the game's square cover image.
func (g Game) ReadCover() ([]byte, error) {
	cover, err := gameFiles.ReadFile(path.Join(g.getDirectory(), coverFileName))
	if err != nil {
		return nil, fmt.Errorf("read cover of %s: %w", g.Slug, err)
	}
	return cover, nil
}

// ReadDescriptions returns the game's description by ISO 639-1 language code.
func (g Game) ReadDescriptions() (map[string]string, error) {
	descriptions := make(map[string]string, len(languages))
	for _, language := range languages {
		document, err := g.parseRules(language)
		if err != nil {
			return nil, err
		}
		descriptions[language] = document.Summary
	}
	return descriptions, nil
}

// TypesetRulebooks returns the game's rulebook in each language, English first.
// Every call returns the same bytes.
func (g Game) TypesetRulebooks() ([]Rulebook, error) {
	images, err := fs.Sub(gameFiles, g.getDirectory())
	if err != nil {
		return nil, fmt.Errorf("open directory of %s: %w", g.Slug, err)
	}
	rulebooks := make([]Rulebook, 0, len(languages))
	for _, language := range languages {
		document, err := g.parseRules(language)
		if err != nil {
			return nil, err
		}
		content, err := typeset.RenderPDF(document, typeset.Options{
			Language:     language,
			HeadingColor: g.headingColor,
			Images:       images,
			CoverPath:    coverFileName,
		})
		if err != nil {
			return nil, fmt.Errorf("typeset %s rules of %s: %w", language, g.Slug, err)
		}
		rulebooks = append(rulebooks, Rulebook{
			Language: language,
			Title:    document.Title,
			FileName: fmt.Sprintf("%s--%s.pdf", g.Slug, language),
			PDF:      content,
		})
	}
	return rulebooks, nil
}

func (g Game) getDirectory() string {
	return path.Join("games", g.Slug)
}

func (g Game) parseRules(language string) (typeset.Document, error) {
	source, err := gameFiles.ReadFile(path.Join(g.getDirectory(), language+".md"))
	if err != nil {
		return typeset.Document{}, fmt.Errorf("read %s rules of %s: %w", language, g.Slug, err)
	}
	document, err := typeset.ParseMarkdown(source)
	if err != nil {
		return typeset.Document{}, fmt.Errorf("parse %s rules of %s: %w", language, g.Slug, err)
	}
	return document, nil
}
