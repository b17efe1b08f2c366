package bggsite

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"image"
	"slices"
	"strconv"
	"sync"

	"quibble/backend/dev/boxart"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/media"
	"quibble/backend/internal/starter"
)

// Ids of invented games with a property that tests and development rely on.
const (
	// LinkedGameID is Lantern Harbor, which has Options.RulesURL and Options.PublisherURL.
	LinkedGameID = "900001"
	// LongNameGameID has a name of 60 characters.
	LongNameGameID = "900016"
	// NoArtGameID has neither box art nor photos.
	NoArtGameID = "900020"
	// ExpansionID expands LinkedGameID.
	ExpansionID = "900021"
)

const (
	subtypeBoardGame = "boardgame"
	subtypeExpansion = "boardgameexpansion"
)

// HotGameIDs is the initial hot list, most active first.
var HotGameIDs = []string{
	"900001", "900005", "900003", "2397", "900002", "900016", "900009", "171", "900013", "900007",
	"900004", "188", "900014", "900008", "6887", "900011", "900017", "900006", "900012", "900021",
	"900010", "900015", "900018", "900020", "900019",
}

//go:embed games.json
var inventedGamesJSON []byte

type game struct {
	bgg.Game
	Design boxart.Design
	// loadCover is nil for a game without box art.
	loadCover func() (image.Image, error)
	photos    []boxart.Photo
}

// getSharedGames lets the Sites of a test binary parse each description and draw each cover once. Its map is read-only.
var getSharedGames = sync.OnceValues(loadGames)

func loadGames() (map[string]game, error) {
	var inventedGames []game
	if err := json.Unmarshal(inventedGamesJSON, &inventedGames); err != nil {
		return nil, fmt.Errorf("decode games.json: %w", err)
	}
	gameByID := map[string]game{}
	for _, invented := range inventedGames {
		if invented.Design.Scene != "" {
			invented.loadCover = sync.OnceValues(func() (image.Image, error) { return boxart.DrawCover(invented.Design) })
			invented.photos = slices.Concat(boxart.ComponentPhotos, boxart.BoxPhotos)
		}
		gameByID[invented.ID] = invented
	}
	for _, starterGame := range starter.Games() {
		converted, err := convertStarterGame(starterGame)
		if err != nil {
			return nil, err
		}
		gameByID[converted.ID] = converted
	}
	return gameByID, nil
}

// convertStarterGame invents a rating from the complexity, since starter games ship without one.
func convertStarterGame(source starter.Game) (game, error) {
	descriptions, err := source.ReadDescriptions()
	if err != nil {
		return game{}, err
	}
	return game{
		Game: bgg.Game{
			ID:             strconv.FormatInt(source.ID, 10),
			Name:           source.Name,
			Year:           source.Year,
			Description:    descriptions["en"],
			MinPlayers:     source.MinPlayers,
			MaxPlayers:     source.MaxPlayers,
			PlayingTimeMin: source.PlayingMinutes,
			MinAge:         source.MinAge,
			Categories:     source.Categories,
			Mechanics:      source.Mechanics,
			Complexity:     source.Complexity,
			Rating:         5.4 + source.Complexity/2,
			RatingCount:    int(source.Complexity * 5000),
		},
		loadCover: sync.OnceValues(func() (image.Image, error) {
			data, err := source.ReadCover()
			if err != nil {
				return nil, err
			}
			return media.DecodeImage(data)
		}),
		photos: boxart.BoxPhotos,
	}, nil
}

func getSubtype(isExpansion bool) string {
	if isExpansion {
		return subtypeExpansion
	}
	return subtypeBoardGame
}
