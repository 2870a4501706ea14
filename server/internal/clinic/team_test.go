package clinic_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clinic"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

func (s *setup) createProfessional(kind string) (provider.Listing, error) {
	return s.service.CreateProfessional(s.t.Context(), s.manager, s.clinicID, provider.Input{
		Kind:         kind,
		Name:         "Dr. Besnik Hoxha",
		SpecialtyIDs: []uuid.UUID{s.GetSpecialtyID("cardiology")},
		CityID:       s.GetCityID("Prishtinë"),
		Address:      "Rr. Agim Ramadani 24",
		Lat:          42.6633,
		Lng:          21.1622,
		Phone:        "044 123 456",
	})
}

func TestOnlyItsManagersSeeTheTeam(t *testing.T) {
	s := newSetup(t)
	s.linkDoctor()

	_, doctorError := s.service.GetTeam(t.Context(), s.doctor, s.clinicID)
	_, otherClinicError := s.service.GetTeam(t.Context(), s.createClinic(fixture.User{}), s.clinicID)

	assert.ErrorIs(t, doctorError, apperror.ErrForbidden)
	assert.ErrorIs(t, otherClinicError, apperror.ErrNotFound)
}

func TestCreatedProfessionalIsInReviewAndHasNoOwner(t *testing.T) {
	s := newSetup(t)

	_, err := s.createProfessional("professional")

	require.NoError(t, err)
	professional := s.getTeam().Professionals[0]
	assert.Equal(t, "inReview", professional.ReviewState)
	assert.False(t, professional.HasOwner)
}

func TestClinicCannotBeCreatedAsAProfessional(t *testing.T) {
	_, err := newSetup(t).createProfessional("clinic")

	assert.ErrorIs(t, err, apperror.ErrValidationFailed)
}

func TestProfessionalsAreLimited(t *testing.T) {
	s := newSetup(t)
	for range clinic.MaxProfessionals {
		s.CreateProvider(fixture.Provider{ClinicID: &s.clinicID, WithoutHours: true})
	}

	_, err := s.createProfessional("professional")

	assert.ErrorIs(t, err, apperror.ErrListLimitReached)
}

func TestEitherSideCanUnlink(t *testing.T) {
	s := newSetup(t)
	for _, actor := range []access.Actor{s.doctor, s.manager} {
		s.linkDoctor()

		require.NoError(t, s.service.Unlink(t.Context(), actor, s.doctor.ProviderID))

		assert.Empty(t, s.getTeam().Professionals)
	}
}

func TestAnotherClinicCannotUnlink(t *testing.T) {
	s := newSetup(t)
	s.linkDoctor()

	err := s.service.Unlink(t.Context(), s.createClinic(fixture.User{}), s.doctor.ProviderID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestUnlinkKeepsBookingsUnderTheirClinic(t *testing.T) {
	s := newSetup(t)
	s.linkDoctor()
	s.CreateBooking(fixture.Booking{ProviderID: s.doctor.ProviderID, Start: fixture.GetInstant(1, 10, 0)})

	require.NoError(t, s.service.Unlink(t.Context(), s.doctor, s.doctor.ProviderID))

	assert.Equal(t, s.clinicID, fixture.QueryValue[uuid.UUID](s.Store, `SELECT clinic_id FROM bookings WHERE status = 'confirmed'`))
}

func TestUnlinkHidesAProfileWithoutOwner(t *testing.T) {
	s := newSetup(t)
	providerID := s.createProfileWithoutOwner()

	require.NoError(t, s.service.Unlink(t.Context(), s.manager, providerID))

	assert.Equal(t, "hidden", s.GetStatus("providers", providerID))
}

func TestManagerRemovesAnother(t *testing.T) {
	s := newSetup(t)
	colleague := s.CreateStaff(s.clinicID, fixture.User{})

	require.NoError(t, s.service.RemoveManager(t.Context(), s.manager, s.clinicID, colleague.MembershipID))

	assert.Len(t, s.getTeam().Managers, 1)
}

func TestManagerCannotRevokeTheMembershipOfAnotherProvider(t *testing.T) {
	s := newSetup(t)

	err := s.service.RemoveManager(t.Context(), s.manager, s.clinicID, s.doctor.MembershipID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestLastManagerCannotLeaveAPublishedClinic(t *testing.T) {
	s := newSetup(t)

	err := s.service.RemoveManager(t.Context(), s.manager, s.clinicID, s.manager.MembershipID)

	assert.ErrorIs(t, err, apperror.ErrLastManager)
	assert.Len(t, s.getTeam().Managers, 1)
}

func TestLastManagerLeavingHidesAPendingClinic(t *testing.T) {
	s := newSetup(t)
	s.Exec(`UPDATE providers SET status = 'pending' WHERE id = $1`, s.clinicID)

	require.NoError(t, s.service.RemoveManager(t.Context(), s.manager, s.clinicID, s.manager.MembershipID))

	assert.Equal(t, "hidden", s.GetStatus("providers", s.clinicID))
}

func TestOneOfTwoConcurrentlyLeavingManagersRemains(t *testing.T) {
	s := newSetup(t)
	results := make(chan error)
	for _, actor := range []access.Actor{s.manager, s.CreateStaff(s.clinicID, fixture.User{})} {
		go func() { results <- s.service.RemoveManager(t.Context(), actor, s.clinicID, actor.MembershipID) }()
	}

	assert.ErrorIs(t, errors.Join(<-results, <-results), apperror.ErrLastManager)
	assert.Len(t, s.getTeam().Managers, 1)
}
