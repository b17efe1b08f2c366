package answer

import (
	"math"
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

const (
	// leadingHitCount is the number of top hits in which a finding's features look for the best match.
	leadingHitCount = 5
	// rulingHitCount is the number of top hits whose passages must name the special case that a question asks about.
	rulingHitCount = 2
	// minSynonymStrength separates a term and its synonyms from words that are merely on the same subject.
	minSynonymStrength = 0.7
)

type queryTerm = *retrieval.QueryTerm

// findingFeatures are the inputs of the coverage and confidence models.
// An "absent" word is in no rulebook, and an "unanswered" word is not near the selected sentences.
var findingFeatures = scoring.Features[*Finding]{
	{Name: "bias", Measure: func(*Finding) float64 { return 1 }},
	{Name: "topScore", Measure: func(f *Finding) float64 { return f.Hits[0].Score/10 - 1 }},
	{Name: "topProbability", Measure: func(f *Finding) float64 { return f.Hits[0].Probability }},
	{Name: "selectedProbability", Measure: func(f *Finding) float64 { return f.computeRulingProbability(f.Sentences) }},
	{Name: "sentenceCoverage", Measure: measureBestCoverage(queryTerm.GetSentenceMatch)},
	{Name: "contextCoverage", Measure: measureBestCoverage(queryTerm.GetContextMatch)},
	{Name: "namesGameTerm", Measure: measureGameTerm},

	{Name: "absentWordShare", Measure: func(f *Finding) float64 {
		return f.sumTerms(getAbsence) / max(1, f.sumTerms(func(term queryTerm) float64 { return scoring.Indicate(isContent(term)) }))
	}},
	{Name: "absentCountedWord", Measure: measureAbsence(func(term queryTerm) bool { return term.IsCounted })},
	{Name: "absentVerb", Measure: measureAbsence(func(term queryTerm) bool { return term.IsVerbForm })},
	{Name: "absentForeignWords", Measure: func(f *Finding) float64 {
		return math.Log1p(f.sumTerms(func(term queryTerm) float64 { return getAbsence(term) * scoring.Indicate(!term.IsTableTalk) }))
	}},
	{Name: "absentWordsWithoutGameTerm", Measure: func(f *Finding) float64 {
		return min(2, f.sumTerms(getAbsence)) * max(0, 1-1.5*measureGameTerm(f))
	}},
	{Name: "absentDefinedWord", Measure: func(f *Finding) float64 {
		return scoring.Indicate(f.Query.Cues.Has(analysis.AsksDefinition)) * f.findMaxTerm(getAbsence)
	}},
	{Name: "absentNumber", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term queryTerm) float64 {
			return scoring.Indicate(term.HasNumber() && term.BestStrength < minSynonymStrength)
		})
	}},

	{Name: "unansweredWords", Measure: func(f *Finding) float64 {
		return math.Log1p(f.sumTerms(func(term queryTerm) float64 {
			return scoring.Indicate(isContent(term)) * (1 - term.GetContextMatch(f.Hits[0].Sentence))
		}))
	}},
	{Name: "unquotedWordWeight", Measure: measureUnquotedWordWeight},
	{Name: "unansweredSituation", Measure: measureUnansweredCue(analysis.NamesSituation)},
	{Name: "unansweredNonRule", Measure: measureUnansweredCue(analysis.NamesNonRule)},
	{Name: "unansweredSpecialCase", Measure: measureUnansweredCue(analysis.NamesSpecialCase)},

	{Name: "namesSituation", Measure: measureForeignCue(analysis.NamesSituation)},
	{Name: "namesNonRule", Measure: measureForeignCue(analysis.NamesNonRule)},
	{Name: "asksPermission", Measure: measureQuestionCue(analysis.AsksPermission)},
	{Name: "asksConsequence", Measure: measureQuestionCue(analysis.AsksConsequence)},
	{Name: "countLacksNumber", Measure: func(f *Finding) float64 {
		return scoring.Indicate(f.Query.Cues.Has(analysis.AsksCount) && len(f.Query.ListQuantities(f.Hits[0].Sentence)) == 0)
	}},
	{Name: "logTermCount", Measure: func(f *Finding) float64 { return math.Log(float64(len(f.Query.Terms))) / 2 }},
}

