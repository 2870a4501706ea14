package clinic_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/clinic"
	"vizita.app/server/internal/fixture"
)

// setup is a published clinic with one manager, and a doctor who is not linked to it.
type setup struct {
	*fixture.Store
	t               *testing.T
	service         *clinic.Service
	clinicID        uuid.UUID
	manager, doctor access.Actor
}

func newSetup(t *testing.T) *setup {
	t.Helper()
	store := fixture.NewStore(t)
	s := &setup{Store: store, t: t, service: clinic.NewService(store.Pool, store.Clock, store.Catalog)}
	s.manager = s.createClinic(fixture.User{Email: "manager@example.com"})
	s.clinicID = s.manager.ProviderID
	s.doctor = store.CreateStaff(store.CreateProvider(fixture.Provider{}), fixture.User{})
	return s
}

func (s *setup) createClinic(manager fixture.User) access.Actor {
	return s.CreateStaff(s.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Dardania"}), manager)
}

func (s *setup) createProfileWithoutOwner() uuid.UUID {
	return s.CreateProvider(fixture.Provider{ClinicID: &s.clinicID})
}

func (s *setup) invite(input clinic.InvitationInput) (clinic.Invitation, error) {
	return s.service.Invite(s.t.Context(), s.manager, s.clinicID, input)
}

func (s *setup) mustInvite(input clinic.InvitationInput) uuid.UUID {
	s.t.Helper()
	invitation, err := s.invite(input)
	require.NoError(s.t, err)
	return invitation.ID
}

func (s *setup) linkDoctor() {
	s.t.Helper()
	require.NoError(s.t, s.service.Accept(s.t.Context(), s.doctor, s.mustInvite(newLinkInput(s.doctor.ProviderID))))
}

func (s *setup) getTeam() clinic.Team {
	s.t.Helper()
	team, err := s.service.GetTeam(s.t.Context(), s.manager, s.clinicID)
	require.NoError(s.t, err)
	return team
}

func (s *setup) listInvitations(actor access.Actor) []clinic.Invitation {
	s.t.Helper()
	page, err := s.service.ListInvitations(s.t.Context(), actor, 1)
	require.NoError(s.t, err)
	return page.Items
}

func newLinkInput(providerID uuid.UUID) clinic.InvitationInput {
	return clinic.InvitationInput{Kind: clinic.KindLink, ProviderID: providerID}
}

func newManagerInput(email string) clinic.InvitationInput {
	return clinic.InvitationInput{Kind: clinic.KindManager, Email: email}
}

func newOwnershipInput(providerID uuid.UUID, email string) clinic.InvitationInput {
	return clinic.InvitationInput{Kind: clinic.KindOwnership, ProviderID: providerID, Email: email}
}
