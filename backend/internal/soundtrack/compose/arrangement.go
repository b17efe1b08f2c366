package compose

import (
	"math/rand/v2"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
	"quibble/backend/internal/soundtrack/synth"
)

// Mood names an arrangement.
type Mood string

// Original is a piece in its own style. The other moods replace its mode, tempo and instruments.
const (
	Original  Mood = "original"
	Calm      Mood = "calm"
	Tense     Mood = "tense"
	Epic      Mood = "epic"
	Whimsical Mood = "whimsical"
)

// Moods lists every mood.
var Moods = []Mood{Original, Calm, Tense, Epic, Whimsical}

var arrangers = map[Mood]func(*rand.Rand, Piece) arrangement{
	Original:  arrangeOriginal,
	Calm:      arrangeCalm,
	Tense:     arrangeTense,
	Epic:      arrangeEpic,
	Whimsical: arrangeWhimsical,
}

// part is an instrument's position in the mix.
type part struct {
	instrument    *synth.Instrument
	levelDecibels float64
	pan           float64
	// minDynamic is the softest kind of section in which the part plays.
	minDynamic dynamic
}

// patternPart is a part that repeats a pattern on each bar's chord.
type patternPart struct {
	part
	// patterns are used in turn, one for each section. softPatterns, if set, replace them in soft sections.
	patterns, softPatterns []pattern
	lowestPitch            int
	// staccatoBeats, if set, is the length of each note. Otherwise notes last until the bar ends.
	staccatoBeats float64
	// isPedal keeps the part on the tonic chord whatever the harmony.
	isPedal bool
}

type arrangement struct {
	mode  Mode
	tempo float64
	// swingBeats delays each off-beat eighth note.
	swingBeats float64
	// isStaccato halves the melody's notes.
	isStaccato    bool
	room          audio.Room
	leads         [2]*synth.Instrument
	pads          []part
	accompaniment []patternPart
}

func arrangeOriginal(rng *rand.Rand, piece Piece) arrangement {
	style := piece.style
	return arrangement{
		mode:  piece.key.Mode,
		tempo: piece.tempo,
		room:  audio.Room{DecaySeconds: 2.8, DampingHz: 5500, WetGain: 0.6},
		leads: [2]*synth.Instrument{random.PickItem(rng, style.Leads), random.PickItem(rng, style.SecondLeads)},
		pads:  []part{{random.PickItem(rng, style.Pads), -16, 0, soft}},
		accompaniment: []patternPart{
			{
				part:     part{random.PickItem(rng, style.Arpeggios), -7, -0.3, soft},
				patterns: flowingArpeggios, softPatterns: sparseArpeggios, lowestPitch: lowestArpeggioPitch,
			},
			{part: part{synth.PluckedBass, -4, 0, medium}, patterns: wholeBarRoot, lowestPitch: lowestBassPitch},
		},
	}
}

// arrangeCalm is slow and major: piano over a pad and a few harp notes, in a large room.
func arrangeCalm(_ *rand.Rand, piece Piece) arrangement {
	mode := Ionian
	if piece.key.Mode == Ionian {
		mode = Lydian
	}
	return arrangement{
		mode:  mode,
		tempo: 0.72 * piece.tempo,
		room:  audio.Room{DecaySeconds: 5, DampingHz: 4000, WetGain: 0.9},
		leads: [2]*synth.Instrument{synth.FeltPiano, synth.Vibraphone},
		pads:  []part{{synth.WarmPad, -15, 0, soft}},
		accompaniment: []patternPart{
			{part: part{synth.Harp, -9, -0.35, medium}, patterns: sparseArpeggios, lowestPitch: lowestArpeggioPitch},
			{part: part{synth.BowedBass, -15, 0, soft}, patterns: wholeBarRoot, lowestPitch: lowestBassPitch},
		},
	}
}

// arrangeTense sets Phrygian chords against a tonic pedal, a pizzicato ostinato and paired drum strokes.
func arrangeTense(_ *rand.Rand, piece Piece) arrangement {
	return arrangement{
		mode:  Phrygian,
		tempo: 1.25 * piece.tempo,
		room:  audio.Room{DecaySeconds: 3.4, DampingHz: 3200, WetGain: 0.6},
		leads: [2]*synth.Instrument{synth.Cello, synth.Celesta},
		pads:  []part{{synth.GlassPad, -17, 0, soft}, {synth.Strings, -19, 0.2, loud}},
		accompaniment: []patternPart{
			{
				part:     part{synth.Pizzicato, -7, -0.35, soft},
				patterns: tenseOstinatos, lowestPitch: lowestArpeggioPitch, staccatoBeats: 0.4,
			},
			{part: part{synth.BowedBass, -12, 0, soft}, patterns: wholeBarRoot, lowestPitch: lowestBassPitch, isPedal: true},
			{part: part{synth.FrameDrum, -9, 0.1, medium}, patterns: doubleStrokes, lowestPitch: lowestDrumPitch, isPedal: true},
		},
	}
}

// arrangeEpic is orchestral and minor: horns and violins over strings, choir and timpani, in a hall.
func arrangeEpic(_ *rand.Rand, piece Piece) arrangement {
	mode := Aeolian
	if piece.key.Mode == Aeolian {
		mode = Dorian
	}
	return arrangement{
		mode:  mode,
		tempo: 1.12 * piece.tempo,
		room:  audio.Room{DecaySeconds: 3.8, DampingHz: 6000, WetGain: 0.75},
		leads: [2]*synth.Instrument{synth.Horn, synth.Violins},
		pads:  []part{{synth.Strings, -14, -0.1, soft}, {synth.Choir, -15, 0.2, medium}},
		accompaniment: []patternPart{
			{
				part:     part{synth.ShortStrings, -7, -0.35, soft},
				patterns: drivingOstinatos, lowestPitch: lowestArpeggioPitch, staccatoBeats: 0.2,
			},
			{part: part{synth.BowedBass, -10, 0, soft}, patterns: wholeBarRoot, lowestPitch: lowestBassPitch},
			{
				part:     part{synth.Timpani, -4, 0.15, soft},
				patterns: marchStrokes, softPatterns: wholeBarRoot, lowestPitch: lowestDrumPitch,
			},
		},
	}
}

// arrangeWhimsical is quick, swung and Lydian: staccato clarinet and celesta over pizzicato and marimba.
func arrangeWhimsical(_ *rand.Rand, piece Piece) arrangement {
	return arrangement{
		mode:       Lydian,
		tempo:      1.45 * piece.tempo,
		swingBeats: 0.12,
		isStaccato: true,
		room:       audio.Room{DecaySeconds: 1.7, DampingHz: 6500, WetGain: 0.45},
		leads:      [2]*synth.Instrument{synth.Celesta, synth.Clarinet},
		pads:       []part{{synth.GlassPad, -22, 0, soft}},
		accompaniment: []patternPart{
			{
				part:     part{synth.PluckedBass, -6, 0, soft},
				patterns: alternatingBass, lowestPitch: lowestBassPitch, staccatoBeats: 0.6,
			},
			{part: part{synth.Pizzicato, -11, -0.55, soft}, patterns: offbeatThirds, lowestPitch: lowestOffbeatPitch},
			{part: part{synth.Pizzicato, -11, -0.2, soft}, patterns: offbeatFifths, lowestPitch: lowestOffbeatPitch},
			{part: part{synth.Marimba, -10, 0.5, medium}, patterns: syncopatedFills, lowestPitch: lowestArpeggioPitch},
		},
	}
}
