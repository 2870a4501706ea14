// Package notification records events and delivers them in the app and by email.
package notification

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/clock"
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
