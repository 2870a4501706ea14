// Package clinic owns links between clinics and professionals, managers and invitations.
package clinic

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/rowlock"
)

// The limits of one clinic. They keep its team on one page and bound the email that it sends.
const (
	MaxProfessionals     = 100
	MaxManagers          = 20
	MaxOpenInvitations   = 50
	MaxInvitationsPerDay = 50
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	catalog *catalog.Catalog
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, catalog *catalog.Catalog) *Service {
	return &Service{pool: pool, clock: clock, catalog: catalog}
}

func requireManager(actor access.Actor, clinicID uuid.UUID) error {
	if actor.Role != access.RoleClinicManager {
		return apperror.ErrForbidden
	}
	if actor.ProviderID != clinicID {
		return apperror.ErrNotFound
	}
	return nil
}

// providerState is what the rules of this package need to know about a clinic or a professional.
type providerState struct {
	ID                  uuid.UUID
	Kind                string
	Status              string
	ClinicID            *uuid.UUID
	MemberCount         int
	ProfessionalCount   int
	OpenInvitationCount int
}

func (p providerState) isLinkedTo(clinicID uuid.UUID) bool {
	return p.ClinicID != nil && *p.ClinicID == clinicID
}

// lockProviders locks providerIDs in id order and returns their states. An unknown id maps to the zero state.
func lockProviders(ctx context.Context, tx pgx.Tx, providerIDs ...uuid.UUID) (map[uuid.UUID]providerState, error) {
	if err := rowlock.LockProviders(ctx, tx, providerIDs...); err != nil {
		return nil, err
	}
	// A second statement sees the rows that the previous holder of the lock committed.
	states, err := database.QueryAll[providerState](ctx, tx, `
		SELECT id, kind, status, clinic_id,
			(SELECT count(*) FROM memberships WHERE provider_id = providers.id AND active) AS member_count,
			(SELECT count(*) FROM providers linked WHERE linked.clinic_id = providers.id) AS professional_count,
			(SELECT count(*) FROM invitations WHERE clinic_id = providers.id) AS open_invitation_count
		FROM providers
		WHERE id = ANY ($1)`,
		providerIDs)
	if err != nil {
		return nil, fmt.Errorf("load providers %v: %w", providerIDs, err)
	}
	statesByID := make(map[uuid.UUID]providerState, len(states))
	for _, state := range states {
		statesByID[state.ID] = state
	}
	return statesByID, nil
}
