package room

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"quibble/backend/internal/redisdb"
)

const (
	// redisTimeout bounds the delay that an unreachable Redis adds to each step of a change.
	redisTimeout      = 500 * time.Millisecond
	redisPingInterval = 3 * time.Second
	resubscribeDelay  = 500 * time.Millisecond
)

// Broker passes room snapshots between servers, over one Redis subscription for each process.
type Broker struct {
	redis       *redisdb.Client
	channelName string
	logger      *slog.Logger
	subscribers subscriberRegistry

	ready     chan struct{}
	readyOnce sync.Once
}

func newBroker(client *redisdb.Client, logger *slog.Logger) *Broker {
	return &Broker{redis: client, channelName: client.BuildKey("rooms"), logger: logger, ready: make(chan struct{})}
}

// Run delivers snapshots until ctx is done, and subscribes again whenever the connection fails.
// Without a subscription, every stream is ended or refused, so that clients poll instead.
func (b *Broker) Run(ctx context.Context) {
	for {
		err := b.receiveMessages(ctx)
		if wasOpen := b.subscribers.closeAll(); wasOpen && ctx.Err() == nil {
			b.logger.WarnContext(ctx, "lost the subscription to room events", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
		}
	}
}

// WaitUntilReady blocks until Run has subscribed for the first time.
func (b *Broker) WaitUntilReady(ctx context.Context) error {
	select {
	case <-b.ready:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// receiveMessages reads one subscription until it fails. PubSub.Channel would hide that failure.
func (b *Broker) receiveMessages(ctx context.Context) error {
	subscription := b.redis.Subscribe(ctx, b.channelName)
	defer subscription.Close()
	// A blocked read ignores ctx.
	stopClosing := context.AfterFunc(ctx, func() { subscription.Close() })
	defer stopClosing()

	for {
		message, err := receiveMessage(ctx, subscription)
		if err != nil {
			return err
		}
		switch message := message.(type) {
		case *redis.Subscription:
			b.subscribers.startAccepting()
			b.readyOnce.Do(func() { close(b.ready) })
		case *redis.Message:
			var room Room
			if err := json.Unmarshal([]byte(message.Payload), &room); err != nil {
				return fmt.Errorf("decode room event: %w", err)
			}
			b.subscribers.deliverRoom(room)
		}
	}
}

// receiveMessage pings an idle subscription, so that a dead connection becomes an error.
func receiveMessage(ctx context.Context, subscription *redis.PubSub) (any, error) {
	message, err := subscription.ReceiveTimeout(ctx, redisPingInterval)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return message, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, redisPingInterval)
}

// publishRoom only logs a failure: the change is committed, and polls and heartbeats deliver it.
func (b *Broker) publishRoom(ctx context.Context, room Room) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	payload, err := json.Marshal(room)
	if err == nil {
		err = b.redis.Publish(ctx, b.channelName, payload).Err()
	}
	if err != nil {
		b.logger.WarnContext(ctx, "cannot publish a room event", "roomId", room.ID, "error", err)
	}
}
