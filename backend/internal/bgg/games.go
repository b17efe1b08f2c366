package bgg

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strings"
)

// MaxGamesPerRequest is the number of games that the site describes in one response.
const MaxGamesPerRequest = 20

const (
	typeBoardGame = "boardgame"
	typeExpansion = "boardgameexpansion"
)

// Game holds a game's details. A number is 0 where the site has no value.
type Game struct {
	ID             string
	Name           string
	AlternateNames []string
	Year           int
	IsExpansion    bool
	// Description is plain English text.
	Description    string
	ImageURL       string
	MinPlayers     int
	MaxPlayers     int
	PlayingTimeMin int
	MinAge         int
	Categories     []string
	Mechanics      []string
	Rating         float64
	RatingCount    int
	Complexity     float64
}

// GameSummary is an entry of a search result or of the hot list.
type GameSummary struct {
	ID string
	// Name may be an alternate name in a search result.
	Name        string
	Year        int
	IsExpansion bool
}

type itemsDocument struct {
	Items []itemElement `xml:"item"`
}

type itemElement struct {
	ID          string         `xml:"id,attr"`
	Type        string         `xml:"type,attr"`
	Names       []valueElement `xml:"name"`
	Year        valueElement   `xml:"yearpublished"`
	Image       string         `xml:"image"`
	Description string         `xml:"description"`
	MinPlayers  valueElement   `xml:"minplayers"`
	MaxPlayers  valueElement   `xml:"maxplayers"`
	PlayingTime valueElement   `xml:"playingtime"`
	MinAge      valueElement   `xml:"minage"`
	Links       []valueElement `xml:"link"`
	Rating      valueElement   `xml:"statistics>ratings>average"`
	RatingCount valueElement   `xml:"statistics>ratings>usersrated"`
	Complexity  valueElement   `xml:"statistics>ratings>averageweight"`
}

// GetGames returns the details of gameIDs, in one request for every MaxGamesPerRequest of them.
// It omits an id that is unknown, or that names something other than a game or an expansion.
func (c *Client) GetGames(ctx context.Context, gameIDs []string) ([]Game, error) {
	var games []Game
	for batch := range slices.Chunk(gameIDs, MaxGamesPerRequest) {
		var document itemsDocument
		query := url.Values{"id": {strings.Join(batch, ",")}, "stats": {"1"}}
		if err := c.getXML(ctx, "thing", query, "items", &document); err != nil {
			return nil, fmt.Errorf("get games %v: %w", batch, err)
		}
		for _, item := range document.Items {
			primaryNames := filterValues(item.Names, "primary")
			if len(primaryNames) > 0 && (item.Type == typeBoardGame || item.Type == typeExpansion) {
				games = append(games, item.buildGame(primaryNames[0]))
			}
		}
	}
	return games, nil
}

func (e itemElement) buildGame(name string) Game {
	return Game{
		ID:             e.ID,
		Name:           name,
		AlternateNames: filterValues(e.Names, "alternate"),
		Year:           e.Year.parseInt(),
		IsExpansion:    e.Type == typeExpansion,
		Description:    decodeDescription(e.Description),
		ImageURL:       strings.TrimSpace(e.Image),
		MinPlayers:     e.MinPlayers.parseInt(),
		MaxPlayers:     e.MaxPlayers.parseInt(),
		PlayingTimeMin: e.PlayingTime.parseInt(),
		MinAge:         e.MinAge.parseInt(),
		Categories:     filterValues(e.Links, "boardgamecategory"),
		Mechanics:      filterValues(e.Links, "boardgamemechanic"),
		Rating:         e.Rating.parseFloat(),
		RatingCount:    e.RatingCount.parseInt(),
		Complexity:     e.Complexity.parseFloat(),
	}
}

// SearchGames returns the games and expansions with a name that contains text. Their order says
// nothing about relevance.
func (c *Client) SearchGames(ctx context.Context, text string) ([]GameSummary, error) {
	return c.listSummaries(ctx, "search", url.Values{"query": {text}, "type": {typeBoardGame + "," + typeExpansion}})
}

// ListHotGames returns the site's 50 most active games, most active first.
func (c *Client) ListHotGames(ctx context.Context) ([]GameSummary, error) {
	return c.listSummaries(ctx, "hot", url.Values{"type": {typeBoardGame}})
}

// listSummaries merges the two entries that a search result has for each expansion.
func (c *Client) listSummaries(ctx context.Context, endpoint string, query url.Values) ([]GameSummary, error) {
	var document itemsDocument
	if err := c.getXML(ctx, endpoint, query, "items", &document); err != nil {
		return nil, fmt.Errorf("list games from %s: %w", endpoint, err)
	}
	var summaries []GameSummary
	indexByID := map[string]int{}
	for _, item := range document.Items {
		if len(item.Names) == 0 {
			continue
		}
		if _, isListed := indexByID[item.ID]; !isListed {
			indexByID[item.ID] = len(summaries)
			summaries = append(summaries, GameSummary{ID: item.ID, Name: item.Names[0].Value, Year: item.Year.parseInt()})
		}
		if item.Type == typeExpansion {
			summaries[indexByID[item.ID]].IsExpansion = true
		}
	}
	return summaries, nil
}
