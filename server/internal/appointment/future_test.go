package appointment_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func (p *practice) erasePatient() {
	p.runInTransaction(func(tx pgx.Tx) error {
		return appointment.CancelAndEraseForUser(p.t.Context(), tx, p.Clock.Now(), p.patient.UserID)
	})
}

func TestDeletionCancelsFutureAppointmentsAndNotifiesTheProvider(t *testing.T) {
	p := newPractice(t)
	booking, request := p.bookSlot(p.patient, fixture.Now.Add(time.Hour)), p.sendRequest()

	p.erasePatient()

	assert.Equal(t, appointment.BookingCancelledByPatient, p.reloadBooking(p.doctor, booking.ID).Status)
	assert.Equal(t, appointment.RequestCancelled, p.reloadRequest(p.doctor, request.ID).Status)
	assert.Subset(t, p.listNotifications(p.doctor),
		[]notification.Type{notification.BookingCancelled, notification.RequestCancelled})
}

func TestDeletionErasesThePatientFromPastAppointments(t *testing.T) {
	p := newPractice(t)
	booking, err := p.submitBooking(p.patient, appointment.BookingInput{
		Start: tomorrowAtTen, Note: new("Toothache"), ContactPhone: new("044123456"), AttendeeName: new("Era"),
	})
	require.NoError(t, err)
	request := p.sendRequest()
	p.Clock.Advance(30 * 24 * time.Hour)

	p.erasePatient()

	booking, request = p.reloadBooking(p.doctor, booking.ID), p.reloadRequest(p.doctor, request.ID)
	assert.Equal(t, appointment.BookingCompleted, booking.Status)
	assert.Equal(t, [4]*string{}, [4]*string{booking.PatientName, booking.AttendeeName, booking.ContactPhone, booking.Note})
	assert.Empty(t, request.Reason+request.ContactPhone)
}

func TestHidingCancelsTheListedAppointmentsAndNotifiesThePatient(t *testing.T) {
	p := newPractice(t)
	booking, request := p.bookSlot(p.patient, tomorrowAtTen), p.sendRequest()
	p.Store.CreateBooking(fixture.Booking{ProviderID: p.doctor.ProviderID, Start: fixture.GetInstant(-1, 10, 0)})
	listed, err := appointment.ListFutureAtProvider(t.Context(), p.Pool, fixture.Now, p.doctor.ProviderID)
	require.NoError(t, err)

	p.runInTransaction(func(tx pgx.Tx) error {
		return appointment.CancelFutureAtProvider(t.Context(), tx, fixture.Now, p.doctor.ProviderID)
	})

	require.Len(t, listed, 2)
	assert.Equal(t, []uuid.UUID{booking.ID, request.ID}, []uuid.UUID{listed[0].ID, listed[1].ID})
	assert.Equal(t, appointment.BookingCancelledByProvider, p.reloadBooking(p.patient, booking.ID).Status)
	assert.Subset(t, p.listNotifications(p.patient),
		[]notification.Type{notification.BookingCancelled, notification.RequestCancelled})
}

func TestAddressChangeNotifiesOnlyPatientsWithAFutureTime(t *testing.T) {
	p := newPractice(t)
	p.sendRequest()
	booked := p.createPatient()
	p.bookSlot(booked, tomorrowAtTen)

	p.runInTransaction(func(tx pgx.Tx) error {
		return appointment.NotifyAddressChange(t.Context(), tx, fixture.Now, p.doctor.ProviderID)
	})

	assert.Contains(t, p.listNotifications(booked), notification.AddressChanged)
	assert.Empty(t, p.listNotifications(p.patient))
}
