package clinic

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/textnorm"
)

const invitationLimitPeriod = 24 * time.Hour

// InvitationInput names the invitee. KindLink takes ProviderID, KindManager takes Email, and KindOwnership both.
type InvitationInput struct {
	Kind       InvitationKind
	ProviderID uuid.UUID
	Email      string
}

// validate returns the input with a normalized Email.
func (input InvitationInput) validate() (InvitationInput, error) {
	var fields apperror.FieldErrors
	switch hasProvider := input.ProviderID != uuid.Nil; {
	case input.Kind == KindManager && hasProvider:
		fields.Add("providerId", apperror.UnknownField)
	case input.Kind != KindManager && !hasProvider:
		fields.Add("providerId", apperror.Required)
	}
	email, isValidEmail := textnorm.ParseEmail(input.Email)
	switch {
	case input.Kind == KindLink && input.Email != "":
		fields.Add("email", apperror.UnknownField)
	case input.Kind != KindLink && input.Email == "":
		fields.Add("email", apperror.Required)
	case input.Kind != KindLink && !isValidEmail:
		fields.Add("email", apperror.InvalidEmail)
	}
	input.Email = email
	return input, fields.Err()
}

// Invite opens an invitation of clinicID and notifies the invitee.
// Its result does not depend on whether input.Email has an account.
func (s *Service) Invite(
	ctx context.Context, actor access.Actor, clinicID uuid.UUID, input InvitationInput,
) (Invitation, error) {
	if err := requireManager(actor, clinicID); err != nil {
		return Invitation{}, err
	}
	input, err := input.validate()
	if err != nil {
		return Invitation{}, err
	}
	now := s.clock.Now()
	var invitations []Invitation
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		states, err := lockProviders(ctx, tx, clinicID, input.ProviderID)
		if err != nil {
			return err
		}
		if err := checkInviter(ctx, tx, states[clinicID], now); err != nil {
			return err
		}
		if err := checkInvitee(ctx, tx, clinicID, input, states[input.ProviderID]); err != nil {
			return err
		}
		invitationID, err := insertInvitation(ctx, tx, clinicID, input, now)
		if err != nil {
			return err
		}
		event := notification.Event{Type: notification.InvitationReceived, SubjectID: invitationID, OccurredAt: now}
		if err := notification.Record(ctx, tx, event); err != nil {
			return err
		}
		invitations, err = loadInvitations(ctx, tx, `WHERE id = $1`, invitationID)
		return err
	})
	if err != nil {
		return Invitation{}, err
	}
	return invitations[0], nil
}

// Revoke withdraws an invitation of the actor's clinic.
func (s *Service) Revoke(ctx context.Context, actor access.Actor, invitationID uuid.UUID) error {
	if err := requireManager(actor, actor.ProviderID); err != nil {
		return err
	}
	return deleteInvitation(ctx, s.pool, `id = $1 AND clinic_id = $2`, invitationID, actor.ProviderID)
}

func checkInviter(ctx context.Context, tx pgx.Tx, clinic providerState, now time.Time) error {
	sentCount, err := notification.CountInvitations(ctx, tx, clinic.ID, now.Add(-invitationLimitPeriod))
	switch {
	case err != nil:
		return err
	case clinic.Status == provider.StatusHidden:
		return apperror.ErrForbidden
	case clinic.OpenInvitationCount >= MaxOpenInvitations:
		return apperror.ErrListLimitReached
	case sentCount >= MaxInvitationsPerDay:
		return apperror.NewRateLimitError(invitationLimitPeriod)
	}
	return nil
}

func checkInvitee(
	ctx context.Context, tx pgx.Tx, clinicID uuid.UUID, input InvitationInput, invitee providerState,
) error {
	switch input.Kind {
	case KindLink:
		return checkLinkInvitee(invitee)
	case KindOwnership:
		return checkProfileToTransfer(clinicID, invitee)
	default:
		return checkManagerInvitee(ctx, tx, clinicID, input.Email)
	}
}

func checkLinkInvitee(invitee providerState) error {
	switch {
	case invitee.Status != provider.StatusPublished || invitee.Kind != provider.KindProfessional:
		return apperror.ErrNotFound
	case invitee.ClinicID != nil:
		return apperror.ErrAlreadyLinked
	case invitee.MemberCount == 0:
		// An imported listing has no member who could accept.
		return apperror.NewFieldError("providerId", apperror.Invalid)
	}
	return nil
}

func checkProfileToTransfer(clinicID uuid.UUID, profile providerState) error {
	switch {
	case !profile.isLinkedTo(clinicID) || profile.Status == provider.StatusHidden:
		return apperror.ErrNotFound
	case profile.MemberCount > 0:
		return apperror.ErrAlreadyMember
	}
	return nil
}

func checkManagerInvitee(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID, email string) error {
	var isManager bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT
			FROM memberships
			JOIN users ON users.id = user_id
			WHERE provider_id = $1 AND active AND email = $2
		)`,
		clinicID, email,
	).Scan(&isManager)
	if err != nil {
		return fmt.Errorf("check managers of clinic %s: %w", clinicID, err)
	}
	if isManager {
		return apperror.ErrAlreadyMember
	}
	return nil
}

func insertInvitation(
	ctx context.Context, tx pgx.Tx, clinicID uuid.UUID, input InvitationInput, now time.Time,
) (uuid.UUID, error) {
	providerID := uuid.NullUUID{UUID: input.ProviderID, Valid: input.Kind != KindManager}
	var invitationID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO invitations (kind, clinic_id, provider_id, email, created_at)
		VALUES ($1, $2, $3, nullif($4, ''), $5)
		ON CONFLICT DO NOTHING
		RETURNING id`,
		input.Kind, clinicID, providerID, input.Email, now,
	).Scan(&invitationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, apperror.ErrAlreadyInvited
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert invitation of clinic %s: %w", clinicID, err)
	}
	return invitationID, nil
}
