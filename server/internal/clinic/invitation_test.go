package clinic_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clinic"
	"vizita.app/server/internal/fixture"
)

func TestUnansweredInvitationCreatesNoLink(t *testing.T) {
	s := newSetup(t)

	s.mustInvite(newLinkInput(s.doctor.ProviderID))

	assert.Empty(t, s.getTeam().Professionals)
	assert.Equal(t, "Klinika Dardania", s.listInvitations(s.doctor)[0].Clinic.Name)
}

func TestInvitationNotifiesTheProfessional(t *testing.T) {
	s := newSetup(t)

	s.mustInvite(newLinkInput(s.doctor.ProviderID))

	assert.Equal(t, s.doctor.MembershipID, fixture.QueryValue[uuid.UUID](s.Store, `SELECT membership_id FROM notifications`))
}

func TestAcceptingLinksTheProfessional(t *testing.T) {
	s := newSetup(t)

	s.linkDoctor()

	team := s.getTeam()
	require.Len(t, team.Professionals, 1)
	assert.Equal(t, s.doctor.ProviderID, team.Professionals[0].ID)
	assert.Empty(t, team.Invitations)
}

func TestAcceptingClosesTheInvitationOfAnotherClinic(t *testing.T) {
	s := newSetup(t)
	other := s.createClinic(fixture.User{})
	_, err := s.service.Invite(t.Context(), other, other.ProviderID, newLinkInput(s.doctor.ProviderID))
	require.NoError(t, err)

	s.linkDoctor()

	assert.Empty(t, s.listInvitations(s.doctor))
}

func TestOnlyTheInviteeCanAnswer(t *testing.T) {
	s := newSetup(t)
	invitationID := s.mustInvite(newLinkInput(s.doctor.ProviderID))

	assert.ErrorIs(t, s.service.Accept(t.Context(), s.manager, invitationID), apperror.ErrNotFound)
	assert.ErrorIs(t, s.service.Decline(t.Context(), s.manager, invitationID), apperror.ErrNotFound)
}

func TestDecliningClosesTheInvitation(t *testing.T) {
	s := newSetup(t)

	require.NoError(t, s.service.Decline(t.Context(), s.doctor, s.mustInvite(newLinkInput(s.doctor.ProviderID))))

	assert.Empty(t, s.getTeam().Invitations)
	assert.Empty(t, s.getTeam().Professionals)
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	s := newSetup(t)
	invitationID := s.mustInvite(newLinkInput(s.doctor.ProviderID))

	require.NoError(t, s.service.Revoke(t.Context(), s.manager, invitationID))

	assert.ErrorIs(t, s.service.Accept(t.Context(), s.doctor, invitationID), apperror.ErrNotFound)
}

func TestAnotherClinicCannotRevokeAnInvitation(t *testing.T) {
	s := newSetup(t)
	invitationID := s.mustInvite(newLinkInput(s.doctor.ProviderID))

	assert.ErrorIs(t, s.service.Revoke(t.Context(), s.createClinic(fixture.User{}), invitationID), apperror.ErrNotFound)
}

func TestInvitationOfAHiddenClinicIsClosed(t *testing.T) {
	s := newSetup(t)
	invitationID := s.mustInvite(newLinkInput(s.doctor.ProviderID))

	s.Exec(`UPDATE providers SET status = 'hidden' WHERE id = $1`, s.clinicID)

	assert.Empty(t, s.listInvitations(s.doctor))
	assert.ErrorIs(t, s.service.Accept(t.Context(), s.doctor, invitationID), apperror.ErrInvitationClosed)
}

func TestInviteRefusesAnUnsuitableInvitee(t *testing.T) {
	s := newSetup(t)
	s.linkDoctor()
	s.mustInvite(newManagerInput("ana@example.com"))
	pendingID := s.CreateProvider(fixture.Provider{Status: "pending"})
	importedID := s.CreateProvider(fixture.Provider{})

	for name, test := range map[string]struct {
		input    clinic.InvitationInput
		expected error
	}{
		"unknown provider":      {newLinkInput(uuid.New()), apperror.ErrNotFound},
		"pending provider":      {newLinkInput(pendingID), apperror.ErrNotFound},
		"clinic":                {newLinkInput(s.clinicID), apperror.ErrNotFound},
		"listing without owner": {newLinkInput(importedID), apperror.ErrValidationFailed},
		"linked professional":   {newLinkInput(s.doctor.ProviderID), apperror.ErrAlreadyLinked},
		"missing provider":      {newLinkInput(uuid.Nil), apperror.ErrValidationFailed},
		"malformed email":       {newManagerInput("ana@"), apperror.ErrValidationFailed},
		"current manager":       {newManagerInput("manager@example.com"), apperror.ErrAlreadyMember},
		"repeated invitation":   {newManagerInput("Ana@Example.com"), apperror.ErrAlreadyInvited},
		"profile with an owner": {newOwnershipInput(s.doctor.ProviderID, "ana@example.com"), apperror.ErrAlreadyMember},
		"profile of no clinic":  {newOwnershipInput(importedID, "ana@example.com"), apperror.ErrNotFound},
	} {
		_, err := s.invite(test.input)
		assert.ErrorIs(t, err, test.expected, name)
	}
}

