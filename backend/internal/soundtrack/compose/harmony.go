package compose

import (
	"math/rand/v2"
	"slices"

	"quibble/backend/internal/soundtrack/random"
)

// phraseSet lists four-bar progressions that suit one mode. None uses the mode's diminished triad.
type phraseSet struct {
	// openings start on the tonic, cadences end on it, and departures do neither.
	openings, cadences, departures [][]chord
}

var phrasesByMode = map[Mode]phraseSet{
	Ionian: {
		openings:   [][]chord{{0, 4, 5, 3}, {0, 5, 3, 4}, {0, 3, 5, 4}, {0, 2, 3, 4}, {0, 3, 1, 4}},
		cadences:   [][]chord{{0, 3, 4, 0}, {5, 3, 4, 0}, {5, 1, 4, 0}, {0, 5, 3, 0}},
		departures: [][]chord{{3, 4, 5, 4}, {5, 2, 3, 4}, {3, 0, 1, 4}, {1, 5, 3, 4}},
	},
	Dorian: {
		openings:   [][]chord{{0, 3, 0, 6}, {0, 2, 6, 3}, {0, 6, 2, 3}, {0, 4, 6, 3}},
		cadences:   [][]chord{{0, 2, 3, 0}, {2, 3, 6, 0}, {0, 6, 4, 0}},
		departures: [][]chord{{2, 6, 0, 3}, {6, 3, 2, 4}, {2, 3, 6, 4}, {6, 2, 1, 4}},
	},
	Phrygian: {
		openings:   [][]chord{{0, 1, 0, 6}, {0, 1, 2, 1}, {0, 3, 0, 1}, {0, 5, 3, 1}},
		cadences:   [][]chord{{0, 3, 1, 0}, {3, 2, 1, 0}, {0, 5, 6, 0}},
		departures: [][]chord{{3, 5, 6, 1}, {5, 3, 2, 1}, {3, 0, 5, 6}, {5, 1, 3, 6}},
	},
	Lydian: {
		openings:   [][]chord{{0, 1, 0, 1}, {0, 1, 5, 4}, {0, 4, 5, 1}, {0, 2, 5, 1}},
		cadences:   [][]chord{{0, 5, 1, 0}, {5, 4, 1, 0}, {2, 5, 1, 0}},
		departures: [][]chord{{5, 2, 4, 1}, {2, 6, 5, 1}, {2, 1, 5, 4}, {5, 4, 0, 1}},
	},
	Mixolydian: {
		openings:   [][]chord{{0, 6, 0, 3}, {0, 4, 6, 3}, {0, 3, 0, 6}, {0, 5, 3, 6}},
		cadences:   [][]chord{{0, 6, 3, 0}, {5, 3, 6, 0}, {1, 3, 6, 0}},
		departures: [][]chord{{3, 0, 4, 6}, {5, 4, 3, 6}, {1, 5, 6, 4}, {3, 5, 1, 6}},
	},
	Aeolian: {
		openings:   [][]chord{{0, 5, 2, 6}, {0, 3, 5, 4}, {0, 6, 5, 6}, {0, 2, 3, 5}},
		cadences:   [][]chord{{0, 5, 6, 0}, {3, 5, 4, 0}, {0, 3, 4, 0}},
		departures: [][]chord{{5, 6, 2, 4}, {3, 0, 5, 6}, {5, 2, 3, 4}, {2, 6, 3, 6}},
	},
}

// progressions holds the chords, one a bar, of a piece's three kinds of section.
type progressions [subjectCount][]chord

func chooseProgressions(rng *rand.Rand, mode Mode) progressions {
	phrases := phrasesByMode[mode]
	order := rng.Perm(len(phrases.departures))
	return progressions{
		mainSubject:     slices.Concat(random.PickItem(rng, phrases.openings), random.PickItem(rng, phrases.cadences)),
		contrastSubject: slices.Concat(phrases.departures[order[0]], phrases.departures[order[1]]),
		bridgeSubject:   slices.Concat(phrases.departures[order[2]], phrases.departures[order[3]]),
	}
}
