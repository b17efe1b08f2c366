package music

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gocloud.dev/blob"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/soundtrack/compose"
)

// GrantLifetime outlasts an evening, since a player that streams a track requests it again on every loop.
const GrantLifetime = 12 * time.Hour

var (
	// ErrInvalidGrant is returned for a grant that was altered or has expired.
	ErrInvalidGrant = apperror.NewWithCode(apperror.Forbidden, "invalidSignature", "the track URL is invalid or has expired")
	// ErrTrackNotFound is returned for a track that was evicted after its grant was issued.
	ErrTrackNotFound = apperror.New(apperror.NotFound, "the track is no longer stored: request the soundtrack again")
)

// Grant permits its holder to read one track. It is part of the track's URL, since not every audio
// player can send an Authorization header.
type Grant struct {
	TrackID string
	// ExpiresAt is in seconds since the Unix epoch.
	ExpiresAt int64
	Signature string
}

// OpenTrack returns the audio that grant refers to, ErrInvalidGrant or ErrTrackNotFound.
// The caller closes the reader.
func (s *Service) OpenTrack(ctx context.Context, grant Grant) (*blob.Reader, error) {
	isAuthentic := hmac.Equal([]byte(grant.Signature), []byte(s.computeSignature(grant)))
	if !isAuthentic || s.deps.Now().Unix() >= grant.ExpiresAt {
		return nil, ErrInvalidGrant
	}
	reader, err := s.deps.Bucket.NewReader(ctx, buildBlobKey(grant.TrackID), nil)
	if blobstore.IsNotFound(err) {
		return nil, ErrTrackNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open track %s: %w", grant.TrackID, err)
	}
	return reader, nil
}

// issueGrant returns a grant for row. That of a Pro mood ends no later than user's entitlement.
func (s *Service) issueGrant(user account.User, row track) Grant {
	// Rounding keeps the URL the same for an hour, so that HTTP caches can reuse the response.
	expiresAt := s.deps.Now().Truncate(time.Hour).Add(GrantLifetime)
	if row.Mood != compose.Original && user.ProExpiresAt != nil && user.ProExpiresAt.Before(expiresAt) {
		expiresAt = *user.ProExpiresAt
	}
	grant := Grant{TrackID: row.ID, ExpiresAt: expiresAt.Unix()}
	grant.Signature = s.computeSignature(grant)
	return grant
}

func (s *Service) computeSignature(grant Grant) string {
	mac := hmac.New(sha256.New, []byte(s.deps.Secret))
	// The prefix keeps the signature invalid for any other use of the secret.
	mac.Write(fmt.Appendln(nil, "music track", grant.TrackID, grant.ExpiresAt))
	return hex.EncodeToString(mac.Sum(nil))
}
