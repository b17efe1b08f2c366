// Package training learns the weights of package answer from labelled questions, and cross-validates them.
package training

import (
	"slices"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/scoring"
)

// The strengths of the L2 penalties.
const (
	rankingPenalty = 0.5
	findingPenalty = 0.3
)

// Example is a labelled question with its candidate sentences.
type Example struct {
	Game     *evaluation.Game
	Question evaluation.Question
	Search   answer.Search
	IsRuling map[*retrieval.Sentence]bool
	// Weight scales the example's part of the training loss.
	Weight float64
	// labelledClauseIndex is the clause that the labels answer.
	labelledClauseIndex int
}

// BuildExamples searches for each question of games, and gives each example the same weight.
func BuildExamples(games []*evaluation.Game, weight float64) []Example {
	var examples []Example
	for _, game := range games {
		for _, question := range game.Questions {
			search := answer.SearchIndex(game.Index, game.BuildQuestion(question))
			example := Example{Game: game, Question: question, Search: search, Weight: weight}
			example.IsRuling = game.FindRulings(search.Collection, question)
			example.labelledClauseIndex = example.findLabelledClause()
			examples = append(examples, example)
		}
	}
	return examples
}

// findLabelledClause returns the index of the clause that covers a ruling best.
func (e Example) findLabelledClause() int {
	bestIndex, bestScore := 0, 0.0
	for index, clause := range e.Search.Clauses {
		if rank := slices.IndexFunc(clause.Hits, e.isRulingHit); rank >= 0 && clause.Hits[rank].Score > bestScore {
			bestIndex, bestScore = index, clause.Hits[rank].Score
		}
	}
	return bestIndex
}

func (e Example) isRulingHit(hit retrieval.Hit) bool { return e.IsRuling[hit.Sentence] }

// TrainModel learns the ranking, and then the coverage and confidence of what that ranking finds.
func TrainModel(examples []Example) (answer.Model, error) {
	ranking, err := fitWeights(listRankingChoices(examples), len(retrieval.ListFeatureNames()), rankingPenalty)
	if err != nil {
		return answer.Model{}, err
	}
	featureCount := len(answer.ListFindingFeatureNames())
	model := answer.Model{Ranking: ranking, Coverage: make(scoring.Weights, featureCount), Confidence: make(scoring.Weights, featureCount)}
	coverageChoices, confidenceChoices := listFindingChoices(examples, model)
	if model.Coverage, err = fitWeights(coverageChoices, featureCount, findingPenalty); err != nil {
		return answer.Model{}, err
	}
	if model.Confidence, err = fitWeights(confidenceChoices, featureCount, findingPenalty); err != nil {
		return answer.Model{}, err
	}
	return model, nil
}

func listRankingChoices(examples []Example) []choice {
	var choices []choice
	for _, example := range examples {
		current := choice{weight: example.Weight}
		for _, hit := range example.Search.Clauses[example.labelledClauseIndex].Hits {
			current.options = append(current.options, hit.Features)
			current.isCorrect = append(current.isCorrect, example.isRulingHit(hit))
		}
		if slices.Contains(current.isCorrect, true) {
			choices = append(choices, current)
		}
	}
	return choices
}

func listFindingChoices(examples []Example, model answer.Model) (coverageChoices, confidenceChoices []choice) {
	for _, example := range examples {
		status := example.Question.ExpectedStatus
		for index, finding := range model.AssessSearch(example.Search).Findings {
			isLabelled := status != answer.StatusNotFound && index == example.labelledClauseIndex
			isUncovered := status == answer.StatusNotFound || (status == answer.StatusPartial && !isLabelled)
			if finding.Features == nil || (!isLabelled && !isUncovered) {
				continue
			}
			hasRuling := isLabelled && slices.ContainsFunc(finding.Sentences, func(sentence *retrieval.Sentence) bool { return example.IsRuling[sentence] })
			coverageChoices = append(coverageChoices, newBinaryChoice(finding.Features, isLabelled, example.Weight))
			confidenceChoices = append(confidenceChoices, newBinaryChoice(finding.Features, hasRuling, example.Weight))
		}
	}
	return coverageChoices, confidenceChoices
}
