package clinic

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/paging"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/rowlock"
)

// isAddressedToUser selects the invitations of the user $1, whichever membership they act through.
const isAddressedToUser = `(
	email = (SELECT email FROM users WHERE id = $1)
	OR (kind = 'link' AND provider_id = ANY (ARRAY(SELECT provider_id FROM memberships WHERE user_id = $1 AND active)))
)`

// ListInvitations returns the invitations that the actor's user can answer, latest first.
func (s *Service) ListInvitations(
	ctx context.Context, actor access.Actor, pageNumber int,
) (paging.Page[Invitation], error) {
	invitations, err := loadInvitations(ctx, s.pool, `
		WHERE `+isAddressedToUser+` AND NOT EXISTS (
			SELECT
			FROM providers
			WHERE providers.id IN (invitations.clinic_id, invitations.provider_id) AND status = 'hidden'
		)
		ORDER BY created_at DESC, id
		LIMIT $2 OFFSET $3`,
		actor.UserID, paging.QueryLimit, paging.GetOffset(pageNumber))
	return paging.NewPage(invitations, pageNumber), err
}

// Decline closes an invitation of the actor's user.
func (s *Service) Decline(ctx context.Context, actor access.Actor, invitationID uuid.UUID) error {
	return deleteInvitation(ctx, s.pool, isAddressedToUser+` AND id = $2`, actor.UserID, invitationID)
}

// Accept carries out an invitation of the actor's user, and closes those that compete with it.
func (s *Service) Accept(ctx context.Context, actor access.Actor, invitationID uuid.UUID) error {
	now := s.clock.Now()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := rowlock.LockUser(ctx, tx, actor.UserID); err != nil {
			return err
		}
		invitation, err := database.QueryOne[invitationRow](ctx, tx,
			selectInvitations+`WHERE `+isAddressedToUser+` AND id = $2`, actor.UserID, invitationID)
		if err != nil {
			return err
		}
		states, err := lockProviders(ctx, tx, invitation.ClinicID, invitation.ProviderID)
		if err != nil {
			return err
		}
		clinic, profile := states[invitation.ClinicID], states[invitation.ProviderID]
		if clinic.Status == provider.StatusHidden || profile.Status == provider.StatusHidden {
			return apperror.ErrInvitationClosed
		}
		if err := deleteInvitation(ctx, tx, `id = $1`, invitationID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM invitations WHERE kind = $1 AND provider_id = $2`, invitation.Kind, profile.ID)
		if err != nil {
			return fmt.Errorf("close invitations of provider %s: %w", profile.ID, err)
		}

		switch invitation.Kind {
		case KindLink:
			return linkProfessional(ctx, tx, clinic, profile, now)
		case KindManager:
			return addManager(ctx, tx, clinic, actor.UserID, now)
		default:
			return addOwner(ctx, tx, profile, actor.UserID, now)
		}
	})
}

func linkProfessional(ctx context.Context, tx pgx.Tx, clinic, professional providerState, now time.Time) error {
	if professional.ClinicID != nil {
		return apperror.ErrAlreadyLinked
	}
	if clinic.ProfessionalCount >= MaxProfessionals {
		return apperror.ErrListLimitReached
	}
	_, err := tx.Exec(ctx, `UPDATE providers SET clinic_id = $2, updated_at = $3 WHERE id = $1`, professional.ID, clinic.ID, now)
	if err != nil {
		return fmt.Errorf("link provider %s to clinic %s: %w", professional.ID, clinic.ID, err)
	}
	return nil
}

func addManager(ctx context.Context, tx pgx.Tx, clinic providerState, userID uuid.UUID, now time.Time) error {
	if clinic.MemberCount >= MaxManagers {
		return apperror.ErrListLimitReached
	}
	_, err := provider.AddMember(ctx, tx, userID, clinic.ID, now)
	return err
}

func addOwner(ctx context.Context, tx pgx.Tx, profile providerState, userID uuid.UUID, now time.Time) error {
	if profile.MemberCount > 0 {
		return apperror.ErrInvitationClosed
	}
	_, err := provider.AddMember(ctx, tx, userID, profile.ID, now)
	return err
}
