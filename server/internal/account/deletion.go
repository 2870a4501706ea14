package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/provider"
)

// DeleteAccount cancels and anonymizes the user's appointments, hides the profiles that nobody else manages,
// and deletes the user with their memberships and sessions.
func (s *Service) DeleteAccount(ctx context.Context, actor access.Actor) error {
	var photoIDs []uuid.UUID
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var email string
		err := tx.QueryRow(ctx, `SELECT email FROM users WHERE id = $1 FOR NO KEY UPDATE`, actor.UserID).Scan(&email)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", actor.UserID, database.MapNoRows(err))
		}
		// This call also locks the user's providers, so two managers who leave at once cannot each count on the other.
		if err := appointment.CancelAndEraseForUser(ctx, tx, s.clock.Now(), actor.UserID); err != nil {
			return err
		}
		if photoIDs, err = s.withdrawProviders(ctx, tx, actor.UserID); err != nil {
			return err
		}
		if err := provider.EraseReports(ctx, tx, actor.UserID); err != nil {
			return err
		}
		return deleteUser(ctx, tx, actor.UserID, email)
	})
	if err != nil {
		return err
	}
	for _, photoID := range photoIDs {
		err = errors.Join(err, s.photos.Remove(photoID))
	}
	return err
}

// withdrawProviders hides the providers whose only member is userID, and the ownerless profiles of such a clinic,
// whose appointments nobody could handle. It returns the photos that they had.
func (s *Service) withdrawProviders(ctx context.Context, tx pgx.Tx, userID uuid.UUID) ([]uuid.UUID, error) {
	providerIDs, err := database.QueryColumn[uuid.UUID](ctx, tx, `
		WITH others AS NOT MATERIALIZED (
			SELECT provider_id FROM memberships WHERE user_id <> $1 AND active
		), abandoned AS (
			SELECT provider_id AS id
			FROM memberships AS own
			WHERE user_id = $1 AND active AND NOT EXISTS (SELECT FROM others WHERE others.provider_id = own.provider_id)
		)
		SELECT providers.id
		FROM abandoned
		JOIN providers ON abandoned.id IN (providers.id, providers.clinic_id)
		WHERE NOT EXISTS (SELECT FROM others WHERE others.provider_id = providers.id)
		GROUP BY providers.id
		ORDER BY providers.id`,
		userID)
	if err != nil {
		return nil, fmt.Errorf("list providers of user %s: %w", userID, err)
	}
	var photoIDs []uuid.UUID
	for _, providerID := range providerIDs {
		photoID, err := provider.Withdraw(ctx, tx, providerID, s.clock.Now())
		if err != nil {
			return nil, err
		}
		if photoID != nil {
			photoIDs = append(photoIDs, *photoID)
		}
	}
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE providers SET clinic_id = NULL WHERE clinic_id = ANY ($1)`, providerIDs)
	batch.Queue(`DELETE FROM blocked_dates WHERE provider_id = ANY ($1)`, providerIDs)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("remove links and time off of hidden providers: %w", err)
	}
	return photoIDs, nil
}

func deleteUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID, email string) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM invitations WHERE email = $1`, email)
	batch.Queue(`DELETE FROM email_codes WHERE email = $1`, email)
	batch.Queue(`DELETE FROM users WHERE id = $1`, userID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}
