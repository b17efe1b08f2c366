package main

import (
	"errors"
	"os"
	"path/filepath"
	"slices"

	"github.com/spf13/cobra"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/scoring"
	"quibble/backend/internal/training"
)

const weightsDirectory = "internal/answer/weights"

func newWeightsCommand() *cobra.Command {
	var source exampleSource
	command := &cobra.Command{
		Use:   "weights",
		Short: "Train on the corpus and the starter library, and write " + weightsDirectory,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			corpusExamples, starterExamples, err := source.loadExamples(command.Context())
			if err != nil {
				return err
			}
			model, err := training.TrainModel(slices.Concat(corpusExamples, starterExamples))
			if err != nil {
				return err
			}
			return errors.Join(
				writeWeights("ranking.json", model.Ranking, retrieval.ListFeatureNames()),
				writeWeights("coverage.json", model.Coverage, answer.ListFindingFeatureNames()),
				writeWeights("confidence.json", model.Confidence, answer.ListFindingFeatureNames()),
			)
		},
	}
	source.addFlags(command)
	return command
}

func writeWeights(fileName string, weights scoring.Weights, featureNames []string) error {
	content, err := weights.FormatJSON(featureNames)
	if err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(weightsDirectory, fileName), content, 0o644)
}
