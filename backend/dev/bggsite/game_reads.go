package bggsite

import (
	"maps"
	"net/http"
	"slices"
	"strings"

	"quibble/backend/internal/bgg"
)

type searchItem struct {
	ItemType, ID, NameType, Name string
	Year                         int
}

func (s *Site) handleSearch(e exchange) {
	var items []searchItem
	// An expansion is listed under both types.
	for itemType := range strings.SplitSeq(e.FormValue("type"), ",") {
		if itemType != subtypeBoardGame && itemType != subtypeExpansion {
			e.sendText(http.StatusOK, "text/xml", "<error message='Invalid type'/>")
			return
		}
		for _, gameID := range slices.Sorted(maps.Keys(s.gameByID)) {
			game := s.gameByID[gameID]
			name, nameType := findMatchingName(game.Game, e.FormValue("query"))
			if name != "" && (game.IsExpansion || itemType == subtypeBoardGame) {
				items = append(items, searchItem{itemType, gameID, nameType, name, game.Year})
			}
		}
	}
	e.sendXML("search", items)
}

func findMatchingName(game bgg.Game, query string) (name, nameType string) {
	isMatch := func(name string) bool { return strings.Contains(strings.ToLower(name), strings.ToLower(query)) }
	if isMatch(game.Name) {
		return game.Name, "primary"
	}
	if index := slices.IndexFunc(game.AlternateNames, isMatch); index >= 0 {
		return game.AlternateNames[index], "alternate"
	}
	return "", ""
}

func (s *Site) handleHot(e exchange) {
	e.sendXML("hot", s.listGames(s.hotGameIDs))
}

func (s *Site) handleThing(e exchange) {
	gameIDs := strings.Split(e.FormValue("id"), ",")
	if len(gameIDs) > bgg.MaxGamesPerRequest {
		e.sendText(http.StatusBadRequest, "text/plain", "Cannot load more than 20 items")
		return
	}
	e.sendXML("thing", map[string]any{"Games": s.listGames(gameIDs), "HasStatistics": e.getFlag("stats")})
}

// listGames omits unknown ids, as the site does.
func (s *Site) listGames(gameIDs []string) []bgg.Game {
	var games []bgg.Game
	for _, gameID := range gameIDs {
		if game, isKnown := s.gameByID[gameID]; isKnown {
			if game.loadCover != nil {
				game.ImageURL = s.options.URL + "/covers/" + gameID
			}
			games = append(games, game.Game)
		}
	}
	return games
}

func (s *Site) handleItem(e exchange) {
	website := map[string]any{"url": nil}
	if e.FormValue("objectid") == LinkedGameID {
		website["url"] = s.options.PublisherURL
	}
	e.sendJSON("application/json", map[string]any{"item": map[string]any{"website": website}})
}

func (s *Site) handleWebLinks(e exchange) {
	const maxShowCount = 50
	if showCount := e.getInt("showcount"); showCount < 1 || showCount > maxShowCount {
		e.sendText(http.StatusBadRequest, "text/plain", "showcount must be 1 to 50")
		return
	}
	links := []map[string]any{}
	if e.FormValue("objectid") == LinkedGameID && s.options.RulesURL != "" {
		links = append(links, map[string]any{
			"linkid": 1, "objectid": LinkedGameID, "url": s.options.RulesURL, "name": "Official rules",
			"languages": []string{"English"}, "categories": []string{"Rules"},
		})
	}
	e.sendJSON("application/json", map[string]any{"weblinks": links, "config": map[string]int{"endpage": 1}})
}
