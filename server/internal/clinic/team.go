package clinic

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/summary"
)

// The reasons that the administrator reads on a profile that is hidden because it has no member.
const (
	unlinkedReason  = "The clinic removed this profile, which has no owner."
	unmanagedReason = "The last manager left before the clinic was published."
)

// Team is a clinic as its managers see it.
type Team struct {
	Professionals []Professional
	Managers      []Manager
	Invitations   []Invitation
}

// Professional is a profile that is linked to a clinic.
type Professional struct {
	summary.Provider
	ReviewState string
	HasOwner    bool
}

// Manager is a user with an active membership of a clinic.
type Manager struct {
	MembershipID uuid.UUID
	DisplayName  string
	Email        string
}

// GetTeam returns the professionals, managers and open invitations of clinicID.
func (s *Service) GetTeam(ctx context.Context, actor access.Actor, clinicID uuid.UUID) (Team, error) {
	if err := requireManager(actor, clinicID); err != nil {
		return Team{}, err
	}
	professionals, err := database.QueryAll[Professional](ctx, s.pool, `
		SELECT `+summary.Columns+`, review_state,
			EXISTS (SELECT FROM memberships WHERE provider_id = providers.id AND active) AS has_owner
		FROM providers
		WHERE clinic_id = $1
		ORDER BY name COLLATE "sq-x-icu", id`,
		clinicID)
	if err != nil {
		return Team{}, fmt.Errorf("list professionals of clinic %s: %w", clinicID, err)
	}
	managers, err := database.QueryAll[Manager](ctx, s.pool, `
		SELECT memberships.id AS membership_id, display_name, email
		FROM memberships
		JOIN users ON users.id = user_id
		WHERE provider_id = $1 AND active
		ORDER BY display_name COLLATE "sq-x-icu", memberships.id`,
		clinicID)
	if err != nil {
		return Team{}, fmt.Errorf("list managers of clinic %s: %w", clinicID, err)
	}
	invitations, err := loadInvitations(ctx, s.pool, `WHERE clinic_id = $1 ORDER BY created_at DESC, id`, clinicID)
	if err != nil {
		return Team{}, err
	}
	return Team{Professionals: professionals, Managers: managers, Invitations: invitations}, nil
}

// CreateProfessional adds a pending profile without an owner to clinicID.
func (s *Service) CreateProfessional(
	ctx context.Context, actor access.Actor, clinicID uuid.UUID, input provider.Input,
) (provider.Listing, error) {
	if err := requireManager(actor, clinicID); err != nil {
		return provider.Listing{}, err
	}
	input, fields := provider.ValidateInput(s.catalog, input)
	if input.Kind != provider.KindProfessional {
		fields.Add("kind", apperror.Invalid)
	}
	if err := fields.Err(); err != nil {
		return provider.Listing{}, err
	}
	now := s.clock.Now()
	var listing provider.Listing
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		states, err := lockProviders(ctx, tx, clinicID)
		switch {
		case err != nil:
			return err
		case states[clinicID].Status == provider.StatusHidden:
			return apperror.ErrForbidden
		case states[clinicID].ProfessionalCount >= MaxProfessionals:
			return apperror.ErrListLimitReached
		}
		providerID, err := provider.Insert(ctx, tx, input, provider.InsertOptions{ClinicID: &clinicID}, now)
		if err != nil {
			return err
		}
		listing, err = provider.LoadListing(ctx, tx, providerID, now)
		return err
	})
	return listing, err
}

// Unlink ends the link of providerID, for its owner or a manager of its clinic. Appointments keep their clinic.
// A profile without an owner is also hidden, since no member could manage its calendar.
func (s *Service) Unlink(ctx context.Context, actor access.Actor, providerID uuid.UUID) error {
	now := s.clock.Now()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		states, err := lockProviders(ctx, tx, providerID)
		if err != nil {
			return err
		}
		if err := actor.RequireCalendar(ctx, tx, providerID); err != nil {
			return err
		}
		professional := states[providerID]
		if professional.ClinicID == nil {
			return apperror.ErrNotFound
		}
		batch := &pgx.Batch{}
		batch.Queue(`UPDATE providers SET clinic_id = NULL, updated_at = $2 WHERE id = $1`, providerID, now)
		batch.Queue(`DELETE FROM invitations WHERE provider_id = $1 AND clinic_id = $2`, providerID, professional.ClinicID)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("unlink provider %s: %w", providerID, err)
		}
		if professional.MemberCount == 0 {
			return provider.Hide(ctx, tx, providerID, unlinkedReason, now)
		}
		return nil
	})
}

// RemoveManager revokes membershipID, which may be the actor's own.
// It returns ErrLastManager if a published calendar would have no member to manage it.
func (s *Service) RemoveManager(ctx context.Context, actor access.Actor, clinicID, membershipID uuid.UUID) error {
	if err := requireManager(actor, clinicID); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		states, err := lockProviders(ctx, tx, clinicID)
		if err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			UPDATE memberships
			SET active = false
			WHERE id = $1 AND provider_id = $2 AND active`,
			membershipID, clinicID)
		switch {
		case err != nil:
			return fmt.Errorf("revoke membership %s: %w", membershipID, err)
		case result.RowsAffected() == 0:
			return apperror.ErrNotFound
		case states[clinicID].MemberCount > 1:
			return nil
		}
		return s.closeUnmanagedClinic(ctx, tx, clinicID)
	})
}

func (s *Service) closeUnmanagedClinic(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID) error {
	var hasPublishedCalendar bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT
			FROM providers
			WHERE $1 IN (id, clinic_id) AND status = 'published'
				AND NOT EXISTS (SELECT FROM memberships WHERE provider_id = providers.id AND active)
		)`,
		clinicID,
	).Scan(&hasPublishedCalendar)
	if err != nil {
		return fmt.Errorf("check calendars of clinic %s: %w", clinicID, err)
	}
	if hasPublishedCalendar {
		return apperror.ErrLastManager
	}
	return provider.Hide(ctx, tx, clinicID, unmanagedReason, s.clock.Now())
}
