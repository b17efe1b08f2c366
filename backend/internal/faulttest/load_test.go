//go:build faults

package faulttest

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/room"
)

// The intervals keep each player within the rate limits.
const (
	playerCount      = 4
	writeInterval    = 100 * time.Millisecond
	questionInterval = time.Second
)

// player is a user who asks, syncs and changes their life in a room of their own.
// Each slice lists the writes that the server acknowledged, and may be read once the load has stopped.
type player struct {
	client
	room         api.LifeSession
	questionIDs  []uuid.UUID
	recordIDs    []string
	roomVersions []int
}

// load is the requests that players send at fixed intervals.
type load struct {
	players []*player
	// successCounts has a counter for each kind of request of each player.
	successCounts []*atomic.Int64
	// stopRequests waits for the requests in progress.
	stopRequests func()
}

func startLoad(t *testing.T, d *deployment) *load {
	t.Helper()
	var senders sync.WaitGroup
	isStopped := make(chan struct{})
	l := &load{stopRequests: sync.OnceFunc(func() { close(isStopped); senders.Wait() })}
	t.Cleanup(l.stopRequests)
	for range playerCount {
		p := &player{client: d.signInUser(t)}
		request := api.CreateRoomRequest{StartingLife: 20, Players: []api.NewLifePlayer{{Name: "Ada"}}}
		require.Equal(t, http.StatusOK, p.sendJSON(t.Context(), http.MethodPost, "/rooms", request, &p.room))
		l.players = append(l.players, p)

		repeatRequest := func(interval time.Duration, sendRequest func(context.Context) bool) {
			successCount := new(atomic.Int64)
			l.successCounts = append(l.successCounts, successCount)
			senders.Go(func() {
				for ticks := time.Tick(interval); ; {
					select {
					case <-isStopped:
						return
					case <-ticks:
						if sendRequest(t.Context()) {
							successCount.Add(1)
						}
					}
				}
			})
		}
		repeatRequest(questionInterval, p.addQuestion)
		repeatRequest(writeInterval, p.addRecord)
		repeatRequest(writeInterval, p.changeLife)
	}
	return l
}

// waitForProgress returns once each kind of request of each player has succeeded again.
func (l *load) waitForProgress(t *testing.T) {
	t.Helper()
	for _, successCount := range l.successCounts {
		successCount.Store(0)
	}
	for _, successCount := range l.successCounts {
		waitUntil(t, "every kind of request succeeds", func() bool { return successCount.Load() > 0 })
	}
}

func (p *player) addQuestion(ctx context.Context) bool {
	done := p.askQuestion(ctx)
	if done.Status != api.QuestionStatusAnswered {
		return false
	}
	p.questionIDs = append(p.questionIDs, done.ID)
	return true
}

func (p *player) addRecord(ctx context.Context) bool {
	record := api.GameRecord{ID: "custom-" + uuid.NewString(), Name: "Harbor"}
	changes := []api.SyncChange{{ChangeID: uuid.New(), Type: api.RecordTypeGame, ID: record.ID, Data: encodeJSON(record)}}
	var reply api.SyncReply
	if p.sendJSON(ctx, http.MethodPost, "/sync", api.SyncRequest{Changes: &changes}, &reply) != http.StatusOK || reply.Results[0].Error != nil {
		return false
	}
	p.recordIDs = append(p.recordIDs, record.ID)
	return true
}

func (p *player) changeLife(ctx context.Context) bool {
	const lifeRange = 1000
	path := fmt.Sprintf("/rooms/%s/players/%s", p.room.RoomCode, p.room.Players[0].ID)
	var changed api.LifeSession
	if p.sendJSON(ctx, http.MethodPatch, path, api.SetLifeRequest{Life: len(p.roomVersions) % lifeRange}, &changed) != http.StatusOK {
		return false
	}
	p.roomVersions = append(p.roomVersions, changed.Version)
	return true
}

// receiveRoomChange reports whether a new stream delivers a change before its first heartbeat could.
func (p *player) receiveRoomChange(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, room.HeartbeatInterval/2)
	defer cancel()
	eventCount := 0
	for range streamEvents[api.LifeSession](ctx, p.client, http.MethodGet, "/rooms/"+p.room.RoomCode+"/events", nil) {
		if eventCount++; eventCount > 1 {
			return true
		}
	}
	return false
}
