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
	reverseStrength    = 0.35
	// substituteFactor weakens substitutes for a word that the rulebook has, since it then means something of its own.
	substituteFactor    = 0.85
	minVectorSimilarity = 0.4
	vectorScale         = 0.8
	vectorOffset        = 0.2
)

const (
	// minBaseLength is the length in bytes from which a stem matches the longer stems that start or end with it.
	minBaseLength = 4
	// minSharedPrefixLength is the length from which a common start relates two stems, as in "science" and "scientific".
	minSharedPrefixLength = 5
	// minAbbreviationLength is the length from which an unknown word may abbreviate one of the game's terms.
	minAbbreviationLength = 3
	// minMisspellingLength is the length from which a real word may be a typo of a rulebook's word.
	minMisspellingLength = 5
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
	// similarity is the cosine between the two terms' word vectors.
	similarity float32
	kind       linkKind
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
	term.Rank = vocabulary.vectors[term.Text].Rank

	factor := 1.0
	id, isInRulebook := vocabulary.idByText[term.Text]
	if isInRulebook {
		term.addLink(id, linkExact, 1)
	}
	if isInRulebook && term.word != "" {
		factor = substituteFactor
	}
	for _, relation := range c.Lexicon.ListRelations(term.Text) {
		if id, isUsed := vocabulary.idByText[relation.Term]; isUsed {
			kind := linkRelated
			if relation.Kind == analysis.RelationSynonym {
				kind = linkSynonym
			}
			term.addLink(id, kind, factor*getRelationStrength(relation))
		}
	}
	if term.word != "" && term.Class != analysis.ClassNumber {
		term.linkSimilarWords(vocabulary, factor)
	}
	if !isInRulebook && !term.IsTableTalk && term.Class == analysis.ClassContent {
		term.linkSimilarSpellings(vocabulary)
	}
	term.weighLinks(vocabulary)
}

func (t *QueryTerm) linkSimilarWords(vocabulary *vocabulary, factor float64) {
	vector := vocabulary.vectors[t.Text].Vector
	for id := range int32(len(vocabulary.terms)) {
		other := &vocabulary.terms[id]
		if !other.isWord {
			continue
		}
		if isDerivation(t.Text, other.text) || isDerivation(other.text, t.Text) {
			t.addLink(id, linkDerivation, factor*derivationStrength)
		}
		similarity := wordvector.ComputeSimilarity(vector, other.entry.Vector)
		t.links[id].similarity = float32(similarity)
		t.Similarity = max(t.Similarity, similarity)
		if similarity >= minVectorSimilarity {
			t.addLink(id, linkVector, factor*getVectorStrength(similarity))
			if len(t.Text) >= minSharedPrefixLength && strings.HasPrefix(other.text, t.Text[:minSharedPrefixLength]) {
				t.addLink(id, linkDerivation, factor*synonymStrength)
			}
		}
	}
}

// linkSimilarSpellings reads a word that neither rulebook nor lexicon has as an abbreviation or a slip ("dessert").
func (t *QueryTerm) linkSimilarSpellings(vocabulary *vocabulary) {
	if len(t.word) >= minMisspellingLength {
		if word := findNearestWord(t.word, vocabulary.words); word != "" {
			t.addLink(vocabulary.idByText[vocabulary.stemByWord[word]], linkDerivation, relatedStrength)
		}
	}
	if len(t.Text) < minAbbreviationLength {
		return
	}
	for id, other := range vocabulary.terms {
		if other.isWord && other.keyness > 0.3 && strings.HasPrefix(other.text, t.Text) {
			t.addLink(int32(id), linkDerivation, derivationStrength)
		}
	}
}

// addLink records a link unless a stronger one exists.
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

// isDerivation reports whether derived is base with a prefix, a suffix or the other part of a compound.
// A base of three letters takes only an affix of two, as in "untap".
func isDerivation(base, derived string) bool {
	affixLength := len(derived) - len(base)
	isLongEnough := len(base) >= minBaseLength || (len(base) == minBaseLength-1 && affixLength == 2 && (strings.HasPrefix(derived, "un") || strings.HasPrefix(derived, "re")))
	return isLongEnough && affixLength > 0 && (strings.HasPrefix(derived, base) || (affixLength > 1 && strings.HasSuffix(derived, base)))
}

func getRelationStrength(relation analysis.Relation) float64 {
	switch relation.Kind {
	case analysis.RelationSynonym:
		return synonymStrength
	case analysis.RelationForward:
		return relatedStrength
	default:
		return reverseStrength
	}
}

func getVectorStrength(similarity float64) float64 {
	if similarity < minVectorSimilarity {
		return 0
	}
	return vectorScale * (similarity - vectorOffset)
}
