package account_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/photo"
)

func (h *harness) deleteAccount(actor access.Actor) {
	h.t.Helper()
	require.NoError(h.t, h.service.DeleteAccount(h.t.Context(), actor))
}

func (h *harness) listNotificationTypes(actor access.Actor) []string {
	return fixture.QueryValue[[]string](h.Store, `
		SELECT array_agg(type)
		FROM notifications
		WHERE membership_id = $1`,
		actor.MembershipID)
}

func (h *harness) assertNoTableContains(texts ...string) {
	h.t.Helper()
	dump := fixture.QueryValue[string](h.Store, `SELECT schema_to_xml('public', false, false, '')::text`)
	for _, text := range texts {
		assert.False(h.t, strings.Contains(dump, text), "a table contains %q", text)
	}
}

// createBookedProvider returns the owner of a provider, and a patient with a booking there tomorrow.
func (h *harness) createBookedProvider() (owner, patient access.Actor, bookingID uuid.UUID) {
	owner = h.CreateStaff(h.CreateProvider(fixture.Provider{}), fixture.User{})
	patient = h.CreatePatient(fixture.User{Email: email, DisplayName: "Ana Gashi"})
	bookingID = h.CreateBooking(fixture.Booking{
		ProviderID: owner.ProviderID, PatientUserID: patient.UserID, Start: fixture.GetInstant(1, 10, 0),
	})
	return owner, patient, bookingID
}

func TestDeletionRevokesSessions(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{})
	token := h.issueToken(patient)

	h.deleteAccount(patient)

	assert.ErrorIs(t, h.authenticate(token), apperror.ErrUnauthorized)
}

func TestDeletionCancelsFutureBookingsAndNotifiesTheProvider(t *testing.T) {
	h := newHarness(t)
	owner, patient, bookingID := h.createBookedProvider()

	h.deleteAccount(patient)

	assert.Equal(t, "cancelledByPatient", h.GetStatus("bookings", bookingID))
	assert.Equal(t, []string{"bookingCancelled"}, h.listNotificationTypes(owner))
}

func TestDeletionLeavesNoPersonalTextInAnyTable(t *testing.T) {
	h := newHarness(t)
	owner, patient, bookingID := h.createBookedProvider()
	h.CreateRequest(fixture.Request{ProviderID: owner.ProviderID, PatientUserID: patient.UserID})
	h.Exec(`
		UPDATE bookings
		SET note = 'Toothache', attendee_name = 'Dren Gashi', contact_phone = '+38349123456'
		WHERE id = $1`,
		bookingID)
	h.Exec(`
		INSERT INTO reports (provider_id, reporter_user_id, reason, details, created_at)
		VALUES ($1, $2, 'other', 'Toothache', $3)`,
		owner.ProviderID, patient.UserID, fixture.Now)
	h.Exec(`INSERT INTO invitations (kind, provider_id, email) VALUES ('ownership', $1, $2)`, owner.ProviderID, email)
	h.requestCode()

	h.deleteAccount(patient)

	h.assertNoTableContains(email, "Gashi", "Toothache", "+38349123456", patient.UserID.String())
}

func TestDeletionLeavesNoTextOfAProfessionalInAnyTable(t *testing.T) {
	h := newHarness(t)
	owner, patient, _ := h.createBookedProvider()
	h.CreateBooking(fixture.Booking{ProviderID: owner.ProviderID, Start: fixture.GetInstant(-1, 10, 0)})
	h.CreateRequest(fixture.Request{ProviderID: owner.ProviderID, PatientUserID: patient.UserID})
	h.CreateService(owner.ProviderID, fixture.Service{Name: "Private text"})
	h.Exec(`UPDATE providers SET title = $1, description = $1, licence_number = $1`, "Private text")
	h.Exec(`UPDATE bookings SET status = 'cancelledByProvider', cancellation_note = 'Private text'`)
	h.Exec(`UPDATE appointment_requests SET status = 'declined', provider_note = 'Private text'`)
	h.Exec(`INSERT INTO pending_changes SELECT id, name, title, specialty_ids, updated_at FROM providers`)
	h.Exec(`
		INSERT INTO blocked_dates (provider_id, from_date, to_date, reason)
		VALUES ($1, '2027-02-01', '2027-02-05', 'Private text')`,
		owner.ProviderID)

	h.deleteAccount(owner)

	h.assertNoTableContains("Krasniqi", "+38344123456", "Agim Ramadani", "Faton Shala", "Private text")
}

