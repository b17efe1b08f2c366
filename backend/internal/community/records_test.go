package community_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

var (
	editTime    = time.Date(2026, time.March, 1, 20, 0, 0, 0, time.UTC)
	ownedStatus = bgg.CollectionStatus{Own: true}
)

func buildWishStatus(priority int) bgg.CollectionStatus {
	return bgg.CollectionStatus{Wishlist: true, WishlistPriority: priority}
}

// buildSitePlays returns count plays with the notes "Play 0", "Play 1" and so on.
func buildSitePlays(count int) []bgg.Play {
	plays := make([]bgg.Play, count)
	for index := range plays {
		plays[index] = bgg.Play{
			Item: bgg.PlayItem{ID: chessID}, Date: editTime.AddDate(0, 0, -index).Format(time.DateOnly), Quantity: 1,
			DurationMin: 30, Location: "Home", Comments: fmt.Sprintf("Play %d", index), IsIncomplete: true,
			Players: []bgg.Player{
				{Name: "Sam", Username: username, StartPosition: "2", Color: "Black", Score: "1", Rating: "8", IsWinner: true},
				{Name: "Hana", Username: "hana1", StartPosition: "1", Color: "White", Score: "resigned", IsNew: true},
			},
		}
	}
	return plays
}

func buildLocalPlay(gameID, note string) devicesync.Play {
	return devicesync.Play{
		ID: uuid.NewString(), GameID: gameID, GameNames: buildGameNames(gameID), PlayedAt: new("2026-03-02"), DurationMin: new(45),
		Note: note, Mode: "competitive", Quantity: 1, CreatedAt: editTime, UpdatedAt: editTime,
		Players: []devicesync.PlayPlayer{{PlayerID: uuid.NewString(), Name: "Ada", Score: new("31+3"), Color: "#F28B7D"}},
	}
}

func buildGameNames(gameID string) devicesync.GameNames {
	return devicesync.GameNames{gameID: "Game " + gameID}
}

func buildOwnedGame(gameID string) devicesync.CollectionItem {
	return devicesync.CollectionItem{GameID: gameID, GameNames: buildGameNames(gameID), AddedAt: editTime}
}

func buildWish(gameID string, level int, note string) devicesync.WishlistItem {
	return devicesync.WishlistItem{GameID: gameID, GameNames: buildGameNames(gameID), Level: level, Note: note, UpdatedAt: editTime}
}

func listEntries[V devicesync.Value](f *fixture) []devicesync.Entry[V] {
	f.tb.Helper()
	entries, err := devicesync.ListEntries[V](f.tb.Context(), f.deps.Records, f.user.ID)
	require.NoError(f.tb, err)
	return entries
}

// listValues returns the user's records of type V that are not deleted.
func listValues[V devicesync.Value](f *fixture) []V {
	f.tb.Helper()
	var values []V
	for _, entry := range listEntries[V](f) {
		if entry.Value != nil {
			values = append(values, *entry.Value)
		}
	}
	return values
}

// saveValue stores value as a device would.
func saveValue[V devicesync.Value](f *fixture, value V) {
	f.tb.Helper()
	f.applyChange(devicesync.NewUpsert(value, f.getRecord(value.Key()).Version))
}

func (f *fixture) deleteRecord(key devicesync.Key) {
	f.tb.Helper()
	f.applyChange(devicesync.NewDeletion(key, f.getRecord(key).Version))
}

// resolveConflict sends the change that a device sends for the user's choice.
func (f *fixture) resolveConflict(key devicesync.Key, keepsLocal bool) {
	f.tb.Helper()
	record := f.getRecord(key)
	require.NotNil(f.tb, record.CommunityConflict)
	change := devicesync.Change{Key: key, ChangeID: uuid.New(), BaseVersion: record.Version, Data: record.CommunityConflict.Data}
	if keepsLocal {
		change.Data = record.Data
	}
	f.applyChange(change)
}

func (f *fixture) applyChange(change devicesync.Change) {
	f.tb.Helper()
	results, err := f.deps.Records.ApplyChanges(f.tb.Context(), f.user.ID, []devicesync.Change{change})
	require.NoError(f.tb, err)
	require.NoError(f.tb, results[0].Err)
}

func (f *fixture) getRecord(key devicesync.Key) devicesync.Record {
	f.tb.Helper()
	var record devicesync.Record
	require.NoError(f.tb, f.deps.DB.Find(&record, "user_id = ? AND type = ? AND id = ?", f.user.ID, key.Type, key.ID).Error)
	return record
}

func (f *fixture) listPlays() []devicesync.Play { return listValues[devicesync.Play](f) }

func (f *fixture) editPlay(play devicesync.Play, edit func(*devicesync.Play)) {
	f.tb.Helper()
	edit(&play)
	play.UpdatedAt = editTime
	saveValue(f, play)
}

func (f *fixture) renamePlayer(oldName, newName string) {
	f.tb.Helper()
	for _, player := range listValues[devicesync.Player](f) {
		if player.Name == oldName {
			player.Name = newName
			saveValue(f, player)
		}
	}
}

// mergePlayer gives the seats of playerID to a new player named targetName, and deletes playerID.
func (f *fixture) mergePlayer(playerID, targetName string) {
	f.tb.Helper()
	target := devicesync.Player{ID: uuid.NewString(), Name: targetName, UpdatedAt: editTime}
	saveValue(f, target)
	for _, play := range f.listPlays() {
		for index, player := range play.Players {
			if player.PlayerID == playerID {
				f.editPlay(play, func(play *devicesync.Play) { play.Players[index].PlayerID = target.ID })
			}
		}
	}
	f.deleteRecord(devicesync.Key{Type: devicesync.TypePlayer, ID: playerID})
}
