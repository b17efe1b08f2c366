// Package analysis turns text into index terms.
package analysis

import (
	"strings"
	"unicode"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
)

// ListStems returns the stem of each word of text.
func ListStems(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, word := range words {
		env := snowballstem.NewEnv(word)
		english.Stem(env)
		words[index] = env.Current()
	}
	return words
}
