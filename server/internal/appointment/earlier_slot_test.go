package appointment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func (p *practice) bookWithAlert(start time.Time) appointment.Booking {
	p.t.Helper()
	booking, err := p.SetEarlierSlotAlert(p.t.Context(), p.patient, p.bookSlot(p.patient, start).ID, true)
	require.NoError(p.t, err)
	return booking
}

// freeSlot has another patient book start and cancel.
func (p *practice) releaseSlot(start time.Time) {
	other := p.createPatient()
	p.cancelAsPatient(other, p.bookSlot(other, start).ID)
}

func (p *practice) countAlerts() int {
	return fixture.QueryValue[int](p.Store, `SELECT count(*) FROM notifications WHERE type = 'earlierSlot'`)
}

func TestCancellationOffersItsSlotToALaterBooking(t *testing.T) {
	p := newPractice(t)
	booking := p.bookWithAlert(fixture.GetInstant(5, 10, 0))

	p.releaseSlot(tomorrowAtTen)

	assert.Equal(t, &tomorrowAtTen, p.reloadBooking(p.patient, booking.ID).EarlierSlotStart)
	assert.Contains(t, p.listNotifications(p.patient), notification.EarlierSlot)
}

func TestMoveOffersTheOldSlotToALaterBooking(t *testing.T) {
	p := newPractice(t)
	booking := p.bookWithAlert(fixture.GetInstant(5, 10, 0))

	_, err := p.RescheduleBooking(t.Context(), p.doctor, p.bookSlot(p.doctor, tomorrowAtTen).ID, fixture.GetInstant(9, 9, 0))

	require.NoError(t, err)
	assert.Equal(t, &tomorrowAtTen, p.reloadBooking(p.patient, booking.ID).EarlierSlotStart)
}

func TestMovedBookingIsNotOfferedItsOwnOldSlot(t *testing.T) {
	p := newPractice(t)

	_, err := p.RescheduleBooking(t.Context(), p.patient, p.bookWithAlert(tomorrowAtTen).ID, fixture.GetInstant(9, 9, 0))

	require.NoError(t, err)
	assert.Zero(t, p.countAlerts())
}

func TestLaterSlotIsNotOffered(t *testing.T) {
	p := newPractice(t)
	p.bookWithAlert(tomorrowAtTen)

	p.releaseSlot(fixture.GetInstant(2, 10, 0))

	assert.Zero(t, p.countAlerts())
}

func TestBookingWithoutTheAlertIsNotOfferedASlot(t *testing.T) {
	p := newPractice(t)
	p.bookSlot(p.patient, fixture.GetInstant(5, 10, 0))

	p.releaseSlot(tomorrowAtTen)

	assert.Zero(t, p.countAlerts())
}

func TestSlotTooShortForTheBookingIsNotOffered(t *testing.T) {
	p := newPractice(t)
	booking := p.bookWithAlert(fixture.GetInstant(5, 10, 0))
	p.Exec(`UPDATE bookings SET ends_at = starts_at + interval '1 hour' WHERE id = $1`, booking.ID)
	p.bookSlot(p.doctor, fixture.GetInstant(1, 9, 30))

	p.releaseSlot(fixture.GetInstant(1, 9, 0))

	assert.Zero(t, p.countAlerts())
}

func TestAlertIsSentAtMostOnceADay(t *testing.T) {
	p := newPractice(t)
	p.bookWithAlert(fixture.GetInstant(9, 10, 0))
	p.releaseSlot(fixture.GetInstant(5, 10, 0))

	p.Clock.Advance(24*time.Hour - time.Minute)
	p.releaseSlot(fixture.GetInstant(4, 10, 0))
	assert.Equal(t, 1, p.countAlerts())

	p.Clock.Advance(time.Minute)
	p.releaseSlot(fixture.GetInstant(3, 10, 0))
	assert.Equal(t, 2, p.countAlerts())
}

func TestOfferDisappearsOnceItsSlotIsTaken(t *testing.T) {
	p := newPractice(t)
	booking := p.bookWithAlert(fixture.GetInstant(5, 10, 0))
	p.releaseSlot(tomorrowAtTen)

	p.bookSlot(p.createPatient(), tomorrowAtTen)

	assert.Nil(t, p.reloadBooking(p.patient, booking.ID).EarlierSlotStart)
}
