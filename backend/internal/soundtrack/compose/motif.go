package compose

import (
	"math/rand/v2"
	"slices"

	"quibble/backend/internal/soundtrack/random"
)

const (
	// A motif spans a fourth to a sixth, in scale steps.
	minMotifSpan = 3
	maxMotifSpan = 5
	// minLeapSteps, in scale steps, is a fourth.
	minLeapSteps       = 3
	maxRepeatedDegrees = 1
)

// rhythmsByMeter lists one-bar rhythms, as note lengths in beats, by the number of beats in a bar.
var rhythmsByMeter = map[int][][]float64{
	3: {
		{1, 0.5, 0.5, 1},
		{1.5, 0.5, 0.5, 0.5},
		{0.5, 0.5, 1, 1},
		{1, 1, 0.5, 0.5},
		{0.5, 0.5, 1.5, 0.5},
		{1, 0.5, 0.5, 0.5, 0.5},
		{0.5, 0.5, 1, 0.5, 0.5},
	},
	4: {
		{1.5, 0.5, 1, 1},
		{1, 0.5, 0.5, 1, 1},
		{1, 1, 1.5, 0.5},
		{2, 0.5, 0.5, 1},
		{0.5, 0.5, 2, 0.5, 0.5},
		{1.5, 0.5, 1, 0.5, 0.5},
		{1, 0.5, 0.5, 1.5, 0.5},
		{0.5, 0.5, 1, 1, 0.5, 0.5},
		{1.5, 1.5, 0.5, 0.5},
		{0.5, 1, 0.5, 1, 1},
	},
}

// melodicSteps lists the moves between a motif's notes, in scale steps, repeated by likelihood.
var melodicSteps = []int{-1, -1, -1, -1, 1, 1, 1, 1, -2, -2, 2, 2, -3, 3, 4, 5}

// melodyNote is a scale degree at a position in its bar.
type melodyNote struct {
	degree                 int
	startBeat, lengthBeats float64
}

// isStressed reports whether the note is on the downbeat or long enough to be heard as harmony.
func (n melodyNote) isStressed() bool {
	return n.startBeat == 0 || n.lengthBeats > 1
}

// motif is one bar of melody.
type motif []melodyNote

// composeMotif draws contours for rhythm until one is well formed over the tonic chord.
func composeMotif(rng *rand.Rand, rhythm []float64) motif {
	for {
		candidate := make(motif, len(rhythm))
		degree, beat := random.PickItem(rng, []int{root, third, fifth}), 0.0
		for index, lengthBeats := range rhythm {
			candidate[index] = melodyNote{degree, beat, lengthBeats}
			degree += random.PickItem(rng, melodicSteps)
			beat += lengthBeats
		}
		if candidate.hasBalancedContour() && candidate.countUnresolvedNotes(tonicChord) == 0 {
			return candidate
		}
	}
}

// hasBalancedContour requires variety, a narrow range, and a change of direction after each leap.
func (m motif) hasBalancedContour() bool {
	degrees := m.listDegrees()
	for index := 2; index < len(degrees); index++ {
		isLeap := measureDistance(degrees[index-1], degrees[index-2]) >= minLeapSteps
		if isLeap && (degrees[index-1] > degrees[index-2]) == (degrees[index] > degrees[index-1]) {
			return false
		}
	}
	slices.Sort(degrees)
	degrees = slices.Compact(degrees)
	span := degrees[len(degrees)-1] - degrees[0]
	return len(m)-len(degrees) <= maxRepeatedDegrees && span >= minMotifSpan && span <= maxMotifSpan
}

// countUnresolvedNotes counts the notes outside triad other than unstressed passing and neighbour notes.
func (m motif) countUnresolvedNotes(triad chord) int {
	var count int
	for index, note := range m {
		isEnteredByStep := index > 0 && measureDistance(note.degree, m[index-1].degree) == 1
		isLeftByStep := index == len(m)-1 || measureDistance(note.degree, m[index+1].degree) == 1
		isOrnament := isEnteredByStep && isLeftByStep && !note.isStressed()
		if !triad.containsDegree(note.degree) && !isOrnament {
			count++
		}
	}
	return count
}

func (m motif) listDegrees() []int {
	degrees := make([]int, len(m))
	for index, note := range m {
		degrees[index] = note.degree
	}
	return degrees
}

// computeCenter returns the degree in the middle of the motif's range.
func (m motif) computeCenter() int {
	degrees := m.listDegrees()
	return slices.Min(degrees) + (slices.Max(degrees)-slices.Min(degrees))/2
}

func (m motif) transposeBy(steps int) motif {
	transposed := slices.Clone(m)
	for index := range transposed {
		transposed[index].degree += steps
	}
	return transposed
}
