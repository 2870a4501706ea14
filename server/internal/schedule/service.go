// Package schedule owns weekly hours, blocked dates and the computation of free slots.
package schedule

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
