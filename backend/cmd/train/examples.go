package main

import (
	"context"
	"os"

	"github.com/spf13/cobra"

	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/training"
)

// starterQuestionPaths are the model-labelled questions on the starter library.
var starterQuestionPaths = []string{
	"internal/starter/testdata/questions.jsonl",
	"internal/training/testdata/direct-questions.jsonl",
}

// starterWeight is below 1 because the starter rulebooks are shorter and tidier than a publisher's.
const starterWeight = 0.5

// exampleSource is the corpus that a command's flags name.
type exampleSource struct {
	corpusDirectory string
	cacheDirectory  string
}

func (s *exampleSource) addFlags(command *cobra.Command) {
	command.Flags().StringVar(&s.corpusDirectory, "corpus", "", "directory with manifest.json, questions.jsonl and rulebooks/")
	command.Flags().StringVar(&s.cacheDirectory, "cache", "", "directory that keeps the corpus's extracted text between runs")
	cobra.CheckErr(command.MarkFlagRequired("corpus"))
}

func (s *exampleSource) loadExamples(ctx context.Context) (corpusExamples, starterExamples []training.Example, err error) {
	engine := pdf.NewEngine(pdf.Options{})
	defer engine.Close()
	corpusGames, err := evaluation.LoadCorpus(ctx, s.corpusDirectory, evaluation.NewExtractFunc(engine, s.cacheDirectory))
	if err != nil {
		return nil, nil, err
	}

	starterDirectory, err := os.MkdirTemp("", "quibble-starter-")
	if err != nil {
		return nil, nil, err
	}
	defer os.RemoveAll(starterDirectory)
	if err := evaluation.WriteStarterCorpus(starterDirectory, starterQuestionPaths); err != nil {
		return nil, nil, err
	}
	starterGames, err := evaluation.LoadCorpus(ctx, starterDirectory, evaluation.NewExtractFunc(engine, ""))
	if err != nil {
		return nil, nil, err
	}
	return training.BuildExamples(corpusGames, 1), training.BuildExamples(starterGames, starterWeight), nil
}
