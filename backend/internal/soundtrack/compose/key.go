package compose

import "quibble/backend/internal/soundtrack/audio"

// Intervals in semitones.
const (
	semitone     = 1
	tritone      = 6
	perfectFifth = 7
	octave       = 12
)

// degreesPerOctave is the size of a diatonic scale. Degree 0 is the tonic, 7 its octave, -1 the step below.
const degreesPerOctave = 7

// Mode is a diatonic mode. Its value is the degree of the major scale on which it starts.
type Mode int

// The modes in use. Locrian is absent because its tonic triad is diminished.
const (
	Ionian Mode = iota
	Dorian
	Phrygian
	Lydian
	Mixolydian
	Aeolian
)

var majorScale = [degreesPerOctave]int{0, 2, 4, 5, 7, 9, 11}

// Key is a mode on a tonic.
type Key struct {
	// Tonic is the MIDI pitch of degree 0 in the melody's register.
	Tonic int
	Mode  Mode
}

// ContainsPitch reports whether a MIDI pitch belongs to the key's scale.
func (k Key) ContainsPitch(pitch int) bool {
	for degree := range degreesPerOctave {
		if (pitch-k.computePitch(degree))%octave == 0 {
			return true
		}
	}
	return false
}

func (k Key) computePitch(degree int) int {
	majorDegree := degree + int(k.Mode)
	index := audio.WrapIndex(majorDegree, degreesPerOctave)
	octaveCount := (majorDegree - index) / degreesPerOctave
	return k.Tonic + octave*octaveCount + majorScale[index] - majorScale[k.Mode]
}

// measureInterval returns the distance between two degrees in semitones.
func (k Key) measureInterval(firstDegree, secondDegree int) int {
	return measureDistance(k.computePitch(firstDegree), k.computePitch(secondDegree))
}

// isAvoidNote reports whether degree is a semitone above a tone of triad, where it clashes if held.
func (k Key) isAvoidNote(degree int, triad chord) bool {
	return triad.containsDegree(degree-1) && k.measureInterval(degree, degree-1) == semitone
}

// chord is a diatonic triad, identified by the degree of its root.
type chord int

const tonicChord chord = 0

// Chord members, in scale steps above the root.
const (
	root      = 0
	third     = 2
	fifth     = 4
	upperRoot = 7
	ninth     = 8
	tenth     = 9
	twelfth   = 11
)

func (c chord) containsDegree(degree int) bool {
	member := audio.WrapIndex(degree-int(c), degreesPerOctave)
	return member == root || member == third || member == fifth
}

// foldPitch transposes pitch by octaves into the octave that starts at lowestPitch.
func foldPitch(pitch, lowestPitch int) int {
	return lowestPitch + audio.WrapIndex(pitch-lowestPitch, octave)
}

func measureDistance(first, second int) int {
	return max(first-second, second-first)
}

// findMinimum returns the first of candidates with the lowest cost.
func findMinimum[T any](candidates []T, computeCost func(T) float64) T {
	best, bestCost := candidates[0], computeCost(candidates[0])
	for _, candidate := range candidates[1:] {
		if cost := computeCost(candidate); cost < bestCost {
			best, bestCost = candidate, cost
		}
	}
	return best
}
