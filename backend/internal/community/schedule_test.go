package community_test

import (
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/redisdb"
	"quibble/backend/internal/testsupport"
)

// newDueFixture returns a link that is due to upload a play, and whose queue in redis is empty.
// It has a database of its own, since the periodic job reads every user's link.
func newDueFixture(t *testing.T, redis *redisdb.Client) *fixture {
	t.Helper()
	f := newFixtureInDatabase(t, testsupport.NewDatabase(t), bggsite.Account{})
	f.linkAccount(username, password)
	f.decideReview(community.ReviewFirstUpload, true)
	saveValue(f, buildLocalPlay(goID, ""))
	require.NoError(t, f.service.StartSync(t.Context(), f.user.ID))
	f.deps.Queue = jobs.NewQueue(redis, f.deps.Logger)
	f.service = community.NewService(f.deps)
	return f
}

func TestDeviceSyncWithoutEditsSoonAfterARunSchedulesNone(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})

	f.service.ScheduleSync(t.Context(), f.user.ID, nil)

	assert.Nil(t, f.getAccount().DueAt)
}

func TestDeviceSyncWithEditsSchedulesARunAMinuteAfterThePrevious(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})

	f.service.ScheduleSync(t.Context(), f.user.ID, []devicesync.Change{devicesync.NewUpsert(buildOwnedGame(goID), 0)})

	require.NotNil(t, f.getAccount().DueAt)
	assert.Equal(t, time.Minute, f.getAccount().DueAt.Sub(f.clock.Now()))
}

func TestPeriodicJobRunsADueSyncWhoseJobWasLost(t *testing.T) {
	t.Parallel()
	f := newDueFixture(t, testsupport.NewRedis(t))
	testsupport.StartWorkers(t, f.deps.Queue)

	require.NoError(t, f.deps.Queue.EnqueueDueJobs(t.Context(), f.clock.Now()))

	testsupport.WaitUntil(t, "the run has ended", func() bool { return f.getAccount().ActiveProgress == nil })
	assert.Len(t, f.getMember().Plays, 1)
}

func TestPeriodicJobEnqueuesAWaitingSyncOnce(t *testing.T) {
	t.Parallel()
	redis := testsupport.NewRedis(t)
	f := newDueFixture(t, redis)

	for range 3 {
		require.NoError(t, f.service.EnqueueDueSyncs(t.Context()))
	}

	queueInfo, err := asynq.NewInspectorFromRedisClient(redis.Client).GetQueueInfo(redis.BuildKey(string(jobs.Throttled)))
	require.NoError(t, err)
	assert.Equal(t, 1, queueInfo.Pending)
}
