// Package live sends invalidations to connected apps.
package live

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/account"
)

// Hub routes database notifications to the sockets of this instance.
type Hub struct{}

// NewHub returns a Hub.
func NewHub(pool *pgxpool.Pool, accounts *account.Service, logger *slog.Logger) *Hub { return &Hub{} }

// Run listens for notifications until ctx ends.
func (h *Hub) Run(ctx context.Context) {}
