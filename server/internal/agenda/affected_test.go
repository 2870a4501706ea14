package agenda_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/agenda"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

var monthOff = schedule.Change{TimeOff: []schedule.TimeOffInput{{FromDate: tomorrow, ToDate: tomorrow + 30}}}

var tuesdayMorningOnly = schedule.Change{WeeklyHours: &[]schedule.WeeklyInterval{
	{Weekday: 2, Start: localtime.NewTimeOfDay(9, 0), End: localtime.NewTimeOfDay(12, 30)},
}}

func (c testClinic) listAffected(t *testing.T, change schedule.Change, pageNumber int) agenda.AffectedBookings {
	t.Helper()
	affected, err := c.service.ListAffectedBookings(t.Context(), c.manager, c.professional.ProviderID, change, pageNumber)
	require.NoError(t, err)
	return affected
}

func getBookingIDs(affected agenda.AffectedBookings) []uuid.UUID {
	var ids []uuid.UUID
	for _, booking := range affected.Items {
		ids = append(ids, booking.ID)
	}
	return ids
}

func TestShorterHoursAffectABookingThatRunsPastThem(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 11)
	lateID := c.createHourBooking(1, 12)

	assert.Equal(t, []uuid.UUID{lateID}, getBookingIDs(c.listAffected(t, tuesdayMorningOnly, 1)))
}

func TestBookingAlreadyOutsideTheHoursIsNotAffectedAgain(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 19)

	assert.Empty(t, c.listAffected(t, tuesdayMorningOnly, 1).Items)
}

func TestTimeOffAffectsOnlyBookingsOnItsDates(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(0, 9)
	coveredID := c.createHourBooking(20, 9)

	assert.Equal(t, []uuid.UUID{coveredID}, getBookingIDs(c.listAffected(t, monthOff, 1)))
}

func TestAffectedBookingFromBeforeTheLinkIsOnlyCounted(t *testing.T) {
	c := newTestClinic(t)
	c.Exec(`UPDATE bookings SET clinic_id = NULL WHERE id = $1`, c.createHourBooking(1, 9))

	affected := c.listAffected(t, monthOff, 1)

	assert.Empty(t, affected.Items)
	assert.Equal(t, 1, affected.HiddenCount)
}

func TestAffectedBookingsContinueOnTheNextPage(t *testing.T) {
	c := newTestClinic(t)
	var lastID uuid.UUID
	for dayOffset := 1; dayOffset <= 21; dayOffset++ {
		lastID = c.createHourBooking(dayOffset, 9)
	}

	assert.Equal(t, new(2), c.listAffected(t, monthOff, 1).NextPage)
	assert.Equal(t, []uuid.UUID{lastID}, getBookingIDs(c.listAffected(t, monthOff, 2)))
}

func TestShorterHoursAffectOnlyAcceptedRequestsOutsideThem(t *testing.T) {
	c := newTestClinic(t)
	c.createAcceptedRequest(1, 10)
	c.createAcceptedRequest(1, 14)

	requests := c.listAffected(t, tuesdayMorningOnly, 1).Requests

	require.Len(t, requests, 1)
	assert.Equal(t, fixture.GetInstant(1, 14, 0), *requests[0].ProposedStart)
}

func TestAffectedRequestFromBeforeTheLinkIsOnlyCounted(t *testing.T) {
	c := newTestClinic(t)
	c.createAcceptedRequest(1, 9)
	c.Exec(`UPDATE appointment_requests SET clinic_id = NULL`)

	affected := c.listAffected(t, monthOff, 1)

	assert.Empty(t, affected.Requests)
	assert.Equal(t, 1, affected.HiddenCount)
}
