package devicesync

import (
	"encoding/json"
	"time"
)

// Value is the data of a record that server code reads or writes. Its times must be in UTC.
// openapi.yaml states the limits of each field.
type Value interface {
	Play | Player | CollectionItem | WishlistItem
	Key() Key
}

// GameNames holds the name of each game that a record refers to, by id.
type GameNames map[string]string

// Play is a logged play. The order of Players is the seat order.
type Play struct {
	ID        string    `json:"id"`
	GameID    string    `json:"gameId"`
	GameNames GameNames `json:"gameNames"`
	// PlayedAt is a calendar date in the layout time.DateOnly.
	PlayedAt    *string `json:"playedAt"`
	DurationMin *int    `json:"durationMin"`
	Place       string  `json:"place"`
	Note        string  `json:"note"`
	// Mode is "competitive", "teams" or "cooperative".
	Mode              string           `json:"mode"`
	IsLowestScoreBest bool             `json:"isLowestScoreBest"`
	Quantity          int              `json:"quantity"`
	IsIgnoredInStats  bool             `json:"isIgnoredInStats"`
	RemoteID          *string          `json:"remoteId"`
	CreatedAt         time.Time        `json:"createdAt"`
	UpdatedAt         time.Time        `json:"updatedAt"`
	Players           List[PlayPlayer] `json:"players"`
	ExpansionIDs      List[string]     `json:"expansionIds"`
	PhotoIDs          List[string]     `json:"photoIds"`
}

// Key returns the key of the play's record.
func (p Play) Key() Key { return Key{TypePlay, p.ID} }

// PlayPlayer is one seat of a play.
type PlayPlayer struct {
	PlayerID string `json:"playerId"`
	// Name is the player's name when the play was last written. The Player record has the current one.
	Name          string  `json:"name"`
	Score         *string `json:"score"`
	IsWinner      bool    `json:"isWinner"`
	Color         string  `json:"color"`
	Team          *int    `json:"team"`
	Role          string  `json:"role"`
	IsStartPlayer bool    `json:"isStartPlayer"`
}

// Player is a person who appears in plays. Devices choose a colour when Color is empty.
type Player struct {
	ID        string    `json:"id"`
	Name      string    `json:"name"`
	Color     string    `json:"color"`
	IsMe      bool      `json:"isMe"`
	UpdatedAt time.Time `json:"updatedAt"`
}

// Key returns the key of the player's record.
func (p Player) Key() Key { return Key{TypePlayer, p.ID} }

// CollectionItem is an owned game.
type CollectionItem struct {
	GameID    string    `json:"gameId"`
	GameNames GameNames `json:"gameNames"`
	AddedAt   time.Time `json:"addedAt"`
}

// Key returns the key of the item's record.
func (i CollectionItem) Key() Key { return Key{TypeCollectionItem, i.GameID} }

// WishlistItem is a game on the wishlist.
type WishlistItem struct {
	GameID    string    `json:"gameId"`
	GameNames GameNames `json:"gameNames"`
	Level     int       `json:"level"`
	Note      string    `json:"note"`
	UpdatedAt time.Time `json:"updatedAt"`
}

// Key returns the key of the item's record.
func (i WishlistItem) Key() Key { return Key{TypeWishlistItem, i.GameID} }

// List is a slice whose nil value is encoded as an empty array.
type List[Item any] []Item

// MarshalJSON implements json.Marshaler.
func (l List[Item]) MarshalJSON() ([]byte, error) {
	return json.Marshal(append([]Item{}, l...))
}
