package synth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/floats"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/audiotest"
	"quibble/backend/internal/soundtrack/random"
)

const testPitch = 62

var allInstruments = []*Instrument{
	FeltPiano, Harp, Guitar, Lute, Pizzicato, PluckedBass, ElectricPiano, Vibraphone, Celesta, Kalimba, Marimba,
	Timpani, FrameDrum, Flute, Clarinet, Horn, Cello, Strings, Violins, ShortStrings, Choir, WarmPad, GlassPad, BowedBass,
}

func renderTestNote(instrument *Instrument, velocity float64) audio.Loop {
	note := Note{Instrument: instrument, Pitch: testPitch, HoldSeconds: 0.3, Velocity: velocity}
	return RenderNotes(random.New("note"), []Note{note}, 2)
}

func TestEveryInstrument(t *testing.T) {
	for _, instrument := range allInstruments {
		loop := renderTestNote(instrument, 0.7)

		t.Run(instrument.Name+" sounds the pitch class of its note", func(t *testing.T) {
			assert.Equal(t, testPitch%12, floats.MaxIdx(audiotest.MeasurePitchEnergy(loop))%12)
		})
		t.Run(instrument.Name+" stays 20 dB below its peak for the first millisecond", func(t *testing.T) {
			onset := audio.Loop{loop[0][:audio.CountFrames(0.001)], loop[1][:audio.CountFrames(0.001)]}
			assert.Less(t, audiotest.MeasurePeak(onset), 0.1*audiotest.MeasurePeak(loop))
		})
	}
}

func TestLowerVelocityGivesADarkerTone(t *testing.T) {
	const treblePitch = testPitch + 30

	softEnergies := audiotest.MeasurePitchEnergy(renderTestNote(FeltPiano, 0.3))
	loudEnergies := audiotest.MeasurePitchEnergy(renderTestNote(FeltPiano, 0.9))

	assert.Less(t, floats.Sum(softEnergies[treblePitch:]), floats.Sum(loudEnergies[treblePitch:])/2)
}

func TestSustainedToneRepeatsWithoutAClick(t *testing.T) {
	for _, instrument := range []*Instrument{Flute, Cello, WarmPad} {
		source := instrument.timbre.synthesizeTone(random.New("tone"), computeFrequency(testPitch))

		assert.Less(t, audiotest.MeasureLoopPointClick(source.samples), 1.2, instrument.Name)
	}
}
