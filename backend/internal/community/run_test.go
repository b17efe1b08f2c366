package community_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
)

// interruptNextRun calls action after the next run has compared the records, and before it writes any.
func (f *fixture) interruptNextRun(action func()) {
	runOnce := sync.OnceFunc(action)
	f.deps.AddGames = func(context.Context, []bgg.GameSummary) error {
		runOnce()
		return nil
	}
	f.restartService()
}

func TestRunOfADeadServerIsRepeatedOnceItsLeaseExpires(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, ""))
	expiry := f.clock.Now().Add(time.Minute)
	require.NoError(t, f.deps.DB.Updates(&community.Link{UserID: f.user.ID, LeaseID: new(uuid.New()), LeaseExpiresAt: &expiry}).Error)
	f.syncNow()
	require.Zero(t, f.countSiteWrites())

	f.clock.Set(expiry)
	f.runDueSync()

	assert.Len(t, f.getMember().Plays, 1)
}

func TestUnlinkingStopsARunBeforeItWrites(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, ""))
	f.interruptNextRun(f.unlinkAccount)

	f.syncNow()

	assert.Zero(t, f.countSiteWrites())
}

func TestEditDuringARunBecomesAConflict(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{Collection: []bgg.CollectionItem{{GameID: goID, Status: buildWishStatus(3)}}})
	f.editMember(func(member *bggsite.Account) { member.Collection[0].Status = buildWishStatus(4) })
	f.interruptNextRun(func() { saveValue(f, buildWish(goID, 1, "")) })

	f.syncUntilIdle()

	entry := listEntries[devicesync.WishlistItem](f)[0]
	assert.Equal(t, 1, entry.Value.Level)
	assert.True(t, entry.HasConflict)
}

func TestRunCancelledByAShutdownKeepsTheStatusAndIsDueAtOnce(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	ctx, cancel := context.WithCancel(t.Context())
	f.interruptNextRun(cancel)
	require.NoError(t, f.service.StartSync(ctx, f.user.ID))

	require.ErrorIs(t, f.service.RunDueSync(ctx, f.user.ID), context.Canceled)

	assert.Equal(t, community.StatusOK, f.getAccount().Status)
	assert.Equal(t, &community.Progress{Phase: community.PhaseQueued}, f.getAccount().ActiveProgress)
}
