package community

import "slices"

// noSeat is the index of a seat that has no counterpart.
const noSeat = -1

// seat is a participant of a play.
type seat struct {
	Name     string
	Score    string `json:",omitempty"`
	IsWinner bool   `json:",omitempty"`
}

// seatMatchers is ordered from the strongest evidence to the weakest. The site gives seats no ids.
var seatMatchers = []func(first, second seat) bool{
	func(first, second seat) bool { return first == second },
	func(first, second seat) bool { return first.Name == second.Name },
	func(first, second seat) bool { return first.Score == second.Score && first.IsWinner == second.IsWinner },
	func(seat, seat) bool { return true },
}

// matchSeats returns, for each of seats, the index of its own counterpart among candidates, or noSeat.
func matchSeats(seats, candidates []seat) []int {
	indexes := slices.Repeat([]int{noSeat}, len(seats))
	isMatched := make([]bool, len(candidates))
	for _, isMatch := range seatMatchers {
		for seatIndex, current := range seats {
			for candidateIndex, candidate := range candidates {
				if indexes[seatIndex] == noSeat && !isMatched[candidateIndex] && isMatch(current, candidate) {
					indexes[seatIndex], isMatched[candidateIndex] = candidateIndex, true
				}
			}
		}
	}
	return indexes
}

// applySeatChanges returns target with the seats added, edited and removed that were between before and after.
func applySeatChanges(target, before, after []seat) []seat {
	if slices.Equal(before, after) || slices.Equal(target, after) {
		return target
	}
	targetIndexes := matchSeats(before, target)
	var merged []seat
	for afterIndex, beforeIndex := range matchSeats(after, before) {
		afterSeat := after[afterIndex]
		switch {
		case beforeIndex != noSeat && targetIndexes[beforeIndex] != noSeat:
			targetSeat, beforeSeat := target[targetIndexes[beforeIndex]], before[beforeIndex]
			merged = append(merged, seat{
				Name:     applyChange(targetSeat.Name, beforeSeat.Name, afterSeat.Name),
				Score:    applyChange(targetSeat.Score, beforeSeat.Score, afterSeat.Score),
				IsWinner: applyChange(targetSeat.IsWinner, beforeSeat.IsWinner, afterSeat.IsWinner),
			})
		case beforeIndex == noSeat || afterSeat != before[beforeIndex]:
			merged = append(merged, afterSeat)
		}
	}
	for index, targetSeat := range target {
		if !slices.Contains(targetIndexes, index) {
			merged = append(merged, targetSeat)
		}
	}
	return merged
}
