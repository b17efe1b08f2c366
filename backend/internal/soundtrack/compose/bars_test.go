package compose

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// visitBarPairs visits each bar of each test piece with its successor, across the loop point too.
func visitBarPairs(visit func(piece Piece, current, next bar)) {
	for _, piece := range buildTestPieces() {
		bars := piece.writeBars(piece.key, piece.tempo)
		for index, current := range bars {
			visit(piece, current, bars[(index+1)%len(bars)])
		}
	}
}

func TestMotifReturnsUnchangedInAtLeastThreeSections(t *testing.T) {
	for _, piece := range buildTestPieces() {
		var statementCount int
		for sectionBars := range slices.Chunk(piece.writeBars(piece.key, piece.tempo), barsPerSection) {
			if slices.Equal(sectionBars[0].melody, piece.motif) {
				statementCount++
			}
		}

		require.GreaterOrEqual(t, statementCount, 3, "seed %s", piece.seed)
	}
}

func TestStressedMelodyNotesAreChordTones(t *testing.T) {
	visitBarPairs(func(piece Piece, current, _ bar) {
		for _, note := range current.melody {
			if note.isStressed() {
				require.True(t, current.chord.containsDegree(note.degree), "seed %s: %+v", piece.seed, current)
			}
		}
	})
}

func TestMelodyMostlyCrossesBarLinesByAThirdOrLess(t *testing.T) {
	var crossingCount, leapCount float64
	visitBarPairs(func(_ Piece, current, next bar) {
		if len(current.melody) > 0 && len(next.melody) > 0 {
			crossingCount++
			if measureDistance(current.melody[len(current.melody)-1].degree, next.melody[0].degree) >= minLeapSteps {
				leapCount++
			}
		}
	})

	require.Less(t, leapCount/crossingCount, 0.25)
}

func TestChordVoicesMoveAtMostAFifth(t *testing.T) {
	visitBarPairs(func(piece Piece, current, next bar) {
		for voice, pitch := range current.voicing {
			require.LessOrEqual(t, measureDistance(pitch, next.voicing[voice]), perfectFifth, "seed %s", piece.seed)
		}
	})
}

func TestChordsAvoidParallelFifthsAndOctaves(t *testing.T) {
	visitBarPairs(func(piece Piece, current, next bar) {
		require.Zero(t, countParallels(piece.key, current, next), "seed %s: %+v to %+v", piece.seed, current, next)
	})
}

func TestCountParallelsDetectsRootPositionTriadsMovingByStep(t *testing.T) {
	cMajor, dMinor := bar{chord: 0, voicing: voicing{60, 64, 67}}, bar{chord: 1, voicing: voicing{62, 65, 69}}

	require.Equal(t, 3, countParallels(Key{Tonic: 60, Mode: Ionian}, cMajor, dMinor))
}
