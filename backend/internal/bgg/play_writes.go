package bgg

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strconv"
)

const (
	playPath           = "/geekplay.php"
	missingPlayMessage = "Play does not exist."
)

// SavePlay creates play, or replaces all of it when play.ID is set, and returns its id. After
// ErrOutcomeUnknown, look for the play with ListPlays: repeating a creation duplicates it.
func (c *Client) SavePlay(ctx context.Context, session Session, play Play) (string, error) {
	body, err := c.postForm(ctx, session, playPath, buildPlayForm(play))
	if err != nil {
		return "", fmt.Errorf("save play of game %s: %w", play.Item.ID, err)
	}
	var result struct {
		PlayID json.Number `json:"playid"`
	}
	if err := json.Unmarshal(body, &result); err != nil || result.PlayID == "" {
		return "", fmt.Errorf("save play of game %s: %w: the response has no playid", play.Item.ID, ErrOutcomeUnknown)
	}
	return result.PlayID.String(), nil
}

func buildPlayForm(play Play) url.Values {
	form := url.Values{
		"action":     {"save"},
		"version":    {"2"},
		"objecttype": {cmp.Or(play.Item.ObjectType, "thing")},
		"objectid":   {play.Item.ID},
		"playdate":   {play.Date},
		"dateinput":  {play.Date},
		"length":     {strconv.Itoa(play.DurationMin)},
		"location":   {play.Location},
		"quantity":   {strconv.Itoa(play.Quantity)},
		"incomplete": {formatFlag(play.IsIncomplete)},
		"nowinstats": {formatFlag(play.IsExcludedFromWinStats)},
		"comments":   {play.Comments},
	}
	if play.ID != "" {
		form.Set("playid", play.ID)
	}
	for index, player := range play.Players {
		fields := map[string]string{
			"playerid": "player_" + strconv.Itoa(index),
			"name":     player.Name,
			"username": player.Username,
			"position": player.StartPosition,
			"color":    player.Color,
			"score":    player.Score,
			"rating":   player.Rating,
			"new":      formatFlag(player.IsNew),
			"win":      formatFlag(player.IsWinner),
		}
		for name, value := range fields {
			form.Set(fmt.Sprintf("players[%d][%s]", index, name), value)
		}
	}
	return form
}

// DeletePlay deletes playID. It succeeds when the play is already gone, so it can be repeated.
func (c *Client) DeletePlay(ctx context.Context, session Session, playID string) error {
	form := url.Values{"action": {"delete"}, "playid": {playID}, "finalize": {"1"}, "B1": {"Yes"}}
	body, err := c.postForm(ctx, session, playPath, form)
	if rejection, isRejected := errors.AsType[*RejectedError](err); isRejected && rejection.Message == missingPlayMessage {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete play %s: %w", playID, err)
	}
	var result struct {
		Success bool `json:"success"`
	}
	if err := json.Unmarshal(body, &result); err != nil || !result.Success {
		return fmt.Errorf("delete play %s: %w: the response does not confirm it", playID, ErrOutcomeUnknown)
	}
	return nil
}
