package main

import (
	"fmt"
	"io"
	"slices"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/evaluation"
	"quibble/backend/internal/training"
)

func newValidateCommand() *cobra.Command {
	var source exampleSource
	var holdoutSlugs []string
	var listsFailures bool
	command := &cobra.Command{
		Use:   "validate",
		Short: "Print the metrics of each game's questions under a model trained on all other games",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			corpusExamples, starterExamples, err := source.loadExamples(command.Context())
			if err != nil {
				return err
			}
			grades, err := training.CrossValidate(command.Context(), slices.Concat(corpusExamples, starterExamples))
			if err != nil {
				return err
			}
			var holdoutGrades []evaluation.Grade
			for _, grade := range grades {
				if slices.Contains(holdoutSlugs, grade.Question.GameSlug) {
					holdoutGrades = append(holdoutGrades, grade)
				} else if listsFailures {
					printFailure(command.OutOrStdout(), grade)
				}
			}
			return printMetrics(command.OutOrStdout(), grades[:len(corpusExamples)], holdoutGrades, grades[len(corpusExamples):])
		},
	}
	source.addFlags(command)
	command.Flags().StringSliceVar(&holdoutSlugs, "holdout", nil, "games that get a column of their own, and whose failures are never listed")
	command.Flags().BoolVar(&listsFailures, "failures", false, "list each question with a wrong status or without its ruling")
	return command
}

func printFailure(output io.Writer, grade evaluation.Grade) {
	question, status := grade.Question, grade.Reply.Status
	if status != question.ExpectedStatus || (status != answer.StatusNotFound && !grade.HasRuling) {
		fmt.Fprintf(output, "%s expected=%s actual=%s hasRuling=%t %s\n", question.ID, question.ExpectedStatus, status, grade.HasRuling, question.Text)
	}
}

func printMetrics(output io.Writer, corpusGrades, holdoutGrades, starterGrades []evaluation.Grade) error {
	table := tabwriter.NewWriter(output, 0, 0, 3, ' ', 0)
	fmt.Fprintln(table, "metric\tcorpus\tholdout\tstarter")
	for _, metric := range evaluation.Metrics {
		fmt.Fprint(table, metric.Name)
		for _, grades := range [][]evaluation.Grade{corpusGrades, holdoutGrades, starterGrades} {
			count, total := metric.CountGrades(grades)
			fmt.Fprintf(table, "\t%.2f (%d/%d)", float64(count)/float64(max(1, total)), count, total)
		}
		fmt.Fprintln(table)
	}
	return table.Flush()
}
