package appointment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func TestPatientCancelsExactly120MinutesAhead(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)
	p.Clock.Set(tomorrowAtTen.Add(-2 * time.Hour))

	cancelled, err := p.CancelBooking(t.Context(), p.patient, booking.ID, nil)

	require.NoError(t, err)
	assert.Equal(t, appointment.BookingCancelledByPatient, cancelled.Status)
	assert.Contains(t, p.listNotifications(p.doctor), notification.BookingCancelled)
}

func TestPatientCannotCancel119MinutesAhead(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)
	p.Clock.Set(tomorrowAtTen.Add(-119 * time.Minute))

	_, err := p.CancelBooking(t.Context(), p.patient, booking.ID, nil)

	assert.ErrorIs(t, err, apperror.ErrCancellationWindowClosed)
}

func TestProviderCancelsWithANote90MinutesAhead(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)
	p.Clock.Set(tomorrowAtTen.Add(-90 * time.Minute))

	cancelled, err := p.CancelBooking(t.Context(), p.doctor, booking.ID, new("The doctor is ill"))

	require.NoError(t, err)
	assert.Equal(t, appointment.BookingCancelledByProvider, cancelled.Status)
	assert.Equal(t, new("The doctor is ill"), cancelled.CancellationNote)
	assert.Contains(t, p.listNotifications(p.patient), notification.BookingCancelled)
}

func TestProviderCannotCancelWithABlankNote(t *testing.T) {
	p := newPractice(t)

	_, err := p.CancelBooking(t.Context(), p.doctor, p.bookSlot(p.patient, tomorrowAtTen).ID, new(" "))

	fixture.RequireFieldError(t, err, "note", apperror.Required)
}

func TestCancelledBookingFreesItsSlot(t *testing.T) {
	p := newPractice(t)
	p.cancelAsPatient(p.patient, p.bookSlot(p.patient, tomorrowAtTen).ID)

	_, err := p.submitBooking(p.createPatient(), appointment.BookingInput{Start: tomorrowAtTen})

	assert.NoError(t, err)
}

func TestConcurrentCancellationsSucceedOnce(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)

	counts := fixture.CountOutcomes(4, func(int) error {
		_, err := p.CancelBooking(t.Context(), p.patient, booking.ID, nil)
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, apperror.ErrAppointmentClosed.Code: 3}, counts)
}

func TestOthersCannotCancelABooking(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)

	for _, other := range []access.Actor{p.createOtherDoctor(), p.createPatient()} {
		_, err := p.CancelBooking(t.Context(), other, booking.ID, new("Closed"))

		assert.ErrorIs(t, err, apperror.ErrNotFound, other.Role)
	}
	assert.Equal(t, booking, p.reloadBooking(p.patient, booking.ID))
}

func TestRescheduleKeepsTheDurationAndMayOverlapItsOwnTime(t *testing.T) {
	p := newPractice(t)
	bookingID := p.Store.CreateBooking(fixture.Booking{
		ProviderID: p.doctor.ProviderID, PatientUserID: p.patient.UserID, Start: tomorrowAtTen, Duration: time.Hour,
	})

	moved, err := p.RescheduleBooking(t.Context(), p.patient, bookingID, fixture.GetInstant(1, 10, 30))

	require.NoError(t, err)
	assert.Equal(t, fixture.GetInstant(1, 10, 30), moved.Start)
	assert.Equal(t, fixture.GetInstant(1, 11, 30), moved.End)
}

func TestRescheduleToATakenSlotKeepsTheOldTime(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)
	taken := p.bookSlot(p.createPatient(), fixture.GetInstant(2, 9, 0))

	_, err := p.RescheduleBooking(t.Context(), p.patient, booking.ID, taken.Start)

	assert.ErrorIs(t, err, apperror.ErrConflict)
	assert.Equal(t, booking, p.reloadBooking(p.patient, booking.ID))
}

func TestRescheduleFollowsTheTwoHourRule(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, fixture.Now.Add(90*time.Minute))

	_, err := p.RescheduleBooking(t.Context(), p.patient, booking.ID, tomorrowAtTen)

	assert.ErrorIs(t, err, apperror.ErrCancellationWindowClosed)
}

func TestRetriedRescheduleNotifiesOnce(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)

	for range 2 {
		_, err := p.RescheduleBooking(t.Context(), p.patient, booking.ID, fixture.Now.Add(time.Hour))
		require.NoError(t, err)
	}

	assert.Equal(t, []notification.Type{notification.BookingReceived, notification.BookingMoved}, p.listNotifications(p.doctor))
}

func TestStaffMoveNotifiesThePatient(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, tomorrowAtTen)

	_, err := p.RescheduleBooking(t.Context(), p.manager, booking.ID, fixture.GetInstant(30, 9, 0))

	require.NoError(t, err)
	assert.Contains(t, p.listNotifications(p.patient), notification.BookingMoved)
}

func TestMoveRequiresACallForAPhoneBookingOrOneThatWasWithin24Hours(t *testing.T) {
	p := newPractice(t)
	for index, test := range []struct {
		name         string
		booking      appointment.Booking
		requiresCall bool
	}{
		{"online, today", p.bookSlot(p.patient, fixture.GetInstant(0, 15, 0)), true},
		{"online, in 26 hours", p.bookSlot(p.patient, tomorrowAtTen), false},
		{"by phone", p.bookSlot(p.doctor, fixture.GetInstant(3, 9, 0)), true},
	} {
		moved, err := p.RescheduleBooking(t.Context(), p.doctor, test.booking.ID, fixture.GetInstant(5+index, 9, 0))

		require.NoError(t, err)
		assert.Equal(t, test.requiresCall, moved.RequiresCall, test.name)
	}
}

func TestRescheduleSlotsIncludeTheOwnTimeButNotThatOfOthers(t *testing.T) {
	p := newPractice(t)
	booking := p.bookSlot(p.patient, fixture.GetInstant(1, 9, 30))
	p.bookSlot(p.createPatient(), fixture.GetInstant(1, 9, 0))

	days, err := p.ListRescheduleSlots(t.Context(), p.patient, booking.ID, new(today+1))

	require.NoError(t, err)
	assert.Equal(t, booking.Start, days[0].Slots[0].Start())
}
