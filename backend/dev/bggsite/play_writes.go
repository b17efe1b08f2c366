package bggsite

import (
	"fmt"
	"net/http"
	"slices"

	"quibble/backend/internal/bgg"
)

// playContentType is the label that the live site puts on the JSON of play writes.
const playContentType = "text/comma-separated-values"

func (s *Site) handlePlayWrite(e exchange) {
	switch e.FormValue("action") {
	case "save":
		s.savePlay(e, s.findSignedInMember(e))
	case "delete":
		s.deletePlay(e, s.findSignedInMember(e))
	default:
		e.sendJSON(playContentType, map[string]any{"error": "Invalid action"})
	}
}

// savePlay replaces the whole of an existing play, so omitted fields and players are erased.
func (s *Site) savePlay(e exchange, caller *member) {
	play := parsePlayForm(e)
	owner, index := s.findPlay(play.ID)
	switch _, isKnownGame := s.gameByID[play.Item.ID]; {
	case caller == nil:
		e.sendJSON(playContentType, map[string]any{"error": "You must login to save plays"})
	case !isKnownGame:
		e.sendJSON(playContentType, map[string]any{"error": "Invalid item. Play not saved."})
	case play.ID != "" && owner == nil:
		e.sendMessageBox("Play does not exist.")
	case play.ID != "" && owner != caller:
		e.sendMessageBox("You are not permitted to edit this play.")
	default:
		if owner != nil && owner.Plays[index].Item.ID == play.Item.ID {
			play.Item = owner.Plays[index].Item
		}
		play = s.completePlay(play)
		caller.invalidateListings()
		if owner == nil {
			caller.Plays = append(caller.Plays, play)
		} else {
			caller.Plays[index] = play
		}
		e.sendJSON(playContentType, map[string]any{"playid": play.ID, "numplays": len(caller.Plays), "html": "Plays"})
	}
}

func (s *Site) deletePlay(e exchange, caller *member) {
	switch owner, index := s.findPlay(e.FormValue("playid")); {
	case owner == nil:
		e.sendMessageBox("Play does not exist.")
	case owner != caller:
		e.sendMessageBox("You can't delete this play")
	case !e.getFlag("finalize"):
		e.sendText(http.StatusOK, "text/html", "<form>Delete this play?</form>")
	default:
		owner.invalidateListings()
		owner.Plays = slices.Delete(owner.Plays, index, index+1)
		e.sendJSON(playContentType, map[string]any{"success": true})
	}
}

func (s *Site) findPlay(playID string) (owner *member, index int) {
	for _, candidate := range s.members {
		if index := slices.IndexFunc(candidate.Plays, func(play bgg.Play) bool { return play.ID == playID }); index >= 0 {
			return candidate, index
		}
	}
	return nil, -1
}

func parsePlayForm(e exchange) bgg.Play {
	play := bgg.Play{
		ID:                     e.FormValue("playid"),
		Item:                   bgg.PlayItem{ID: e.FormValue("objectid")},
		Date:                   e.FormValue("playdate"),
		Quantity:               e.getInt("quantity"),
		DurationMin:            e.getInt("length"),
		IsIncomplete:           e.getFlag("incomplete"),
		IsExcludedFromWinStats: e.getFlag("nowinstats"),
		Location:               e.FormValue("location"),
		Comments:               e.FormValue("comments"),
	}
	for index := 0; ; index++ {
		prefix := fmt.Sprintf("players[%d]", index)
		if !e.Form.Has(prefix + "[name]") {
			return play
		}
		play.Players = append(play.Players, bgg.Player{
			Name:          e.FormValue(prefix + "[name]"),
			Username:      e.FormValue(prefix + "[username]"),
			StartPosition: e.FormValue(prefix + "[position]"),
			Color:         e.FormValue(prefix + "[color]"),
			Score:         e.FormValue(prefix + "[score]"),
			Rating:        e.FormValue(prefix + "[rating]"),
			IsNew:         e.getFlag(prefix + "[new]"),
			IsWinner:      e.getFlag(prefix + "[win]"),
		})
	}
}
