package httpapi_test

import (
	"crypto/rand"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/testsupport"
)

// startProcessPair runs the production binary twice. registrar is a server in this process that shares
// their database and secret, but not their Redis keys, and admits thousands of users from one address.
func startProcessPair(b *testing.B) (processes [2]*apitest.Server, registrar *apitest.Server) {
	b.Helper()
	directory, secret, redis := b.TempDir(), rand.Text()+rand.Text(), testsupport.NewRedis(b)
	registrar = apitest.StartServer(b, raiseRateLimits, func(deps *app.Dependencies) {
		deps.SessionSecret, deps.Now = secret, time.Now
	})
	binaryPath := filepath.Join(directory, "quibble")
	output, err := exec.CommandContext(b.Context(), "go", "build", "-o", binaryPath, "quibble/backend/cmd/quibble").CombinedOutput()
	require.NoError(b, err, "%s", output)

	environment := []string{
		"HOME=" + os.Getenv("HOME"), "SESSION_SECRET=" + secret, "BLOB_URL=file://" + directory + "?no_tmp_dir=true",
		"DATABASE_URL=" + getDatabaseURL(b, registrar),
		"REDIS_URL=" + testsupport.GetRedisURL(), "REDIS_KEY_PREFIX=" + strings.TrimSuffix(redis.BuildKey(), ":"),
	}
	for index := range processes {
		process := *registrar
		process.URL = startProcess(b, binaryPath, environment)
		testsupport.WaitUntil(b, "the process is healthy", func() bool { return process.NewClient(b).Get("/healthz").Status == http.StatusOK })
		require.NoError(b, registrar.DB.Exec("UPDATE rulebook_files SET rendered_page_count = page_count").Error)
		processes[index] = &process
	}
	waitForIdleWorkers(b, jobs.NewQueue(redis, testsupport.NewLogger(b)))
	return processes, registrar
}

// startProcess returns the URL of a server that is killed when the benchmark ends.
func startProcess(b *testing.B, binaryPath string, environment []string) string {
	b.Helper()
	port := testsupport.FindFreePort(b)
	command := exec.CommandContext(b.Context(), binaryPath, "serve")
	command.Env = append([]string{"PORT=" + port}, environment...)
	require.NoError(b, command.Start())
	b.Cleanup(func() { _ = command.Wait() }) // reports the kill
	testsupport.WaitUntil(b, "the process listens", func() bool {
		connection, err := new(net.Dialer).DialContext(b.Context(), "tcp", "127.0.0.1:"+port)
		return err == nil && connection.Close() == nil
	})
	return "http://127.0.0.1:" + port
}

func getDatabaseURL(b *testing.B, server *apitest.Server) (databaseURL string) {
	b.Helper()
	pool, err := server.DB.DB()
	require.NoError(b, err)
	connection, err := pool.Conn(b.Context())
	require.NoError(b, err)
	defer connection.Close()
	require.NoError(b, connection.Raw(func(driverConnection any) error {
		databaseURL = driverConnection.(*stdlib.Conn).Conn().Config().ConnString()
		return nil
	}))
	return databaseURL
}
