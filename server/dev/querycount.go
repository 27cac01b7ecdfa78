package main

import (
	"context"
	"net/http"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// queryCounter is a GORM logger that counts the statements of HTTP requests. It sees neither BEGIN nor COMMIT.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	if isRequest := ctx.Value(http.ServerContextKey) != nil; isRequest {
		c.count.Add(1)
	}
}
