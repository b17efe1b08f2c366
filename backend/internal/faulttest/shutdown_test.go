//go:build faults

package faulttest

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
)

func TestSIGTERMLetsAnAnswerInProgressComplete(t *testing.T) {
	d := startDeployment(t)
	user, unblockAnswers := d.signInUser(t), d.blockAnswers(t)
	doneEvents := make(chan api.DoneEvent, 1)
	go func() { doneEvents <- user.askQuestion(t.Context()) }()
	d.waitForBlockedAnswer(t)

	require.NoError(t, d.server.command.Process.Signal(syscall.SIGTERM))
	waitUntil(t, "the server refuses connections", func() bool { return d.getHealthStatus(t) == statusNoResponse })
	unblockAnswers()

	assert.Equal(t, api.QuestionStatusAnswered, (<-doneEvents).Status)
	<-d.server.exited
	assert.Zero(t, d.server.command.ProcessState.ExitCode())
}
