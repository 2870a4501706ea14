package provider

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/rowlock"
)

// MaxProfilesPerAccount limits the active professional and clinic memberships of one user.
const MaxProfilesPerAccount = 10

// Membership ties a user to the provider that they own or manage.
type Membership struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Role   access.Role
}

// AddMember makes userID the owner or a manager of providerID, and restores a revoked membership.
// It locks the user row, and returns ErrProfileLimitReached or ErrAlreadyMember.
func AddMember(ctx context.Context, tx pgx.Tx, userID, providerID uuid.UUID, now time.Time) (Membership, error) {
	if err := rowlock.LockUser(ctx, tx, userID); err != nil {
		return Membership{}, err
	}
	var profileCount int
	var isMember bool
	err := tx.QueryRow(ctx, `
		SELECT count(provider_id), coalesce(bool_or(provider_id = $2), false)
		FROM memberships
		WHERE user_id = $1 AND active`,
		userID, providerID,
	).Scan(&profileCount, &isMember)
	switch {
	case err != nil:
		return Membership{}, fmt.Errorf("count profiles of user %s: %w", userID, err)
	case isMember:
		return Membership{}, apperror.ErrAlreadyMember
	case profileCount >= MaxProfilesPerAccount:
		return Membership{}, apperror.ErrProfileLimitReached
	}
	membership, err := database.QueryOne[Membership](ctx, tx, `
		INSERT INTO memberships (user_id, provider_id, role, created_at)
		SELECT $1, id, CASE kind WHEN 'clinic' THEN 'clinicManager' ELSE 'professional' END, $3
		FROM providers
		WHERE id = $2
		ON CONFLICT (user_id, provider_id) DO UPDATE SET active = true
		RETURNING id, user_id, role`,
		userID, providerID, now)
	if err != nil {
		return Membership{}, fmt.Errorf("add user %s to provider %s: %w", userID, providerID, err)
	}
	return membership, nil
}

// requireEditor allows the members of providerID, and the managers of its clinic while it has no owner.
// It returns ErrForbidden to a patient and ErrNotFound to any other staff.
func requireEditor(ctx context.Context, db database.Querier, actor access.Actor, providerID uuid.UUID) error {
	if err := actor.RequireStaff(); err != nil {
		return err
	}
	if actor.ProviderID == providerID {
		return nil
	}
	var isManaged bool
	err := db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM providers WHERE id = $1 AND clinic_id = $2)
			AND NOT EXISTS (SELECT FROM memberships WHERE provider_id = $1 AND active)`,
		providerID, actor.ProviderID,
	).Scan(&isManaged)
	if err != nil {
		return fmt.Errorf("check editor of provider %s: %w", providerID, err)
	}
	if !isManaged {
		return apperror.ErrNotFound
	}
	return nil
}
