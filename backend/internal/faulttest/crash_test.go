//go:build faults

package faulttest

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/pdf/pdftest"
)

var internalErrorPattern = regexp.MustCompile(`.*"status":500.*`)

// uploadRulebook adds a new file that takes seconds to read.
func uploadRulebook(t *testing.T, uploader client) uuid.UUID {
	t.Helper()
	page := strings.Repeat("Each player draws three cards and discards one of them at the start of a turn.\n", 12) + uuid.NewString()
	contentType, body := apitest.EncodeRulebookForm(t, "Rules", pdftest.BuildPDF(t, slices.Repeat([]string{page}, 900)...))
	var added api.Rulebook
	require.Equal(t, http.StatusAccepted, uploader.sendBody(t.Context(), http.MethodPost, "/games/harbor/rulebooks", contentType, body, &added))
	return added.ID
}

func assertUnavailable(t *testing.T, d *deployment, user client) {
	t.Helper()
	assert.Equal(t, http.StatusServiceUnavailable, d.getHealthStatus(t))
	assert.Equal(t, http.StatusServiceUnavailable, user.sendJSON(t.Context(), http.MethodPost, "/sync", api.SyncRequest{}, nil))
}

// Each fault is injected under load, while a question is streaming and a rulebook is being read.
var faults = []struct {
	name   string
	inject func(t *testing.T, d *deployment, user client)
}{
	{"server", func(t *testing.T, d *deployment, _ client) {
		t.Helper()
		d.server.killProgram(t)
	}},
	{"PDF workers", func(t *testing.T, d *deployment, _ client) {
		t.Helper()
		d.server.killChildren(t)
	}},
	{"Redis", func(t *testing.T, d *deployment, user client) {
		t.Helper()
		// The job of this upload is still queued when Redis loses its data.
		require.NoError(t, asynq.NewInspectorFromRedisClient(d.redisClient).PauseQueue("quibble:interactive"))
		uploadRulebook(t, user)
		d.redis.killProgram(t)
		assertUnavailable(t, d, user)
	}},
	{"PostgreSQL", func(t *testing.T, d *deployment, user client) {
		t.Helper()
		// A running postmaster would replace its children.
		require.NoError(t, d.postgres.command.Process.Signal(syscall.SIGSTOP))
		d.postgres.killChildren(t)
		d.postgres.killProgram(t)
		assertUnavailable(t, d, user)
	}},
}

func TestDeploymentRecoversFromSIGKILL(t *testing.T) {
	d := startDeployment(t)
	for _, fault := range faults {
		t.Run(fault.name, func(t *testing.T) {
			l := startLoad(t, d)
			l.waitForProgress(t)
			unblockAnswers := d.blockAnswers(t)
			d.waitForBlockedAnswer(t)
			rulebookID := uploadRulebook(t, l.players[0].client)
			waitUntil(t, "the rulebook is partly read", func() bool {
				const condition = "id = (SELECT file_id FROM rulebooks WHERE id = ?) AND status = 'processing' AND processed_page_count > 0"
				return d.countRows("rulebook_files", condition, rulebookID) == 1
			})

			fault.inject(t, d, l.players[0].client)
			unblockAnswers()
			restartedAt := time.Now()
			d.startStoppedProcesses(t)

			l.waitForProgress(t)
			waitUntil(t, "a room stream delivers changes", func() bool { return l.players[0].receiveRoomChange(t.Context()) })
			t.Logf("requests and rooms recovered after %.1f s", time.Since(restartedAt).Seconds())
			l.stopRequests()
			waitForUnfinishedWork(t, d)
			t.Logf("jobs and questions ended after %.1f s", time.Since(restartedAt).Seconds())
			for _, p := range l.players {
				assertAcknowledgedWritesExist(t, d, p)
			}
			assertOnlyAnswersAreCharged(t, d)
			assert.Empty(t, internalErrorPattern.FindAllString(d.server.readLog(t), 5))
		})
	}
}

func waitForUnfinishedWork(t *testing.T, d *deployment) {
	t.Helper()
	// This replaces a wait of 150 s, after which a question counts as abandoned.
	require.NoError(t, d.db.Exec("UPDATE questions SET attempted_at = attempted_at - interval '150 seconds'").Error)
	waitUntil(t, "no question is streaming", func() bool { return d.countRows("questions", "status = 'streaming'") == 0 })
	waitUntil(t, "no rulebook is processing", func() bool { return d.countRows("rulebook_files", "status = 'processing'") == 0 })
	assert.Zero(t, d.countRows("rulebook_files", "status = 'failed'"), "failed rulebooks")
}

func assertAcknowledgedWritesExist(t *testing.T, d *deployment, p *player) {
	t.Helper()
	assert.Equal(t, len(p.recordIDs), d.countRows("sync_records", "id IN ?", p.recordIDs), "stored records")
	assert.Equal(t, len(p.questionIDs), d.countRows("questions", "id IN ? AND status = 'answered'", p.questionIDs), "stored answers")
	assert.IsIncreasing(t, p.roomVersions, "the version of a lost change would be assigned again")
}

func assertOnlyAnswersAreCharged(t *testing.T, d *deployment) {
	t.Helper()
	assert.Zero(t, d.countRows("users", `questions_used_this_week <> (
		SELECT count(*) FROM questions WHERE user_id = users.id AND charged_week_start = users.week_start AND status = 'answered'
	)`), "users whose count differs from their answers")
}
