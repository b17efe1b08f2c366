package catalog

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/media"
)

// ArtSize selects a rendition of box art.
type ArtSize string

// The renditions of box art.
const (
	ArtThumbnail ArtSize = "thumbnail"
	ArtHeader    ArtSize = "header"
)

var maxEdgeByArtSize = map[ArtSize]int{ArtThumbnail: 320, ArtHeader: 960}

// ReadArt returns the box art of gameID as a JPEG, with its Game.ArtVersion. It returns an
// apperror.NotFound error for a game without art.
func (s *Service) ReadArt(ctx context.Context, gameID string, size ArtSize) (data []byte, version string, err error) {
	game, err := s.GetGame(ctx, gameID)
	if err != nil {
		return nil, "", err
	}
	data, err = s.deps.Bucket.ReadAll(ctx, buildArtKey(gameID, size))
	if blobstore.IsNotFound(err) {
		return nil, "", apperror.New(apperror.NotFound, "game %s has no box art", gameID)
	}
	if err != nil {
		return nil, "", fmt.Errorf("read %s art of game %s: %w", size, gameID, err)
	}
	return data, game.ArtVersion, nil
}

// hasArt also checks the blob store, so that art which it has lost is stored again.
func (s *Service) hasArt(ctx context.Context, game Game, version string) bool {
	if game.ArtVersion != version {
		return false
	}
	exists, err := s.deps.Bucket.Exists(ctx, buildArtKey(game.ID, ArtHeader))
	return err == nil && exists
}

// storeArt stores every rendition of the image file data, and its theme colour.
func (s *Service) storeArt(ctx context.Context, gameID, version string, data []byte) error {
	original, err := media.DecodeImage(data)
	if err != nil {
		return fmt.Errorf("decode art of game %s: %w", gameID, err)
	}
	header := media.FitImage(original, maxEdgeByArtSize[ArtHeader])
	for size, maxEdge := range maxEdgeByArtSize {
		rendition, err := media.EncodeJPEG(media.FitImage(header, maxEdge))
		if err != nil {
			return fmt.Errorf("encode %s art of game %s: %w", size, gameID, err)
		}
		if err := s.deps.Bucket.WriteAll(ctx, buildArtKey(gameID, size), rendition, nil); err != nil {
			return fmt.Errorf("write %s art of game %s: %w", size, gameID, err)
		}
	}
	err = s.getDB(ctx).Model(&Game{ID: gameID}).Updates(Game{ArtVersion: version, ThemeColor: media.ExtractThemeColor(header)}).Error
	if err != nil {
		return fmt.Errorf("save art version of game %s: %w", gameID, err)
	}
	return nil
}

func computeArtVersion(identity []byte) string {
	digest := sha256.Sum256(identity)
	return hex.EncodeToString(digest[:6])
}

func buildArtKey(gameID string, size ArtSize) string {
	return fmt.Sprintf("games/%s/%s.jpg", gameID, size)
}
