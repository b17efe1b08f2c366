package community

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"quibble/backend/internal/bgg"
)

const sessionKeyBytes = 32

// newSessionCipher returns AES-256-GCM with a key that is particular to userID.
func newSessionCipher(secret string, userID uuid.UUID) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), userID[:], "community session", sessionKeyBytes)
	if err != nil {
		return nil, fmt.Errorf("derive session key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create session cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

func encryptSession(secret string, userID uuid.UUID, session bgg.Session) ([]byte, error) {
	sessionCipher, err := newSessionCipher(secret, userID)
	if err != nil {
		return nil, err
	}
	plaintext, err := json.Marshal(session)
	if err != nil {
		return nil, fmt.Errorf("encode session: %w", err)
	}
	return sessionCipher.Seal(nil, nil, plaintext, nil), nil
}

// decryptSession returns bgg.ErrAuthenticationFailed for a ciphertext that is empty or from another secret.
func decryptSession(secret string, userID uuid.UUID, ciphertext []byte) (bgg.Session, error) {
	sessionCipher, err := newSessionCipher(secret, userID)
	if err != nil {
		return bgg.Session{}, err
	}
	plaintext, err := sessionCipher.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return bgg.Session{}, fmt.Errorf("%w: decrypt session: %w", bgg.ErrAuthenticationFailed, err)
	}
	var session bgg.Session
	if err := json.Unmarshal(plaintext, &session); err != nil {
		return bgg.Session{}, fmt.Errorf("decode session: %w", err)
	}
	return session, nil
}
