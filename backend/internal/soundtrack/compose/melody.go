package compose

// gesture is what the melody does in one bar.
type gesture int

const (
	restBar gesture = iota
	// stateMotif plays the motif untransposed, over the tonic chord.
	stateMotif
	// sequenceMotif and sequenceAnswer play a motif at the transposition that fits the bar's chord.
	sequenceMotif
	sequenceAnswer
	// holdChordTone resolves the preceding bar on a long note.
	holdChordTone
	// approachTonic and holdTonic form the cadence.
	approachTonic
	holdTonic
)

// melodyPlan gives each bar of a section a gesture and a register, in scale steps above the motif's.
type melodyPlan struct {
	gestures  [barsPerSection]gesture
	registers [barsPerSection]int
}

var melodyPlans = [subjectCount]melodyPlan{
	mainSubject: {
		gestures: [...]gesture{
			stateMotif, holdChordTone, sequenceAnswer, holdChordTone,
			sequenceMotif, sequenceMotif, approachTonic, holdTonic,
		},
		registers: [...]int{0, 0, 0, -1, 0, 2, 0, 0},
	},
	contrastSubject: {
		gestures: [...]gesture{
			sequenceAnswer, holdChordTone, sequenceAnswer, holdChordTone,
			sequenceAnswer, sequenceMotif, holdChordTone, holdChordTone,
		},
		registers: [...]int{0, 0, 1, 1, 2, 1, 0, 0},
	},
	bridgeSubject: {
		gestures: [...]gesture{
			restBar, restBar, sequenceMotif, holdChordTone,
			restBar, sequenceMotif, holdChordTone, restBar,
		},
		registers: [...]int{0, 0, 0, 0, 0, -2, -2, 0},
	},
}

// Costs of a transposition of a motif.
const (
	unresolvedNoteCost = 40
	tritoneLeapCost    = 10
	// avoidNoteCost and nonChordToneCost apply per beat.
	avoidNoteCost    = 4
	nonChordToneCost = 1
	// entryLeapCost and registerCost apply per squared scale step.
	entryLeapCost = 0.2
	registerCost  = 0.7

	maxRegisterDeviation = 4
)

const (
	// pickupBeats is the end of a held bar that is left for a breath or for a pickup note.
	pickupBeats   = 1
	echoNoteCount = 3
	echoNoteBeats = 0.5
	// echoDistanceSteps keeps an echo clear of the held note.
	echoDistanceSteps = 3
)

var (
	tonicDegrees = []int{-degreesPerOctave, 0, degreesPerOctave}
	// tonicApproaches lists pairs of degrees that lead to the tonic by step.
	tonicApproaches = [][2]int{{2, 1}, {-2, -1}, {3, 1}, {1, -1}, {-1, 1}, {-3, -1}, {4, 1}, {0, 1}, {0, -1}}
)

// melodyWriter develops a piece's two motifs over its chords, bar by bar.
type melodyWriter struct {
	piece          Piece
	key            Key
	previousDegree int
}

func writeMelody(piece Piece, key Key, bars []bar) {
	writer := melodyWriter{piece: piece, key: key}
	for index := range bars {
		current, position := &bars[index], index%barsPerSection
		plan := melodyPlans[current.subject]
		register := piece.motif.computeCenter() + plan.registers[position]
		current.melody = writer.writeBar(plan.gestures[position], current.chord, register)
		if len(current.melody) > 0 {
			writer.previousDegree = current.melody[len(current.melody)-1].degree
		}
	}
	// Soft sections stay plain, so that the louder repeats are variations of them.
	for index := range bars {
		if current := &bars[index]; len(current.melody) == 1 && current.dynamic != soft {
			isPhraseEnd := (index+1)%barsPerPhrase == 0
			writer.ornamentHeldBar(current, bars[(index+1)%len(bars)].melody, isPhraseEnd)
		}
	}
}

func (w *melodyWriter) writeBar(action gesture, triad chord, register int) motif {
	heldBeats := float64(w.piece.beatsPerBar - pickupBeats)
	switch action {
	case stateMotif:
		return w.piece.motif
	case sequenceMotif:
		return w.fitMotif(w.piece.motif, triad, register, w.previousDegree)
	case sequenceAnswer:
		return w.fitMotif(w.piece.answer, triad, register, w.previousDegree)
	case holdChordTone:
		return motif{{findNextChordTone(triad, w.previousDegree, register), 0, heldBeats}}
	case approachTonic:
		return w.chooseMotif(listCadences(heldBeats), triad, register, w.previousDegree)
	case holdTonic:
		return motif{{findNearestTonic(w.previousDegree), 0, heldBeats}}
	default:
		return nil
	}
}

