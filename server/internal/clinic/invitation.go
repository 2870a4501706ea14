package clinic

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/summary"
)

// InvitationKind is an InvitationKind of openapi.yaml.
type InvitationKind string

// The values of InvitationKind.
const (
	// KindLink asks the owner of a professional profile to join a clinic.
	KindLink InvitationKind = "link"
	// KindManager asks the user of an email address to manage a clinic.
	KindManager InvitationKind = "manager"
	// KindOwnership offers a profile without an owner to the user of an email address.
	KindOwnership InvitationKind = "ownership"
)

// Invitation is an open invitation.
type Invitation struct {
	ID   uuid.UUID
	Kind InvitationKind
	// Clinic is nil for the offer of an imported listing.
	Clinic *summary.Provider
	// Provider is nil for KindManager.
	Provider *summary.Provider
	// Email is nil for KindLink.
	Email     *string
	CreatedAt time.Time
}

// invitationRow holds uuid.Nil in place of a null id.
type invitationRow struct {
	ID         uuid.UUID
	Kind       InvitationKind
	ClinicID   uuid.UUID
	ProviderID uuid.UUID
	Email      *string
	CreatedAt  time.Time
}

const selectInvitations = `
	SELECT id, kind, clinic_id, provider_id, email, created_at
	FROM invitations `

// loadInvitations returns the invitations that clauses select, with their providers.
func loadInvitations(ctx context.Context, db database.Querier, clauses string, args ...any) ([]Invitation, error) {
	rows, err := database.QueryAll[invitationRow](ctx, db, selectInvitations+clauses, args...)
	if err != nil {
		return nil, fmt.Errorf("load invitations: %w", err)
	}
	var providerIDs []uuid.UUID
	for _, row := range rows {
		providerIDs = append(providerIDs, row.ClinicID, row.ProviderID)
	}
	providers, err := summary.LoadProviders(ctx, db, providerIDs)
	if err != nil {
		return nil, err
	}
	findProvider := func(providerID uuid.UUID) *summary.Provider {
		if found, ok := providers[providerID]; ok {
			return &found
		}
		return nil
	}
	invitations := make([]Invitation, len(rows))
	for index, row := range rows {
		invitations[index] = Invitation{
			ID:        row.ID,
			Kind:      row.Kind,
			Clinic:    findProvider(row.ClinicID),
			Provider:  findProvider(row.ProviderID),
			Email:     row.Email,
			CreatedAt: row.CreatedAt,
		}
	}
	return invitations, nil
}

// deleteInvitation returns ErrNotFound unless condition selects an invitation.
func deleteInvitation(ctx context.Context, db database.Querier, condition string, args ...any) error {
	var invitationID uuid.UUID
	err := db.QueryRow(ctx, `DELETE FROM invitations WHERE `+condition+` RETURNING id`, args...).Scan(&invitationID)
	if err != nil {
		return fmt.Errorf("delete invitation: %w", database.MapNoRows(err))
	}
	return nil
}
