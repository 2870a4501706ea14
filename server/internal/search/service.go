// Package search finds published providers in an in-memory index that follows PostgreSQL.
package search

import (
	"log/slog"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
)

// Service answers searches from the current index.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	catalog *catalog.Catalog
	logger  *slog.Logger

	changes *changeQueue
	// index is nil before the first load. Only the goroutine of Run replaces it.
	index atomic.Pointer[index]
}

// NewService returns a Service that is not ready before Run has loaded the index.
func NewService(pool *pgxpool.Pool, clock clock.Clock, catalog *catalog.Catalog, logger *slog.Logger) *Service {
	return &Service{pool: pool, clock: clock, catalog: catalog, logger: logger, changes: newChangeQueue()}
}

// IsReady reports whether the index follows the database.
func (s *Service) IsReady() bool { return s.changes.isFollowingDatabase() }

// FindProviders returns one page of the published providers that match query.
// While the database is unreachable, it answers from the last index.
func (s *Service) FindProviders(query Query) (Result, error) {
	if err := query.validate(); err != nil {
		return Result{}, err
	}
	current := s.index.Load()
	if current == nil {
		return Result{}, apperror.ErrUnavailable
	}
	return current.findProviders(query), nil
}
