package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/testsupport"
)

type fixture struct {
	service *account.Service
	clock   *testsupport.Clock
	user    account.User
	token   string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	clock := testsupport.NewClock()
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t), 1)
	service := account.NewService(account.Dependencies{
		DB: testsupport.NewDatabase(t), Limiter: limiter, Now: clock.Now, SessionSecret: "test secret",
	})
	user, token, err := service.CreateAnonymousUser(t.Context(), "203.0.113.1", 0)
	require.NoError(t, err)
	return fixture{service: service, clock: clock, user: user, token: token}
}

func TestAuthenticateRefusesRevokedSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.NoError(t, f.service.RevokeSession(t.Context(), f.token))

	_, err := f.service.Authenticate(t.Context(), f.token)
	assert.ErrorIs(t, err, account.ErrInvalidToken)
}

func TestAuthenticateRefusesTokenSignedWithAnotherSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(f.token, jwt.MapClaims{})
	require.NoError(t, err)
	foreignToken, err := parsed.SignedString([]byte("another secret"))
	require.NoError(t, err)

	_, err = f.service.Authenticate(t.Context(), foreignToken)

	assert.ErrorIs(t, err, account.ErrInvalidToken)
}

func TestEntitlementEndsAtItsExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.service.SetEntitlement(t.Context(), f.user.ID, true, new(f.clock.Now().Add(time.Hour))))
	userBefore, err := f.service.Authenticate(t.Context(), f.token)
	require.NoError(t, err)

	f.clock.Advance(time.Hour)

	userAfter, err := f.service.Authenticate(t.Context(), f.token)
	require.NoError(t, err)
	assert.True(t, userBefore.IsPro)
	assert.False(t, userAfter.IsPro)
}

func TestSetEntitlementReportsUnknownUser(t *testing.T) {
	t.Parallel()

	err := newFixture(t).service.SetEntitlement(t.Context(), uuid.New(), true, nil)

	assert.ErrorIs(t, err, account.ErrUserNotFound)
}
