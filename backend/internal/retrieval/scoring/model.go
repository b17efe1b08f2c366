// Package scoring applies learned weights to named features.
package scoring

import (
	"encoding/json"
	"math"

	"gonum.org/v1/gonum/floats"
)

// Feature is a named measurement of a subject, scaled to about the range from 0 to 1.
type Feature[Subject any] struct {
	Name    string
	Measure func(Subject) float64
}

// Features is an ordered list of features.
type Features[Subject any] []Feature[Subject]

// ListNames returns the name of each feature.
func (f Features[Subject]) ListNames() []string {
	names := make([]string, len(f))
	for index, feature := range f {
		names[index] = feature.Name
	}
	return names
}

// MeasureAll returns the value of each feature for subject.
func (f Features[Subject]) MeasureAll(subject Subject) []float64 {
	values := make([]float64, len(f))
	for index, feature := range f {
		values[index] = feature.Measure(subject)
	}
	return values
}

// Indicate returns 1 if condition holds, and 0 otherwise.
func Indicate(condition bool) float64 {
	if condition {
		return 1
	}
	return 0
}

// Weights has one weight for each feature of a list.
type Weights []float64

// MustParseWeights reads a JSON object of weights by feature name. It panics if content is malformed.
// A feature that content lacks weighs 0, so that the training command runs after a feature is added.
func MustParseWeights(content []byte, featureNames []string) Weights {
	var weightByName map[string]float64
	if err := json.Unmarshal(content, &weightByName); err != nil {
		panic(err)
	}
	weights := make(Weights, len(featureNames))
	for index, name := range featureNames {
		weights[index] = weightByName[name]
	}
	return weights
}

// FormatJSON returns the weights as MustParseWeights reads them, rounded to two decimals.
func (w Weights) FormatJSON(featureNames []string) ([]byte, error) {
	weightByName := map[string]float64{}
	for index, name := range featureNames {
		weightByName[name] = math.Round(100*w[index]) / 100
	}
	content, err := json.MarshalIndent(weightByName, "", "  ")
	return append(content, '\n'), err
}

// ComputeScore returns the weighted sum of values.
func (w Weights) ComputeScore(values []float64) float64 { return floats.Dot(w, values) }

// ComputeProbability returns the logistic function of the weighted sum of values.
func (w Weights) ComputeProbability(values []float64) float64 {
	return 1 / (1 + math.Exp(-w.ComputeScore(values)))
}

// ApplySoftmax replaces scores with probabilities that sum to 1.
func ApplySoftmax(scores []float64) {
	if len(scores) == 0 {
		return
	}
	maxScore := floats.Max(scores)
	for index, score := range scores {
		scores[index] = math.Exp(score - maxScore)
	}
	floats.Scale(1/floats.Sum(scores), scores)
}
