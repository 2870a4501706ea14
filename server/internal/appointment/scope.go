package appointment

import (
	"github.com/google/uuid"

	"vizita.app/server/internal/access"
)

// Scope selects the bookings and requests that an actor may see: those whose Column equals ID.
type Scope struct {
	Column string
	ID     uuid.UUID
}

// GetScope returns the Scope of actor.
func GetScope(actor access.Actor) Scope {
	switch actor.Role {
	case access.RoleProfessional:
		return Scope{Column: "provider_id", ID: actor.ProviderID}
	case access.RoleClinicManager:
		return Scope{Column: "clinic_id", ID: actor.ProviderID}
	default:
		return Scope{Column: "patient_user_id", ID: actor.UserID}
	}
}
