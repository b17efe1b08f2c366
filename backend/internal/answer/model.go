package answer

import (
	_ "embed"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/scoring"
)

// `go run ./cmd/train weights` generates these files.
var (
	//go:embed weights/ranking.json
	rankingWeights []byte
	//go:embed weights/coverage.json
	coverageWeights []byte
	//go:embed weights/confidence.json
	confidenceWeights []byte
)

var trainedModel = Model{
	Ranking:    scoring.MustParseWeights(rankingWeights, retrieval.ListFeatureNames()),
	Coverage:   scoring.MustParseWeights(coverageWeights, ListFindingFeatureNames()),
	Confidence: scoring.MustParseWeights(confidenceWeights, ListFindingFeatureNames()),
}

// Model holds the learned weights.
type Model struct {
	// Ranking orders sentences by their chance of being the ruling.
	Ranking scoring.Weights
	// Coverage estimates whether the rulebooks cover a question at all.
	Coverage scoring.Weights
	// Confidence estimates whether the selected sentences contain the ruling.
	Confidence scoring.Weights
}
