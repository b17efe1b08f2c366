// Package audio processes and encodes stereo loops. Every operation treats the last frame as the
// predecessor of the first, so a loop stays continuous at its loop point.
package audio

import "math"

// SampleRate is in hertz. Its 12 kHz bandwidth holds every partial of the instruments.
const SampleRate = 24000

// Loop holds the left and the right channel, of equal length. Full scale is ±1.
type Loop [2][]float64

// NewLoop returns a silent loop.
func NewLoop(seconds float64) Loop {
	frameCount := CountFrames(seconds)
	return Loop{make([]float64, frameCount), make([]float64, frameCount)}
}

// FrameCount returns the number of samples in each channel.
func (l Loop) FrameCount() int {
	return len(l[0])
}

// MixChannel adds samples to one channel from startSeconds, which may be negative or past the end.
// Samples that run past the end continue at the start.
func (l Loop) MixChannel(channel int, samples []float64, startSeconds, gain float64) {
	offset := WrapIndex(CountFrames(startSeconds), l.FrameCount())
	for len(samples) > 0 {
		destination := l[channel][offset:]
		count := min(len(samples), len(destination))
		for index, sample := range samples[:count] {
			destination[index] += sample * gain
		}
		samples, offset = samples[count:], 0
	}
}

// MixMono adds samples to both channels, at a pan from -1 (left) to 1 (right).
func (l Loop) MixMono(samples []float64, startSeconds, gain, pan float64) {
	for channel, panGain := range ComputePanGains(pan) {
		l.MixChannel(channel, samples, startSeconds, gain*panGain)
	}
}

// ComputePanGains returns constant-power channel gains for a pan from -1 (left) to 1 (right).
func ComputePanGains(pan float64) [2]float64 {
	right, left := math.Sincos((pan + 1) * math.Pi / 4)
	return [2]float64{left, right}
}

// CountFrames converts seconds to the nearest number of frames.
func CountFrames(seconds float64) int {
	return int(math.Round(seconds * SampleRate))
}

// ConvertDecibels returns the amplitude ratio of a level in decibels.
func ConvertDecibels(decibels float64) float64 {
	return math.Pow(10, decibels/20)
}

// ComputeDecayGain returns the gain, after frameCount frames, of a sound that falls by 60 dB in decaySeconds.
func ComputeDecayGain(frameCount int, decaySeconds float64) float64 {
	return ConvertDecibels(-60 * float64(frameCount) / (decaySeconds * SampleRate))
}

// ComputeFade is the smoothstep function: it rises from 0 at progress 0 to 1 at progress 1 and stays there.
func ComputeFade(progress float64) float64 {
	if progress >= 1 {
		return 1
	}
	return progress * progress * (3 - 2*progress)
}

// WrapIndex returns index modulo length, in [0, length).
func WrapIndex(index, length int) int {
	return (index%length + length) % length
}