// fitMotif transposes source along the scale to suit triad. Its rhythm and contour are unchanged.
func (w *melodyWriter) fitMotif(source motif, triad chord, register, entryDegree int) motif {
	var candidates []motif
	for deviation := -maxRegisterDeviation; deviation < maxRegisterDeviation; deviation++ {
		candidates = append(candidates, source.transposeBy(register+deviation-source.computeCenter()))
	}
	return w.chooseMotif(candidates, triad, register, entryDegree)
}

// chooseMotif returns the candidate that best agrees with triad, lies near register and starts near entryDegree.
func (w *melodyWriter) chooseMotif(candidates []motif, triad chord, register, entryDegree int) motif {
	return findMinimum(candidates, func(candidate motif) float64 {
		leap := float64(candidate[0].degree - entryDegree)
		deviation := float64(candidate.computeCenter() - register)
		return w.computeDissonance(candidate, triad) + entryLeapCost*leap*leap + registerCost*deviation*deviation
	})
}

func (w *melodyWriter) computeDissonance(candidate motif, triad chord) float64 {
	cost := unresolvedNoteCost * float64(candidate.countUnresolvedNotes(triad))
	for index, note := range candidate {
		if !triad.containsDegree(note.degree) {
			cost += nonChordToneCost * note.lengthBeats
		}
		if w.key.isAvoidNote(note.degree, triad) {
			cost += avoidNoteCost * note.lengthBeats
		}
		if index > 0 && w.key.measureInterval(note.degree, candidate[index-1].degree) == tritone {
			cost += tritoneLeapCost
		}
	}
	return cost
}

// ornamentHeldBar fills a gap of a third to the next bar with a pickup note. Otherwise, at the end
// of a phrase, the second instrument echoes the start of the motif.
func (w *melodyWriter) ornamentHeldBar(held *bar, nextMelody motif, isPhraseEnd bool) {
	note := held.melody[0]
	if len(nextMelody) > 0 && measureDistance(note.degree, nextMelody[0].degree) == third {
		passingDegree := (note.degree + nextMelody[0].degree) / 2
		held.melody = append(held.melody, melodyNote{passingDegree, note.lengthBeats, pickupBeats})
	} else if isPhraseEnd {
		held.echo = w.writeEcho(held.chord, note.degree)
	}
}

func (w *melodyWriter) writeEcho(triad chord, heldDegree int) motif {
	echo := make(motif, echoNoteCount)
	startBeat := float64(w.piece.beatsPerBar) - (echoNoteCount+1)*echoNoteBeats
	for index := range echo {
		echo[index] = melodyNote{w.piece.motif[index].degree, startBeat + float64(index)*echoNoteBeats, echoNoteBeats}
	}
	echo[echoNoteCount-1].lengthBeats += echoNoteBeats
	register := heldDegree + echoDistanceSteps
	if heldDegree > w.piece.motif.computeCenter() {
		register = heldDegree - echoDistanceSteps
	}
	return w.fitMotif(echo, triad, register, register)
}

// findNextChordTone returns the tone of triad that is nearest to fromDegree without being it.
// Of two that are equally near, it returns the one on the side of targetDegree, or else the lower.
func findNextChordTone(triad chord, fromDegree, targetDegree int) int {
	direction := -1
	if targetDegree > fromDegree {
		direction = 1
	}
	for distance := 1; ; distance++ {
		for _, degree := range []int{fromDegree + direction*distance, fromDegree - direction*distance} {
			if triad.containsDegree(degree) {
				return degree
			}
		}
	}
}

func listCadences(heldBeats float64) []motif {
	var cadences []motif
	for _, tonic := range tonicDegrees {
		for _, approach := range tonicApproaches {
			cadences = append(cadences, motif{{tonic + approach[0], 0, heldBeats}, {tonic + approach[1], heldBeats, pickupBeats}})
		}
	}
	return cadences
}

func findNearestTonic(degree int) int {
	return findMinimum(tonicDegrees, func(tonic int) float64 {
		return float64(measureDistance(tonic, degree))
	})
}
