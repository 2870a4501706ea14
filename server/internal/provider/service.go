// Package provider owns the profiles of professionals and clinics, and their review.
package provider

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/photo"
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	catalog *catalog.Catalog
	photos  *photo.Store
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, catalog *catalog.Catalog, photos *photo.Store) *Service {
	return &Service{pool: pool, clock: clock, catalog: catalog, photos: photos}
}
