package ambience

import (
	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
)

const (
	// utteranceCount keeps about a dozen voices sounding, too many for any one to be followed.
	utteranceCount   = 200
	minSyllableCount = 4
	maxSyllableCount = 11
	// declinationRatio lowers the pitch from each syllable to the next, as in a spoken sentence.
	declinationRatio = 0.98
	formantQ         = 5
	aspirationGain   = 0.9
	crowdCutoffHz    = 1300
	clinkCount       = 9
	clinkSeconds     = 0.45
)

var (
	voicePitchHz    = valueRange{100, 230}
	intonationRatio = valueRange{0.87, 1.15}
	syllableSeconds = valueRange{0.11, 0.32}
	// vowelFormants lists the first two formants of six vowels, in hertz.
	vowelFormants = [][2]float64{{730, 1090}, {530, 1840}, {390, 1990}, {570, 840}, {440, 1020}, {500, 1500}}
	// glassPartialRatios are the modes of a drinking glass relative to its lowest.
	glassPartialRatios = []float64{1, 2.32, 4.25}
)

func buildTavern(s scene) {
	for index := range utteranceCount {
		s.addUtterance(float64(index) * loopSeconds / utteranceCount)
	}
	s.loop.ApplyFilter(audio.NewLowPass(crowdCutoffHz))
	for range clinkCount {
		s.addClink()
	}
	knocks := burstSet{
		clusterCount: 14, maxClusterSize: 2,
		centerHz: valueRange{180, 520}, decaySeconds: valueRange{0.07, 0.14}, gain: valueRange{0.8, 2},
	}
	s.addBursts(knocks)
	s.loop.ApplyReverb(audio.Room{DecaySeconds: 1.2, DampingHz: 4000, WetGain: 1.6})
	s.addNoiseBand(noiseBand{lowHz: 70, highHz: 350, rms: 0.06, envelope: s.drawEnvelope(30, 0.7)})
}

func (s scene) addUtterance(startSeconds float64) {
	pitchHz, gain, pan := s.drawValue(voicePitchHz), s.drawValue(valueRange{0.35, 1}), s.drawPan()
	for range minSyllableCount + s.rng.IntN(maxSyllableCount-minSyllableCount+1) {
		seconds := s.drawValue(syllableSeconds)
		s.loop.MixMono(s.generateSyllable(pitchHz, seconds), startSeconds, gain, pan)
		startSeconds += seconds
		pitchHz *= declinationRatio
	}
}

// generateSyllable passes a gliding sawtooth and breath noise through the formants of a random vowel.
func (s scene) generateSyllable(pitchHz, seconds float64) []float64 {
	samples := make([]float64, audio.CountFrames(seconds))
	vowel := random.PickItem(s.rng, vowelFormants)
	first := audio.NewBandPass(vowel[0]*s.drawValue(intonationRatio), formantQ)
	second := audio.NewBandPass(vowel[1]*s.drawValue(intonationRatio), formantQ)
	frequencyHz := pitchHz * s.drawValue(intonationRatio)
	glideHz := (pitchHz*s.drawValue(intonationRatio) - frequencyHz) / float64(len(samples))
	var sawtooth float64
	for index := range samples {
		frequencyHz += glideHz
		if sawtooth += 2 * frequencyHz / audio.SampleRate; sawtooth > 1 {
			sawtooth -= 2
		}
		source := sawtooth + random.DrawUniform(s.rng, -aspirationGain, aspirationGain)
		samples[index] = first.ProcessSample(source) + second.ProcessSample(source)
	}
	envelope{0, 1, 0.8, 0.5}.applyTo(samples)
	return samples
}

func (s scene) addClink() {
	samples := make([]float64, audio.CountFrames(clinkSeconds))
	frequencyHz := s.drawValue(valueRange{1500, 2900})
	for _, ratio := range glassPartialRatios {
		audio.AddDampedSine(samples, frequencyHz*ratio, 1/ratio, clinkSeconds/ratio)
	}
	s.loop.MixMono(samples, s.drawStartSeconds(), s.drawValue(valueRange{0.15, 0.4}), s.drawPan())
}
