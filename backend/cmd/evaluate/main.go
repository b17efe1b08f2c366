// Command evaluate answers the questions of a corpus with the code that serves POST /ask, and prints one JSON line for each.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"os"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/pdf"
)

func main() {
	corpusDirectory := flag.String("corpus", "", "directory with manifest.json, questions.jsonl and rulebooks/ (required)")
	cacheDirectory := flag.String("cache", "", "directory that keeps extracted text between runs")
	flag.Parse()
	if *corpusDirectory == "" {
		flag.Usage()
		os.Exit(2)
	}
	if err := answerCorpus(context.Background(), *corpusDirectory, *cacheDirectory, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func answerCorpus(ctx context.Context, corpusDirectory, cacheDirectory string, output io.Writer) error {
	engine := pdf.NewEngine(pdf.Options{})
	defer engine.Close()
	games, err := evaluation.LoadCorpus(ctx, corpusDirectory, evaluation.NewExtractFunc(engine, cacheDirectory))
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	for _, game := range games {
		for _, question := range game.Questions {
			reply, err := game.GenerateReply(ctx, question.ID, answer.FindEvidence(game.Index, game.BuildQuestion(question)))
			if err != nil {
				return fmt.Errorf("answer question %s: %w", question.ID, err)
			}
			if err := encoder.Encode(reply); err != nil {
				return err
			}
		}
	}
	return nil
}
