package synth

// Plucked and struck strings.
var (
	FeltPiano = &Instrument{Name: "felt piano", attackSeconds: 0.009, releaseSeconds: 0.5, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.125, rolloff: 2, stiffness: 0.0003, damping: 0.28}.listPartials(),
		decaySeconds: 11, detuneCents: 1.6, impactGain: 0.12,
	}}
	Harp = &Instrument{Name: "harp", attackSeconds: 0.007, releaseSeconds: 0.7, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.29, rolloff: 1.7, damping: 0.6}.listPartials(),
		decaySeconds: 6.5, detuneCents: 1.2, impactGain: 0.1,
	}}
	Guitar = &Instrument{Name: "nylon guitar", attackSeconds: 0.007, releaseSeconds: 0.35, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.18, rolloff: 1.7, stiffness: 0.00004, damping: 0.4}.listPartials(),
		decaySeconds: 5, detuneCents: 1.2, impactGain: 0.18,
	}}
	Lute = &Instrument{Name: "lute", attackSeconds: 0.006, releaseSeconds: 0.35, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.14, rolloff: 1.55, damping: 0.35}.listPartials(),
		decaySeconds: 4, detuneCents: 4, impactGain: 0.15,
	}}
	Pizzicato = &Instrument{Name: "pizzicato strings", attackSeconds: 0.009, releaseSeconds: 0.25, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.22, rolloff: 1.5, damping: 0.45}.listPartials(),
		decaySeconds: 1.4, detuneCents: 8, impactGain: 0.25,
	}}
	PluckedBass = &Instrument{Name: "plucked bass", attackSeconds: 0.014, releaseSeconds: 0.25, timbre: struckTimbre{
		partials:     stringModel{excitationPosition: 0.17, rolloff: 1.7, damping: 0.45}.listPartials(),
		decaySeconds: 4, impactGain: 0.15,
	}}
)

// Bars, tines and membranes.
var (
	ElectricPiano = &Instrument{Name: "electric piano", attackSeconds: 0.008, releaseSeconds: 0.4, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {2, 0.38, 0.6}, {3, 0.16, 0.4}, {4, 0.07, 0.3}, {5, 0.03, 0.2}, {7.1, 0.05, 0.05}},
		decaySeconds: 8, detuneCents: 5, impactGain: 0.08,
	}}
	Vibraphone = &Instrument{Name: "vibraphone", attackSeconds: 0.007, releaseSeconds: 0.9, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {2, 0.05, 0.6}, {4, 0.22, 0.3}, {10, 0.04, 0.06}},
		decaySeconds: 10, detuneCents: 6, impactGain: 0.12,
	}}
	Celesta = &Instrument{Name: "celesta", attackSeconds: 0.006, releaseSeconds: 0.8, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {2, 0.2, 0.6}, {2.76, 0.08, 0.08}, {4, 0.12, 0.3}, {5.4, 0.06, 0.05}},
		decaySeconds: 5.5, detuneCents: 3, impactGain: 0.15,
	}}
	Kalimba = &Instrument{Name: "kalimba", attackSeconds: 0.006, releaseSeconds: 0.6, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {2, 0.14, 0.5}, {3, 0.06, 0.3}, {6.27, 0.16, 0.07}},
		decaySeconds: 3.6, detuneCents: 3, impactGain: 0.3,
	}}
	Marimba = &Instrument{Name: "marimba", attackSeconds: 0.006, releaseSeconds: 0.4, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {4, 0.35, 0.25}, {9.9, 0.08, 0.08}},
		decaySeconds: 1.9, detuneCents: 2, impactGain: 0.35,
	}}
	Timpani = &Instrument{Name: "timpani", attackSeconds: 0.012, releaseSeconds: 0.8, timbre: struckTimbre{
		partials:     []partial{{0.82, 0.5, 0.12}, {1, 1, 1}, {1.5, 0.6, 0.7}, {1.99, 0.45, 0.6}, {2.44, 0.25, 0.3}, {2.9, 0.18, 0.25}},
		decaySeconds: 1.7, detuneCents: 8, impactGain: 4,
	}}
	FrameDrum = &Instrument{Name: "frame drum", attackSeconds: 0.008, releaseSeconds: 0.2, timbre: struckTimbre{
		partials:     []partial{{1, 1, 1}, {1.59, 0.6, 0.5}, {2.14, 0.45, 0.4}, {2.65, 0.3, 0.3}, {3.6, 0.2, 0.25}},
		decaySeconds: 0.5, detuneCents: 15, impactGain: 4,
	}}
)

