// Package redisdb connects to Redis.
package redisdb

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/redis/go-redis/v9"

	"quibble/backend/internal/config"
)

// Client is a Redis client with a namespace. Every key, queue and channel name comes from BuildKey.
type Client struct {
	*redis.Client
	keyPrefix string
}

// Open returns a client after checking that Redis answers.
func Open(ctx context.Context, settings config.Redis) (*Client, error) {
	options, err := redis.ParseURL(settings.URL)
	if err != nil {
		// err is left out because it quotes the URL, password included.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	// By default, go-redis ignores a context's deadline while it waits for a reply.
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot connect to Redis (REDIS_URL sets its address): %w", err), client.Close())
	}
	return &Client{Client: client, keyPrefix: settings.KeyPrefix}, nil
}

// BuildKey joins the client's prefix and parts with colons.
func (c *Client) BuildKey(parts ...string) string {
	return c.keyPrefix + ":" + strings.Join(parts, ":")
}
