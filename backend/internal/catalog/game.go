package catalog

import (
	"cmp"
	"slices"
)

// Source is where a game's data came from. A greater Source is more authoritative.
type Source int

// The sources. Their values are stored.
const (
	SourceListing Source = 1
	SourceImport  Source = 2
	SourceDetails Source = 3
	SourceStarter Source = 4
)

// Game is a game or an expansion, under its BoardGameGeek id. A zero value means unknown.
type Game struct {
	ID string
	// Source is the most authoritative source that has described the game.
	Source         Source
	Name           string
	AlternateNames []string `gorm:"serializer:json"`
	Year           int
	IsExpansion    bool
	MinPlayers     int
	MaxPlayers     int
	PlayingTimeMin int
	MinAge         int
	Rating         float64
	RatingCount    int
	Complexity     float64
	// Categories and Mechanics hold BoardGameGeek's English names.
	Categories []string `gorm:"serializer:json"`
	Mechanics  []string `gorm:"serializer:json"`
	// ArtVersion changes with the box art, and is empty without any. Only storeArt writes it and ThemeColor.
	ArtVersion string `gorm:"<-:update"`
	ThemeColor string `gorm:"<-:update"`
}

// mergeGame combines two descriptions of a game. The more authoritative one wins, or incoming when
// they have the same Source, and the other fills in what it lacks.
func mergeGame(stored, incoming Game) Game {
	merged, other := incoming, stored
	if stored.Source > incoming.Source {
		merged, other = stored, incoming
	}
	merged.AlternateNames = mergeAlternateNames(merged, other)
	// The starter library omits a year on purpose where the origin of a game is uncertain.
	if merged.Source != SourceStarter {
		merged.Year = cmp.Or(merged.Year, other.Year)
	}
	merged.IsExpansion = merged.IsExpansion || other.IsExpansion
	merged.MinPlayers = cmp.Or(merged.MinPlayers, other.MinPlayers)
	merged.MaxPlayers = cmp.Or(merged.MaxPlayers, other.MaxPlayers)
	merged.PlayingTimeMin = cmp.Or(merged.PlayingTimeMin, other.PlayingTimeMin)
	merged.MinAge = cmp.Or(merged.MinAge, other.MinAge)
	merged.Complexity = cmp.Or(merged.Complexity, other.Complexity)
	merged.Rating = cmp.Or(merged.Rating, other.Rating)
	// Ratings accumulate, so the larger count is the more recent one.
	if other.RatingCount > merged.RatingCount {
		merged.Rating, merged.RatingCount = cmp.Or(other.Rating, merged.Rating), other.RatingCount
	}
	if len(merged.Categories) == 0 {
		merged.Categories = other.Categories
	}
	if len(merged.Mechanics) == 0 {
		merged.Mechanics = other.Mechanics
	}
	merged.ArtVersion, merged.ThemeColor = stored.ArtVersion, stored.ThemeColor
	return merged
}

// mergeAlternateNames keeps a game findable under every name that it has had.
func mergeAlternateNames(preferred, other Game) []string {
	var names []string
	for _, name := range slices.Concat(preferred.AlternateNames, other.AlternateNames, []string{other.Name}) {
		if name != preferred.Name && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names
}

func listGameIDs(games []Game) []string {
	gameIDs := make([]string, len(games))
	for index, game := range games {
		gameIDs[index] = game.ID
	}
	return gameIDs
}
