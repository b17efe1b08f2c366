package testsupport

import (
	"log/slog"
	"net"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/jobs"
)

// NewBucket returns an empty bucket in memory.
func NewBucket(tb testing.TB) *blob.Bucket {
	tb.Helper()
	bucket := memblob.OpenBucket(nil)
	tb.Cleanup(func() { require.NoError(tb, bucket.Close()) })
	return bucket
}

// NewLogger returns a logger that writes warnings and errors to the test's output.
func NewLogger(tb testing.TB) *slog.Logger {
	tb.Helper()
	var level slog.LevelVar
	level.Set(slog.LevelWarn)
	// Writing to the output of a finished test panics, and a cancelled job may still log.
	tb.Cleanup(func() { level.Set(slog.LevelError + 1) })
	return slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: &level}))
}

// NewQueue returns a job queue of the test's own. Its jobs run after StartWorkers.
func NewQueue(tb testing.TB) *jobs.Queue {
	tb.Helper()
	return jobs.NewQueue(NewRedis(tb), NewLogger(tb))
}

// StartWorkers runs the jobs of queue until the test ends.
func StartWorkers(tb testing.TB, queue *jobs.Queue) {
	tb.Helper()
	stopWorkers, err := queue.StartWorkers()
	require.NoError(tb, err)
	tb.Cleanup(stopWorkers)
}

// CreateUser stores an anonymous free user.
func CreateUser(tb testing.TB, db *gorm.DB) account.User {
	tb.Helper()
	user := account.NewAnonymousUser(NewClock().Now())
	require.NoError(tb, db.Create(&user).Error)
	return user
}

// FindFreePort returns a loopback port for a process that the test starts.
func FindFreePort(tb testing.TB) string {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// WaitUntil polls condition, on the test's goroutine, and fails the test if it stays false for a minute.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	timeout := time.After(time.Minute)
	ticks := time.Tick(10 * time.Millisecond)
	for !condition() {
		select {
		case <-timeout:
			tb.Fatalf("timed out waiting until %s", description)
		case <-ticks:
		}
	}
}
