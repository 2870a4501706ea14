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
	"vizita.app/server/internal/rowlock"
)

// DeleteAccount cancels and anonymizes the user's appointments, withdraws the profiles without another member,
// and deletes the user with their memberships and sessions.
func (s *Service) DeleteAccount(ctx context.Context, actor access.Actor) error {
	return s.deleteUser(ctx, actor.UserID)
}

// DeleteAccountByEmail is the administrator's DeleteAccount. It returns ErrNotFound if email has no account.
func (s *Service) DeleteAccountByEmail(ctx context.Context, email string) error {
	email, err := parseEmail(email)
	if err != nil {
		return err
	}
	var userID uuid.UUID
	if err := s.pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&userID); err != nil {
		return fmt.Errorf("find user: %w", database.MapNoRows(err))
	}
	return s.deleteUser(ctx, userID)
}

func (s *Service) deleteUser(ctx context.Context, userID uuid.UUID) error {
	now := s.clock.Now()
	var photoIDs []uuid.UUID
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// A sign-in locks the code before the user, so the code is deleted first.
		if _, err := tx.Exec(ctx, `DELETE FROM email_codes WHERE email = `+userEmail, userID); err != nil {
			return fmt.Errorf("delete code of user %s: %w", userID, err)
		}
		if err := rowlock.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		// This call also locks the user's providers, so two managers who delete at once cannot both see the other.
		if err := appointment.CancelAndEraseForUser(ctx, tx, now, userID); err != nil {
			return err
		}
		providerIDs, err := listSolelyManagedProviders(ctx, tx, userID)
		if err != nil {
			return err
		}
		if photoIDs, err = provider.Withdraw(ctx, tx, providerIDs, now); err != nil {
			return err
		}
		if err := provider.EraseReports(ctx, tx, userID); err != nil {
			return err
		}
		return deleteUserRows(ctx, tx, userID)
	})
	if err != nil {
		return err
	}
	for _, photoID := range photoIDs {
		err = errors.Join(err, s.photos.Remove(photoID))
	}
	return err
}

// listSolelyManagedProviders returns the providers whose only member is userID, and the ownerless profiles
// of such a clinic, whose appointments no member could handle.
func listSolelyManagedProviders(ctx context.Context, tx pgx.Tx, userID uuid.UUID) ([]uuid.UUID, error) {
	providerIDs, err := database.QueryColumn[uuid.UUID](ctx, tx, `
		WITH others AS NOT MATERIALIZED (
			SELECT provider_id FROM memberships WHERE user_id <> $1 AND active
		), unshared AS (
			SELECT provider_id AS id
			FROM memberships AS own
			WHERE user_id = $1 AND active AND NOT EXISTS (SELECT FROM others WHERE others.provider_id = own.provider_id)
		)
		SELECT providers.id
		FROM unshared
		JOIN providers ON unshared.id IN (providers.id, providers.clinic_id)
		WHERE NOT EXISTS (SELECT FROM others WHERE others.provider_id = providers.id)
		GROUP BY providers.id
		ORDER BY providers.id`,
		userID)
	if err != nil {
		return nil, fmt.Errorf("list providers of user %s: %w", userID, err)
	}
	return providerIDs, nil
}

func deleteUserRows(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM invitations WHERE email = `+userEmail, userID)
	batch.Queue(`DELETE FROM users WHERE id = $1`, userID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}
