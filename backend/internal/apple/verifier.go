// Package apple verifies the identity tokens of Sign in with Apple.
package apple

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"
)

const (
	// Issuer is the `iss` claim of every identity token.
	Issuer = "https://appleid.apple.com"
	// KeySetURL is where Apple publishes its signing keys.
	KeySetURL = Issuer + "/auth/keys"
)

const keySetTimeout = 5 * time.Second

// Identity is what a valid token says of its user.
type Identity struct {
	Subject string
	// Email is "" unless Apple has verified it.
	Email     string
	NonceHash string
	ExpiresAt time.Time
}

type identityClaims struct {
	jwt.RegisteredClaims
	Nonce string `json:"nonce"`
	Email string `json:"email"`
	// Apple sends EmailVerified as a boolean or as a string.
	EmailVerified any `json:"email_verified"`
}

// Verifier checks tokens that were issued to one app.
type Verifier struct {
	keys   keyfunc.Keyfunc
	parser *jwt.Parser
}

// NewVerifier requests the key set at keySetURL, and refreshes it until ctx is done.
// An unreachable key set is logged, and requested again when a token needs it.
func NewVerifier(ctx context.Context, keySetURL, bundleID string, now func() time.Time) (*Verifier, error) {
	keys, err := keyfunc.NewDefaultOverrideCtx(ctx, []string{keySetURL}, keyfunc.Override{
		HTTPTimeout: keySetTimeout, RateLimitWaitMax: keySetTimeout,
	})
	if err != nil {
		return nil, fmt.Errorf("create client of key set %s: %w", keySetURL, err)
	}
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(Issuer),
		jwt.WithAudience(bundleID),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Verifier{keys: keys, parser: parser}, nil
}

// VerifyToken checks the signature, issuer, audience and expiry of token, and that it was requested with HashNonce(nonce).
func (v *Verifier) VerifyToken(ctx context.Context, token, nonce string) (Identity, error) {
	var claims identityClaims
	if _, err := v.parser.ParseWithClaims(token, &claims, v.keys.KeyfuncCtx(ctx)); err != nil {
		return Identity{}, err
	}
	if claims.Nonce != HashNonce(nonce) {
		return Identity{}, errors.New("the nonce claim is not the hash of nonce")
	}
	if claims.Subject == "" {
		return Identity{}, errors.New("the sub claim is empty")
	}
	identity := Identity{Subject: claims.Subject, NonceHash: claims.Nonce, ExpiresAt: claims.ExpiresAt.Time}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.Email = claims.Email
	}
	return identity, nil
}

// HashNonce returns the hexadecimal SHA-256 of nonce. The app gives Apple only this hash,
// so a token that leaks does not reveal the nonce that the server asks for.
func HashNonce(nonce string) string {
	digest := sha256.Sum256([]byte(nonce))
	return hex.EncodeToString(digest[:])
}
