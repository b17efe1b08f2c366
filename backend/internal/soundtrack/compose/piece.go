// Package compose writes music. A Piece is the material that identifies a game (tonic, meter and
// motifs), and a Score is that material arranged in one Mood as notes for the synthesiser.
package compose

import (
	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
	"quibble/backend/internal/soundtrack/synth"
)

// The centre of the motif lies between these MIDI pitches, G#4 and E5, where a phone's speaker is
// clear but not shrill.
const (
	lowestMotifCenter  = 68
	highestMotifCenter = 76
)

// Style lists the options from which a piece is drawn. No list may be empty.
type Style struct {
	Modes []Mode
	// Meters lists beats per bar: 3 or 4.
	Meters []int
	// MinTempo and MaxTempo are in beats per minute.
	MinTempo, MaxTempo float64
	// Leads and SecondLeads alternate on the melody, Arpeggios play broken chords, and Pads sustain chords.
	Leads, SecondLeads, Arpeggios, Pads []*synth.Instrument
}

// Piece is the material that all arrangements of one soundtrack share.
type Piece struct {
	seed        string
	style       Style
	key         Key
	tempo       float64
	beatsPerBar int
	// motif opens every main section. answer replies to it and leads the contrasting sections.
	motif, answer motif
}

// Score is an arranged piece, ready to be rendered as a loop.
type Score struct {
	Key Key
	// Tempo is in beats per minute.
	Tempo   float64
	Seconds float64
	Room    audio.Room
	Notes   []synth.Note
}

// NewPiece composes the piece that seed and style determine.
func NewPiece(seed string, style Style) Piece {
	rng := random.New(seed, "piece")
	piece := Piece{
		seed:        seed,
		style:       style,
		key:         Key{Mode: random.PickItem(rng, style.Modes)},
		tempo:       random.DrawUniform(rng, style.MinTempo, style.MaxTempo),
		beatsPerBar: random.PickItem(rng, style.Meters),
	}
	rhythms := rhythmsByMeter[piece.beatsPerBar]
	order := rng.Perm(len(rhythms))
	piece.motif = composeMotif(rng, rhythms[order[0]])
	piece.answer = composeMotif(rng, rhythms[order[1]])

	centerPitch := lowestMotifCenter + rng.IntN(highestMotifCenter-lowestMotifCenter+1)
	piece.key.Tonic += centerPitch - piece.key.computePitch(piece.motif.computeCenter())
	return piece
}

// ArrangeScore returns the piece in mood, which must be one of Moods.
func (p Piece) ArrangeScore(mood Mood) Score {
	rng := random.New(p.seed, string(mood))
	setting := arrangers[mood](rng, p)
	key := Key{Tonic: p.key.Tonic, Mode: setting.mode}
	ensemble := performer{
		rng:         rng,
		key:         key,
		beatsPerBar: float64(p.beatsPerBar),
		setting:     setting,
		bars:        p.writeBars(key, setting.tempo),
	}
	return Score{
		Key:     key,
		Tempo:   setting.tempo,
		Seconds: ensemble.computeSeconds(len(ensemble.bars), 0),
		Room:    setting.room,
		Notes:   ensemble.performParts(),
	}
}

func (p Piece) writeBars(key Key, tempo float64) []bar {
	chords := chooseProgressions(random.New(p.seed, "harmony"), key.Mode)
	bars := planBars(chords, float64(p.beatsPerBar)*secondsPerMinute/tempo)
	leadVoices(key, bars)
	writeMelody(p, key, bars)
	return bars
}
