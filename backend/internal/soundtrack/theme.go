package soundtrack

import (
	"slices"
	"strings"
	"unicode"
)

// Theme is the setting of a game, which determines the style of its music and its ambience.
type Theme string

// Parlor is the theme of abstract games and of games whose setting is unknown.
const (
	Parlor   Theme = "parlor"
	Cosmic   Theme = "cosmic"
	Mystery  Theme = "mystery"
	Maritime Theme = "maritime"
	Pastoral Theme = "pastoral"
	Fantasy  Theme = "fantasy"
	Ancient  Theme = "ancient"
	Martial  Theme = "martial"
	Urban    Theme = "urban"
)

// A category is stronger evidence than one word of the name, and weaker than two.
const (
	categoryWeight = 3
	keywordWeight  = 2
)

// themeRule lists BoardGameGeek categories and space-separated name keywords that indicate a theme.
type themeRule struct {
	theme      Theme
	categories []string
	keywords   string
}

// themeRules is ordered from the most specific setting to the least, and the first wins a tie.
var themeRules = []themeRule{
	{
		Cosmic,
		[]string{"Science Fiction", "Space Exploration"},
		`alien android asteroid cosmic cosmos cyberpunk eclipse galactic galaxy lunar mars moon nebula orbit planet
		robot rocket solar space star starship stellar terraforming`,
	},
	{
		Mystery,
		[]string{
			"Horror", "Murder / Mystery", "Murder/Mystery", "Deduction", "Spies / Secret Agents", "Spies/Secret Agents",
			"Zombies", "Mafia", "Medical",
		},
		`arkham betrayal clue codename crime cthulhu dark dead detective dracula eldritch escape ghost haunted horror
		madness murder mysterium mystery night pandemic secret shadow sherlock spy vampire werewolf zombie`,
	},
	{
		Maritime,
		[]string{"Nautical", "Pirates"},
		`archipelago atlantis bay boat captain caribbean coast coral fleet harbor harbour island isle naval ocean
		pacific pirate port reef sail sea ship submarine tide viking voyage whale`,
	},
	{
		Pastoral,
		[]string{"Animals", "Environmental", "Farming", "Prehistoric"},
		`animal bear bee bird farm farmer flower forest fox garden grove harvest jungle leaf meadow mountain nature
		orchard park river trail tree valley vineyard wild wildlife wingspan wood woodland zoo`,
	},
	{
		Fantasy,
		[]string{"Fantasy", "Medieval", "Adventure", "Renaissance"},
		`castle dragon dungeon dwarf dwarves elf elves goblin guild hero heroes inn king kingdom knight legend lord
		mage magic medieval quest realm spell sword tavern throne witch wizard`,
	},
	{
		Ancient,
		[]string{"Ancient", "Arabian", "Mythology", "Civilization", "Religious", "American West"},
		`ancient aztec babylon caesar camel caravan civilization desert dune egypt god inca maya nile oasis olympus
		pharaoh pyramid roman rome ruin sahara samurai silk sultan temple wonder`,
	},
	{
		Martial,
		[]string{"Wargame", "World War I", "World War II", "Napoleonic", "Civil War", "American Civil War", "Modern Warfare"},
		`army assault battle blitzkrieg campaign combat command commander conquest empire front invasion napoleon
		revolution siege tank war warfare waterloo`,
	},
	{
		Urban,
		[]string{"City Building", "Industry / Manufacturing", "Trains", "Transportation", "Racing", "Aviation / Flight"},
		`brass chicago cities city express factory hotel industry london manhattan market metro paris rail railroad
		railway steam stock street ticket tokyo town train tycoon york`,
	},
}

// ClassifyTheme returns the theme that a game's name and BoardGameGeek categories indicate most strongly.
func ClassifyTheme(name string, categories []string) Theme {
	words := strings.FieldsFunc(strings.ToLower(name), func(character rune) bool { return !unicode.IsLetter(character) })
	bestTheme, bestScore := Parlor, 0
	for _, rule := range themeRules {
		if score := rule.scoreGame(words, categories); score > bestScore {
			bestTheme, bestScore = rule.theme, score
		}
	}
	return bestTheme
}

func (r themeRule) scoreGame(words, categories []string) int {
	var score int
	for _, category := range r.categories {
		if slices.Contains(categories, category) {
			score += categoryWeight
		}
	}
	for keyword := range strings.FieldsSeq(r.keywords) {
		if slices.Contains(words, keyword) || slices.Contains(words, keyword+"s") {
			score += keywordWeight
		}
	}
	return score
}
