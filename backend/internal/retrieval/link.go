package retrieval

import (
	"strings"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/wordvector"
)

// The strengths with which a rulebook's term stands for a question's term. The term itself has strength 1.
const (
	synonymStrength    = 0.9
	derivationStrength = 0.7
	relatedStrength    = 0.6
	backwardStrength   = 0.35
	// substituteFactor weakens substitutes for a word that the rulebook has, since it then means something of its own.
	substituteFactor = 0.85

	// From minVectorSimilarity, a word vector links with vectorScale * (similarity - vectorOffset).
	minVectorSimilarity = 0.4
	vectorScale         = 0.8
	vectorOffset        = 0.2
)

const (
	minAbbreviationLength = 3
	// minAbbreviatedKeyness restricts abbreviations to the game's own terms.
	minAbbreviatedKeyness = 0.3
)

type linkKind uint8

const (
	linkNone linkKind = iota
	linkExact
	linkSynonym
	linkRelated
	linkDerivation
	linkVector
)

// link says how well a rulebook's term stands for a question's term.
type link struct {
	strength float32
	kind     linkKind
}

// termLinks connects a query term to the vocabulary.
type termLinks struct {
	// links is indexed by term ID.
	links         []link
	linkedTermIDs []int32
}

// linkTerm links term to each rulebook term that may stand for it, and sets its rarity.
func (c *Collection) linkTerm(term *QueryTerm) {
	vocabulary := c.vocabulary
	term.links = make([]link, len(vocabulary.terms))
	term.IsTableTalk = term.IsTableTalk || c.Lexicon.HasStem(term.Text)

	factor := 1.0
	id, isInRulebook := vocabulary.idByText[term.Text]
	if isInRulebook {
		term.addLink(id, linkExact, 1)
	}
	if isInRulebook && !term.isPhrase() {
		factor = substituteFactor
	}
	for _, relation := range c.Lexicon.ListRelations(term.Text) {
		if id, isUsed := vocabulary.idByText[relation.Term]; isUsed {
			kind, strength := classifyRelation(relation)
			term.addLink(id, kind, factor*strength)
		}
	}
	if !term.isPhrase() && term.Class == analysis.ClassContent {
		term.linkSimilarWords(vocabulary, factor)
	}
	if !isInRulebook && !term.IsTableTalk && term.Class == analysis.ClassContent {
		term.linkSimilarSpellings(vocabulary)
	}
	term.weighLinks(vocabulary)
}

// linkSimilarWords links the words that share the term's root and, if no rulebook has the term, those of similar meaning.
// Comparing vectors is the largest cost of a query, and gains no accuracy for a term that has exact matches.
func (t *QueryTerm) linkSimilarWords(vocabulary *vocabulary, factor float64) {
	isInRulebook := vocabulary.hasTerm(t.Text)
	vector := vocabulary.vectors[t.Text].Vector
	for id := range int32(len(vocabulary.terms)) {
		other := &vocabulary.terms[id]
		if !other.isWord || (isInRulebook && !mayShareRoot(t.Text, other.text)) {
			continue
		}
		similarity := wordvector.ComputeSimilarity(vector, other.entry.Vector)
		hasVectors := vector != nil && other.entry.Vector != nil
		t.addLink(id, linkDerivation, factor*getDerivationStrength(t.Text, other.text, similarity, hasVectors))
		t.addLink(id, linkVector, factor*getVectorStrength(similarity))
	}
}

// linkSimilarSpellings reads a word that neither rulebook nor lexicon has as a slip ("dessert") or an abbreviation ("dev").
func (t *QueryTerm) linkSimilarSpellings(vocabulary *vocabulary) {
	if word := findNearestWord(t.word, vocabulary.words); word != "" && len(t.word) >= minMisspellingLength {
		t.addLink(vocabulary.idByText[vocabulary.stemByWord[word]], linkDerivation, relatedStrength)
	}
	for id := range int32(len(vocabulary.terms)) {
		other := &vocabulary.terms[id]
		if len(t.Text) >= minAbbreviationLength && other.keyness > minAbbreviatedKeyness && strings.HasPrefix(other.text, t.Text) {
			t.addLink(id, linkDerivation, derivationStrength)
		}
	}
}

// addLink records a link unless one at least as strong exists.
func (t *QueryTerm) addLink(id int32, kind linkKind, strength float64) {
	existing := &t.links[id]
	if float32(strength) <= existing.strength {
		return
	}
	if existing.kind == linkNone {
		t.linkedTermIDs = append(t.linkedTermIDs, id)
	}
	existing.strength, existing.kind = float32(strength), kind
	t.BestStrength = max(t.BestStrength, strength)
}

// weighLinks gives the term the rarity of its strongest links, and weakens each link to a commoner term in proportion.
func (t *QueryTerm) weighLinks(vocabulary *vocabulary) {
	t.rarity = vocabulary.computeRarity(1)
	for _, id := range t.linkedTermIDs {
		link, linked := t.links[id], &vocabulary.terms[id]
		if link.strength == float32(t.BestStrength) && link.kind != linkVector {
			t.rarity = min(t.rarity, linked.rarity)
		}
		t.Keyness = max(t.Keyness, float64(link.strength*link.strength)*linked.keyness)
	}
	for _, id := range t.linkedTermIDs {
		t.links[id].strength *= float32(min(1, divideOrZero(vocabulary.terms[id].rarity, t.rarity)))
	}
}

func classifyRelation(relation analysis.Relation) (kind linkKind, strength float64) {
	switch relation.Kind {
	case analysis.RelationSynonym:
		return linkSynonym, synonymStrength
	case analysis.RelationForward:
		return linkRelated, relatedStrength
	default:
		return linkRelated, backwardStrength
	}
}

func getVectorStrength(similarity float64) float64 {
	if similarity < minVectorSimilarity {
		return 0
	}
	return vectorScale * (similarity - vectorOffset)
}
