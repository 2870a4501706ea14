package appointment_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/notification"
)

var (
	today         = localtime.DateOf(fixture.Now)
	tomorrowAtTen = fixture.GetInstant(1, 10, 0)
)

// practice is a clinic with a manager, a linked doctor who works 09:00 to 17:00 daily, and a patient.
type practice struct {
	*fixture.Store
	*appointment.Service
	t                        *testing.T
	manager, doctor, patient access.Actor
}

func newPractice(t *testing.T) *practice {
	t.Helper()
	store := fixture.NewStore(t)
	clinicID := store.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Dardania"})
	doctorID := store.CreateProvider(fixture.Provider{ClinicID: &clinicID})
	return &practice{
		Store:   store,
		Service: appointment.NewService(store.Pool, store.Clock),
		t:       t,
		manager: store.CreateStaff(clinicID, fixture.User{}),
		doctor:  store.CreateStaff(doctorID, fixture.User{}),
		patient: store.CreatePatient(fixture.User{DisplayName: "Blerta Gashi"}),
	}
}

func (p *practice) createPatient() access.Actor { return p.CreatePatient(fixture.User{}) }

func (p *practice) createOtherDoctor() access.Actor {
	return p.CreateStaff(p.CreateProvider(fixture.Provider{}), fixture.User{})
}

// submitBooking books with the doctor unless input names a provider.
func (p *practice) submitBooking(actor access.Actor, input appointment.BookingInput) (appointment.Booking, error) {
	if input.ProviderID == uuid.Nil {
		input.ProviderID = p.doctor.ProviderID
	}
	if actor.IsStaff() {
		return p.CreateStaffBooking(p.t.Context(), actor, input, nil)
	}
	return p.Service.CreateBooking(p.t.Context(), actor, input, nil)
}

func (p *practice) bookSlot(actor access.Actor, start time.Time) appointment.Booking {
	p.t.Helper()
	input := appointment.BookingInput{Start: start}
	if actor.IsStaff() {
		input.CallerName = new("Faton Shala")
	}
	booking, err := p.submitBooking(actor, input)
	require.NoError(p.t, err)
	return booking
}

func (p *practice) reloadBooking(actor access.Actor, bookingID uuid.UUID) appointment.Booking {
	p.t.Helper()
	booking, err := p.GetBooking(p.t.Context(), actor, bookingID)
	require.NoError(p.t, err)
	return booking
}

func (p *practice) cancelAsPatient(patient access.Actor, bookingID uuid.UUID) {
	p.t.Helper()
	_, err := p.CancelBooking(p.t.Context(), patient, bookingID, nil)
	require.NoError(p.t, err)
}

func (p *practice) newRequestInput() appointment.RequestInput {
	today := localtime.DateOf(p.Clock.Now())
	return appointment.RequestInput{
		ProviderID: p.doctor.ProviderID, FromDate: today + 1, ToDate: today + 5,
		PartOfDay: "any", Reason: "Toothache", ContactPhone: "044 123 456",
	}
}

func (p *practice) submitRequest(input appointment.RequestInput) (appointment.Request, error) {
	return p.Service.CreateRequest(p.t.Context(), p.patient, input, nil)
}

func (p *practice) sendRequest() appointment.Request {
	p.t.Helper()
	request, err := p.submitRequest(p.newRequestInput())
	require.NoError(p.t, err)
	return request
}

func (p *practice) sendAcceptedRequest(acceptance appointment.Acceptance) appointment.Request {
	p.t.Helper()
	request, err := p.AcceptRequest(p.t.Context(), p.doctor, p.sendRequest().ID, acceptance)
	require.NoError(p.t, err)
	return request
}

func (p *practice) reloadRequest(actor access.Actor, requestID uuid.UUID) appointment.Request {
	p.t.Helper()
	request, err := p.GetRequest(p.t.Context(), actor, requestID)
	require.NoError(p.t, err)
	return request
}

// listNotifications returns the types of the notifications of actor, oldest first.
func (p *practice) listNotifications(actor access.Actor) []notification.Type {
	p.t.Helper()
	types, err := database.QueryColumn[notification.Type](p.t.Context(), p.Pool, `
		SELECT type
		FROM notifications
		WHERE membership_id = $1
		ORDER BY position`,
		actor.MembershipID)
	require.NoError(p.t, err)
	return types
}

func (p *practice) runInTransaction(operation func(tx pgx.Tx) error) {
	p.t.Helper()
	require.NoError(p.t, pgx.BeginFunc(p.t.Context(), p.Pool, operation))
}
