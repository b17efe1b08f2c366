// Package synth turns notes into audio. It synthesises one tone for each instrument and pitch, and
// shapes that tone for each note, as a sampler does with a recording.
package synth

import (
	"math"
	"math/rand/v2"
	"slices"
	"sync"

	"quibble/backend/internal/soundtrack/audio"
)

const (
	concertPitch   = 69
	concertPitchHz = 440
	centsPerOctave = 1200

	// A note's low-pass cutoff is minCutoffRatio times its fundamental, plus up to velocityCutoffHz:
	// a softer note is darker as well as quieter.
	minCutoffRatio   = 2
	velocityCutoffHz = 6500

	// sustainedMelodyDecibels offsets the greater energy of notes that do not decay.
	sustainedMelodyDecibels = -4
)

// Note is one sound of one instrument.
type Note struct {
	Instrument *Instrument
	// Pitch is a MIDI note number: 60 is middle C.
	Pitch        int
	StartSeconds float64
	// HoldSeconds is the time from the start of the note to the start of its release.
	HoldSeconds float64
	// Velocity, from 0 to 1, sets loudness and brightness.
	Velocity float64
	// LevelDecibels is the level of the note's part in the mix.
	LevelDecibels float64
	// Pan is from -1 (left) to 1 (right).
	Pan float64
}

// Instrument is a timbre with an envelope.
type Instrument struct {
	Name string
	// MelodyOctave moves a melody from the treble into the instrument's best register.
	MelodyOctave   int
	attackSeconds  float64
	releaseSeconds float64
	timbre         timbre
}

// MelodyDecibels returns the level at which the instrument's melody is as prominent as any other's.
func (i *Instrument) MelodyDecibels() float64 {
	if _, isSustained := i.timbre.(sustainedTimbre); isSustained {
		return sustainedMelodyDecibels
	}
	return 0
}

type timbre interface {
	synthesizeTone(rng *rand.Rand, frequencyHz float64) tone
}

// tone is the sound of one instrument at one pitch, without an envelope.
type tone struct {
	samples audio.Loop
	// rms is the level by which samples are divided, so that all instruments are equally loud.
	rms float64
	// isPeriodic marks a tone that can start at any frame and repeat indefinitely.
	isPeriodic bool
}

// RenderNotes mixes notes into a loop of the given length. Notes that outlast it continue at its start.
func RenderNotes(rng *rand.Rand, notes []Note, seconds float64) audio.Loop {
	output := audio.NewLoop(seconds)
	samplers := []*sampler{{output: output, channel: 0}, {output: output, channel: 1}}
	for _, group := range groupByTone(notes) {
		source := group[0].Instrument.timbre.synthesizeTone(rng, computeFrequency(group[0].Pitch))
		var workers sync.WaitGroup
		for _, channelSampler := range samplers {
			workers.Go(func() {
				for _, note := range group {
					channelSampler.playNote(source, note)
				}
			})
		}
		workers.Wait()
	}
	return output
}

// groupByTone groups notes by instrument and pitch, so that only one tone is in memory at a time.
func groupByTone(notes []Note) [][]Note {
	var groups [][]Note
	for _, note := range notes {
		index := slices.IndexFunc(groups, func(group []Note) bool {
			return group[0].Instrument == note.Instrument && group[0].Pitch == note.Pitch
		})
		if index < 0 {
			groups = append(groups, []Note{note})
		} else {
			groups[index] = append(groups[index], note)
		}
	}
	return groups
}

// computeFrequency returns the frequency in hertz of a MIDI pitch in equal temperament.
func computeFrequency(pitch int) float64 {
	return concertPitchHz * math.Exp2(float64(pitch-concertPitch)/12)
}

func convertCents(cents float64) float64 {
	return math.Exp2(cents / centsPerOctave)
}

// sampler plays notes into one channel of output.
type sampler struct {
	output  audio.Loop
	channel int
	buffer  []float64
}

func (s *sampler) playNote(source tone, note Note) {
	frameCount := audio.CountFrames(note.HoldSeconds + note.Instrument.releaseSeconds)
	offset := 0
	if source.isPeriodic {
		// Each note enters the tone at a different point, so that repeated notes differ.
		offset = audio.WrapIndex(audio.CountFrames(note.StartSeconds), source.samples.FrameCount())
	} else {
		frameCount = min(frameCount, source.samples.FrameCount())
	}
	s.buffer = slices.Grow(s.buffer[:0], frameCount)[:frameCount]
	copyRepeating(s.buffer, source.samples[s.channel], offset)

	cutoffHz := minCutoffRatio*computeFrequency(note.Pitch) + velocityCutoffHz*note.Velocity*note.Velocity
	lowPass := audio.NewLowPass(min(cutoffHz, audio.MaxPartialHz))
	lowPass.ProcessSamples(s.buffer)
	note.Instrument.applyEnvelope(s.buffer)

	gain := audio.ConvertDecibels(note.LevelDecibels) * note.Velocity / source.rms
	s.output.MixChannel(s.channel, s.buffer, note.StartSeconds, gain*audio.ComputePanGains(note.Pan)[s.channel])
}

func copyRepeating(destination, source []float64, offset int) {
	copiedCount := copy(destination, source[offset:])
	for copiedCount < len(destination) {
		copiedCount += copy(destination[copiedCount:], source)
	}
}

func (i *Instrument) applyEnvelope(samples []float64) {
	attackCount := audio.CountFrames(i.attackSeconds)
	for index := range min(attackCount, len(samples)) {
		samples[index] *= audio.ComputeFade(float64(index) / float64(attackCount))
	}
	releaseCount := audio.CountFrames(i.releaseSeconds)
	for index := range min(releaseCount, len(samples)) {
		remaining := float64(index) / float64(releaseCount)
		samples[len(samples)-1-index] *= remaining * remaining
	}
}
