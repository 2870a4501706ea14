package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/mailer"
)

const (
	pollInterval = time.Second
	// attemptTimeout bounds an attempt together with its queries.
	attemptTimeout = mailer.SendTimeout + 10*time.Second
	// leaseDuration hides a claimed mail from other instances. It outlasts attemptTimeout,
	// so it only elapses when the claiming instance terminated.
	leaseDuration   = 2 * attemptTimeout
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 5 * time.Minute
	// maxMailAge ends the retries of a mail that keeps failing.
	maxMailAge = 5 * 24 * time.Hour
)

type mailStatus string

const (
	statusPending  mailStatus = "pending"
	statusSent     mailStatus = "sent"
	statusSkipped  mailStatus = "skipped"
	statusRejected mailStatus = "rejected"
	statusExpired  mailStatus = "expired"
)

// Outbox sends recorded events by email. Any number of instances can drain one database.
type Outbox struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	sender   mailer.Sender
	settings config.Server
	logger   *slog.Logger
}

// NewOutbox returns an Outbox.
func NewOutbox(
	pool *pgxpool.Pool, clock clock.Clock, sender mailer.Sender, settings config.Server, logger *slog.Logger,
) *Outbox {
	return &Outbox{pool: pool, clock: clock, sender: sender, settings: settings, logger: logger}
}

// Run sends due mail until ctx ends.
func (o *Outbox) Run(ctx context.Context) {
	for ticks := time.Tick(pollInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := o.SendDue(ctx); err != nil && ctx.Err() == nil {
				o.logger.WarnContext(ctx, "outbox is not drained", "error", err)
			}
		}
	}
}

// SendDue attempts each mail that is due. A failed delivery is rescheduled and is not an error.
func (o *Outbox) SendDue(ctx context.Context) error {
	for {
		claimed, err := o.claimNext(ctx)
		if errors.Is(err, apperror.ErrNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim mail: %w", err)
		}
		if err := o.attemptDelivery(ctx, claimed); err != nil {
			return fmt.Errorf("deliver mail %s: %w", claimed.NotificationID, err)
		}
	}
}

type claim struct {
	NotificationID uuid.UUID
	AttemptCount   int
}

// claimNext leases the next due mail, so that no transaction stays open while SMTP is slow.
// A mail waits for earlier ones about the same appointment: a retried confirmation must not
// arrive after its cancellation.
func (o *Outbox) claimNext(ctx context.Context) (claim, error) {
	now := o.clock.Now()
	return database.QueryOne[claim](ctx, o.pool, `
		UPDATE outbox
		SET due_at = $2, attempt_count = attempt_count + 1
		WHERE notification_id = (
			SELECT notification_id
			FROM outbox
			JOIN notifications candidate ON candidate.id = notification_id
			WHERE status = 'pending' AND due_at <= $1 AND NOT EXISTS (
				SELECT
				FROM notifications earlier
				JOIN outbox earlier_mail ON earlier_mail.notification_id = earlier.id
				WHERE (earlier.booking_id = candidate.booking_id OR earlier.request_id = candidate.request_id)
					AND earlier.membership_id = candidate.membership_id
					AND earlier.position < candidate.position
					AND earlier_mail.status = 'pending'
			)
			ORDER BY due_at, outbox.position
			LIMIT 1
			FOR UPDATE OF outbox SKIP LOCKED
		)
		RETURNING notification_id, attempt_count`,
		now, now.Add(leaseDuration))
}

// attemptDelivery runs to its end during a shutdown: an accepted mail that is not marked is sent again.
func (o *Outbox) attemptDelivery(ctx context.Context, claimed claim) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), attemptTimeout)
	defer cancel()

	mail, err := loadMail(ctx, o.pool, claimed.NotificationID)
	if errors.Is(err, apperror.ErrNotFound) {
		return o.setStatus(ctx, claimed, statusSkipped)
	}
	if err != nil {
		return err
	}
	if mail.isObsolete(o.clock.Now()) {
		return o.setStatus(ctx, claimed, statusSkipped)
	}
	message, err := mail.render(o.settings)
	if err != nil {
		return err
	}
	sendError := o.sender.Send(ctx, message)
	if sendError == nil {
		return o.setStatus(ctx, claimed, statusSent)
	}

	status := statusPending
	if errors.Is(sendError, mailer.ErrRejected) {
		status = statusRejected
	} else if o.clock.Now().Sub(mail.CreatedAt) > maxMailAge {
		status = statusExpired
	}
	o.logger.WarnContext(ctx, "mail delivery failed",
		"notificationId", claimed.NotificationID, "attempt", claimed.AttemptCount, "status", status, "error", sendError)
	return o.setStatus(ctx, claimed, status)
}

func (o *Outbox) setStatus(ctx context.Context, claimed claim, status mailStatus) error {
	dueAt := o.clock.Now()
	if status == statusPending {
		dueAt = dueAt.Add(getRetryDelay(claimed.AttemptCount))
	}
	_, err := o.pool.Exec(ctx, `
		UPDATE outbox
		SET status = $2, due_at = $3
		WHERE notification_id = $1`,
		claimed.NotificationID, status, dueAt)
	return err
}

// getRetryDelay doubles firstRetryDelay with each failed attempt, up to maxRetryDelay.
func getRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 10
	return min(firstRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
}
