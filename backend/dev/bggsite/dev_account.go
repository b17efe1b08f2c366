package bggsite

import (
	"math/rand/v2"
	"strconv"
	"time"

	"quibble/backend/internal/bgg"
)

// The credentials of the account that every Site starts with.
const (
	DevUsername = "meeple"
	DevPassword = "meeple-password"
)

const devPlayCount = 48

// latestDevPlayDate precedes the test clock, so that no play lies in the future.
var latestDevPlayDate = time.Date(2026, time.February, 27, 0, 0, 0, 0, time.UTC)

var (
	devPlayedGameIDs = []string{LinkedGameID, "900002", "900004", "900005", "900007", "900009", "900011", "900013", "2397"}
	devGuestNames    = []string{"Priya", "Tomás", "Hana", "Jonah", "Wren"}
	devLocations     = []string{"Home", "Home", "The Rook & Pawn", "Priya's flat"}
	devColors        = []string{"Red", "Blue", "Green", "Yellow"}
	devComments      = []string{"", "", "", "Decided on the very last turn.", "Rematch demanded.", "We finally got the scoring right."}
)

func buildDevAccount(gameByID map[string]game) Account {
	return Account{Username: DevUsername, Password: DevPassword, Collection: buildDevCollection(), Plays: buildDevPlays(gameByID)}
}

func buildDevCollection() []bgg.CollectionItem {
	owned := bgg.CollectionStatus{Own: true}
	buildWish := func(gameID string, priority int, comment string) bgg.CollectionItem {
		return bgg.CollectionItem{GameID: gameID, Status: bgg.CollectionStatus{Wishlist: true, WishlistPriority: priority}, WishlistComment: comment}
	}
	var items []bgg.CollectionItem
	for _, gameID := range devPlayedGameIDs {
		items = append(items, bgg.CollectionItem{GameID: gameID, Status: owned})
	}
	return append(items,
		bgg.CollectionItem{GameID: ExpansionID, Status: owned},
		bgg.CollectionItem{GameID: NoArtGameID, Status: owned},
		bgg.CollectionItem{GameID: "900017", Status: bgg.CollectionStatus{Own: true, WantToPlay: true}, Comment: "Still in shrink."},
		bgg.CollectionItem{GameID: "171", Status: owned, Comment: "The wooden set."},
		bgg.CollectionItem{GameID: "171", Status: bgg.CollectionStatus{Own: true, ForTrade: true}, Comment: "The travel set."},
		bgg.CollectionItem{GameID: "900015", Status: bgg.CollectionStatus{PreviouslyOwned: true}},
		buildWish("900003", 1, "Birthday list"),
		buildWish(LongNameGameID, 2, ""),
		buildWish("900023", 2, "Once we've finished the base game"),
		buildWish("900008", 3, ""),
		buildWish("900014", 4, "Try it at the café first"),
		buildWish("900019", bgg.PriorityDoNotBuy, "Too much luck for us"),
	)
}

// buildDevPlays returns two plays for each weekly game night, and the odd ones that old accounts have.
func buildDevPlays(gameByID map[string]game) []bgg.Play {
	random := rand.New(rand.NewPCG(1, 1))
	var plays []bgg.Play
	for index := range devPlayCount {
		game, weekIndex := gameByID[devPlayedGameIDs[random.IntN(len(devPlayedGameIDs))]], index/2
		if index == 0 {
			game = gameByID[LinkedGameID]
		}
		plays = append(plays, bgg.Play{
			Item:        bgg.PlayItem{ID: game.ID},
			Date:        latestDevPlayDate.AddDate(0, 0, -7*weekIndex).Format(time.DateOnly),
			Quantity:    1,
			DurationMin: game.PlayingTimeMin + 5*random.IntN(6),
			Location:    devLocations[weekIndex%len(devLocations)],
			Comments:    devComments[random.IntN(len(devComments))],
			Players:     buildDevPlayers(random, min(game.MaxPlayers, 3+random.IntN(2))),
		})
	}
	drawnPlayers := []bgg.Player{{Name: "Sam", Username: DevUsername, Score: "0.5"}, {Name: "Hana", Score: "draw"}}
	return append(plays,
		bgg.Play{Item: bgg.PlayItem{ID: ExpansionID}, Date: plays[0].Date, Quantity: 0, Comments: "Played with Lantern Harbor."},
		bgg.Play{Item: bgg.PlayItem{ID: "171"}, Date: "2025-08-16", Quantity: 1, DurationMin: 70, Players: drawnPlayers},
		bgg.Play{Item: bgg.PlayItem{ID: NoArtGameID}, Date: "0000-00-00", Quantity: 6},
	)
}

func buildDevPlayers(random *rand.Rand, playerCount int) []bgg.Player {
	players := []bgg.Player{{Name: "Sam", Username: DevUsername}}
	for _, guestIndex := range random.Perm(len(devGuestNames))[:playerCount-1] {
		players = append(players, bgg.Player{Name: devGuestNames[guestIndex]})
	}
	score := 55 + random.IntN(40)
	for rank, index := range random.Perm(playerCount) {
		player := &players[index]
		player.StartPosition, player.Color = strconv.Itoa(index+1), devColors[index]
		player.Score, player.IsWinner = strconv.Itoa(score), rank == 0
		score -= 1 + random.IntN(12)
	}
	return players
}
