package ambience

import (
	"math"
	"math/rand/v2"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
)

const (
	maxEventPan = 0.85
	burstQ      = 1.6
	// chirpOvertoneGain is the level of a chirp's second harmonic.
	chirpOvertoneGain = 0.08
)

// scene is an ambience under construction: continuous noise bands, and short events scattered over them.
type scene struct {
	loop audio.Loop
	rng  *rand.Rand
}

// valueRange is a range of positive values, from which draws are log-uniform.
type valueRange struct {
	low, high float64
}

func (s scene) drawValue(bounds valueRange) float64 {
	return random.DrawLogUniform(s.rng, bounds.low, bounds.high)
}

func (s scene) drawStartSeconds() float64 {
	return random.DrawUniform(s.rng, 0, loopSeconds)
}

func (s scene) drawPan() float64 {
	return random.DrawUniform(s.rng, -maxEventPan, maxEventPan)
}

// envelope lists gains at equal intervals over the loop. The last gain leads back to the first.
type envelope []float64

func (s scene) drawEnvelope(pointCount int, minGain float64) envelope {
	gains := make(envelope, pointCount)
	for index := range gains {
		gains[index] = s.drawValue(valueRange{minGain, 1})
	}
	return gains
}

func (e envelope) applyTo(samples []float64) {
	for point, startGain := range e {
		segment := samples[point*len(samples)/len(e) : (point+1)*len(samples)/len(e)]
		change := e[(point+1)%len(e)] - startGain
		for index := range segment {
			segment[index] *= startGain + change*audio.ComputeFade(float64(index)/float64(len(segment)))
		}
	}
}

// noiseBand is continuous noise between two frequencies.
type noiseBand struct {
	lowHz, highHz float64
	// rms is the band's level where its envelope is 1.
	rms      float64
	envelope envelope
	// sweepSeconds delays the right channel, so that each swell crosses the stereo field.
	sweepSeconds float64
}

func (s scene) addNoiseBand(band noiseBand) {
	noise := audio.GenerateNoise(s.rng, loopSeconds, audio.NewHighPass(band.lowHz), audio.NewLowPass(band.highHz))
	for channel, samples := range noise {
		gain := band.rms / audio.MeasureRMS(samples)
		band.envelope.applyTo(samples)
		s.loop.MixChannel(channel, samples, float64(channel)*band.sweepSeconds, gain)
	}
}

// burstSet describes impacts such as raindrops and crackles.
type burstSet struct {
	clusterCount int
	// maxClusterSize is the greatest number of bursts that follow each other in one position.
	maxClusterSize               int
	centerHz, decaySeconds, gain valueRange
}

var burstGapSeconds = valueRange{0.008, 0.09}

func (s scene) addBursts(set burstSet) {
	for range set.clusterCount {
		startSeconds, pan := s.drawStartSeconds(), s.drawPan()
		for range 1 + s.rng.IntN(set.maxClusterSize) {
			band := audio.NewBandPass(s.drawValue(set.centerHz), burstQ)
			burst := audio.GenerateNoiseBurst(s.rng, s.drawValue(set.decaySeconds), band)
			s.loop.MixMono(burst, startSeconds, s.drawValue(set.gain), pan)
			startSeconds += s.drawValue(burstGapSeconds)
		}
	}
}

// generateChirp returns a tone that fades in and out while it glides from startHz to endHz.
func generateChirp(startHz, endHz, seconds float64) []float64 {
	samples := make([]float64, audio.CountFrames(seconds))
	var phase float64
	for index := range samples {
		progress := float64(index) / float64(len(samples))
		phase += 2 * math.Pi * (startHz + (endHz-startHz)*audio.ComputeFade(progress)) / audio.SampleRate
		samples[index] = math.Sin(phase) + chirpOvertoneGain*math.Sin(2*phase)
	}
	envelope{0, 1, 0.6}.applyTo(samples)
	return samples
}
