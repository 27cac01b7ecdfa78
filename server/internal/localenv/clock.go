package localenv

import (
	"context"
	"sync/atomic"
	"time"
)

type requestTimeKey struct{}

// Clock is a settable clock. Its zero value follows the system time.
type Clock struct {
	offset atomic.Int64
}

// WithRequestTime returns a context for which every Clock returns now.
func WithRequestTime(ctx context.Context, now time.Time) context.Context {
	return context.WithValue(ctx, requestTimeKey{}, now)
}

// GetTime is a datetime.Clock.
func (c *Clock) GetTime(ctx context.Context) time.Time {
	if now, ok := ctx.Value(requestTimeKey{}).(time.Time); ok {
		return now
	}
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// SetTime makes c continue from now.
func (c *Clock) SetTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// Reset makes c follow the system time again.
func (c *Clock) Reset() {
	c.offset.Store(0)
}
