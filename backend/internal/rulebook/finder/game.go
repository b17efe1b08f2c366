// Package finder follows a game's links to PDF files, and decides whether one holds that game's rules.
package finder

import (
	"cmp"
	"net/url"
	"path"
	"slices"
	"strings"
)

// Game is what a search knows of its game.
type Game struct {
	// Names has the primary name first.
	Names       []string
	IsExpansion bool
	// Links are the catalogue's rules links and the publisher's page.
	Links []Link
}

// Link leads to a PDF or a web page.
type Link struct {
	URL   string
	Label string
	// Languages holds the ISO 639-1 codes that the catalogue or the linking page declares.
	Languages []string
}

// getWords returns the words of the link's label and file name.
func (l Link) getWords() []string {
	words := splitWords(l.Label)
	if parsed, err := url.Parse(l.URL); err == nil {
		words = append(words, splitWords(path.Base(parsed.Path))...)
	}
	return words
}

// isNamedIn reports whether consecutive words spell one of the game's names, with or without its spaces.
func (g Game) isNamedIn(words []string) bool {
	return slices.ContainsFunc(g.Names, func(name string) bool { return len(findMentionEnds(words, name)) > 0 })
}

// findMentionEnds returns the index after each occurrence of name in words.
func findMentionEnds(words []string, name string) []int {
	letters := strings.Join(splitWords(name), "")
	var ends []int
	for start := range words {
		remainder, end := letters, start
		for end < len(words) && remainder != "" && strings.HasPrefix(remainder, words[end]) {
			remainder, end = remainder[len(words[end]):], end+1
		}
		if remainder == "" && end > start {
			ends = append(ends, end)
		}
	}
	return ends
}

var titleSuffixes = map[string]string{"de": "Spielregeln", "fr": "Règles", "es": "Reglas", "it": "Regolamento"}

// BuildTitle returns the title of a found rulebook in the ISO 639-1 language.
func BuildTitle(game Game, language string) string {
	return game.Names[0] + " – " + cmp.Or(titleSuffixes[language], "Rules")
}
