// Package audiotest measures loops for tests.
package audiotest

import (
	"math"
	"math/cmplx"
	"slices"

	"gonum.org/v1/gonum/dsp/fourier"
	"gonum.org/v1/gonum/floats"

	"quibble/backend/internal/soundtrack/audio"
)

const (
	// A click is broadband, so it stands out above clickBandHz, where the music has little energy.
	clickBandHz = 6000
	// The frames on each side of the loop point that hold a click, and that it is compared with.
	clickFrameCount   = 4
	contextFrameCount = 1200
)

// MeasurePeak returns the largest absolute sample.
func MeasurePeak(loop audio.Loop) float64 {
	return max(floats.Norm(loop[0], math.Inf(1)), floats.Norm(loop[1], math.Inf(1)))
}

// MeasureLoopPointClick returns the high-frequency peak at the loop point divided by that of the
// 50 ms on either side. A seamless loop gives about 1 or less.
func MeasureLoopPointClick(loop audio.Loop) float64 {
	var ratio float64
	for _, samples := range loop {
		joined := slices.Concat(samples[len(samples)-2*contextFrameCount:], samples[:contextFrameCount])
		highPass := audio.NewHighPass(clickBandHz)
		highPass.ProcessSamples(joined)
		start, end := 2*contextFrameCount-clickFrameCount, 2*contextFrameCount+clickFrameCount
		context := slices.Concat(joined[contextFrameCount:start], joined[end:])
		ratio = max(ratio, floats.Norm(joined[start:end], math.Inf(1))/floats.Norm(context, math.Inf(1)))
	}
	return ratio
}

// MeasureCorrelation returns the correlation of the channels: 1 for mono, 0 for independent channels.
func MeasureCorrelation(loop audio.Loop) float64 {
	return floats.Dot(loop[0], loop[1]) / (floats.Norm(loop[0], 2) * floats.Norm(loop[1], 2))
}

// MeasurePitchEnergy returns, for each MIDI pitch, the fraction of the left channel's energy that
// lies within 50 cents of it.
func MeasurePitchEnergy(loop audio.Loop) []float64 {
	const pitchCount, concertPitch, concertPitchHz = 128, 69, 440
	transform := fourier.NewFFT(loop.FrameCount())
	energies := make([]float64, pitchCount)
	for index, coefficient := range transform.Coefficients(nil, loop[0]) {
		pitch := concertPitch + 12*math.Log2(transform.Freq(index)*audio.SampleRate/concertPitchHz)
		magnitude := cmplx.Abs(coefficient)
		energies[int(math.Round(min(max(pitch, 0), pitchCount-1)))] += magnitude * magnitude
	}
	floats.Scale(1/floats.Sum(energies), energies)
	return energies
}
