package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestAcceptedInvitationShowsTheLinkOnBothProfiles(t *testing.T) {
	server := apitest.NewServer(t)
	clinicID, providerID := server.CreateProvider(fixture.Provider{Kind: "clinic"}), server.CreateProvider(fixture.Provider{})
	manager := server.SignIn(server.CreateStaff(clinicID, fixture.User{}))
	doctor := server.SignIn(server.CreateStaff(providerID, fixture.User{}))
	manager.Post("/clinics/"+clinicID.String()+"/invitations", apitest.Object{"kind": "link", "providerId": providerID}).
		RequireStatus(http.StatusCreated)
	invitation := apitest.Decode[httpapi.InvitationList](doctor.Get("/invitations"), http.StatusOK).Items[0]

	doctor.Patch("/invitations/"+invitation.ID.String()+"/accept", nil).RequireStatus(http.StatusNoContent)

	clinic := apitest.Decode[httpapi.Provider](server.NewGuest().Get("/providers/"+clinicID.String()), http.StatusOK)
	professional := apitest.Decode[httpapi.Provider](server.NewGuest().Get("/providers/"+providerID.String()), http.StatusOK)
	assert.Equal(t, providerID, clinic.Professionals[0].ID)
	assert.Equal(t, clinicID, professional.Clinic.ID)
}

func TestInvitationNamesItsMissingFields(t *testing.T) {
	server := apitest.NewServer(t)
	clinicID := server.CreateProvider(fixture.Provider{Kind: "clinic"})
	manager := server.SignIn(server.CreateStaff(clinicID, fixture.User{}))

	manager.Post("/clinics/"+clinicID.String()+"/invitations", apitest.Object{"kind": "ownership"}).
		RequireFieldErrors(map[string]string{"providerId": "required", "email": "required"})
}
