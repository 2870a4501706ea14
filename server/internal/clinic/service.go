// Package clinic owns links between clinics and professionals, managers and invitations.
package clinic

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	catalog *catalog.Catalog
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, catalog *catalog.Catalog) *Service {
	return &Service{pool: pool, clock: clock, catalog: catalog}
}
