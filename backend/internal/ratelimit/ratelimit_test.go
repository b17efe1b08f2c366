package ratelimit_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/testsupport"
)

var hourlyRule = ratelimit.Rule{Name: "hourly", Count: 1, Period: time.Hour}

func TestAllowRefusesActionPastTheCount(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t), 1)
	require.NoError(t, limiter.Allow(t.Context(), hourlyRule, "first"))

	refusal := apperror.From(limiter.Allow(t.Context(), hourlyRule, "first"))

	assert.Equal(t, apperror.RateLimited, refusal.Kind)
	assert.Greater(t, refusal.RetryAfter, 50*time.Minute)
}

func TestAllowCountsEachSubjectSeparately(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t), 1)
	require.NoError(t, limiter.Allow(t.Context(), hourlyRule, "first"))

	assert.NoError(t, limiter.Allow(t.Context(), hourlyRule, "second"))
}

func TestMultiplierRaisesTheCount(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t), 2)
	require.NoError(t, limiter.Allow(t.Context(), hourlyRule, "first"))

	assert.NoError(t, limiter.Allow(t.Context(), hourlyRule, "first"))
}

func TestThrottleWaitsInsteadOfRefusing(t *testing.T) {
	t.Parallel()
	throttle := ratelimit.Throttle{
		Limiter: ratelimit.NewLimiter(testsupport.NewRedis(t), 1),
		Rule:    ratelimit.Rule{Name: "frequent", Count: 1, Period: time.Second / 32},
	}
	require.NoError(t, throttle.Wait(t.Context()))

	assert.NoError(t, throttle.Wait(t.Context()))
}

func TestThrottleStopsWaitingAtTheDeadline(t *testing.T) {
	t.Parallel()
	throttle := ratelimit.Throttle{Limiter: ratelimit.NewLimiter(testsupport.NewRedis(t), 1), Rule: hourlyRule}
	require.NoError(t, throttle.Wait(t.Context()))
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, throttle.Wait(ctx), context.DeadlineExceeded)
}
