// Package appointment owns bookings and appointment requests.
package appointment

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
