package compose

import "math"

const (
	// rest marks a step of a pattern on which no note starts.
	rest         = math.MinInt
	stepsPerBeat = 2
)

// The lowest MIDI pitch that a part's chord root takes.
const (
	lowestBassPitch     = 38
	lowestDrumPitch     = 41
	lowestArpeggioPitch = 47
	lowestOffbeatPitch  = 53
)

// pattern is one bar of accompaniment: a chord member or a rest for each eighth note.
// A bar of three beats omits the last two steps.
type pattern [8]int

var (
	flowingArpeggios = []pattern{
		{root, fifth, upperRoot, ninth, tenth, rest, upperRoot, fifth},
		{root, fifth, tenth, fifth, upperRoot, fifth, tenth, fifth},
		{root, fifth, upperRoot, tenth, twelfth, tenth, upperRoot, rest},
		{root, upperRoot, fifth, tenth, rest, upperRoot, ninth, fifth},
	}
	sparseArpeggios = []pattern{
		{root, rest, fifth, rest, tenth, rest, upperRoot, rest},
		{root, fifth, tenth, rest, rest, rest, fifth, rest},
		{root, rest, fifth, ninth, tenth, rest, rest, rest},
	}
	tenseOstinatos = []pattern{
		{root, root, fifth, root, root, fifth, root, fifth},
		{root, root, root, third, root, root, third, root},
	}
	drivingOstinatos = []pattern{
		{root, fifth, upperRoot, root, fifth, upperRoot, root, fifth},
		{upperRoot, root, fifth, upperRoot, root, fifth, upperRoot, fifth},
	}

	wholeBarRoot    = []pattern{{root, rest, rest, rest, rest, rest, rest, rest}}
	alternatingBass = []pattern{{root, rest, rest, rest, fifth, rest, rest, rest}}
	offbeatThirds   = []pattern{{rest, rest, third, rest, rest, third, third, rest}}
	offbeatFifths   = []pattern{{rest, rest, fifth, rest, rest, fifth, upperRoot, rest}}
	syncopatedFills = []pattern{
		{rest, fifth, rest, upperRoot, tenth, rest, rest, fifth},
		{upperRoot, rest, rest, fifth, tenth, rest, rest, upperRoot},
	}
	doubleStrokes = []pattern{{root, root, rest, rest, rest, rest, rest, rest}}
	marchStrokes  = []pattern{
		{root, rest, rest, root, root, rest, rest, rest},
		{root, rest, rest, rest, rest, root, root, root},
	}
)
