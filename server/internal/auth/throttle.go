package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

const (
	maxAttemptCount = 10
	attemptWindow   = 15 * time.Minute
)

const countAttemptSQL = `
	INSERT INTO failed_attempts AS stored (key_hash, attempt_count, window_started_at) VALUES (@key, 1, @now)
	ON CONFLICT (key_hash) DO UPDATE SET
		attempt_count = CASE WHEN stored.window_started_at > @cutoff THEN stored.attempt_count + 1 ELSE 1 END,
		window_started_at = CASE WHEN stored.window_started_at > @cutoff THEN stored.window_started_at ELSE @now END
	RETURNING attempt_count`

// AttemptKey identifies the attempts that share one limit.
type AttemptKey struct {
	Purpose  string
	Account  string
	ClientIP string
}

// LimitAttempts runs attempt, or returns too_many_attempts once 10 with the same key have failed in 15
// minutes. A success resets the count.
func (s *Service) LimitAttempts(ctx context.Context, key AttemptKey, attempt func() error) error {
	// Counting first keeps concurrent attempts within the limit.
	if err := s.CountAttempt(ctx, key); err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Exec("DELETE FROM failed_attempts WHERE key_hash = ?", key.getHash()).Error
}

// CountAttempt counts one attempt, and returns too_many_attempts if it exceeds the limit for key.
func (s *Service) CountAttempt(ctx context.Context, key AttemptKey) error {
	now := s.clock(ctx)
	var attemptCount int
	err := s.db.WithContext(ctx).
		Raw(countAttemptSQL, map[string]any{"key": key.getHash(), "now": now, "cutoff": now.Add(-attemptWindow)}).
		Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if attemptCount > maxAttemptCount {
		return apperror.New(oapi.ErrorCodeTooManyAttempts, "limit is %d attempts in %s", maxAttemptCount, attemptWindow)
	}
	return nil
}

// DeleteExpiredAttempts is a periodic job that removes the counts whose window has ended.
func (s *Service) DeleteExpiredAttempts(ctx context.Context) error {
	cutoff := s.clock(ctx).Add(-attemptWindow)
	return s.db.WithContext(ctx).Exec("DELETE FROM failed_attempts WHERE window_started_at <= ?", cutoff).Error
}

func (k AttemptKey) getHash() string {
	return fmt.Sprintf("%x", sha256.Sum256(fmt.Appendf(nil, "%q %q %q", k.Purpose, k.Account, k.ClientIP)))
}
