package retrieval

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
			if strength <= term.inSentence[id] {
				continue
			}
			parent := c.Sentences[id].Passage
			term.inSentence[id] = strength
			term.inPassage[parent.id] = max(term.inPassage[parent.id], strength)
			term.inSection[parent.Section.id] = max(term.inSection[parent.Section.id], strength)
		}
		for _, id := range c.vocabulary.terms[termID].headingIDs {
			term.inHeading[id] = max(term.inHeading[id], strength)
		}
	}
}

// GetSentenceMatch returns the strength, from 0 to 1, with which sentence contains the term. sentence may be nil.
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

// GetContextMatch returns the strength with which the passage of sentence, its introduction or its headings contain the term.
func (t *QueryTerm) GetContextMatch(sentence *Sentence) float64 {
	parent := sentence.Passage
	return max(float64(t.inPassage[parent.id]), t.GetSentenceMatch(parent.introduction),
		t.GetHeadingMatch(parent.Section.Heading), t.GetHeadingMatch(parent.Section.ParentHeading))
}

// ComputeCoverage returns the share of the query that sentence contains. A term that is only in its context counts half.
func (q *Query) ComputeCoverage(sentence *Sentence) float64 {
	coverage := 0.0
	for _, term := range q.Terms {
		coverage += term.Weight * (term.GetSentenceMatch(sentence) + term.GetContextMatch(sentence)) / 2
	}
	return coverage
}
