package provider_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

func TestProfileIsNotFoundUnlessPublished(t *testing.T) {
	for _, status := range []string{"pending", "hidden"} {
		t.Run(status, func(t *testing.T) {
			p := newPractice(t, fixture.Provider{Status: status})

			_, err := p.service.GetProfile(t.Context(), p.id)

			assert.ErrorIs(t, err, apperror.ErrNotFound)
		})
	}
}

func TestProfileNamesTheNextFreeSlot(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateBooking(fixture.Booking{ProviderID: p.id, Start: fixture.GetInstant(0, 9, 0)})

	assert.WithinDuration(t, fixture.GetInstant(0, 9, 30), *p.getProfile().NextSlotStart, 0)
}

func TestClinicProfileListsPublishedProfessionalsInAlbanianOrder(t *testing.T) {
	p := newPractice(t, fixture.Provider{Kind: "clinic"})
	p.CreateProvider(fixture.Provider{Name: "Zeka", ClinicID: &p.id})
	p.CreateProvider(fixture.Provider{Name: "Çela", ClinicID: &p.id})
	p.CreateProvider(fixture.Provider{Name: "Berisha", ClinicID: &p.id, Status: "pending"})

	professionals := p.getProfile().Professionals

	require.Len(t, professionals, 2)
	assert.Equal(t, []string{"Çela", "Zeka"}, []string{professionals[0].Name, professionals[1].Name})
}

func TestProfessionalProfileShowsItsClinic(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	clinicID := p.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Dardania"})
	p.Exec(`UPDATE providers SET clinic_id = $1 WHERE id = $2`, clinicID, p.id)

	assert.Equal(t, "Klinika Dardania", p.getProfile().Clinic.Name)
}

func TestProfileNamesAnUnpublishedClinicThatSeesItsAppointments(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	clinicID := p.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Dardania", Status: "pending"})
	p.Exec(`UPDATE providers SET clinic_id = $1 WHERE id = $2`, clinicID, p.id)

	assert.Equal(t, new("Klinika Dardania"), p.getProfile().ClinicName)
}

func TestOnlyTheOwnerSeesALinkToAHiddenClinic(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	clinicID := p.CreateProvider(fixture.Provider{Kind: "clinic", Status: "hidden"})
	p.Exec(`UPDATE providers SET clinic_id = $1 WHERE id = $2`, clinicID, p.id)

	listing, err := p.service.GetListing(t.Context(), p.owner, p.id)

	require.NoError(t, err)
	assert.NotNil(t, listing.Clinic)
	assert.Nil(t, p.getProfile().Clinic)
}
