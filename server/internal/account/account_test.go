package account_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/account"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

func TestUpdateKeepsOmittedSettings(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{DisplayName: "Ana Gashi", Language: "en"})

	updated, err := h.service.UpdateAccount(t.Context(), patient, account.Changes{Language: new("sq")})

	require.NoError(t, err)
	assert.Equal(t, "sq", updated.User.Language)
	assert.Equal(t, "Ana Gashi", updated.User.DisplayName)
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	h := newHarness(t)

	_, err := h.service.UpdateAccount(t.Context(), h.CreatePatient(fixture.User{}), account.Changes{DisplayName: new(" \n")})

	fixture.RequireFieldError(t, err, "displayName", apperror.Required)
}

func TestManagersMembershipCountsUnexpiredRequestsOfLinkedProfessionals(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	manager := h.CreateStaff(clinicID, fixture.User{})
	request := fixture.Request{
		ProviderID:    h.CreateProvider(fixture.Provider{ClinicID: &clinicID}),
		PatientUserID: h.CreatePatient(fixture.User{}).UserID,
	}
	h.CreateRequest(request)
	h.Clock.Advance(7 * day)
	h.CreateRequest(request)

	loaded, err := h.service.GetAccount(t.Context(), manager)

	require.NoError(t, err)
	assert.Equal(t, 1, loaded.Memberships[1].PendingRequestCount)
}

func (h *harness) exportJSON(actor access.Actor) string {
	export, err := h.service.ExportAccount(h.t.Context(), actor)
	require.NoError(h.t, err)
	encoded, err := json.Marshal(export)
	require.NoError(h.t, err)
	return string(encoded)
}

func TestExportHoldsTheUsersRequests(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{})
	h.CreateRequest(fixture.Request{ProviderID: h.CreateProvider(fixture.Provider{}), PatientUserID: patient.UserID})

	assert.Contains(t, h.exportJSON(patient), `"contactPhone":"+38349123456"`)
}

func TestExportOmitsThePatientsOfTheUsersProvider(t *testing.T) {
	h := newHarness(t)
	providerID := h.CreateProvider(fixture.Provider{Name: "Dr. Blerim Hoxha"})
	h.CreateRequest(fixture.Request{ProviderID: providerID, PatientUserID: h.CreatePatient(fixture.User{}).UserID})

	export := h.exportJSON(h.CreateStaff(providerID, fixture.User{}))

	assert.Contains(t, export, "Dr. Blerim Hoxha")
	assert.NotContains(t, export, "Toothache")
}

func TestExportOmitsThePasswordHash(t *testing.T) {
	h := newHarness(t)

	assert.NotContains(t, h.exportJSON(h.getActor(h.signUp(password).Token)), "$2a$")
}
