// Package ratelimit limits how often a client may act, across all servers.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/redisdb"
)

// Rule allows a burst of Count actions, and restores them evenly over Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts actions in Redis.
type Limiter struct {
	redis      *redisdb.Client
	limiter    *redis_rate.Limiter
	multiplier int
}

// NewLimiter returns a Limiter that multiplies the Count of every Rule by multiplier.
func NewLimiter(redis *redisdb.Client, multiplier int) *Limiter {
	return &Limiter{redis: redis, limiter: redis_rate.NewLimiter(redis), multiplier: multiplier}
}

// Allow counts one action by subject, such as a user id or an IP address.
// It returns an apperror.RateLimited error with RetryAfter set when subject has exceeded rule,
// and an apperror.Unavailable error when Redis does not answer.
func (l *Limiter) Allow(ctx context.Context, rule Rule, subject string) error {
	count := rule.Count * l.multiplier
	limit := redis_rate.Limit{Rate: count, Burst: count, Period: rule.Period}
	result, err := l.limiter.Allow(ctx, l.redis.BuildKey(rule.Name, subject), limit)
	if err != nil {
		return fmt.Errorf("%w: %w", apperror.New(apperror.Unavailable, "cannot check rate limit %s", rule.Name), err)
	}
	if result.Allowed == 0 {
		refusal := apperror.New(apperror.RateLimited, "exceeded rate limit %s of %d per %s", rule.Name, count, rule.Period)
		refusal.RetryAfter = result.RetryAfter
		return refusal
	}
	return nil
}

// Throttle paces the requests of all servers to an outside service.
type Throttle struct {
	Limiter *Limiter
	Rule    Rule
}

// Wait blocks until the rule allows one more action, or ctx is done.
func (t Throttle) Wait(ctx context.Context) error {
	for {
		err := t.Limiter.Allow(ctx, t.Rule, "all")
		if err == nil || apperror.From(err).Kind != apperror.RateLimited {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(apperror.From(err).RetryAfter):
		}
	}
}
