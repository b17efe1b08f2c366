package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

type features = scoring.Features[*candidate]

var rankingFeatures = slices.Concat(sentenceMatchFeatures, contextMatchFeatures, answerTypeFeatures, roleFeatures, priorFeatures)

// ListFeatureNames returns the names of the features by which sentences are ranked.
func ListFeatureNames() []string { return rankingFeatures.ListNames() }

// candidate is a sentence whose features are being measured for a query.
type candidate struct {
	*Sentence
	query   *Query
	section *Section
	// previous and next are nil at the ends of the section.
	previous, next *Sentence
	// alignments has the best match in the sentence for each query term.
	alignments []alignment
	quantities []Quantity
}

type alignment struct {
	term     *QueryTerm
	strength float64
	kind     linkKind
	position int
	// roles are those of all matches of that strength.
	roles analysis.Roles
}

func newCandidate(query *Query, sentence *Sentence) *candidate {
	alignments := make([]alignment, len(query.Terms))
	for index, term := range query.Terms {
		best := alignment{term: term}
		for _, occurrence := range sentence.terms {
			link := term.links[occurrence.termID]
			if float64(link.strength) > best.strength {
				best.strength, best.kind, best.position = float64(link.strength), link.kind, int(occurrence.position)
				best.roles = 0
			}
			if float64(link.strength) == best.strength {
				best.roles |= occurrence.roles
			}
		}
		alignments[index] = best
	}
	return &candidate{
		Sentence:   sentence,
		query:      query,
		section:    sentence.Passage.Section,
		previous:   query.collection.GetNeighbor(sentence, -1),
		next:       query.collection.GetNeighbor(sentence, 1),
		alignments: alignments,
		quantities: query.ListQuantities(sentence),
	}
}

// computeCoverage returns the weighted mean of getMatch over the query's terms.
func (c *candidate) computeCoverage(getMatch func(alignment) float64) float64 {
	coverage := 0.0
	for _, alignment := range c.alignments {
		coverage += alignment.term.Weight * getMatch(alignment)
	}
	return coverage
}

// computeMean returns the mean of getMatch over the query's terms, weighted by getWeight.
func (c *candidate) computeMean(getWeight func(*QueryTerm) float64, getMatch func(alignment) float64) float64 {
	sum, totalWeight := 0.0, 0.0
	for _, alignment := range c.alignments {
		weight := getWeight(alignment.term)
		sum += weight * getMatch(alignment)
		totalWeight += weight
	}
	return divideOrZero(sum, totalWeight)
}

// getBestStrength returns the strength with which a rulebook term stands for any term of the query.
func (q *Query) getBestStrength(termID int32) float64 { return float64(q.bestStrengths[termID]) }

func (c *Collection) weighOccurrence(token occurrence) float64 {
	return c.vocabulary.terms[token.termID].rarity * getClassFactor(token.class)
}

// computePrecision returns the share of the rarity of occurrences that the query accounts for.
func (q *Query) computePrecision(occurrences []occurrence) float64 {
	matched, total := 0.0, 0.0
	for _, occurrence := range occurrences {
		if occurrence.class == analysis.ClassContent || occurrence.class == analysis.ClassLight {
			weight := q.collection.weighOccurrence(occurrence)
			matched += weight * q.getBestStrength(occurrence.termID)
			total += weight
		}
	}
	return divideOrZero(matched, total)
}
