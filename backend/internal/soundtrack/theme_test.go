package soundtrack

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClassifyTheme(t *testing.T) {
	cases := map[string]struct {
		name       string
		categories []string
		expected   Theme
	}{
		"uses a category":                     {"Everdell", []string{"Animals", "Card Game"}, Pastoral},
		"uses a word of the name":             {"Forbidden Island", nil, Maritime},
		"matches a plural":                    {"The Castles of Burgundy", nil, Fantasy},
		"matches whole words only":            {"Warehouse Starter", nil, Parlor},
		"prefers a category to one word":      {"Star Cats", []string{"Animals"}, Pastoral},
		"prefers two words to a category":     {"Terraforming Mars", []string{"Environmental"}, Cosmic},
		"prefers the specific theme in a tie": {"Nemesis", []string{"Adventure", "Science Fiction"}, Cosmic},
		"defaults for an abstract game":       {"Chess", []string{"Abstract Strategy"}, Parlor},
		"defaults for an empty name":          {"", nil, Parlor},
	}
	for behaviour, testCase := range cases {
		t.Run(behaviour, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ClassifyTheme(testCase.name, testCase.categories))
		})
	}
}