func TestClinicKeepsItsPhoneBookingsWithADeletedProfessional(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	h.CreateStaff(clinicID, fixture.User{})
	owner := h.CreateStaff(h.CreateProvider(fixture.Provider{ClinicID: &clinicID}), fixture.User{})
	h.CreateBooking(fixture.Booking{ProviderID: owner.ProviderID, Start: fixture.GetInstant(1, 10, 0)})

	h.deleteAccount(owner)

	assert.Equal(t, "Faton Shala", fixture.QueryValue[string](h.Store, `SELECT caller_name FROM bookings`))
}

func TestWithdrawnClinicKeepsItsNameForItsPatients(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Vita"})

	h.deleteAccount(h.CreateStaff(clinicID, fixture.User{}))

	assert.Equal(t, "Klinika Vita", fixture.QueryValue[string](h.Store, `SELECT name FROM providers`))
}

func TestAdministratorDeletesOnlyTheAccountOfAnEmail(t *testing.T) {
	h := newHarness(t)
	owner, _, _ := h.createBookedProvider()

	require.NoError(t, h.service.DeleteAccountByEmail(t.Context(), email))

	assert.Equal(t, []uuid.UUID{owner.UserID}, fixture.QueryValue[[]uuid.UUID](h.Store, `SELECT array_agg(id) FROM users`))
}

func TestDeletionHidesTheOwnedProfileAndNotifiesItsPatients(t *testing.T) {
	h := newHarness(t)
	owner, patient, bookingID := h.createBookedProvider()

	h.deleteAccount(owner)

	assert.Equal(t, "hidden", h.GetStatus("providers", owner.ProviderID))
	assert.Equal(t, "cancelledByProvider", h.GetStatus("bookings", bookingID))
	assert.Equal(t, []string{"bookingCancelled"}, h.listNotificationTypes(patient))
}

func TestDeletionRemovesPhotoFiles(t *testing.T) {
	h := newHarness(t)
	owner, photoID := h.CreateStaff(h.CreateProvider(fixture.Provider{}), fixture.User{}), uuid.New()
	h.Exec(`UPDATE providers SET photo_id = $1`, photoID)
	path := filepath.Join(h.uploadDirectory, photo.FormatName(photoID, photo.SizeCard))
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	h.deleteAccount(owner)

	assert.NoFileExists(t, path)
}

func TestClinicWithAnotherManagerStaysPublished(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	h.CreateStaff(clinicID, fixture.User{})

	h.deleteAccount(h.CreateStaff(clinicID, fixture.User{}))

	assert.Equal(t, "published", h.GetStatus("providers", clinicID))
}

func TestClinicIsHiddenWhenAllManagersDeleteAtOnce(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	var managers []access.Actor
	for range 3 {
		managers = append(managers, h.CreateStaff(clinicID, fixture.User{}))
	}

	outcomes := fixture.CountOutcomes(3, func(index int) error {
		return h.service.DeleteAccount(t.Context(), managers[index])
	})

	require.Equal(t, map[string]int{"ok": 3}, outcomes)
	assert.Equal(t, "hidden", h.GetStatus("providers", clinicID))
}

func TestProfileWithoutAnOwnerIsHiddenWithItsClinic(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	professionalID := h.CreateProvider(fixture.Provider{ClinicID: &clinicID})

	h.deleteAccount(h.CreateStaff(clinicID, fixture.User{}))

	assert.Equal(t, "hidden", h.GetStatus("providers", professionalID))
}

func TestProfessionalWithAnOwnerStaysPublishedWithoutTheirClinic(t *testing.T) {
	h := newHarness(t)
	clinicID := h.CreateProvider(fixture.Provider{Kind: "clinic"})
	owner := h.CreateStaff(h.CreateProvider(fixture.Provider{ClinicID: &clinicID}), fixture.User{})

	h.deleteAccount(h.CreateStaff(clinicID, fixture.User{}))

	assert.Equal(t, "published", h.GetStatus("providers", owner.ProviderID))
	assert.Zero(t, h.countRows("providers WHERE clinic_id IS NOT NULL"))
}
