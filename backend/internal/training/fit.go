package training

import (
	"fmt"
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/optimize"

	"quibble/backend/internal/retrieval/scoring"
)

const (
	gradientTolerance = 0.02
	// everyLabelShare is the part of the loss that asks for every correct option to be probable. The rest asks for any one.
	everyLabelShare = 0.5
)

// choice is a training example: the features of several options, of which at least one is correct.
type choice struct {
	options   [][]float64
	isCorrect []bool
	weight    float64
}

// newBinaryChoice expresses an example of logistic regression as a choice between features and the zero vector.
func newBinaryChoice(features []float64, isPositive bool, weight float64) choice {
	return choice{options: [][]float64{features, make([]float64, len(features))}, isCorrect: []bool{isPositive, !isPositive}, weight: weight}
}

// fitWeights maximizes the softmax probability of the correct options of choices, with an L2 penalty on the weights.
func fitWeights(choices []choice, featureCount int, penalty float64) (scoring.Weights, error) {
	// The optimizer asks for the loss and then for the gradient at the same point, and one pass yields both.
	lastWeights, lastGradient := make([]float64, featureCount), make([]float64, featureCount)
	lastLoss := computeLoss(choices, penalty, lastWeights, lastGradient)
	evaluate := func(weights []float64) float64 {
		if !floats.Equal(weights, lastWeights) {
			copy(lastWeights, weights)
			lastLoss = computeLoss(choices, penalty, weights, lastGradient)
		}
		return lastLoss
	}
	problem := optimize.Problem{Func: evaluate, Grad: func(gradient, weights []float64) {
		evaluate(weights)
		copy(gradient, lastGradient)
	}}
	settings := &optimize.Settings{GradientThreshold: gradientTolerance}
	result, err := optimize.Minimize(problem, make([]float64, featureCount), settings, &optimize.LBFGS{Store: 50})
	if err != nil {
		return nil, fmt.Errorf("fit %d weights to %d examples: %w", featureCount, len(choices), err)
	}
	return result.X, nil
}

// computeLoss returns the penalized negative log likelihood of choices, and stores its gradient in gradient.
func computeLoss(choices []choice, penalty float64, weights scoring.Weights, gradient []float64) float64 {
	loss := penalty * floats.Dot(weights, weights) / 2
	floats.ScaleTo(gradient, penalty, weights)
	var probabilities []float64
	for _, choice := range choices {
		probabilities = probabilities[:0]
		for _, option := range choice.options {
			probabilities = append(probabilities, weights.ComputeScore(option))
		}
		scoring.ApplySoftmax(probabilities)
		correctProbability, correctCount := math.SmallestNonzeroFloat64, 0.0
		for index, probability := range probabilities {
			correctProbability += probability * scoring.Indicate(choice.isCorrect[index])
			correctCount += scoring.Indicate(choice.isCorrect[index])
		}
		loss -= choice.weight * (1 - everyLabelShare) * math.Log(correctProbability)
		for index, probability := range probabilities {
			target := 0.0
			if choice.isCorrect[index] {
				loss -= choice.weight * everyLabelShare / correctCount * math.Log(probability+math.SmallestNonzeroFloat64)
				target = (1-everyLabelShare)*probability/correctProbability + everyLabelShare/correctCount
			}
			floats.AddScaled(gradient, choice.weight*(probability-target), choice.options[index])
		}
	}
	return loss
}
