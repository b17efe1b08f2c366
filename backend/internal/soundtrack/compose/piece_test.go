package compose

import (
	"fmt"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/synth"
)

const testPieceCount = 60

var testStyle = Style{
	Modes:       []Mode{Ionian, Dorian, Phrygian, Lydian, Mixolydian, Aeolian},
	Meters:      []int{3, 4},
	MinTempo:    66,
	MaxTempo:    88,
	Leads:       []*synth.Instrument{synth.Flute},
	SecondLeads: []*synth.Instrument{synth.Cello},
	Arpeggios:   []*synth.Instrument{synth.Guitar},
	Pads:        []*synth.Instrument{synth.Strings},
}

func buildTestPieces() []Piece {
	pieces := make([]Piece, testPieceCount)
	for index := range pieces {
		pieces[index] = NewPiece(strconv.Itoa(index), testStyle)
	}
	return pieces
}

func TestDorianOnDContainsOnlyTheWhiteKeys(t *testing.T) {
	key := Key{Tonic: 62, Mode: Dorian}

	var pitches []int
	for pitch := 48; pitch < 60; pitch++ {
		if key.ContainsPitch(pitch) {
			pitches = append(pitches, pitch)
		}
	}

	assert.Equal(t, []int{48, 50, 52, 53, 55, 57, 59}, pitches)
}

func TestNoProgressionHasADiminishedTriad(t *testing.T) {
	for mode, phrases := range phrasesByMode {
		for _, phrase := range slices.Concat(phrases.openings, phrases.cadences, phrases.departures) {
			for _, triad := range phrase {
				interval := Key{Mode: mode}.measureInterval(int(triad), int(triad)+fifth)
				assert.Equal(t, perfectFifth, interval, "mode %d, phrase %v", mode, phrase)
			}
		}
	}
}

func TestDifferentSeedsGiveDifferentMelodies(t *testing.T) {
	melodies := map[string]bool{}
	for _, piece := range buildTestPieces() {
		melodies[fmt.Sprint(piece.motif, piece.answer)] = true
	}

	assert.Len(t, melodies, testPieceCount)
}

func TestEveryScore(t *testing.T) {
	var scores []Score
	for _, piece := range buildTestPieces() {
		for _, mood := range Moods {
			scores = append(scores, piece.ArrangeScore(mood))
		}
	}

	t.Run("lasts three to four minutes", func(t *testing.T) {
		for _, score := range scores {
			require.InDelta(t, 210, score.Seconds, 30)
		}
	})
	t.Run("has only notes of its key", func(t *testing.T) {
		for _, score := range scores {
			require.False(t, slices.ContainsFunc(score.Notes, func(note synth.Note) bool {
				return !score.Key.ContainsPitch(note.Pitch)
			}))
		}
	})
	t.Run("stays between D2 and A6", func(t *testing.T) {
		for _, score := range scores {
			require.False(t, slices.ContainsFunc(score.Notes, func(note synth.Note) bool {
				return note.Pitch < 38 || note.Pitch > 93
			}))
		}
	})
}

func TestMoodsDifferInTempoAndInstruments(t *testing.T) {
	piece := NewPiece("13", testStyle)

	tempos, leads := map[float64]bool{}, map[*synth.Instrument]bool{}
	for _, mood := range Moods {
		score := piece.ArrangeScore(mood)
		tempos[score.Tempo], leads[score.Notes[0].Instrument] = true, true
	}

	assert.Len(t, tempos, len(Moods))
	assert.Len(t, leads, len(Moods))
}

func TestEveryMoodOpensWithTheMotif(t *testing.T) {
	piece := NewPiece("13", testStyle)

	for _, mood := range Moods {
		score := piece.ArrangeScore(mood)

		for index, note := range piece.motif {
			assert.Equal(t, score.Key.computePitch(note.degree)%octave, score.Notes[index].Pitch%octave, mood)
		}
	}
}
