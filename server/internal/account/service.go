// Package account owns users, credentials and sessions.
package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/mailer"
	"vizita.app/server/internal/photo"
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	sender    mailer.Sender
	photos    *photo.Store
	jwtSecret []byte
	passwords *passwordHasher
}

// NewService returns a Service.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, sender mailer.Sender, photos *photo.Store, jwtSecret string,
) *Service {
	return &Service{
		pool:      pool,
		clock:     clock,
		sender:    sender,
		photos:    photos,
		jwtSecret: []byte(jwtSecret),
		passwords: newPasswordHasher(bcrypt.DefaultCost),
	}
}

// PurgeExpired deletes the codes, counters and sessions that can no longer be used.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.clock.Now()
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM email_codes WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM attempt_counters WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM sessions WHERE last_used_at <= $1`, now.Add(-sessionIdleTimeout))
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("purge expired credentials: %w", err)
	}
	return nil
}
