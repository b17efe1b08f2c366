package answer

import (
	"math"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// leadingHitCount is the number of top hits in which a finding's features look for the best match.
const leadingHitCount = 5

// findingFeatures are the inputs of the coverage and confidence models.
var findingFeatures = scoring.Features[*Finding]{
	{Name: "bias", Measure: func(*Finding) float64 { return 1 }},
	{Name: "topProbability", Measure: func(f *Finding) float64 { return f.Hits[0].Probability }},
	{Name: "selectedProbability", Measure: func(f *Finding) float64 {
		sum := 0.0
		for _, hit := range f.Hits[:min(maxSelectableHitCount, len(f.Hits))] {
			if isRepeated(hit.Sentence, f.Sentences) {
				sum += hit.Probability
			}
		}
		return sum
	}},
	{Name: "sentenceCoverage", Measure: func(f *Finding) float64 { return f.findBestCoverage((*retrieval.QueryTerm).GetSentenceMatch) }},
	{Name: "contextCoverage", Measure: func(f *Finding) float64 { return f.findBestCoverage((*retrieval.QueryTerm).GetContextMatch) }},
	{Name: "answerCoverage", Measure: func(f *Finding) float64 {
		return f.sumTerms(func(term *retrieval.QueryTerm) float64 { return term.Weight * f.getAnswerMatch(term) })
	}},
	{Name: "absentWords", Measure: func(f *Finding) float64 { return math.Log1p(f.sumTerms(getAbsence)) }},
	{Name: "topScore", Measure: func(f *Finding) float64 { return f.Hits[0].Score/10 - 1 }},
	{Name: "absentCounted", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 { return getAbsence(term) * scoring.Indicate(term.IsCounted) })
	}},
	{Name: "absentVerbForm", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 { return getAbsence(term) * scoring.Indicate(term.IsVerbForm) })
	}},
	{Name: "absentDistant", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 {
			return getAbsence(term) * scoring.Indicate(term.Rank > 0) * (1 - term.Similarity) * 2
		})
	}},
	{Name: "absentNumber", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 {
			return (1 - term.BestStrength) * scoring.Indicate(term.Class == analysis.ClassNumber)
		})
	}},
	{Name: "foreignNoun", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 {
			return scoring.Indicate(getAbsence(term) > 0.45 && !term.IsTableTalk && term.IsNoun)
		})
	}},
	{Name: "absentShare", Measure: func(f *Finding) float64 {
		return f.sumTerms(getAbsence) / max(1, f.sumTerms(func(term *retrieval.QueryTerm) float64 { return scoring.Indicate(term.Class == analysis.ClassContent) }))
	}},
	{Name: "answeredWords", Measure: func(f *Finding) float64 {
		return math.Log1p(f.sumTerms(func(term *retrieval.QueryTerm) float64 {
			return scoring.Indicate(term.Class == analysis.ClassContent) * term.GetContextMatch(f.Hits[0].Sentence)
		}))
	}},
	{Name: "contentGameTerm", Measure: func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 {
			return scoring.Indicate(term.Class == analysis.ClassContent) * term.Keyness
		})
	}},
	{Name: "asksConsequence", Measure: measureQuestionCue(analysis.AsksConsequence)},
	{Name: "asksCount", Measure: measureQuestionCue(analysis.AsksCount)},
	{Name: "unansweredWords", Measure: func(f *Finding) float64 {
		return math.Log1p(f.sumTerms(func(term *retrieval.QueryTerm) float64 {
			return scoring.Indicate(term.Class == analysis.ClassContent) * (1 - term.GetContextMatch(f.Hits[0].Sentence))
		}))
	}},
	{Name: "unansweredSituation", Measure: measureUnansweredCue(analysis.NamesSituation)},
	{Name: "unansweredNonRule", Measure: measureUnansweredCue(analysis.NamesNonRule)},
	{Name: "namesSituation", Measure: measureQuestionCue(analysis.NamesSituation)},
	{Name: "namesNonRule", Measure: measureQuestionCue(analysis.NamesNonRule)},
	{Name: "asksPermission", Measure: measureQuestionCue(analysis.AsksPermission)},
	{Name: "logTermCount", Measure: func(f *Finding) float64 { return math.Log(float64(len(f.Query.Terms))) / 2 }},
}

// ListFindingFeatureNames returns the names of the features of the coverage and confidence models.
func ListFindingFeatureNames() []string { return findingFeatures.ListNames() }

// getAbsence is 1 for a content word that no rulebook has, and less if a rulebook has a substitute for it.
func getAbsence(term *retrieval.QueryTerm) float64 {
	return scoring.Indicate(term.Class == analysis.ClassContent) * (1 - term.BestStrength)
}

func measureQuestionCue(cues analysis.Cues) func(*Finding) float64 {
	return func(f *Finding) float64 { return scoring.Indicate(f.Query.Cues.Has(cues)) }
}

func measureUnansweredCue(cues analysis.Cues) func(*Finding) float64 {
	return func(f *Finding) float64 {
		return f.findMaxTerm(func(term *retrieval.QueryTerm) float64 {
			return scoring.Indicate(term.Class == analysis.ClassContent && term.Cues.Has(cues)) * (1 - math.Pow(f.getAnswerMatch(term), 3))
		})
	}
}

// getAnswerMatch returns the strength with which the passages of the selected sentences contain term.
func (f *Finding) getAnswerMatch(term *retrieval.QueryTerm) float64 {
	match := 0.0
	for _, sentence := range f.Sentences {
		match = max(match, term.GetContextMatch(sentence))
	}
	return match
}

func (f *Finding) findBestCoverage(getMatch func(*retrieval.QueryTerm, *retrieval.Sentence) float64) float64 {
	best := 0.0
	for _, hit := range f.Hits[:min(leadingHitCount, len(f.Hits))] {
		best = max(best, f.sumTerms(func(term *retrieval.QueryTerm) float64 { return term.Weight * getMatch(term, hit.Sentence) }))
	}
	return best
}

func (f *Finding) sumTerms(measure func(*retrieval.QueryTerm) float64) float64 {
	sum := 0.0
	for _, term := range f.Query.Terms {
		sum += measure(term)
	}
	return sum
}

func (f *Finding) findMaxTerm(measure func(*retrieval.QueryTerm) float64) float64 {
	best := 0.0
	for _, term := range f.Query.Terms {
		best = max(best, measure(term))
	}
	return best
}
