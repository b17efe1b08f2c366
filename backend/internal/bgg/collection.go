package bgg

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"strconv"
	"strings"
)

const collectionPath = "/geekcollection.php"

// PriorityDoNotBuy is the wishlist priority "Don't buy this", which is not a wish.
const PriorityDoNotBuy = 5

// CollectionStatus holds the eight independent flags of a collection item.
type CollectionStatus struct {
	Own             bool `xml:"own,attr"`
	PreviouslyOwned bool `xml:"prevowned,attr"`
	ForTrade        bool `xml:"fortrade,attr"`
	WantInTrade     bool `xml:"want,attr"`
	WantToPlay      bool `xml:"wanttoplay,attr"`
	WantToBuy       bool `xml:"wanttobuy,attr"`
	Wishlist        bool `xml:"wishlist,attr"`
	Preordered      bool `xml:"preordered,attr"`
	// WishlistPriority is 1 ("Must have") to PriorityDoNotBuy, and usually 0 off the wishlist.
	WishlistPriority int `xml:"wishlistpriority,attr"`
	// LastModified is "YYYY-MM-DD HH:MM:SS" in an unknown zone: compare it only with its own earlier value.
	LastModified string `xml:"lastmodified,attr"`
}

// CollectionItem is one row of a member's collection. Each copy of a game has its own row.
type CollectionItem struct {
	ID     string `xml:"collid,attr"`
	GameID string `xml:"objectid,attr"`
	// Name can be an edition's title or the member's own.
	Name string `xml:"name"`
	// OriginalName is the game's name where Name differs from it.
	OriginalName    string           `xml:"originalname"`
	Year            int              `xml:"yearpublished"`
	IsExpansion     bool             `xml:"-"`
	Status          CollectionStatus `xml:"status"`
	Comment         string           `xml:"comment"`
	WishlistComment string           `xml:"wishlistcomment"`
}

// ListCollection returns the games and expansions in the collection of username, whatever their
// flags. With gameIDs, it returns only the rows of those games. The site can serve a listing that
// predates a recent write. It returns ErrUserNotFound, or ErrIncompleteListing instead of a
// partial result.
func (c *Client) ListCollection(ctx context.Context, username string, gameIDs ...string) ([]CollectionItem, error) {
	// A single request would label expansions as base games.
	games, err := c.listCollectionSubtype(ctx, username, gameIDs, "excludesubtype")
	if err != nil {
		return nil, fmt.Errorf("list games of user %q: %w", username, err)
	}
	expansions, err := c.listCollectionSubtype(ctx, username, gameIDs, "subtype")
	if err != nil {
		return nil, fmt.Errorf("list expansions of user %q: %w", username, err)
	}
	for index := range expansions {
		expansions[index].IsExpansion = true
	}
	return append(games, expansions...), nil
}

func (c *Client) listCollectionSubtype(ctx context.Context, username string, gameIDs []string, subtypeParameter string) ([]CollectionItem, error) {
	query := url.Values{"username": {username}, subtypeParameter: {typeExpansion}}
	if len(gameIDs) > 0 {
		query.Set("id", strings.Join(gameIDs, ","))
	}
	var document struct {
		TotalCount int              `xml:"totalitems,attr"`
		Items      []CollectionItem `xml:"item"`
	}
	if err := c.getXML(ctx, "collection", query, "items", &document); err != nil {
		return nil, err
	}
	if len(document.Items) < document.TotalCount {
		return nil, fmt.Errorf("%w: %d of %d items", ErrIncompleteListing, len(document.Items), document.TotalCount)
	}
	return document.Items, nil
}

// AddCollectionItem adds a row for gameID. The site does not return the row's id, and repeating
// the call adds a second row: read the row back with ListCollection.
func (c *Client) AddCollectionItem(ctx context.Context, session Session, gameID string, status CollectionStatus) error {
	return c.SaveCollectionStatus(ctx, session, CollectionItem{GameID: gameID, Status: status})
}

// SaveCollectionStatus replaces all flags of the row item.ID with item.Status, so item must be
// freshly read. The row's rating, comments and private fields stay as they are.
func (c *Client) SaveCollectionStatus(ctx context.Context, session Session, item CollectionItem) error {
	status := item.Status
	fields := url.Values{"fieldname": {"status"}}
	flags := map[string]bool{
		"own": status.Own, "prevowned": status.PreviouslyOwned, "fortrade": status.ForTrade,
		"want": status.WantInTrade, "wanttoplay": status.WantToPlay, "wanttobuy": status.WantToBuy,
		"wishlist": status.Wishlist, "preordered": status.Preordered,
	}
	for name, isSet := range flags {
		if isSet {
			fields.Set(name, "1")
		}
	}
	if status.WishlistPriority != 0 {
		fields.Set("wishlistpriority", strconv.Itoa(status.WishlistPriority))
	}
	return c.saveCollectionField(ctx, session, item, fields)
}

// SaveWishlistComment sets the wishlist comment of the row item.ID to item.WishlistComment.
func (c *Client) SaveWishlistComment(ctx context.Context, session Session, item CollectionItem) error {
	if item.ID == "" {
		return fmt.Errorf("save wishlist comment of game %s: item.ID is empty", item.GameID)
	}
	return c.saveCollectionField(ctx, session, item, url.Values{"fieldname": {"wishlistcomment"}, "value": {item.WishlistComment}})
}

func (c *Client) saveCollectionField(ctx context.Context, session Session, item CollectionItem, fields url.Values) error {
	form := url.Values{"action": {"savedata"}, "objecttype": {"thing"}, "objectid": {item.GameID}, "collid": {item.ID}}
	maps.Copy(form, fields)
	if _, err := c.postForm(ctx, session, collectionPath, form); err != nil {
		return fmt.Errorf("save %s of game %s: %w", fields.Get("fieldname"), item.GameID, err)
	}
	return nil
}
