package httpapi

import (
	"context"
	"io"

	"github.com/gin-gonic/gin"
)

// startEventStream sends the response headers, so that the client need not wait for the first event.
// From here on, AbortWithError only logs.
func startEventStream(c *gin.Context) {
	c.Header("Content-Type", "text/event-stream")
	c.Header("Cache-Control", "no-cache")
	// nginx buffers a response unless it has this header.
	c.Header("X-Accel-Buffering", "no")
	c.Writer.Flush()
}

// sendEvent sends one server-sent event at once, with data, a struct, as its JSON.
// It returns context.Canceled when the client has disconnected.
func sendEvent(c *gin.Context, name string, data any) error {
	isDisconnected := c.Stream(func(io.Writer) bool {
		c.SSEvent(name, data)
		return false
	})
	if isDisconnected {
		return context.Canceled
	}
	return nil
}
