package rulebook

import (
	"bytes"
	"context"
	"fmt"
	"strconv"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"quibble/backend/internal/starter"
)

// SeedStarterLibrary ingests the rulebooks of the starter games. It is idempotent, and safe to run on several servers at once.
func (s *Service) SeedStarterLibrary(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(s.deps.PDFEngine.WorkerCount())
	for _, game := range starter.Games() {
		group.Go(func() error {
			rulebooks, err := game.TypesetRulebooks()
			if err != nil {
				return err
			}
			for _, typeset := range rulebooks {
				if err := s.SeedRulebook(ctx, strconv.FormatInt(game.ID, 10), typeset); err != nil {
					return fmt.Errorf("seed rulebook %s: %w", typeset.FileName, err)
				}
			}
			return nil
		})
	}
	return group.Wait()
}

// SeedRulebook ingests one starter rulebook, which supersedes the versions of other releases.
// Those stay stored, so that the pages which earlier answers cite still open.
func (s *Service) SeedRulebook(ctx context.Context, gameID string, typeset starter.Rulebook) error {
	source, err := writeTempFile(bytes.NewReader(typeset.PDF))
	if err != nil {
		return err
	}
	defer source.Remove()
	if isRemoved, err := s.isRemoved(ctx, gameID, source); err != nil || isRemoved {
		return err
	}

	db := s.deps.DB.WithContext(ctx)
	query := selectRulebooks(db).Scopes(omitSuperseded).
		Where("r.seed_key = ? AND f.sha256 = ? AND f.status = 'ready'", typeset.FileName, source.sha256)
	if current, err := findRulebooks(query, gameID); err != nil || len(current) > 0 {
		return err
	}

	row := rulebookRow{GameID: gameID, Title: typeset.Title, Origin: OriginLibrary, SeedKey: &typeset.FileName}
	seeded, err := s.importFile(ctx, row, source, func(int, int) {})
	if err != nil {
		return err
	}
	versions := db.Model(&rulebookRow{}).Where("game_id = ? AND seed_key = ?", gameID, typeset.FileName)
	if err := versions.Update("is_superseded", gorm.Expr("id <> ?", seeded.ID)).Error; err != nil {
		return fmt.Errorf("supersede other versions: %w", err)
	}
	return nil
}