// ListFindingFeatureNames returns the names of the features of the coverage and confidence models.
func ListFindingFeatureNames() []string { return findingFeatures.ListNames() }

func isContent(term queryTerm) bool { return term.Class == analysis.ClassContent }

// getAbsence is 1 for a content word that no rulebook has, and less if a rulebook has a substitute for it.
func getAbsence(term queryTerm) float64 {
	return scoring.Indicate(isContent(term)) * (1 - term.BestStrength*term.BestStrength)
}

func measureGameTerm(f *Finding) float64 {
	return f.findMaxTerm(func(term queryTerm) float64 { return scoring.Indicate(isContent(term)) * term.Keyness })
}

func measureAbsence(isIncluded func(queryTerm) bool) func(*Finding) float64 {
	return func(f *Finding) float64 {
		return f.findMaxTerm(func(term queryTerm) float64 { return getAbsence(term) * scoring.Indicate(isIncluded(term)) })
	}
}

// measureUnquotedWordWeight is high when the answer and its headings lack a word that carries much of the question.
func measureUnquotedWordWeight(f *Finding) float64 {
	return f.findMaxTerm(func(term queryTerm) float64 {
		match := 0.0
		for _, sentence := range f.Sentences {
			match = max(match, term.GetSentenceMatch(sentence), term.GetHeadingMatch(sentence.Passage.Section.Heading))
		}
		return 2 * scoring.Indicate(isContent(term)) * term.Weight * (1 - match)
	})
}

func measureBestCoverage(getMatch func(queryTerm, *retrieval.Sentence) float64) func(*Finding) float64 {
	return func(f *Finding) float64 {
		best := 0.0
		for _, hit := range limitHits(f.Hits, leadingHitCount) {
			best = max(best, f.sumTerms(func(term queryTerm) float64 { return term.Weight * getMatch(term, hit.Sentence) }))
		}
		return best
	}
}

func measureQuestionCue(cues analysis.Cues) func(*Finding) float64 {
	return func(f *Finding) float64 { return scoring.Indicate(f.Query.Cues.Has(cues)) }
}

// measureForeignCue discounts a cue whose word is a term of this game, as "trade" and "weather" can be.
func measureForeignCue(cues analysis.Cues) func(*Finding) float64 {
	return func(f *Finding) float64 {
		keyness := f.findMaxTerm(func(term queryTerm) float64 {
			return scoring.Indicate(f.collection.Lexicon.GetStemCues(term.Text).Has(cues)) * term.Keyness
		})
		return scoring.Indicate(f.Query.Cues.Has(cues)) * max(0, 1-2*keyness)
	}
}

func measureUnansweredCue(cues analysis.Cues) func(*Finding) float64 {
	return func(f *Finding) float64 {
		return f.findMaxTerm(func(term queryTerm) float64 {
			isAnswered := slices.ContainsFunc(limitHits(f.Hits, rulingHitCount), func(hit retrieval.Hit) bool {
				return term.GetContextMatch(hit.Sentence) >= minSynonymStrength
			})
			return scoring.Indicate(isContent(term) && term.Cues.Has(cues) && !isAnswered)
		})
	}
}

func (f *Finding) sumTerms(measure func(queryTerm) float64) float64 {
	sum := 0.0
	for _, term := range f.Query.Terms {
		sum += measure(term)
	}
	return sum
}

func (f *Finding) findMaxTerm(measure func(queryTerm) float64) float64 {
	best := 0.0
	for _, term := range f.Query.Terms {
		best = max(best, measure(term))
	}
	return best
}