var stringBodyFormants = []formant{{290, 90, 0.6}, {500, 150, 0.7}, {1150, 350, 0.4}, {2500, 600, 0.6}}

// Solo winds and strings.
var (
	Flute = &Instrument{Name: "flute", attackSeconds: 0.09, releaseSeconds: 0.2, timbre: sustainedTimbre{
		rolloff: 1.9, evenAttenuation: 0.1, cutoffHz: 2600, vibratoCents: 9, breathGain: 0.09,
	}}
	Clarinet = &Instrument{Name: "clarinet", attackSeconds: 0.05, releaseSeconds: 0.15, timbre: sustainedTimbre{
		rolloff: 1.15, evenAttenuation: 0.8, cutoffHz: 1900, vibratoCents: 3, breathGain: 0.05,
	}}
	Horn = &Instrument{Name: "horns", MelodyOctave: -1, attackSeconds: 0.11, releaseSeconds: 0.28, timbre: sustainedTimbre{
		rolloff: 0.8, cutoffHz: 1050, formants: []formant{{480, 260, 0.9}},
		sideVoiceCents: []float64{-4, 5}, vibratoCents: 2, breathGain: 0.04,
	}}
	Cello = &Instrument{Name: "cello", MelodyOctave: -1, attackSeconds: 0.16, releaseSeconds: 0.32, timbre: sustainedTimbre{
		rolloff: 1.15, cutoffHz: 1800, formants: stringBodyFormants, vibratoCents: 12, breathGain: 0.05,
	}}
)

var stringSection = sustainedTimbre{
	rolloff: 1.15, cutoffHz: 2300, formants: stringBodyFormants,
	sideVoiceCents: []float64{-10, -5, 4, 11}, vibratoCents: 8,
}

// Ensembles and pads.
var (
	Strings      = &Instrument{Name: "strings", attackSeconds: 0.7, releaseSeconds: 1.1, timbre: stringSection}
	Violins      = &Instrument{Name: "violins", attackSeconds: 0.18, releaseSeconds: 0.4, timbre: stringSection}
	ShortStrings = &Instrument{Name: "spiccato strings", attackSeconds: 0.03, releaseSeconds: 0.2, timbre: stringSection}

	Choir = &Instrument{Name: "choir", attackSeconds: 0.8, releaseSeconds: 1.2, timbre: sustainedTimbre{
		rolloff: 1.6, cutoffHz: 2400, formants: []formant{{560, 170, 3}, {920, 170, 3}, {2700, 300, 3}},
		sideVoiceCents: []float64{-12, -6, 5, 13}, vibratoCents: 11, breathGain: 0.08,
	}}
	WarmPad = &Instrument{Name: "warm pad", attackSeconds: 0.9, releaseSeconds: 1.4, timbre: sustainedTimbre{
		rolloff: 1.2, evenAttenuation: 0.2, cutoffHz: 950, sideVoiceCents: []float64{-8, -4, 3, 7}, vibratoCents: 2,
	}}
	GlassPad = &Instrument{Name: "glass pad", attackSeconds: 1.1, releaseSeconds: 1.6, timbre: sustainedTimbre{
		rolloff: 2, cutoffHz: 3200, formants: []formant{{1500, 600, 2.5}},
		sideVoiceCents: []float64{-7, -3, 4, 6}, breathGain: 0.04,
	}}
	BowedBass = &Instrument{Name: "bowed bass", attackSeconds: 0.3, releaseSeconds: 0.5, timbre: sustainedTimbre{
		rolloff: 1.1, cutoffHz: 520, formants: stringBodyFormants, vibratoCents: 4,
	}}
)
