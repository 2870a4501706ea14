// Package rowlock locks the rows that serialize writes, until their transaction ends.
//
// Every transaction locks in one order: email code, user, providers by id, appointments.
package rowlock

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/apperror"
)

// LockUser serializes the checks of per-user limits. It returns ErrUnauthorized if the account was just deleted.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrUnauthorized
	}
	return nil
}

// LockProviders serializes the writes to the profiles and calendars of providerIDs. It ignores an unknown id.
func LockProviders(ctx context.Context, tx pgx.Tx, providerIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM providers WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`, providerIDs)
	if err != nil {
		return fmt.Errorf("lock providers %v: %w", providerIDs, err)
	}
	return nil
}
