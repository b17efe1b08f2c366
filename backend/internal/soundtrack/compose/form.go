package compose

import "math"

const (
	// MinSeconds is the shortest length of a score.
	MinSeconds = 180

	barsPerPhrase  = 4
	barsPerSection = 2 * barsPerPhrase
)

// subject identifies the chords and the melodic plan of a section.
type subject int

const (
	mainSubject subject = iota
	contrastSubject
	bridgeSubject
	subjectCount
)

// dynamic is a section's loudness. It also determines which parts play.
type dynamic int

const (
	soft dynamic = iota
	medium
	loud
)

type section struct {
	subject subject
	dynamic dynamic
	// leadIndex selects which of the arrangement's two lead instruments has the melody.
	leadIndex int
}

// sectionCycle repeats until the score is long enough. The motif opens it, so that a listener who
// changes mood hears at once what stayed the same.
var sectionCycle = []section{
	{mainSubject, soft, 0},
	{mainSubject, medium, 1},
	{contrastSubject, medium, 0},
	{mainSubject, loud, 0},
	{bridgeSubject, soft, 1},
	{contrastSubject, medium, 1},
	{mainSubject, medium, 0},
	{contrastSubject, loud, 0},
	{mainSubject, loud, 1},
	{bridgeSubject, medium, 0},
}

// closingSection thins the texture and ends off the tonic, so that the loop point is a resolution.
var closingSection = section{bridgeSubject, soft, 1}

// bar holds all that the parts need in order to play one bar.
type bar struct {
	section
	chord   chord
	voicing voicing
	melody  motif
	// echo is the reply of the second lead instrument while the melody holds a note.
	echo motif
}

// planBars lays out whole sections that last at least MinSeconds.
func planBars(chords progressions, barSeconds float64) []bar {
	sectionCount := int(math.Ceil(MinSeconds / (barsPerSection * barSeconds)))
	var sections []section
	for index := range sectionCount - 1 {
		sections = append(sections, sectionCycle[index%len(sectionCycle)])
	}
	if last := &sections[len(sections)-1]; last.subject == closingSection.subject {
		last.subject = contrastSubject
	}
	sections = append(sections, closingSection)

	var bars []bar
	for _, current := range sections {
		for _, triad := range chords[current.subject] {
			bars = append(bars, bar{section: current, chord: triad})
		}
	}
	return bars
}
