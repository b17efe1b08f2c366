package analysis

// Cues is a set of signals that the wording of a question, sentence or heading gives.
// A lexicon's cues.txt lists the phrases that give each.
type Cues uint64

// The cues. Their names in cues.txt are those of cuesByName.
const (
	// What a question asks for.
	AsksCount Cues = 1 << iota
	AsksPoints
	AsksCost
	AsksTime
	AsksPerson
	AsksLocation
	AsksDirection
	AsksOption
	AsksYesOrNo
	AsksPermission
	AsksObligation
	AsksConsequence
	AsksDefinition
	AsksProcedure
	AsksMethod
	AsksVictory
	AsksSetup

	// What a sentence states.
	StatesPoints
	StatesCost
	StatesTime
	StatesPerson
	StatesLocation
	StatesDirection
	StatesPermission
	StatesObligation
	StatesNegation
	StatesRestriction
	StatesCondition
	StatesEmphasis
	StatesVictory
	StatesLimit
	// StatesTurnOutline marks a sentence such as "On your turn, take one action".
	StatesTurnOutline

	// Text that is not a rule of the standard game.
	MarksExample
	MarksCredits
	MarksReference
	MarksAdvice
	MarksVariant

	// What a heading introduces.
	TitlesSetup
	TitlesTurn
	TitlesScoring
	TitlesEnd

	// NamesSituation marks a subject that rulebooks rarely cover, such as a player who leaves.
	NamesSituation
	// NamesSpecialCase marks a case that only a sentence which names it can settle, such as a tie.
	NamesSpecialCase
	// NamesNonRule marks a subject that is not a rule, such as strategy or shopping.
	NamesNonRule
	// NamesOption marks one of several exclusive alternatives, such as a color or a direction.
	NamesOption
	// NamesAnswerType marks a word such as "size", which asks for a value and need not occur in the answer.
	NamesAnswerType
	// NamesAmount marks a number or a word such as "twice", which a limit answers.
	NamesAmount
	// NamesTie marks a question or a rule about a tie.
	NamesTie

	// How text connects to the text before it.
	OpensFollowUp
	OpensQuestion
	OpensCondition
	JoinsClauses
	RefersBack
	RefersToNothing
	PrecedesGameName
	ContinuesPrevious
)

var cuesByName = map[string]Cues{
	"asksCount":         AsksCount,
	"asksPoints":        AsksPoints,
	"asksCost":          AsksCost,
	"asksTime":          AsksTime,
	"asksPerson":        AsksPerson,
	"asksLocation":      AsksLocation,
	"asksDirection":     AsksDirection,
	"asksOption":        AsksOption,
	"asksYesOrNo":       AsksYesOrNo,
	"asksPermission":    AsksPermission,
	"asksObligation":    AsksObligation,
	"asksConsequence":   AsksConsequence,
	"asksDefinition":    AsksDefinition,
	"asksProcedure":     AsksProcedure,
	"asksMethod":        AsksMethod,
	"asksVictory":       AsksVictory,
	"asksSetup":         AsksSetup,
	"statesPoints":      StatesPoints,
	"statesCost":        StatesCost,
	"statesTime":        StatesTime,
	"statesPerson":      StatesPerson,
	"statesLocation":    StatesLocation,
	"statesDirection":   StatesDirection,
	"statesPermission":  StatesPermission,
	"statesObligation":  StatesObligation,
	"statesNegation":    StatesNegation,
	"statesRestriction": StatesRestriction,
	"statesCondition":   StatesCondition,
	"statesEmphasis":    StatesEmphasis,
	"statesVictory":     StatesVictory,
	"statesLimit":       StatesLimit,
	"statesTurnOutline": StatesTurnOutline,
	"marksExample":      MarksExample,
	"marksCredits":      MarksCredits,
	"marksReference":    MarksReference,
	"marksAdvice":       MarksAdvice,
	"marksVariant":      MarksVariant,
	"titlesSetup":       TitlesSetup,
	"titlesTurn":        TitlesTurn,
	"titlesScoring":     TitlesScoring,
	"titlesEnd":         TitlesEnd,
	"namesSituation":    NamesSituation,
	"namesSpecialCase":  NamesSpecialCase,
	"namesNonRule":      NamesNonRule,
	"namesOption":       NamesOption,
	"namesAnswerType":   NamesAnswerType,
	"namesAmount":       NamesAmount,
	"namesTie":          NamesTie,
	"opensFollowUp":     OpensFollowUp,
	"opensQuestion":     OpensQuestion,
	"opensCondition":    OpensCondition,
	"joinsClauses":      JoinsClauses,
	"refersBack":        RefersBack,
	"refersToNothing":   RefersToNothing,
	"precedesGameName":  PrecedesGameName,
	"continuesPrevious": ContinuesPrevious,
}

// Has reports whether c contains any of cues.
func (c Cues) Has(cues Cues) bool { return c&cues != 0 }
