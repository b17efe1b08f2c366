package bggsite

import (
	"cmp"
	"net/http"
	"slices"
	"strings"

	"quibble/backend/internal/bgg"
)

func (s *Site) handleUser(e exchange) {
	target := s.findMember(e.FormValue("name"))
	if target == nil {
		e.sendText(http.StatusNotFound, "text/html", "<html><body>Not found</body></html>")
		return
	}
	e.sendXML("user", target)
}

func (s *Site) handleCollection(e exchange) {
	target := s.findMember(e.FormValue("username"))
	if target == nil {
		e.sendText(http.StatusOK, "text/xml", "<errors><error><message>Invalid username specified</message></error></errors>")
		return
	}
	// A request with another listing fault skips the queue, so that a 202 cannot consume the fault.
	if e.fault == FaultQueuedListing || (e.fault == FaultNone && !slices.Contains(target.preparedQueries, e.URL.RawQuery)) {
		target.preparedQueries = append(target.preparedQueries, e.URL.RawQuery)
		e.sendText(http.StatusAccepted, "text/xml", "<message>The collection is being prepared.</message>")
		return
	}

	items, totalCount := applyListingFault(e.fault, filterCollection(e, target.getListedAccount(e.fault).Collection))
	// Unless expansions alone are requested, the site labels them as base games.
	subtype := getSubtype(e.FormValue("subtype") == subtypeExpansion)
	e.sendXML("collection", map[string]any{"Items": items, "TotalCount": totalCount, "Subtype": subtype})
}

func (m *member) getListedAccount(fault Fault) Account {
	if fault == FaultStaleListing {
		return m.stale
	}
	return m.Account
}

func filterCollection(e exchange, items []bgg.CollectionItem) []bgg.CollectionItem {
	gameIDs := e.FormValue("id")
	return slices.DeleteFunc(slices.Clone(items), func(item bgg.CollectionItem) bool {
		return (item.IsExpansion && e.FormValue("excludesubtype") == subtypeExpansion) ||
			(!item.IsExpansion && e.FormValue("subtype") == subtypeExpansion) ||
			(gameIDs != "" && !slices.Contains(strings.Split(gameIDs, ","), item.GameID))
	})
}

func (s *Site) handlePlays(e exchange) {
	target := s.findMember(e.FormValue("username"))
	if target == nil {
		e.sendMessageBox("Invalid object or user")
		return
	}
	plays, totalCount := applyListingFault(e.fault, filterPlays(e, target.getListedAccount(e.fault).Plays))
	pageNumber := max(1, e.getInt("page"))
	var page []bgg.Play
	if pages := slices.Collect(slices.Chunk(plays, bgg.PlaysPerPage)); pageNumber <= len(pages) {
		page = pages[pageNumber-1]
	}
	e.sendXML("plays", map[string]any{"Member": target, "Plays": page, "TotalCount": totalCount, "PageNumber": pageNumber})
}

// filterPlays returns the requested plays, latest date first.
func filterPlays(e exchange, plays []bgg.Play) []bgg.Play {
	gameID, minDate, maxDate := e.FormValue("id"), e.FormValue("mindate"), e.FormValue("maxdate")
	plays = slices.DeleteFunc(slices.Clone(plays), func(play bgg.Play) bool {
		return (gameID != "" && play.Item.ID != gameID) || play.Date < minDate || (maxDate != "" && play.Date > maxDate)
	})
	slices.SortStableFunc(plays, func(left, right bgg.Play) int { return cmp.Compare(right.Date, left.Date) })
	return plays
}
