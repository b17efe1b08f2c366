package community

import (
	"cmp"
	"slices"
	"strings"
	"time"
	"unicode"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

const (
	// zeroDate is the site's date of a play without one.
	zeroDate          = "0000-00-00"
	unnamedPlayerName = "?"
)

func readLocalPlay(play devicesync.Play, players *playerIndex) *content {
	result := &content{
		GameID: play.GameID, Date: optional.GetValue(play.PlayedAt), DurationMin: optional.GetValue(play.DurationMin),
		Place: play.Place, Note: play.Note, Quantity: play.Quantity,
	}
	for _, player := range play.Players {
		name := cmp.Or(players.namesByID[player.PlayerID], player.Name)
		result.Seats = append(result.Seats, seat{Name: name, Score: optional.GetValue(player.Score), IsWinner: player.IsWinner})
	}
	return result
}

func readRemotePlay(play bgg.Play) *content {
	result := &content{
		GameID: play.Item.ID, DurationMin: max(0, play.DurationMin),
		Place: play.Location, Note: play.Comments, Quantity: play.Quantity,
	}
	if _, err := time.Parse(time.DateOnly, play.Date); err == nil {
		result.Date = play.Date
	}
	for _, player := range play.Players {
		name := cmp.Or(strings.TrimSpace(player.Name), player.Username, unnamedPlayerName)
		result.Seats = append(result.Seats, seat{Name: name, Score: player.Score, IsWinner: player.IsWinner})
	}
	return result
}

// updateRemotePlay returns play with the content of target. Whatever target leaves as it was read stays exactly as
// the site has it, as does every field that content lacks.
func updateRemotePlay(play bgg.Play, target content, players *playerIndex) bgg.Play {
	listed, listedPlayers := readRemotePlay(play), play.Players
	play.Item.ID, play.Location, play.Comments, play.Quantity = target.GameID, target.Place, target.Note, target.Quantity
	play.Date = cmp.Or(applyChange(play.Date, listed.Date, target.Date), zeroDate)
	play.DurationMin = applyChange(play.DurationMin, listed.DurationMin, target.DurationMin)
	play.Players = make([]bgg.Player, len(target.Seats))

	for index, listedIndex := range matchSeats(target.Seats, listed.Seats) {
		targetSeat := target.Seats[index]
		username := players.getUsername(targetSeat.Name)
		player := bgg.Player{Name: targetSeat.Name, Username: username}
		if listedIndex != noSeat {
			listedName := listed.Seats[listedIndex].Name
			player = listedPlayers[listedIndex]
			player.Name = applyChange(player.Name, listedName, targetSeat.Name)
			if players.isReplacement(player.Username, listedName, targetSeat.Name) {
				player.Username, player.Rating, player.IsNew = username, "", false
			}
		}
		player.Score, player.IsWinner = targetSeat.Score, targetSeat.IsWinner
		play.Players[index] = player
	}
	return play
}

// computeFingerprint identifies a play that has no id in common with the site. It ignores the order of seats,
// letter case, and the white space and symbols that the site may alter.
func computeFingerprint(play content) string {
	seats := make([]string, len(play.Seats))
	for index, current := range play.Seats {
		seats[index] = extractAlphanumerics(current.Name) + ":" + extractAlphanumerics(current.Score)
	}
	slices.Sort(seats)
	return computeDigest(
		play.GameID, play.Date, play.DurationMin, play.Quantity, extractAlphanumerics(play.Place), extractAlphanumerics(play.Note), seats)
}

func extractAlphanumerics(text string) string {
	isSeparator := func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) }
	return strings.ToLower(strings.Join(strings.FieldsFunc(text, isSeparator), ""))
}
