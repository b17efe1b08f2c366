package httpapi

import (
	"io"
	"iter"

	"github.com/gin-gonic/gin"
)

// serverEvent is one server-sent event. Its data is a struct, which is sent as JSON.
type serverEvent struct {
	name string
	data any
}

// streamEvents sends each event as soon as events yields it, until events ends or the request's
// context is done. A sequence that waits between events must watch that context itself.
func streamEvents(c *gin.Context, events iter.Seq[serverEvent]) {
	// nginx buffers a response unless it has this header.
	c.Header("X-Accel-Buffering", "no")
	c.Stream(func(io.Writer) bool {
		for event := range events {
			c.SSEvent(event.name, event.data)
			c.Writer.Flush()
			if c.IsAborted() || c.Request.Context().Err() != nil {
				break
			}
		}
		return false
	})
}
