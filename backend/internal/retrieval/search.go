package retrieval

import (
	"cmp"
	"slices"

	"quibble/backend/internal/retrieval/scoring"
)

// maxCandidateCount is the number of sentences whose features are measured for one query.
const maxCandidateCount = 150

// Hit is a sentence that may answer a query.
type Hit struct {
	*Sentence
	// Probability is the chance that the sentence is the ruling, given that one of the hits is.
	Probability float64
	// Score is the weighted sum of Features.
	Score float64
	// Features has the value of each feature of ListFeatureNames.
	Features []float64
}

// termMatches holds the strength of a query term's best link in each part of a collection, by that part's ID.
type termMatches struct {
	inSentence, inPassage, inSection, inHeading []float32
}

func (c *Collection) matchTerm(term *QueryTerm) {
	term.termMatches = termMatches{
		inSentence: make([]float32, len(c.Sentences)),
		inPassage:  make([]float32, c.passageCount),
		inSection:  make([]float32, len(c.Sections)),
		inHeading:  make([]float32, len(c.headings)),
	}
	for _, termID := range term.linkedTermIDs {
		strength := term.links[termID].strength
		for _, id := range c.vocabulary.terms[termID].sentenceIDs {
			passage := c.Sentences[id].Passage
			term.inSentence[id] = max(term.inSentence[id], strength)
			term.inPassage[passage.id] = max(term.inPassage[passage.id], strength)
			term.inSection[passage.Section.id] = max(term.inSection[passage.Section.id], strength)
		}
		for _, id := range c.vocabulary.terms[termID].headingIDs {
			term.inHeading[id] = max(term.inHeading[id], strength)
		}
	}
}

// GetSentenceMatch returns the strength, from 0 to 1, with which sentence contains the term.
func (t *QueryTerm) GetSentenceMatch(sentence *Sentence) float64 {
	if sentence == nil {
		return 0
	}
	return float64(t.inSentence[sentence.ID])
}

// GetHeadingMatch returns the strength with which heading contains the term.
func (t *QueryTerm) GetHeadingMatch(heading *Heading) float64 {
	return float64(t.inHeading[heading.id])
}

// GetContextMatch returns the strength with which the passage or the headings of sentence contain the term.
func (t *QueryTerm) GetContextMatch(sentence *Sentence) float64 {
	section := sentence.Passage.Section
	return max(float64(t.inPassage[sentence.Passage.id]), t.GetSentenceMatch(sentence.Passage.introduction),
		t.GetHeadingMatch(section.Heading), t.GetHeadingMatch(section.ParentHeading))
}

// ComputeCoverage returns the share of the query that sentence contains. A term that is only in its context counts half.
func (q *Query) ComputeCoverage(sentence *Sentence) float64 {
	coverage := 0.0
	for _, term := range q.Terms {
		coverage += term.Weight * (term.GetSentenceMatch(sentence) + term.GetContextMatch(sentence)) / 2
	}
	return coverage
}

// FindHits returns the sentences that cover most of the query, with their features and without probabilities.
func (q *Query) FindHits() []Hit {
	candidates := q.selectCandidates()
	hits := make([]Hit, len(candidates))
	for index, candidate := range candidates {
		hits[index] = Hit{Sentence: candidate.Sentence, Features: rankingFeatures.MeasureAll(candidate)}
	}
	return hits
}

// RankHits returns hits with their probabilities under weights, most probable first.
func RankHits(hits []Hit, weights scoring.Weights) []Hit {
	ranked := slices.Clone(hits)
	scores := make([]float64, len(hits))
	for index, hit := range hits {
		scores[index] = weights.ComputeScore(hit.Features)
		ranked[index].Score = scores[index]
	}
	scoring.ApplySoftmax(scores)
	for index := range ranked {
		ranked[index].Probability = scores[index]
	}
	slices.SortFunc(ranked, func(left, right Hit) int {
		return cmp.Or(cmp.Compare(right.Probability, left.Probability), left.ID-right.ID)
	})
	return ranked
}

func (q *Query) selectCandidates() []*candidate {
	type scoredSentence struct {
		id    int
		score float64
	}
	var scored []scoredSentence
	for _, sentence := range q.collection.Sentences {
		score := 0.0
		for _, term := range q.Terms {
			score += term.Weight * (term.GetSentenceMatch(sentence) + term.GetContextMatch(sentence) +
				float64(term.inSection[sentence.Passage.Section.id])/2)
		}
		if score > 0 {
			scored = append(scored, scoredSentence{sentence.ID, score})
		}
	}
	slices.SortFunc(scored, func(left, right scoredSentence) int {
		return cmp.Or(cmp.Compare(right.score, left.score), left.id-right.id)
	})
	candidates := make([]*candidate, min(len(scored), maxCandidateCount))
	for index := range candidates {
		candidates[index] = newCandidate(q, q.collection.Sentences[scored[index].id])
	}
	return candidates
}
