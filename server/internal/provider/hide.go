package provider

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/notification"
)

// The errors of HideAfterConfirmation.
var (
	ErrAlreadyHidden          = errors.New("the provider is already hidden")
	ErrUnconfirmedAppointment = errors.New("an appointment was made after the list was shown; run the command again")
)

// ListFutureAppointments returns the appointments that hiding providerID would cancel.
func (s *Service) ListFutureAppointments(ctx context.Context, providerID uuid.UUID) ([]appointment.Future, error) {
	return appointment.ListFutureAtProvider(ctx, s.pool, s.clock.Now(), providerID)
}

// HideAfterConfirmation is the administrator's Hide. It cancels no appointment that is not in confirmed.
func (s *Service) HideAfterConfirmation(
	ctx context.Context, providerID uuid.UUID, reason, administrator string, confirmed []appointment.Future,
) (Listing, error) {
	return s.changeListing(ctx, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		if current.Status == StatusHidden {
			return ErrAlreadyHidden
		}
		appointments, err := appointment.ListFutureAtProvider(ctx, tx, now, providerID)
		if err != nil {
			return err
		}
		for _, future := range appointments {
			if !slices.ContainsFunc(confirmed, func(other appointment.Future) bool { return other.ID == future.ID }) {
				return ErrUnconfirmedAppointment
			}
		}
		return hideLocked(ctx, tx, current, reason, &administrator, now)
	})
}

// Hide unlists providerID and cancels its future appointments with a notice. A hidden provider stays as it is.
func Hide(ctx context.Context, tx pgx.Tx, providerID uuid.UUID, reason string, now time.Time) error {
	current, err := lockListing(ctx, tx, providerID, now)
	if err != nil || current.Status == StatusHidden {
		return err
	}
	return hideLocked(ctx, tx, current, reason, nil, now)
}

func hideLocked(
	ctx context.Context, tx pgx.Tx, current Listing, reason string, administrator *string, now time.Time,
) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE providers
		SET status = 'hidden', review_reason = $2, updated_at = $3
		WHERE id = $1`,
		current.ID, reason, now)
	decision := Decision{
		Action: actionHide, Reason: &reason, ReviewedFields: current.GetApprovedFields(),
		DecidedBy: administrator, DecidedAt: now,
	}
	if err := applyDecision(ctx, tx, batch, current.ID, decision, notification.ProfileHidden); err != nil {
		return err
	}
	return appointment.CancelFutureAtProvider(ctx, tx, now, current.ID)
}
