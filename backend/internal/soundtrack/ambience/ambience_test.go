package ambience

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/audiotest"
)

func TestEveryAmbience(t *testing.T) {
	for _, name := range ListNames() {
		loop := renderLoop(name)

		t.Run(string(name)+" has the target loudness", func(t *testing.T) {
			assert.InDelta(t, targetLUFS, loop.MeasureLoudness(), 0.2)
		})
		t.Run(string(name)+" does not clip", func(t *testing.T) {
			assert.Less(t, audiotest.MeasurePeak(loop), audio.PeakCeiling)
		})
		t.Run(string(name)+" has no click at the loop point", func(t *testing.T) {
			assert.Less(t, audiotest.MeasureLoopPointClick(loop), 1.2)
		})
		t.Run(string(name)+" keeps its level across the loop point", func(t *testing.T) {
			windowSize := audio.CountFrames(0.25)
			endRMS := audio.MeasureRMS(loop[0][loop.FrameCount()-windowSize:])
			assert.InEpsilon(t, endRMS, audio.MeasureRMS(loop[0][:windowSize]), 0.4)
		})
	}
}

func TestRainWhichCompressesLeastStaysNearOneMegabyte(t *testing.T) {
	encoded, err := RenderFLAC(Rain)

	require.NoError(t, err)
	assert.Less(t, len(encoded), 1<<20)
}

func TestRenderFLACRejectsAnUnknownName(t *testing.T) {
	_, err := RenderFLAC("volcano")

	assert.ErrorContains(t, err, `unknown ambience "volcano"`)
}
