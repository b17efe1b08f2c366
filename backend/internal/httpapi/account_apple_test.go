package httpapi_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/apple"
)

const (
	appleBundleID = "app.quibble.mobile"
	appleKeyID    = "test-key"
)

func generateRSAKey() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) }

var getAppleKey = sync.OnceValues(generateRSAKey)

// appleFixture is a server that trusts a local key set.
type appleFixture struct {
	*apitest.Server
	tb                 testing.TB
	signingKey         *rsa.PrivateKey
	keySetRequestCount atomic.Int32
}

func startAppleFixture(tb testing.TB, bundleID string, options ...apitest.Option) *appleFixture {
	tb.Helper()
	key, err := getAppleKey()
	require.NoError(tb, err)
	f := &appleFixture{tb: tb, signingKey: key}
	keySet := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		f.keySetRequestCount.Add(1)
		fmt.Fprintf(writer, `{"keys": [{"kty": "RSA", "use": "sig", "alg": "RS256", "kid": %q, "n": %q, "e": "AQAB"}]}`,
			appleKeyID, base64.RawURLEncoding.EncodeToString(key.N.Bytes()))
	}))
	tb.Cleanup(keySet.Close)
	f.Server = apitest.StartServer(tb, append(options, func(deps *app.Dependencies) {
		deps.Apple, err = app.NewAppleVerifier(tb.Context(), keySet.URL, bundleID, deps.Now)
		require.NoError(tb, err)
	})...)
	return f
}

// issueCredential returns a credential that is valid unless overrides make it otherwise.
func (f *appleFixture) issueCredential(overrides jwt.MapClaims) api.AppleCredential {
	f.tb.Helper()
	nonce := rand.Text()
	claims := jwt.MapClaims{
		"iss": apple.Issuer, "aud": appleBundleID, "sub": "001.subject", "nonce": apple.HashNonce(nonce),
		"exp": f.Clock.Now().Add(10 * time.Minute).Unix(), "email": playerEmail, "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = appleKeyID
	identityToken, err := token.SignedString(f.signingKey)
	require.NoError(f.tb, err)
	return api.AppleCredential{IdentityToken: identityToken, Nonce: nonce}
}

func (f *appleFixture) sendCredential(credential api.AppleCredential) apitest.Response {
	f.tb.Helper()
	return f.NewClient(f.tb).Post("/auth/apple", credential)
}

func (f *appleFixture) signIn(overrides jwt.MapClaims) api.User {
	f.tb.Helper()
	return apitest.DecodeJSON[api.Session](f.sendCredential(f.issueCredential(overrides)), http.StatusOK).User
}

func TestAppleSubjectIdentifiesAccountWithoutEmail(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, appleBundleID)
	first := f.signIn(nil)

	second := f.signIn(jwt.MapClaims{"email": nil})

	assert.False(t, first.IsAnonymous)
	assert.Equal(t, first, second)
}

func TestAppleSignInJoinsEmailAccountOnlyWhenEmailIsVerified(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, appleBundleID)
	emailUser := f.NewSignedInClient(t, playerEmail).User
	for emailVerified, expectsSameUser := range map[any]bool{true: true, "true": true, false: false, "false": false} {
		user := f.signIn(jwt.MapClaims{"sub": rand.Text(), "email_verified": emailVerified})

		assert.Equal(t, expectsSameUser, user.ID == emailUser.ID, "email_verified: %#v", emailVerified)
	}
}

func TestAppleSignInRefusesInvalidClaims(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, appleBundleID)
	for _, overrides := range []jwt.MapClaims{
		{"iss": "another issuer"},
		{"aud": "another.app"},
		{"exp": f.Clock.Now().Unix()},
		{"exp": nil},
		{"nonce": apple.HashNonce("another nonce")},
		{"nonce": nil},
		{"sub": ""},
	} {
		f.sendCredential(f.issueCredential(overrides)).RequireError(http.StatusBadRequest, "invalidAppleToken")
	}
}

func TestAppleSignInRefusesKeyOutsideKeySet(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, appleBundleID)
	foreignKey, err := generateRSAKey()
	require.NoError(t, err)
	f.signingKey = foreignKey

	f.sendCredential(f.issueCredential(nil)).RequireError(http.StatusBadRequest, "invalidAppleToken")
}

func TestAppleTokenWorksOnce(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, appleBundleID)
	credential := f.issueCredential(nil)
	f.sendCredential(credential).RequireStatus(http.StatusOK)

	f.sendCredential(credential).RequireError(http.StatusBadRequest, "invalidAppleToken")
}

func TestServerWithoutBundleIDNeverRequestsKeySet(t *testing.T) {
	t.Parallel()
	f := startAppleFixture(t, "")

	f.sendCredential(f.issueCredential(nil)).RequireError(http.StatusServiceUnavailable, "appleSignInUnavailable")

	assert.Zero(t, f.keySetRequestCount.Load())
}
