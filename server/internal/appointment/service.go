// Package appointment owns bookings and appointment requests.
//
// Every write to a calendar holds the lock of its provider's row, so the checks that precede it stay true
// until the commit. Package rowlock states the lock order.
package appointment

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/notification"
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

// runTransaction returns the result of operation, and commits unless operation fails.
func runTransaction[T any](
	ctx context.Context, s *Service, operation func(tx pgx.Tx, now time.Time) (T, error),
) (result T, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		result, err = operation(tx, s.clock.Now())
		return err
	})
	return result, err
}

func getOrigin(actor access.Actor) notification.Origin {
	if actor.IsStaff() {
		return notification.ByStaff
	}
	return notification.ByPatient
}

// checkCancellationWindow refuses a patient after cancellableUntil. Staff have no deadline.
func checkCancellationWindow(actor access.Actor, now, cancellableUntil time.Time) error {
	if !actor.IsStaff() && now.After(cancellableUntil) {
		return apperror.ErrCancellationWindowClosed
	}
	return nil
}
