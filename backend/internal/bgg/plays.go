package bgg

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strconv"
)

// PlaysPerPage is the size of a full PlayPage.
const PlaysPerPage = 100

// Play is a logged play, with every value as the site has it, so that saving it changes nothing.
type Play struct {
	ID   string   `xml:"id,attr"`
	Item PlayItem `xml:"item"`
	// Date is YYYY-MM-DD, and need not be a valid date: "0000-00-00" occurs.
	Date string `xml:"date,attr"`
	// Quantity is the number of games played. It is 0 for an expansion logged beside its base game.
	Quantity int `xml:"quantity,attr"`
	// DurationMin is 0 when it was not entered.
	DurationMin            int      `xml:"length,attr"`
	IsIncomplete           bool     `xml:"incomplete,attr"`
	IsExcludedFromWinStats bool     `xml:"nowinstats,attr"`
	Location               string   `xml:"location,attr"`
	Comments               string   `xml:"comments"`
	Players                []Player `xml:"players>player"`
}

// PlayItem is what was played. Members also log role-playing games, video games and accessories.
type PlayItem struct {
	ID   string `xml:"objectid,attr"`
	Name string `xml:"name,attr"`
	// ObjectType is "thing" for a game. The ids of other types overlap with game ids.
	ObjectType string    `xml:"objecttype,attr"`
	Subtypes   []Subtype `xml:"subtypes>subtype"`
}

// Subtype classifies a PlayItem, as "boardgame" or "rpg" does.
type Subtype struct {
	Value string `xml:"value,attr"`
}

// IsBoardGame reports whether ID is the id of a game or an expansion.
func (i PlayItem) IsBoardGame() bool {
	return i.ObjectType == "thing" && (slices.Contains(i.Subtypes, Subtype{typeBoardGame}) || i.IsExpansion())
}

// IsExpansion reports whether the item is an expansion.
func (i PlayItem) IsExpansion() bool {
	return slices.Contains(i.Subtypes, Subtype{typeExpansion})
}

// Player is a participant of a Play. StartPosition, Color and Score are free text.
type Player struct {
	// Name can be empty for a member, who then has a Username.
	Name          string `xml:"name,attr"`
	Username      string `xml:"username,attr"`
	StartPosition string `xml:"startposition,attr"`
	Color         string `xml:"color,attr"`
	Score         string `xml:"score,attr"`
	Rating        string `xml:"rating,attr"`
	IsNew         bool   `xml:"new,attr"`
	IsWinner      bool   `xml:"win,attr"`
}

// PlayFilter selects the plays of Username. Its other fields are optional.
type PlayFilter struct {
	Username string
	GameID   string
	// MinDate and MaxDate are inclusive, as YYYY-MM-DD.
	MinDate string
	MaxDate string
}

// PlayPage is one page of plays, latest date first.
type PlayPage struct {
	Plays []Play
	// TotalCount is the number of plays on all pages.
	TotalCount int
	IsLast     bool
}

// GetPlayPage returns page pageNumber, counted from 1, of the plays that match filter. It returns
// ErrUserNotFound, or ErrIncompleteListing for a page that is shorter than its total implies.
func (c *Client) GetPlayPage(ctx context.Context, filter PlayFilter, pageNumber int) (PlayPage, error) {
	query := url.Values{"username": {filter.Username}, "page": {strconv.Itoa(pageNumber)}}
	for name, value := range map[string]string{"id": filter.GameID, "mindate": filter.MinDate, "maxdate": filter.MaxDate} {
		if value != "" {
			query.Set(name, value)
		}
	}
	var document struct {
		TotalCount int    `xml:"total,attr"`
		Plays      []Play `xml:"play"`
	}
	if err := c.getXML(ctx, "plays", query, "plays", &document); err != nil {
		return PlayPage{}, fmt.Errorf("get page %d of the plays of user %q: %w", pageNumber, filter.Username, err)
	}
	remainingCount := document.TotalCount - (pageNumber-1)*PlaysPerPage
	if expectedCount := min(remainingCount, PlaysPerPage); len(document.Plays) < expectedCount {
		return PlayPage{}, fmt.Errorf("%w: page %d has %d of %d plays", ErrIncompleteListing, pageNumber, len(document.Plays), expectedCount)
	}
	return PlayPage{Plays: document.Plays, TotalCount: document.TotalCount, IsLast: remainingCount <= PlaysPerPage}, nil
}

// ListPlays returns every play that matches filter. It returns ErrIncompleteListing when plays
// moved between pages while it was reading them.
func (c *Client) ListPlays(ctx context.Context, filter PlayFilter) ([]Play, error) {
	var plays []Play
	var totalCount int
	seenIDs := map[string]bool{}
	for pageNumber := 1; ; pageNumber++ {
		page, err := c.GetPlayPage(ctx, filter, pageNumber)
		if err != nil {
			return nil, err
		}
		if pageNumber == 1 {
			totalCount = page.TotalCount
		}
		for _, play := range page.Plays {
			seenIDs[play.ID] = true
		}
		plays = append(plays, page.Plays...)
		if page.TotalCount != totalCount || len(seenIDs) != len(plays) {
			return nil, fmt.Errorf("%w: the plays changed before page %d", ErrIncompleteListing, pageNumber)
		}
		if page.IsLast {
			return plays, nil
		}
	}
}
