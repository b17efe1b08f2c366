package synth

import (
	"math"
	"math/rand/v2"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
)

const (
	middleCHz            = 261.63
	maxStruckToneSeconds = 6
	// onsetSeconds is the part of a decaying tone that determines how loud it seems.
	onsetSeconds = 0.3
	// Each partial is a prompt sound that decays quickly and a quieter aftersound that lasts.
	promptDecayRatio = 0.3
	aftersoundGain   = 0.55
	impactSeconds    = 0.06
	// impactCutoffRatio is the bandwidth of the impact noise in multiples of the fundamental.
	impactCutoffRatio  = 3
	stringPartialCount = 16
)

// partial is one mode of vibration. Its frequency and decay time are relative to the fundamental's.
type partial struct {
	frequencyRatio, amplitude, decayRatio float64
}

// struckTimbre models a plucked or struck instrument as a sum of damped sines (modal synthesis).
type struckTimbre struct {
	partials []partial
	// decaySeconds is the 60 dB decay time at middle C. It halves every two octaves.
	decaySeconds float64
	// detuneCents mistunes the aftersound differently in each channel, for slow beats and width.
	detuneCents float64
	// impactGain is the level of the noise of the finger or mallet.
	impactGain float64
}

func (t struckTimbre) synthesizeTone(rng *rand.Rand, frequencyHz float64) tone {
	decaySeconds := t.decaySeconds * math.Sqrt(middleCHz/frequencyHz)
	samples := audio.NewLoop(min(max(decaySeconds, onsetSeconds), maxStruckToneSeconds))
	for _, channel := range samples {
		for _, mode := range t.partials {
			modeHz, modeSeconds := frequencyHz*mode.frequencyRatio, decaySeconds*mode.decayRatio
			detuneRatio := convertCents(random.DrawUniform(rng, -t.detuneCents, t.detuneCents))
			audio.AddDampedSine(channel, modeHz, mode.amplitude, modeSeconds*promptDecayRatio)
			audio.AddDampedSine(channel, modeHz*detuneRatio, mode.amplitude*aftersoundGain, modeSeconds)
		}
	}
	impactFilter := audio.NewLowPass(min(impactCutoffRatio*frequencyHz, audio.MaxPartialHz))
	samples.MixMono(audio.GenerateNoiseBurst(rng, impactSeconds, impactFilter), 0, t.impactGain, 0)
	return tone{samples: samples, rms: audio.MeasureRMS(samples[0][:audio.CountFrames(onsetSeconds)])}
}

// stringModel describes the partials of a vibrating string.
type stringModel struct {
	// excitationPosition is the fraction of the string's length at which it is plucked or struck.
	excitationPosition float64
	// rolloff is the exponent with which amplitude falls with the harmonic number.
	rolloff float64
	// stiffness is the inharmonicity coefficient, which sharpens the upper partials.
	stiffness float64
	// damping is the increase in decay rate from each harmonic to the next.
	damping float64
}

func (m stringModel) listPartials() []partial {
	partials := make([]partial, stringPartialCount)
	for index := range partials {
		harmonic := float64(index + 1)
		partials[index] = partial{
			frequencyRatio: harmonic * math.Sqrt(1+m.stiffness*(harmonic*harmonic-1)),
			amplitude:      math.Sin(math.Pi*harmonic*m.excitationPosition) / math.Pow(harmonic, m.rolloff),
			decayRatio:     1 / (1 + m.damping*(harmonic-1)),
		}
	}
	return partials
}
