// Package account owns users, credentials and sessions.
package account

import (
	"github.com/jackc/pgx/v5/pgxpool"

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
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, sender mailer.Sender, photos *photo.Store, jwtSecret string) *Service {
	return &Service{pool: pool, clock: clock, sender: sender, photos: photos, jwtSecret: []byte(jwtSecret)}
}
