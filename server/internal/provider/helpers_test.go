package provider_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
)

// practice is one professional with an owner, and the service under test.
type practice struct {
	*fixture.Store
	t               *testing.T
	service         *provider.Service
	uploadDirectory string
	id              uuid.UUID
	owner           access.Actor
}

func newPractice(t *testing.T, row fixture.Provider) *practice {
	t.Helper()
	store, uploadDirectory := fixture.NewStore(t), t.TempDir()
	providerID := store.CreateProvider(row)
	return &practice{
		Store:           store,
		t:               t,
		service:         provider.NewService(store.Pool, store.Clock, store.Catalog, photo.NewStore(uploadDirectory)),
		uploadDirectory: uploadDirectory,
		id:              providerID,
		owner:           store.CreateStaff(providerID, fixture.User{}),
	}
}

// newInput returns the values of fixture's default provider.
func (p *practice) newInput() provider.Input {
	return provider.Input{
		Kind:         provider.KindProfessional,
		Name:         "Dr. Arta Krasniqi",
		SpecialtyIDs: []uuid.UUID{p.GetSpecialtyID("dentistry")},
		CityID:       p.GetCityID("Prishtinë"),
		Address:      "Rr. Agim Ramadani 24",
		Lat:          42.6633,
		Lng:          21.1622,
		Phone:        "044 123 456",
	}
}

// update saves newInput as the owner, after change has edited it.
func (p *practice) update(change func(*provider.Input)) provider.Listing {
	p.t.Helper()
	input := p.newInput()
	change(&input)
	listing, err := p.service.Update(p.t.Context(), p.owner, p.id, input)
	require.NoError(p.t, err)
	return listing
}

func (p *practice) rename(name string) provider.Listing {
	p.t.Helper()
	return p.update(func(input *provider.Input) { input.Name = name })
}

func (p *practice) getProfile() provider.Profile {
	p.t.Helper()
	profile, err := p.service.GetProfile(p.t.Context(), p.id)
	require.NoError(p.t, err)
	return profile
}

func (p *practice) bookPatient() uuid.UUID {
	return p.CreateBooking(fixture.Booking{
		ProviderID:    p.id,
		PatientUserID: p.CreatePatient(fixture.User{}).UserID,
		Start:         fixture.GetInstant(2, 10, 0),
	})
}

func (p *practice) listNotificationTypes(role access.Role) []string {
	p.t.Helper()
	types, err := database.QueryColumn[string](p.t.Context(), p.Pool, `
		SELECT type
		FROM notifications
		JOIN memberships ON memberships.id = membership_id
		WHERE role = $1`,
		role)
	require.NoError(p.t, err)
	return types
}
