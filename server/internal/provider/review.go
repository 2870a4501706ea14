package provider

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/notification"
)

// The errors of a review that does not apply to the provider's current state.
var (
	ErrAlreadyPublished = errors.New("the provider is already published and has no pending changes")
	ErrNothingToReject  = errors.New("the provider is not pending and has no pending changes; use hide to unlist it")
)

// The values of Decision.Action.
const (
	actionPublish        = "publish"
	actionReject         = "reject"
	actionApproveChanges = "approveChanges"
	actionRejectChanges  = "rejectChanges"
	actionHide           = "hide"
)

// Decision is the record of one review.
type Decision struct {
	Action string
	Reason *string
	// ReviewedFields holds the values that the decision was about.
	ReviewedFields
	// DecidedBy is nil if the server hid the profile on its own.
	DecidedBy *string
	DecidedAt time.Time
}

// Publish makes a pending or hidden provider public, and applies its pending changes.
func (s *Service) Publish(ctx context.Context, providerID uuid.UUID, administrator string) (Listing, error) {
	return s.changeListing(ctx, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		if current.isWithdrawn() {
			return ErrWithdrawn
		}
		submitted := current.getSubmittedFields()
		decision := Decision{Action: actionPublish, ReviewedFields: submitted, DecidedBy: &administrator, DecidedAt: now}
		if current.Status == StatusPublished {
			if current.PendingChanges == nil {
				return ErrAlreadyPublished
			}
			decision.Action = actionApproveChanges
		}
		batch := &pgx.Batch{}
		batch.Queue(`
			UPDATE providers
			SET status = 'published', review_reason = NULL, name = $2, title = $3, specialty_ids = $4, updated_at = $5
			WHERE id = $1`,
			providerID, submitted.Name, submitted.Title, submitted.SpecialtyIDs, now)
		// Without a member, or a manager of its clinic, a provider's appointments would reach no inbox.
		batch.Queue(`
			UPDATE providers
			SET requests_enabled = false, bookings_enabled = false
			WHERE id = $1 AND NOT EXISTS (
				SELECT FROM memberships WHERE provider_id IN (providers.id, providers.clinic_id) AND active
			)`,
			providerID)
		batch.Queue(deletePendingChanges, providerID)
		return applyDecision(ctx, tx, batch, providerID, decision, notification.ProfilePublished)
	})
}

// Reject returns a pending profile to its owner, or discards the pending changes of a published one.
func (s *Service) Reject(ctx context.Context, providerID uuid.UUID, reason, administrator string) (Listing, error) {
	return s.changeListing(ctx, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		decision := Decision{
			Reason: &reason, ReviewedFields: current.getSubmittedFields(), DecidedBy: &administrator, DecidedAt: now,
		}
		switch {
		case current.Status == StatusPending:
			decision.Action = actionReject
		case current.Status == StatusPublished && current.PendingChanges != nil:
			decision.Action = actionRejectChanges
		default:
			return ErrNothingToReject
		}
		batch := &pgx.Batch{}
		batch.Queue(`UPDATE providers SET review_reason = $2 WHERE id = $1`, providerID, reason)
		batch.Queue(deletePendingChanges, providerID)
		return applyDecision(ctx, tx, batch, providerID, decision, notification.ProfileRejected)
	})
}

// applyDecision sends the writes in batch, records decision, and notifies the provider's staff.
func applyDecision(
	ctx context.Context, tx pgx.Tx, batch *pgx.Batch, providerID uuid.UUID,
	decision Decision, notificationType notification.Type,
) error {
	batch.Queue(`
		INSERT INTO review_decisions (provider_id, action, reason, name, title, specialty_ids, decided_by, decided_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		providerID, decision.Action, decision.Reason, decision.Name, decision.Title, decision.SpecialtyIDs,
		decision.DecidedBy, decision.DecidedAt)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("%s provider %s: %w", decision.Action, providerID, err)
	}
	return notification.Record(ctx, tx, notification.Event{
		Type: notificationType, SubjectID: providerID, OccurredAt: decision.DecidedAt,
	})
}
