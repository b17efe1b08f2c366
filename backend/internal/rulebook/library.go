package rulebook

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"quibble/backend/internal/extraction"
)

// Import adds content to the operator's library and reads it in this process. It keeps nothing of a
// file that fails. The result has StatusProcessing when a server is already reading the same file.
func (s *Service) Import(ctx context.Context, gameID, title string, content io.Reader, onProgress extraction.ProgressFunc) (Rulebook, error) {
	source, err := writeTempFile(content)
	if err != nil {
		return Rulebook{}, err
	}
	defer source.Remove()
	imported, err := s.importFile(ctx, rulebookRow{GameID: gameID, Title: title, Origin: OriginLibrary}, source, onProgress)
	if err == nil && imported.Status == StatusFailed {
		return Rulebook{}, errors.Join(causesByFailure[imported.Failure], s.deleteRulebook(ctx, imported))
	}
	return imported, err
}

func (s *Service) importFile(ctx context.Context, row rulebookRow, source *TempFile, onProgress extraction.ProgressFunc) (Rulebook, error) {
	added, err := s.addRulebook(ctx, row, source)
	if err != nil {
		return Rulebook{}, err
	}
	if err := s.ingestFileWithProgress(ctx, added.FileID, onProgress); err != nil {
		return Rulebook{}, err
	}
	return takeRulebook(selectRulebooks(s.deps.DB.WithContext(ctx)), added.ID)
}

// ListPublic returns the library's and the found rulebooks of gameID, or of all games when it is empty, oldest first.
func (s *Service) ListPublic(ctx context.Context, gameID string) ([]Rulebook, error) {
	var rulebooks []Rulebook
	err := selectRulebooks(s.deps.DB.WithContext(ctx)).Scopes(omitSuperseded).
		Where("r.owner_id IS NULL AND ? IN ('', r.game_id)", gameID).Find(&rulebooks).Error
	if err != nil {
		return nil, fmt.Errorf("list public rulebooks: %w", err)
	}
	return rulebooks, nil
}

// Remove deletes a public rulebook. Only Import can add the same file to its game again.
// It returns an apperror.NotFound error when there is no such public rulebook.
func (s *Service) Remove(ctx context.Context, rulebookID uuid.UUID) error {
	db := s.deps.DB.WithContext(ctx)
	target, err := takeRulebook(selectRulebooks(db).Where("r.owner_id IS NULL"), rulebookID)
	if err != nil {
		return err
	}
	err = db.Exec("INSERT INTO rulebook_removals SELECT ?, sha256 FROM rulebook_files WHERE id = ? ON CONFLICT DO NOTHING",
		target.GameID, target.FileID).Error
	if err != nil {
		return fmt.Errorf("record removal of rulebook %s: %w", rulebookID, err)
	}
	return s.deleteRulebook(ctx, target)
}

func (s *Service) isRemoved(ctx context.Context, gameID string, source *TempFile) (bool, error) {
	var count int64
	err := s.deps.DB.WithContext(ctx).Table("rulebook_removals").Where("game_id = ? AND sha256 = ?", gameID, source.sha256).Count(&count).Error
	if err != nil {
		return false, fmt.Errorf("look up removed files of game %s: %w", gameID, err)
	}
	return count > 0, nil
}
