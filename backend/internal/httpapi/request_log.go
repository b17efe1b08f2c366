package httpapi

import (
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"quibble/backend/internal/logging"
)

// logRequests gives each request an id and logs its outcome.
// It logs the route and not the URL, whose parameters may be room codes or search text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		ctx := logging.WithRequestID(c.Request.Context(), requestID)
		c.Request = c.Request.WithContext(ctx)
		c.Header("X-Request-Id", requestID)

		c.Next()

		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		level := slog.LevelInfo
		if len(c.Errors) > 0 {
			attributes = append(attributes, slog.String("error", c.Errors[0].Error()))
			if !isClientError(c.Writer.Status()) && !errors.Is(c.Errors[0], ErrStarting) {
				level = slog.LevelError
			}
		}
		logger.LogAttrs(ctx, level, "request", attributes...)
	}
}

func isClientError(status int) bool {
	return status >= http.StatusBadRequest && status < http.StatusInternalServerError
}
