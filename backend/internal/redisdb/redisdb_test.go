package redisdb_test

import (
	"context"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/testsupport"
)

func TestCommandWithoutAReplyEndsAtTheDeadlineOfItsContext(t *testing.T) {
	t.Parallel()
	client := testsupport.NewRedis(t)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	err := client.BLPop(ctx, 3*time.Second, client.BuildKey("empty")).Err()

	assert.True(t, os.IsTimeout(err), "expected a timeout, received %v", err)
}
