package api

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest logs the route pattern instead of the URL, so that no personal data reaches the log.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)

	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
	}
	// An error after the client has disconnected is only the effect of the cancelled context.
	if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