func TestDailyLimitCountsRevokedInvitations(t *testing.T) {
	s := newSetup(t)
	for range clinic.MaxInvitationsPerDay {
		require.NoError(t, s.service.Revoke(t.Context(), s.manager, s.mustInvite(newManagerInput("ana@example.com"))))
	}

	_, err := s.invite(newManagerInput("ana@example.com"))

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}

func TestOpenInvitationsAreLimited(t *testing.T) {
	s := newSetup(t)
	for index := range clinic.MaxOpenInvitations {
		s.mustInvite(newManagerInput(fmt.Sprintf("user%d@example.com", index)))
	}
	s.Clock.Advance(48 * time.Hour)

	_, err := s.invite(newManagerInput("ana@example.com"))

	assert.ErrorIs(t, err, apperror.ErrListLimitReached)
}

func TestUserWhoSignsUpLaterBecomesAManager(t *testing.T) {
	s := newSetup(t)
	s.mustInvite(newManagerInput(" Ana@Example.com "))
	ana := s.CreatePatient(fixture.User{Email: "ana@example.com"})

	require.NoError(t, s.service.Accept(t.Context(), ana, s.listInvitations(ana)[0].ID))

	assert.Len(t, s.getTeam().Managers, 2)
}

func TestProfessionalTakesOverAProfileThatStaysLinked(t *testing.T) {
	s := newSetup(t)
	ana := s.CreatePatient(fixture.User{Email: "ana@example.com"})
	invitationID := s.mustInvite(newOwnershipInput(s.createProfileWithoutOwner(), "ana@example.com"))

	require.NoError(t, s.service.Accept(t.Context(), ana, invitationID))

	assert.True(t, s.getTeam().Professionals[0].HasOwner)
}

func TestProfileGetsOnlyOneOwner(t *testing.T) {
	s := newSetup(t)
	providerID := s.createProfileWithoutOwner()
	anaInvitationID := s.mustInvite(newOwnershipInput(providerID, "ana@example.com"))
	benInvitationID := s.mustInvite(newOwnershipInput(providerID, "ben@example.com"))
	require.NoError(t, s.service.Accept(t.Context(), s.CreatePatient(fixture.User{Email: "ana@example.com"}), anaInvitationID))

	err := s.service.Accept(t.Context(), s.CreatePatient(fixture.User{Email: "ben@example.com"}), benInvitationID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestImportedClinicIsOfferedToItsOwnerEmail(t *testing.T) {
	s := newSetup(t)
	importedID := s.CreateProvider(fixture.Provider{Kind: "clinic"})
	s.Exec(`INSERT INTO invitations (kind, provider_id, email) VALUES ('ownership', $1, 'ana@example.com')`, importedID)
	ana := s.CreatePatient(fixture.User{Email: "ana@example.com"})

	require.NoError(t, s.service.Accept(t.Context(), ana, s.listInvitations(ana)[0].ID))

	assert.Equal(t, "clinicManager", fixture.QueryValue[string](s.Store, `
		SELECT role FROM memberships WHERE user_id = $1 AND provider_id = $2`, ana.UserID, importedID))
}

func TestManagersAreLimited(t *testing.T) {
	s := newSetup(t)
	ana := s.CreatePatient(fixture.User{Email: "ana@example.com"})
	invitationID := s.mustInvite(newManagerInput("ana@example.com"))
	for range clinic.MaxManagers - 1 {
		s.CreateStaff(s.clinicID, fixture.User{})
	}

	assert.ErrorIs(t, s.service.Accept(t.Context(), ana, invitationID), apperror.ErrListLimitReached)
}
