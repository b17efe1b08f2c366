package compose

import "slices"

// The range of the sustained chords as MIDI pitches: E3 to C5.
const (
	lowestVoicePitch  = 52
	highestVoicePitch = 72
	centerVoicePitch  = (lowestVoicePitch + highestVoicePitch) / 2
)

// Voice-leading costs, relative to the squared semitones by which a voice moves.
const (
	parallelMotionCost = 1000
	voicingDriftCost   = 0.6
)

// voicing holds the MIDI pitches of a complete triad, ascending.
type voicing [3]int

// leadVoices sets the voicing of each bar so that common tones are held, other voices move as little
// as possible, and no two voices, the bass included, move in parallel fifths or octaves.
// It finds the cheapest path from a central voicing of the first bar, through every bar, back to that voicing.
func leadVoices(key Key, bars []bar) {
	first := bar{chord: bars[0].chord, voicing: findMinimum(listVoicings(key, bars[0].chord), computeDriftCost)}
	paths := []*voicingPath{{last: first}}
	for _, current := range bars[1:] {
		var extended []*voicingPath
		for _, candidate := range listVoicings(key, current.chord) {
			extended = append(extended, extendCheapestPath(key, paths, bar{chord: current.chord, voicing: candidate}))
		}
		paths = extended
	}
	path := extendCheapestPath(key, paths, first)
	for index := range slices.Backward(bars) {
		path = path.prefix
		bars[index].voicing = path.last.voicing
	}
}

// voicingPath is a sequence of voiced bars, linked from the last to the first.
type voicingPath struct {
	last   bar
	prefix *voicingPath
	cost   float64
}

func extendCheapestPath(key Key, paths []*voicingPath, next bar) *voicingPath {
	computeCost := func(path *voicingPath) float64 {
		return path.cost + computeMotionCost(path.last.voicing, next.voicing) + computeDriftCost(next.voicing) +
			parallelMotionCost*float64(countParallels(key, path.last, next))
	}
	prefix := findMinimum(paths, computeCost)
	return &voicingPath{last: next, prefix: prefix, cost: computeCost(prefix)}
}

// listVoicings returns the close and open voicings of triad that fit the range.
func listVoicings(key Key, triad chord) []voicing {
	var pitches []int
	for degree := -4 * degreesPerOctave; key.computePitch(degree) <= highestVoicePitch; degree++ {
		if pitch := key.computePitch(degree); pitch >= lowestVoicePitch && triad.containsDegree(degree) {
			pitches = append(pitches, pitch)
		}
	}
	var voicings []voicing
	for _, stride := range []int{1, 2} {
		for index := 0; index+2*stride < len(pitches); index++ {
			voicings = append(voicings, voicing{pitches[index], pitches[index+stride], pitches[index+2*stride]})
		}
	}
	return voicings
}

func computeMotionCost(from, to voicing) float64 {
	var cost int
	for voice := range from {
		cost += (to[voice] - from[voice]) * (to[voice] - from[voice])
	}
	return float64(cost)
}

func computeDriftCost(candidate voicing) float64 {
	drift := float64(candidate[1] - centerVoicePitch)
	return voicingDriftCost * drift * drift
}

// listChordPitches returns a bar's bass note and its voicing.
func listChordPitches(key Key, voiced bar) [4]int {
	bassPitch := foldPitch(key.computePitch(int(voiced.chord)), lowestBassPitch)
	return [4]int{bassPitch, voiced.voicing[0], voiced.voicing[1], voiced.voicing[2]}
}

func countParallels(key Key, from, to bar) int {
	before, after := listChordPitches(key, from), listChordPitches(key, to)
	var count int
	for upper := range before {
		for lower := range upper {
			interval := (before[upper] - before[lower]) % octave
			isPerfect := interval == 0 || interval == perfectFifth
			if isPerfect && before[lower] != after[lower] && (after[upper]-after[lower])%octave == interval {
				count++
			}
		}
	}
	return count
}
