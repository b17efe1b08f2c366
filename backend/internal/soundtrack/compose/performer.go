package compose

import (
	"cmp"
	"math"
	"math/rand/v2"

	"quibble/backend/internal/soundtrack/random"
	"quibble/backend/internal/soundtrack/synth"
)

const secondsPerMinute = 60

// Expression and humanisation.
const (
	// rubatoBeats is the depth of a tempo curve that is fastest mid-phrase and slowest between phrases.
	rubatoBeats         = 0.07
	timingJitterSeconds = 0.012
	velocityJitter      = 0.08
	// phraseSwell is the relative increase in velocity at the middle of a phrase.
	phraseSwell    = 0.12
	weakBeatAccent = 0.92
	offbeatAccent  = 0.82
	// heldNoteExtraBeats extends a held note that has no pickup after it, leaving a short breath.
	heldNoteExtraBeats = 0.6
	// padAnticipationBeats starts a pad's slow attack early, so that its chord is heard on the bar line.
	padAnticipationBeats = 0.35
)

// Levels of the melody, and of the second lead instrument when it echoes or doubles the melody.
const (
	melodyDecibels   = -2
	echoDecibels     = -9
	doublingDecibels = -10
)

var (
	velocityByDynamic = [...]float64{soft: 0.62, medium: 0.68, loud: 0.76}
	leadPans          = [2]float64{0.12, 0.3}
)

// performer turns bars into the timed notes of an arrangement's parts.
type performer struct {
	rng         *rand.Rand
	key         Key
	beatsPerBar float64
	setting     arrangement
	bars        []bar
	notes       []synth.Note
}

func (p *performer) performParts() []synth.Note {
	for barIndex, current := range p.bars {
		secondIndex := 1 - current.leadIndex
		p.playMotif(current.melody, barIndex, current.leadIndex, melodyDecibels)
		p.playMotif(current.echo, barIndex, secondIndex, echoDecibels)
		if current.dynamic == loud {
			p.playMotif(current.melody, barIndex, secondIndex, doublingDecibels)
		}
	}
	for _, pad := range p.setting.pads {
		for voice := range len(voicing{}) {
			p.playPadVoice(pad, voice)
		}
	}
	for _, accompanist := range p.setting.accompaniment {
		firstPatternIndex := p.rng.IntN(len(accompanist.patterns))
		for barIndex := range p.bars {
			p.playPattern(accompanist, barIndex, firstPatternIndex+barIndex/barsPerSection)
		}
	}
	return p.notes
}

func (p *performer) playMotif(notes motif, barIndex, leadIndex int, levelDecibels float64) {
	instrument := p.setting.leads[leadIndex]
	lead := part{instrument, levelDecibels + instrument.MelodyDecibels(), leadPans[leadIndex], soft}
	for _, note := range notes {
		lengthBeats := note.lengthBeats
		if len(notes) == 1 {
			lengthBeats += heldNoteExtraBeats
		}
		if p.setting.isStaccato {
			lengthBeats /= 2
		}
		pitch := p.key.computePitch(note.degree) + octave*instrument.MelodyOctave
		p.playNote(lead, pitch, barIndex, note.startBeat, lengthBeats)
	}
}

// playPadVoice plays one voice of the chords, and ties a repeated pitch within a phrase.
func (p *performer) playPadVoice(pad part, voice int) {
	for start := 0; start < len(p.bars); {
		pitch := p.bars[start].voicing[voice]
		end := start + 1
		for end%barsPerPhrase != 0 && p.bars[end].voicing[voice] == pitch {
			end++
		}
		p.playNote(pad, pitch, start, -padAnticipationBeats, float64(end-start)*p.beatsPerBar)
		start = end
	}
}

func (p *performer) playPattern(accompanist patternPart, barIndex, patternIndex int) {
	triad, patterns := p.bars[barIndex].chord, accompanist.patterns
	if accompanist.isPedal {
		triad = tonicChord
	}
	if p.bars[barIndex].dynamic == soft && accompanist.softPatterns != nil {
		patterns = accompanist.softPatterns
	}
	rootPitch := p.key.computePitch(int(triad))
	transposition := foldPitch(rootPitch, accompanist.lowestPitch) - rootPitch
	for step, member := range patterns[patternIndex%len(patterns)] {
		beat := float64(step) / stepsPerBeat
		if member == rest || beat >= p.beatsPerBar {
			continue
		}
		degree := int(triad) + member
		if p.key.isAvoidNote(degree, triad) {
			degree--
		}
		lengthBeats := cmp.Or(accompanist.staccatoBeats, p.beatsPerBar-beat)
		p.playNote(accompanist.part, p.key.computePitch(degree)+transposition, barIndex, beat, lengthBeats)
	}
}

// playNote appends a humanised note, unless player rests in the bar's section.
func (p *performer) playNote(player part, pitch, barIndex int, beat, lengthBeats float64) {
	if p.bars[barIndex].dynamic < player.minDynamic {
		return
	}
	startSeconds := p.computeSeconds(barIndex, beat)
	p.notes = append(p.notes, synth.Note{
		Instrument:    player.instrument,
		Pitch:         pitch,
		StartSeconds:  startSeconds + random.DrawUniform(p.rng, -timingJitterSeconds, timingJitterSeconds),
		HoldSeconds:   p.computeSeconds(barIndex, beat+lengthBeats) - startSeconds,
		Velocity:      p.computeVelocity(barIndex, beat) * random.DrawUniform(p.rng, 1-velocityJitter, 1+velocityJitter),
		LevelDecibels: player.levelDecibels,
		Pan:           player.pan,
	})
}

func (p *performer) computeVelocity(barIndex int, beat float64) float64 {
	swell := 1 + phraseSwell*math.Sin(math.Pi*p.computePhraseProgress(barIndex, beat))
	velocity := velocityByDynamic[p.bars[barIndex].dynamic] * swell
	switch {
	case isOffbeat(beat):
		return velocity * offbeatAccent
	case beat > 0:
		return velocity * weakBeatAccent
	default:
		return velocity
	}
}

// computeSeconds returns the time of a beat of a bar, with swing and rubato. Phrases keep their length.
func (p *performer) computeSeconds(barIndex int, beat float64) float64 {
	if isOffbeat(beat) {
		beat += p.setting.swingBeats
	}
	rubato := rubatoBeats * math.Sin(2*math.Pi*p.computePhraseProgress(barIndex, beat))
	return (float64(barIndex)*p.beatsPerBar + beat + rubato) * secondsPerMinute / p.setting.tempo
}

func (p *performer) computePhraseProgress(barIndex int, beat float64) float64 {
	return (float64(barIndex%barsPerPhrase) + beat/p.beatsPerBar) / barsPerPhrase
}

func isOffbeat(beat float64) bool {
	return math.Mod(beat, 1) == 1.0/stepsPerBeat
}
