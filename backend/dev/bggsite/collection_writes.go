package bggsite

import (
	"cmp"
	"html"
	"net/http"
	"slices"

	"quibble/backend/internal/bgg"
)

const defaultWishlistPriority = 3

func (s *Site) handleCollectionWrite(e exchange) {
	caller := s.findSignedInMember(e)
	if caller == nil {
		e.sendMessageBox("You must login to use the collection utilities.")
		return
	}
	gameID, itemID, fieldName := e.FormValue("objectid"), e.FormValue("collid"), e.FormValue("fieldname")
	index := slices.IndexFunc(caller.Collection, func(item bgg.CollectionItem) bool { return item.ID == itemID })
	if _, isKnownGame := s.gameByID[gameID]; !isKnownGame || (itemID != "" && index < 0) {
		e.sendMessageBox("Invalid item.")
		return
	}
	if e.FormValue("action") != "savedata" || (fieldName != "status" && fieldName != "wishlistcomment") {
		e.sendMessageBox("Invalid action.")
		return
	}

	caller.invalidateListings()
	// A write without collid adds a row even when the game has one, and its id is not returned.
	if index < 0 {
		index = len(caller.Collection)
		caller.Collection = append(caller.Collection, s.completeCollectionItem(bgg.CollectionItem{GameID: gameID}))
	}
	if fieldName == "status" {
		caller.Collection[index].Status = parseStatusForm(e)
		caller.Collection[index].Status.LastModified = s.generateModificationTime()
		e.sendText(http.StatusOK, "text/html", "<div class='status'>Saved</div>")
		return
	}
	caller.Collection[index].WishlistComment = e.FormValue("value")
	e.sendText(http.StatusOK, "text/html", html.EscapeString(e.FormValue("value")))
}

// parseStatusForm clears every flag that the form omits.
func parseStatusForm(e exchange) bgg.CollectionStatus {
	status := bgg.CollectionStatus{
		Own:             e.getFlag("own"),
		PreviouslyOwned: e.getFlag("prevowned"),
		ForTrade:        e.getFlag("fortrade"),
		WantInTrade:     e.getFlag("want"),
		WantToPlay:      e.getFlag("wanttoplay"),
		WantToBuy:       e.getFlag("wanttobuy"),
		Wishlist:        e.getFlag("wishlist"),
		Preordered:      e.getFlag("preordered"),
	}
	if status.Wishlist {
		status.WishlistPriority = cmp.Or(e.getInt("wishlistpriority"), defaultWishlistPriority)
	}
	return status
}
