package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

// practice is a clinic with a manager, a linked doctor, and a patient who is booked with that doctor.
type practice struct {
	*fixture.Store
	t                        *testing.T
	manager, doctor, patient access.Actor
	bookingID                uuid.UUID
}

func newPractice(t *testing.T) *practice {
	t.Helper()
	store := fixture.NewStore(t)
	clinicID := store.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Dardania"})
	doctorID := store.CreateProvider(fixture.Provider{ClinicID: &clinicID})
	p := &practice{
		Store:   store,
		t:       t,
		manager: store.CreateStaff(clinicID, fixture.User{Email: "manager@example.com"}),
		doctor:  store.CreateStaff(doctorID, fixture.User{Email: "doctor@example.com"}),
		patient: store.CreatePatient(fixture.User{Email: "patient@example.com", DisplayName: "Blerta Gashi"}),
	}
	p.bookingID = store.CreateBooking(fixture.Booking{
		ProviderID: doctorID, PatientUserID: p.patient.UserID, Start: fixture.GetInstant(3, 10, 0),
	})
	return p
}

func (p *practice) record(event notification.Event) {
	p.t.Helper()
	event.OccurredAt = p.Clock.Now()
	require.NoError(p.t, pgx.BeginFunc(p.t.Context(), p.Pool, func(tx pgx.Tx) error {
		return notification.Record(p.t.Context(), tx, event)
	}))
}

func (p *practice) createRequest(request fixture.Request) uuid.UUID {
	request.ProviderID, request.PatientUserID = p.doctor.ProviderID, p.patient.UserID
	return p.CreateRequest(request)
}

func (p *practice) createManagerInvitation(email string) uuid.UUID {
	return fixture.QueryValue[uuid.UUID](p.Store, `
		INSERT INTO invitations (kind, clinic_id, email)
		VALUES ('manager', $1, $2)
		RETURNING id`,
		p.manager.ProviderID, email)
}

func (p *practice) createProviderInvitation(kind string, email *string) uuid.UUID {
	return fixture.QueryValue[uuid.UUID](p.Store, `
		INSERT INTO invitations (kind, clinic_id, provider_id, email)
		VALUES ($1, $2, $3, $4)
		RETURNING id`,
		kind, p.manager.ProviderID, p.doctor.ProviderID, email)
}

// listRecorded returns "role type" for each notification.
func (p *practice) listRecorded() []string {
	p.t.Helper()
	recorded, err := database.QueryColumn[string](p.t.Context(), p.Pool, `
		SELECT role || ' ' || type
		FROM notifications
		JOIN memberships ON memberships.id = membership_id`)
	require.NoError(p.t, err)
	return recorded
}

func TestNewBookingNotifiesPatientDoctorAndManager(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.BookingConfirmed, SubjectID: p.bookingID, Origin: notification.ByPatient})

	assert.ElementsMatch(t,
		[]string{"patient bookingConfirmed", "professional bookingReceived", "clinicManager bookingReceived"},
		p.listRecorded())
}

func TestCancellationByStaffNotifiesOnlyThePatient(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.BookingCancelled, SubjectID: p.bookingID, Origin: notification.ByStaff})

	assert.Equal(t, []string{"patient bookingCancelled"}, p.listRecorded())
}

func TestNewRequestNotifiesOnlyTheStaff(t *testing.T) {
	p := newPractice(t)
	requestID := p.createRequest(fixture.Request{})

	p.record(notification.Event{Type: notification.RequestReceived, SubjectID: requestID, Origin: notification.ByPatient})

	assert.ElementsMatch(t, []string{"professional requestReceived", "clinicManager requestReceived"}, p.listRecorded())
}

func TestExpiryNotifiesBothSides(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.RequestExpired, SubjectID: p.createRequest(fixture.Request{})})

	assert.ElementsMatch(t,
		[]string{"patient requestExpired", "professional requestExpired", "clinicManager requestExpired"},
		p.listRecorded())
}

func TestRemovedManagerIsNotNotified(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE memberships SET active = false WHERE id = $1`, p.manager.MembershipID)

	p.record(notification.Event{Type: notification.BookingCancelled, SubjectID: p.bookingID})

	assert.ElementsMatch(t, []string{"patient bookingCancelled", "professional bookingCancelled"}, p.listRecorded())
}

func TestReviewNotifiesTheOwner(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.ProfilePublished, SubjectID: p.doctor.ProviderID})

	assert.Equal(t, []string{"professional profilePublished"}, p.listRecorded())
}

func TestReviewOfAProfileWithoutOwnerNotifiesItsClinic(t *testing.T) {
	p := newPractice(t)
	providerID := p.CreateProvider(fixture.Provider{ClinicID: &p.manager.ProviderID})

	p.record(notification.Event{Type: notification.ProfileRejected, SubjectID: providerID})

	assert.Equal(t, []string{"clinicManager profileRejected"}, p.listRecorded())
}

func TestInvitationByEmailNotifiesThePatientMembershipOfThatUser(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.InvitationReceived, SubjectID: p.createManagerInvitation("doctor@example.com")})

	assert.Equal(t, []string{"patient invitationReceived"}, p.listRecorded())
}

func TestRolledBackTransactionQueuesNoMail(t *testing.T) {
	p := newPractice(t)
	tx, err := p.Pool.Begin(t.Context())
	require.NoError(t, err)
	event := notification.Event{Type: notification.BookingConfirmed, SubjectID: p.bookingID, OccurredAt: fixture.Now}
	require.NoError(t, notification.Record(t.Context(), tx, event))

	require.NoError(t, tx.Rollback(t.Context()))

	assert.Zero(t, fixture.QueryValue[int](p.Store, `SELECT count(*) FROM outbox`))
}
