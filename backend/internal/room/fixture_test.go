package room_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/redisdb"
	"quibble/backend/internal/room"
	"quibble/backend/internal/testsupport"
)

// The seats of the fixture's room.
const (
	hostSeat = iota
	guestSeat
	freeSeat
)

// fixture is a running Service with one room of three players at 20 life.
type fixture struct {
	*room.Service
	t           *testing.T
	db          *gorm.DB
	clock       *testsupport.Clock
	host, guest room.Caller
	room        room.Room
	stopBroker  context.CancelFunc
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return newFixtureWithRedis(t, testsupport.NewRedis(t))
}

func newFixtureWithRedis(t *testing.T, redis *redisdb.Client) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, db: testsupport.NewDatabase(t), clock: testsupport.NewClock()}
	logger := testsupport.NewLogger(t)
	f.Service = room.NewService(room.Dependencies{
		DB: f.db, Redis: redis, Queue: jobs.NewQueue(redis, logger), Limiter: ratelimit.NewLimiter(redis, 1), Logger: logger, Now: f.clock.Now,
	})

	brokerCtx, stopBroker := context.WithCancel(t.Context())
	f.stopBroker = stopBroker
	var broker sync.WaitGroup
	broker.Go(func() { f.Events.Run(brokerCtx) })
	t.Cleanup(broker.Wait)
	require.NoError(t, f.Events.WaitUntilReady(t.Context()))

	f.host, f.guest = f.createCaller(), f.createCaller()
	setup := room.Setup{StartingLife: 20, Players: []room.PlayerSetup{{Name: "Ada"}, {Name: "Ben"}, {Name: "Cleo"}}}
	created := f.requireRoom(f.CreateRoom(t.Context(), f.host, setup))
	f.room = f.requireRoom(f.JoinRoom(t.Context(), f.guest, created.Code, nil))
	return f
}

func (f *fixture) createCaller() room.Caller {
	user := testsupport.CreateUser(f.t, f.db)
	user.IsAnonymous = false
	return room.Caller{User: user, Network: "192.0.2.1"}
}

func (f *fixture) requireRoom(result room.Room, err error) room.Room {
	f.t.Helper()
	require.NoError(f.t, err)
	return result
}

func (f *fixture) setLife(caller room.Caller, seat int, update room.LifeUpdate) (room.Room, error) {
	return f.SetLife(f.t.Context(), caller, f.room.Code, f.room.Players[seat].ID, update)
}

func (f *fixture) releaseSeat(caller room.Caller, seat int) (room.Room, error) {
	return f.ReleaseSeat(f.t.Context(), caller, f.room.Code, f.room.Players[seat].ID)
}

func (f *fixture) loadPlayer(seat int) room.Player {
	f.t.Helper()
	return f.requireRoom(f.GetRoom(f.t.Context(), f.host, f.room.Code)).Players[seat]
}

// watcher is a running call of WatchRoom. err is set when snapshots is closed.
type watcher struct {
	snapshots  chan room.Room
	heartbeats chan time.Time
	err        error
}

// startWatcher returns after the first snapshot, or after WatchRoom has failed.
func (f *fixture) startWatcher(caller room.Caller) *watcher {
	w := &watcher{snapshots: make(chan room.Room), heartbeats: make(chan time.Time, 1)}
	ctx := f.t.Context()
	go func() {
		defer close(w.snapshots)
		w.err = f.WatchRoom(ctx, caller, f.room.Code, w.heartbeats, func(snapshot room.Room) error {
			select {
			case w.snapshots <- snapshot:
			case <-ctx.Done():
			}
			return nil
		})
	}()
	<-w.snapshots
	return w
}

// waitForLife reports whether a snapshot shows life at seat before WatchRoom returns.
func (w *watcher) waitForLife(seat, life int) bool {
	for snapshot := range w.snapshots {
		if snapshot.Players[seat].Life == life {
			return true
		}
	}
	return false
}

// waitForEnd returns the last remaining snapshot and the result of WatchRoom.
func (w *watcher) waitForEnd() (room.Room, error) {
	var last room.Room
	for snapshot := range w.snapshots {
		last = snapshot
	}
	return last, w.err
}
