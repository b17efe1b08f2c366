package audio

import (
	"math"
	"math/cmplx"
	"math/rand/v2"
)

// MaxPartialHz is the highest frequency that a source may generate, safely below the Nyquist frequency.
const MaxPartialHz = 0.42 * SampleRate

// AddDampedSine adds a sine that falls by 60 dB in decaySeconds. It adds nothing above MaxPartialHz.
func AddDampedSine(samples []float64, frequencyHz, amplitude, decaySeconds float64) {
	if frequencyHz > MaxPartialHz {
		return
	}
	// After 1.5 decay times the sine is at -90 dB, below the resolution of the output.
	audibleCount := min(len(samples), CountFrames(1.5*decaySeconds))
	rotation := cmplx.Rect(ComputeDecayGain(1, decaySeconds), 2*math.Pi*frequencyHz/SampleRate)
	phasor := complex(amplitude, 0)
	for index := range audibleCount {
		samples[index] += imag(phasor)
		phasor *= rotation
	}
}

// GenerateNoiseBurst returns filtered white noise that falls by 60 dB in decaySeconds.
func GenerateNoiseBurst(rng *rand.Rand, decaySeconds float64, filter Filter) []float64 {
	samples := make([]float64, CountFrames(decaySeconds))
	amplitude, decayGain := 1.0, ComputeDecayGain(1, decaySeconds)
	for index := range samples {
		samples[index] = amplitude * filter.ProcessSample(rng.NormFloat64())
		amplitude *= decayGain
	}
	return samples
}

// GenerateNoise returns white noise, independent in each channel, that has passed through filters.
func GenerateNoise(rng *rand.Rand, seconds float64, filters ...Filter) Loop {
	loop := NewLoop(seconds)
	for _, samples := range loop {
		for index := range samples {
			samples[index] = 2*rng.Float64() - 1
		}
	}
	for _, filter := range filters {
		loop.ApplyFilter(filter)
	}
	return loop
}
