// Package access describes who makes a call and which providers they may act on.
package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
)

// Role is the role of a membership.
type Role string

// The values of Role.
const (
	RolePatient       Role = "patient"
	RoleProfessional  Role = "professional"
	RoleClinicManager Role = "clinicManager"
)

// Actor is a signed-in user who acts through one active membership.
type Actor struct {
	UserID       uuid.UUID
	SessionID    uuid.UUID
	MembershipID uuid.UUID
	Role         Role
	// ProviderID is uuid.Nil for RolePatient.
	ProviderID uuid.UUID
}

// IsStaff reports whether the actor acts for a professional or a clinic.
func (a Actor) IsStaff() bool { return a.Role == RoleProfessional || a.Role == RoleClinicManager }

// RequirePatient returns ErrForbidden unless the actor acts as a patient.
func (a Actor) RequirePatient() error {
	if a.Role != RolePatient {
		return apperror.ErrForbidden
	}
	return nil
}

// RequireStaff returns ErrForbidden unless the actor acts for a provider.
func (a Actor) RequireStaff() error {
	if !a.IsStaff() {
		return apperror.ErrForbidden
	}
	return nil
}

// RequireCalendar allows the members of providerID and the managers of the clinic that it is linked to.
// It returns ErrForbidden to a patient and ErrNotFound to the staff of any other provider.
func (a Actor) RequireCalendar(ctx context.Context, db database.Querier, providerID uuid.UUID) error {
	if err := a.RequireStaff(); err != nil {
		return err
	}
	if a.ProviderID == providerID {
		return nil
	}
	var isLinked bool
	err := db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM providers WHERE id = $1 AND clinic_id = $2)`,
		providerID, a.ProviderID,
	).Scan(&isLinked)
	if err != nil {
		return fmt.Errorf("check link of provider %s: %w", providerID, err)
	}
	if !isLinked {
		return apperror.ErrNotFound
	}
	return nil
}
