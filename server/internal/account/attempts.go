package account

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/apperror"
)

// attemptLimit allows maxCount attempts in a window that opens with the first of them.
type attemptLimit struct {
	name     string
	maxCount int
	window   time.Duration
	// isPerAddress counts each client address separately, so that one client cannot exhaust the attempts of another.
	isPerAddress bool
}

var (
	codeRequestLimits = []attemptLimit{
		{name: "codes per address", maxCount: 5, window: time.Hour, isPerAddress: true},
		{name: "codes per email", maxCount: 20, window: 24 * time.Hour},
	}
	wrongPasswordLimits = []attemptLimit{
		{name: "passwords per address", maxCount: 10, window: 15 * time.Minute, isPerAddress: true},
		{name: "passwords per email", maxCount: 100, window: time.Hour},
	}
)

// attempt is one try at an email from a client address.
type attempt struct {
	limits        []attemptLimit
	email         string
	clientAddress string
}

// countAttempt adds attempt to all of its counters, or to none and returns ErrRateLimited.
func (s *Service) countAttempt(ctx context.Context, attempt attempt) error {
	now := s.clock.Now()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		for _, limit := range attempt.limits {
			var attemptCount int
			var expiresAt time.Time
			err := tx.QueryRow(ctx, `
				INSERT INTO attempt_counters AS counter (key, attempt_count, expires_at)
				VALUES ($1, 1, $3)
				ON CONFLICT (key) DO UPDATE
				SET attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
					expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
				RETURNING attempt_count, expires_at`,
				s.getCounterKey(limit, attempt), now, now.Add(limit.window),
			).Scan(&attemptCount, &expiresAt)
			if err != nil {
				return fmt.Errorf("count %s: %w", limit.name, err)
			}
			if attemptCount > limit.maxCount {
				return apperror.NewRateLimitError(expiresAt.Sub(now))
			}
		}
		return nil
	})
}

// refundAttempt undoes countAttempt. It runs even if the client has disconnected.
func (s *Service) refundAttempt(ctx context.Context, attempt attempt) error {
	for _, limit := range attempt.limits {
		_, err := s.pool.Exec(context.WithoutCancel(ctx), `
			UPDATE attempt_counters
			SET attempt_count = attempt_count - 1
			WHERE key = $1 AND attempt_count > 0`,
			s.getCounterKey(limit, attempt))
		if err != nil {
			return fmt.Errorf("refund %s: %w", limit.name, err)
		}
	}
	return nil
}

func (s *Service) getCounterKey(limit attemptLimit, attempt attempt) string {
	if limit.isPerAddress {
		return computeHMAC(s.jwtSecret, limit.name, attempt.email, attempt.clientAddress)
	}
	return computeHMAC(s.jwtSecret, limit.name, attempt.email)
}
