package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/internal/config"
	"quibble/backend/internal/redisdb"
)

// GetRedisURL returns the address of the Redis that tests use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewRedis returns a client with a key prefix of its own. Its keys are deleted when the test ends.
func NewRedis(tb testing.TB) *redisdb.Client {
	tb.Helper()
	settings := config.Redis{
		URL:       GetRedisURL(),
		KeyPrefix: "test-" + rand.Text(),
	}
	client, err := redisdb.Open(tb.Context(), settings)
	require.NoError(tb, err, "tests read the address from TEST_REDIS_URL")
	tb.Cleanup(func() {
		// asynq and redis_rate put prefixes of their own before the client's.
		deleteKeys(tb, client, "*"+settings.KeyPrefix+"*")
		require.NoError(tb, client.Close())
	})
	return client
}

func deleteKeys(tb testing.TB, client *redisdb.Client, pattern string) {
	tb.Helper()
	const (
		scanBatchSize = 1000
		queueNamesKey = "asynq:queues"
	)
	ctx := context.WithoutCancel(tb.Context())
	keys := client.Scan(ctx, 0, pattern, scanBatchSize).Iterator()
	for keys.Next(ctx) {
		require.NoError(tb, client.Del(ctx, keys.Val()).Err())
	}
	queueNames := client.SScan(ctx, queueNamesKey, 0, pattern, scanBatchSize).Iterator()
	for queueNames.Next(ctx) {
		require.NoError(tb, client.SRem(ctx, queueNamesKey, queueNames.Val()).Err())
	}
}
