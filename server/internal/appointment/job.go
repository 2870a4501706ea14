package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/notification"
)

const (
	// jobBatchSize keeps each transaction of the job short, however long the job has not run.
	jobBatchSize           = 500
	idempotencyKeyLifetime = 48 * time.Hour
)

// RunHourlyJob expires requests that have been pending for RequestLifetime, completes ended bookings
// and deletes old idempotency keys. It leaves a row that another transaction holds to its next run.
func (s *Service) RunHourlyJob(ctx context.Context) error {
	for _, step := range []jobStep{expireRequests, completeBookings, deleteIdempotencyKeys} {
		for rowCount := jobBatchSize; rowCount == jobBatchSize; {
			var err error
			rowCount, err = runTransaction(ctx, s, func(tx pgx.Tx, now time.Time) (int, error) {
				return step(ctx, tx, now)
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}

// jobStep processes at most jobBatchSize rows and returns their count.
type jobStep func(ctx context.Context, tx pgx.Tx, now time.Time) (rowCount int, err error)

func expireRequests(ctx context.Context, tx pgx.Tx, now time.Time) (int, error) {
	requestIDs, err := database.QueryColumn[uuid.UUID](ctx, tx, `
		UPDATE appointment_requests
		SET status = 'expired'
		WHERE id = ANY (ARRAY(
			SELECT id
			FROM appointment_requests
			WHERE status = 'pending' AND created_at <= $1
			LIMIT $2
			FOR NO KEY UPDATE SKIP LOCKED
		))
		RETURNING id`,
		now.Add(-RequestLifetime), jobBatchSize)
	if err != nil {
		return 0, fmt.Errorf("expire requests: %w", err)
	}
	event := notification.Event{Type: notification.RequestExpired, OccurredAt: now}
	return len(requestIDs), recordAll(ctx, tx, requestIDs, event)
}

func completeBookings(ctx context.Context, tx pgx.Tx, now time.Time) (int, error) {
	result, err := tx.Exec(ctx, `
		UPDATE bookings
		SET status = 'completed'
		WHERE id = ANY (ARRAY(
			SELECT id
			FROM bookings
			WHERE status = 'confirmed' AND starts_at < $1 AND ends_at <= $1
			LIMIT $2
			FOR NO KEY UPDATE SKIP LOCKED
		))`,
		now, jobBatchSize)
	if err != nil {
		return 0, fmt.Errorf("complete bookings: %w", err)
	}
	return int(result.RowsAffected()), nil
}

func deleteIdempotencyKeys(ctx context.Context, tx pgx.Tx, now time.Time) (int, error) {
	result, err := tx.Exec(ctx, `
		DELETE FROM idempotency_keys
		WHERE (user_id, key) IN (
			SELECT user_id, key
			FROM idempotency_keys
			WHERE created_at <= $1
			LIMIT $2
			FOR UPDATE SKIP LOCKED
		)`,
		now.Add(-idempotencyKeyLifetime), jobBatchSize)
	if err != nil {
		return 0, fmt.Errorf("delete idempotency keys: %w", err)
	}
	return int(result.RowsAffected()), nil
}
