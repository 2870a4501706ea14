package notification

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/mailer"
)

// Outbox sends recorded events by email.
type Outbox struct{}

// NewOutbox returns an Outbox.
func NewOutbox(pool *pgxpool.Pool, clock clock.Clock, sender mailer.Sender, publicURL string, logger *slog.Logger) *Outbox {
	return &Outbox{}
}

// Run sends due mail until ctx ends.
func (o *Outbox) Run(ctx context.Context) {}
