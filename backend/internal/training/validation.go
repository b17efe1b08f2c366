package training

import (
	"context"
	"fmt"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/evaluation"
)

// CrossValidate answers each game's examples with a model trained on all other games, and returns a grade for each example.
func CrossValidate(ctx context.Context, examples []Example) ([]evaluation.Grade, error) {
	indexesByGame := map[*evaluation.Game][]int{}
	for index, example := range examples {
		indexesByGame[example.Game] = append(indexesByGame[example.Game], index)
	}

	grades := make([]evaluation.Grade, len(examples))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for game, indexes := range indexesByGame {
		group.Go(func() error {
			model, err := TrainModel(slices.DeleteFunc(slices.Clone(examples), func(example Example) bool { return example.Game == game }))
			if err != nil {
				return fmt.Errorf("train without %s: %w", game.Slug, err)
			}
			for _, index := range indexes {
				example := examples[index]
				if grades[index], err = game.GradeEvidence(ctx, example.Question, model.AssessSearch(example.Search)); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return grades, group.Wait()
}
