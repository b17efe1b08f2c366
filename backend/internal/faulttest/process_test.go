//go:build faults

package faulttest

import (
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitUntil is testsupport.WaitUntil with a timeout that covers an expired lease and the next run of a periodic job.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(3 * time.Minute)
	for ticks := time.Tick(50 * time.Millisecond); !condition(); {
		require.True(t, (<-ticks).Before(deadline), "timed out waiting until %s", description)
	}
}

func runCommand(t *testing.T, name string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
	return strings.TrimSpace(string(output))
}

// process is a program that a test can start, kill and start again.
type process struct {
	arguments   []string
	environment []string
	credential  *syscall.Credential
	logFile     *os.File

	command *exec.Cmd
	exited  chan struct{}
}

// newProcess returns a process that is interrupted when the test ends, and whose log a failed test prints.
func newProcess(t *testing.T, arguments ...string) *process {
	t.Helper()
	const printedByteCount = 4000
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	p := &process{arguments: arguments, logFile: logFile}
	t.Cleanup(func() {
		if p.isRunning() {
			require.NoError(t, p.command.Process.Signal(os.Interrupt))
			<-p.exited
		}
		if log := p.readLog(t); t.Failed() {
			t.Logf("end of the log of %s:\n%s", arguments[0], log[max(0, len(log)-printedByteCount):])
		}
		require.NoError(t, logFile.Close())
	})
	return p
}

func (p *process) startProgram(t *testing.T) {
	t.Helper()
	command, exited := exec.Command(p.arguments[0], p.arguments[1:]...), make(chan struct{}) //nolint:noctx // it outlives the subtest that restarts it
	command.Dir, command.Env = "/", p.environment
	command.Stdout, command.Stderr = p.logFile, p.logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	require.NoError(t, command.Start())
	p.command, p.exited = command, exited
	go func() {
		defer close(exited)
		_ = command.Wait() // command.ProcessState has the result
	}()
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return p.command != nil
	}
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	log, err := os.ReadFile(p.logFile.Name())
	require.NoError(t, err)
	return string(log)
}

// killChildren sends SIGKILL to the child processes of the program.
func (p *process) killChildren(t *testing.T) {
	t.Helper()
	for field := range strings.FieldsSeq(runCommand(t, "pgrep", "-P", strconv.Itoa(p.command.Process.Pid))) {
		childID, err := strconv.Atoi(field)
		require.NoError(t, err)
		_ = syscall.Kill(childID, syscall.SIGKILL) // fails only when the child has exited
	}
}

// killProgram sends SIGKILL to the program.
func (p *process) killProgram(t *testing.T) {
	t.Helper()
	require.NoError(t, p.command.Process.Kill())
	<-p.exited
}
