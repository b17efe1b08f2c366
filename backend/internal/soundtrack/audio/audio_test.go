package audio_test

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"math"
	"testing"

	"github.com/mewkiz/flac"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/audiotest"
	"quibble/backend/internal/soundtrack/random"
)

func buildSineLoop(frequencyHz, amplitude float64) audio.Loop {
	loop := audio.NewLoop(1)
	for _, samples := range loop {
		for index := range samples {
			samples[index] = amplitude * math.Sin(2*math.Pi*frequencyHz*float64(index)/audio.SampleRate)
		}
	}
	return loop
}

func decodeFLAC(t *testing.T, encoded []byte) audio.Loop {
	t.Helper()
	stream, err := flac.New(bytes.NewReader(encoded))
	require.NoError(t, err)
	var loop audio.Loop
	for {
		block, err := stream.ParseNext()
		if errors.Is(err, io.EOF) {
			require.EqualValues(t, stream.Info.NSamples, loop.FrameCount())
			return loop
		}
		require.NoError(t, err)
		for channel, subframe := range block.Subframes {
			for _, sample := range subframe.Samples {
				loop[channel] = append(loop[channel], float64(sample)/(1<<15))
			}
		}
	}
}

func TestMixChannelContinuesAtTheStartOfTheLoop(t *testing.T) {
	loop := audio.Loop{make([]float64, 4), make([]float64, 4)}

	loop.MixChannel(0, []float64{1, 2, 3}, -1.0/audio.SampleRate, 2)

	assert.Equal(t, audio.Loop{{4, 6, 0, 2}, {0, 0, 0, 0}}, loop)
}

// EBU Tech 3341 calibrates meters with this signal.
func TestStereoKilohertzSineAtMinus23DecibelsMeasuresMinus23LUFS(t *testing.T) {
	loop := buildSineLoop(1000, audio.ConvertDecibels(-23))

	assert.InDelta(t, -23, loop.MeasureLoudness(), 0.1)
}

func TestNormalizeLoudnessLimitsPeaks(t *testing.T) {
	loop := buildSineLoop(1000, 0.01)
	loop[0][100] = 0.2

	loop.NormalizeLoudness(-18)

	assert.InDelta(t, audio.PeakCeiling, audiotest.MeasurePeak(loop), 0.001)
}

func TestReverbTailWrapsToTheStartAndDecaysAtTheStatedRate(t *testing.T) {
	loop := audio.NewLoop(2)
	loop.MixMono(audio.GenerateNoiseBurst(random.New("burst"), 0.02, audio.NewLowPass(800)), -0.02, 1, 0)

	loop.ApplyReverb(audio.Room{DecaySeconds: 2, DampingHz: 12000, WetGain: 1})

	earlyRMS := audio.MeasureRMS(loop[0][audio.CountFrames(0.25):audio.CountFrames(0.75)])
	lateRMS := audio.MeasureRMS(loop[0][audio.CountFrames(1.25):audio.CountFrames(1.75)])
	assert.InDelta(t, -30, 20*math.Log10(lateRMS/earlyRMS), 2)
}

func TestApplyFilterKeepsALoopSeamless(t *testing.T) {
	loop := buildSineLoop(100, 0.5)

	loop.ApplyFilter(audio.NewLowPass(100))

	assert.Less(t, audiotest.MeasureLoopPointClick(loop), 1.1)
}

func TestMeasureLoopPointClickDetectsATruncatedCycle(t *testing.T) {
	assert.Greater(t, audiotest.MeasureLoopPointClick(buildSineLoop(100.01, 0.5)), 10.0)
}

func TestEncodeFLACPreservesEveryFrameToTheSignificantBits(t *testing.T) {
	for _, frameCount := range []int{1, 3, 2048, 2049, 5000} {
		for _, significantBits := range []uint{12, 14, 16} {
			t.Run(fmt.Sprintf("%d frames of %d bits", frameCount, significantBits), func(t *testing.T) {
				seconds := float64(frameCount) / audio.SampleRate
				loop := audio.GenerateNoise(random.New("noise"), seconds, audio.NewLowPass(500))

				encoded, err := loop.EncodeFLAC(significantBits)

				require.NoError(t, err)
				for channel, samples := range decodeFLAC(t, encoded) {
					require.Len(t, samples, frameCount)
					assert.InDeltaSlice(t, loop[channel], samples, math.Exp2(-float64(significantBits)))
				}
			})
		}
	}
}
