package synth

import (
	"math"
	"math/rand/v2"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
)

const (
	// sustainedToneSeconds is the period of a sustained tone. Every oscillator completes whole cycles in it.
	sustainedToneSeconds = 5
	wavetableSize        = 2048
	maxHarmonicCount     = 32
	// controlFrameCount is the interval at which vibrato is updated. It divides the tone's frame count.
	controlFrameCount = 32
	minVibratoHz      = 4.4
	maxVibratoHz      = 5.6
	// tremoloPerCent is the amplitude modulation that accompanies each cent of vibrato.
	tremoloPerCent = 0.006
	// sideVoiceGain keeps the detuned voices below the centre voice, so that beats never cancel the tone.
	sideVoiceGain = 0.42
	sideVoicePan  = 0.85
	// Breath noise is a band around the second harmonic.
	breathHarmonic = 2
	breathQ        = 2.5
)

// formant is a resonance of an instrument's body or of a vowel.
type formant struct {
	centerHz, widthHz, gain float64
}

// sustainedTimbre models a bowed, blown or sung instrument as wavetable voices with vibrato.
type sustainedTimbre struct {
	// rolloff is the exponent with which amplitude falls with the harmonic number.
	rolloff float64
	// evenAttenuation, from 0 to 1, removes even harmonics, as a closed pipe does.
	evenAttenuation float64
	cutoffHz        float64
	formants        []formant
	// sideVoiceCents lists the detuning of the voices that make an ensemble, panned left and right in turn.
	sideVoiceCents []float64
	vibratoCents   float64
	breathGain     float64
}

// wavetable holds one cycle and a copy of its first sample, for interpolation.
type wavetable [wavetableSize + 1]float64

func (t sustainedTimbre) synthesizeTone(rng *rand.Rand, frequencyHz float64) tone {
	table := t.buildWavetable(rng, frequencyHz)
	samples := audio.NewLoop(sustainedToneSeconds)
	samples.MixMono(t.synthesizeVoice(rng, table, frequencyHz), 0, 1, 0)
	pan := sideVoicePan
	for _, cents := range t.sideVoiceCents {
		pan = -pan
		samples.MixMono(t.synthesizeVoice(rng, table, frequencyHz*convertCents(cents)), 0, sideVoiceGain, pan)
	}
	if t.breathGain > 0 {
		band := audio.NewBandPass(min(breathHarmonic*frequencyHz, audio.MaxPartialHz), breathQ)
		for channel, noise := range audio.GenerateNoise(rng, sustainedToneSeconds, band) {
			samples.MixChannel(channel, noise, 0, t.breathGain)
		}
	}
	return tone{samples: samples, rms: audio.MeasureRMS(samples[0]), isPeriodic: true}
}

func (t sustainedTimbre) computeAmplitude(harmonic int, frequencyHz float64) float64 {
	harmonicHz := float64(harmonic) * frequencyHz
	amplitude := math.Pow(float64(harmonic), -t.rolloff) / math.Sqrt(1+math.Pow(harmonicHz/t.cutoffHz, 4))
	if harmonic%2 == 0 {
		amplitude *= 1 - t.evenAttenuation
	}
	for _, resonance := range t.formants {
		distance := (harmonicHz - resonance.centerHz) / resonance.widthHz
		amplitude *= 1 + resonance.gain*math.Exp(-distance*distance)
	}
	return amplitude
}

func (t sustainedTimbre) buildWavetable(rng *rand.Rand, frequencyHz float64) *wavetable {
	var table wavetable
	harmonicCount := min(maxHarmonicCount, int(audio.MaxPartialHz/frequencyHz))
	for harmonic := 1; harmonic <= harmonicCount; harmonic++ {
		// Random phases spread each cycle's energy, which removes the buzz of a sawtooth.
		amplitude, phase := t.computeAmplitude(harmonic, frequencyHz), rng.Float64()
		for index := range table {
			table[index] += amplitude * math.Sin(2*math.Pi*(float64(harmonic*index)/wavetableSize+phase))
		}
	}
	return &table
}

func (t sustainedTimbre) synthesizeVoice(rng *rand.Rand, table *wavetable, frequencyHz float64) []float64 {
	samples := make([]float64, audio.CountFrames(sustainedToneSeconds))
	meanStep := roundToWholeCycles(frequencyHz) * wavetableSize / audio.SampleRate
	vibratoHz := roundToWholeCycles(random.DrawUniform(rng, minVibratoHz, maxVibratoHz))
	vibratoDepth, vibratoPhase := convertCents(t.vibratoCents)-1, rng.Float64()
	position := rng.Float64() * wavetableSize
	var step, gain float64
	for index := range samples {
		if index%controlFrameCount == 0 {
			vibrato := math.Sin(2 * math.Pi * (vibratoHz*float64(index)/audio.SampleRate + vibratoPhase))
			step, gain = meanStep*(1+vibratoDepth*vibrato), 1+tremoloPerCent*t.vibratoCents*vibrato
		}
		tableIndex := int(position)
		fraction := position - float64(tableIndex)
		samples[index] = gain * (table[tableIndex] + fraction*(table[tableIndex+1]-table[tableIndex]))
		if position += step; position >= wavetableSize {
			position -= wavetableSize
		}
	}
	return samples
}

func roundToWholeCycles(frequencyHz float64) float64 {
	return math.Round(frequencyHz*sustainedToneSeconds) / sustainedToneSeconds
}
