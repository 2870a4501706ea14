package appointment_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
)

func (p *practice) listBookingIDs(actor access.Actor, period appointment.Period, providerID *uuid.UUID) []uuid.UUID {
	p.t.Helper()
	var bookingIDs []uuid.UUID
	for pageNumber := new(1); pageNumber != nil; {
		page, err := p.ListBookings(p.t.Context(), actor, period, providerID, *pageNumber)
		require.NoError(p.t, err)
		for _, booking := range page.Items {
			bookingIDs = append(bookingIDs, booking.ID)
		}
		pageNumber = page.NextPage
	}
	return bookingIDs
}

func (p *practice) listRequestIDs(state appointment.State) (requestIDs []uuid.UUID, pendingCount int) {
	p.t.Helper()
	page, err := p.ListRequests(p.t.Context(), p.doctor, state, nil, 1)
	require.NoError(p.t, err)
	for _, request := range page.Items {
		requestIDs = append(requestIDs, request.ID)
	}
	return requestIDs, page.PendingCount
}

func TestBookingsAreSplitIntoUpcomingAndPast(t *testing.T) {
	p := newPractice(t)
	later := p.bookSlot(p.patient, fixture.GetInstant(2, 10, 0))
	inProgress := p.bookSlot(p.patient, tomorrowAtTen)
	ended := p.bookSlot(p.patient, fixture.GetInstant(1, 9, 30))
	cancelled := p.bookSlot(p.patient, fixture.GetInstant(3, 10, 0))
	p.cancelAsPatient(p.patient, cancelled.ID)

	p.Clock.Set(tomorrowAtTen.Add(time.Minute))

	assert.Equal(t, []uuid.UUID{inProgress.ID, later.ID}, p.listBookingIDs(p.patient, appointment.PeriodUpcoming, nil))
	assert.Equal(t, []uuid.UUID{cancelled.ID, ended.ID}, p.listBookingIDs(p.patient, appointment.PeriodPast, nil))
}

func TestPagesOfBookingsWithOneStartHoldEachOnce(t *testing.T) {
	p := newPractice(t)
	bookingIDs := make([]uuid.UUID, 45)
	for index := range bookingIDs {
		bookingIDs[index] = p.Store.CreateBooking(fixture.Booking{
			ProviderID: p.doctor.ProviderID, Start: tomorrowAtTen, Status: "cancelledByProvider",
		})
	}

	assert.ElementsMatch(t, bookingIDs, p.listBookingIDs(p.doctor, "", nil))
}

func TestManagerSeesOnlyBookingsMadeDuringTheLink(t *testing.T) {
	p := newPractice(t)
	duringLink := p.bookSlot(p.patient, tomorrowAtTen)
	p.Exec(`UPDATE providers SET clinic_id = NULL`)

	p.bookSlot(p.patient, fixture.GetInstant(2, 10, 0))

	assert.Equal(t, []uuid.UUID{duringLink.ID}, p.listBookingIDs(p.manager, "", nil))
}

func TestManagerFiltersBookingsByCalendar(t *testing.T) {
	p := newPractice(t)
	withDoctor := p.bookSlot(p.patient, tomorrowAtTen)
	p.Store.CreateBooking(fixture.Booking{ProviderID: p.manager.ProviderID, Start: tomorrowAtTen})

	assert.Equal(t, []uuid.UUID{withDoctor.ID}, p.listBookingIDs(p.manager, "", &p.doctor.ProviderID))
}

func TestRequestsAreSplitIntoOpenAndClosed(t *testing.T) {
	p := newPractice(t)
	expired := p.sendRequest()
	p.Clock.Advance(time.Hour)
	ended := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen})
	accepted := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: fixture.GetInstant(9, 10, 0)})
	older := p.sendRequest()
	p.Clock.Set(expired.ExpiresAt())
	newer := p.sendRequest()

	openIDs, pendingCount := p.listRequestIDs(appointment.StateOpen)
	closedIDs, _ := p.listRequestIDs(appointment.StateClosed)

	assert.Equal(t, []uuid.UUID{older.ID, newer.ID, accepted.ID}, openIDs)
	assert.Equal(t, []uuid.UUID{ended.ID, expired.ID}, closedIDs)
	assert.Equal(t, 2, pendingCount)
}
