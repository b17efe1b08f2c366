package room_test

import (
	"context"
	"net"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/room"
	"quibble/backend/internal/testsupport"
)

// outageHook makes Redis unreachable for the connections that a client opens after it is added.
type outageHook struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
	// unboundedCommandCount counts the commands that were sent during the outage without a deadline.
	unboundedCommandCount atomic.Int32
}

func (h *outageHook) setDown(isDown bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isDown = isDown
	for _, connection := range h.connections {
		connection.Close()
	}
}

func (h *outageHook) DialHook(dial redis.DialHook) redis.DialHook {
	return func(ctx context.Context, network, address string) (net.Conn, error) {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		if h.isDown {
			return nil, syscall.ECONNREFUSED
		}
		connection, err := dial(ctx, network, address)
		if err == nil {
			h.connections = append(h.connections, connection)
		}
		return connection, err
	}
}

func (h *outageHook) ProcessHook(process redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		h.mutex.Lock()
		isDown := h.isDown
		h.mutex.Unlock()
		if !isDown {
			return process(ctx, command)
		}
		if _, hasDeadline := ctx.Deadline(); !hasDeadline {
			h.unboundedCommandCount.Add(1)
		}
		return syscall.ECONNREFUSED
	}
}

func (*outageHook) ProcessPipelineHook(process redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return process
}

// newFixtureInOutage returns once the outage has ended a stream that was open before it.
func newFixtureInOutage(t *testing.T) (*fixture, *outageHook) {
	t.Helper()
	client, outage := testsupport.NewRedis(t), &outageHook{}
	client.AddHook(outage)
	t.Cleanup(func() { outage.setDown(false) })
	f := newFixtureWithRedis(t, client)
	hostWatcher := f.startWatcher(f.host)
	outage.setDown(true)
	f.requireRoom(hostWatcher.waitForEnd())
	return f, outage
}

func TestStreamIsRefusedWhileRedisIsDown(t *testing.T) {
	f, _ := newFixtureInOutage(t)

	assert.ErrorIs(t, f.startWatcher(f.host).err, room.ErrNoEvents)
}

func TestMembersWriteAndPollWhileRedisIsDown(t *testing.T) {
	f, _ := newFixtureInOutage(t)

	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 5}))

	assert.Equal(t, 5, f.loadPlayer(guestSeat).Life)
}

func TestDeliveryResumesWhenRedisReturns(t *testing.T) {
	f, outage := newFixtureInOutage(t)

	outage.setDown(false)
	var hostWatcher *watcher
	testsupport.WaitUntil(t, "a stream is accepted", func() bool {
		hostWatcher = f.startWatcher(f.host)
		return hostWatcher.err == nil
	})
	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 5}))

	assert.True(t, hostWatcher.waitForLife(guestSeat, 5))
}

func TestEveryRedisCommandOfAJoinHasADeadline(t *testing.T) {
	f, outage := newFixtureInOutage(t)

	_, err := f.JoinRoom(t.Context(), f.createCaller(), f.room.Code, nil)

	require.Equal(t, apperror.Unavailable, apperror.From(err).Kind)
	assert.Zero(t, outage.unboundedCommandCount.Load())
}
