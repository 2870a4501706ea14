package schedule_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/schedule"
)

// practice is a provider with its owner.
type practice struct {
	*fixture.Store
	service    *schedule.Service
	providerID uuid.UUID
	owner      access.Actor
}

func newPractice(t *testing.T, provider fixture.Provider) practice {
	t.Helper()
	store := fixture.NewStore(t)
	providerID := store.CreateProvider(provider)
	service := schedule.NewService(store.Pool, store.Clock)
	return practice{store, service, providerID, store.CreateStaff(providerID, fixture.User{})}
}

func (p practice) listStarts(t *testing.T, dayOffset int) []string {
	t.Helper()
	days, err := p.service.ListSlots(t.Context(), schedule.SlotQuery{ProviderID: p.providerID})
	require.NoError(t, err)
	return formatStarts(days[dayOffset])
}

func TestListSlotsOmitsOnlyConfirmedBookings(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateBooking(fixture.Booking{ProviderID: p.providerID, Start: fixture.GetInstant(1, 9, 0)})
	p.CreateBooking(fixture.Booking{
		ProviderID: p.providerID, Start: fixture.GetInstant(1, 9, 30), Status: "cancelledByPatient",
	})

	assert.Equal(t, "09:30", p.listStarts(t, 1)[0])
}

func TestListSlotsUsesTheDurationOfTheService(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	serviceID := p.CreateService(p.providerID, fixture.Service{DurationMin: 45})

	days, err := p.service.ListSlots(t.Context(), schedule.SlotQuery{ProviderID: p.providerID, ServiceID: &serviceID})

	require.NoError(t, err)
	assert.Equal(t, fixture.GetInstant(1, 9, 45), days[1].Slots[0].End())
}

func TestListSlotsRefusesTheServiceOfAnotherProvider(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	serviceID := p.CreateService(p.CreateProvider(fixture.Provider{}), fixture.Service{})

	_, err := p.service.ListSlots(t.Context(), schedule.SlotQuery{ProviderID: p.providerID, ServiceID: &serviceID})

	fixture.RequireFieldError(t, err, "serviceId", apperror.Invalid)
}

func TestListSlotsFromALaterDateStillEndsOnDay13(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	days, err := p.service.ListSlots(t.Context(), schedule.SlotQuery{ProviderID: p.providerID, FromDate: new(today + 13)})

	require.NoError(t, err)
	require.Len(t, days, 1)
	assert.Equal(t, today+13, days[0].Date)
}

func TestListSlotsRefusesAProviderThatTakesNoBookings(t *testing.T) {
	for name, test := range map[string]struct {
		provider fixture.Provider
		expected error
	}{
		"pending":     {fixture.Provider{Status: "pending"}, apperror.ErrNotFound},
		"hidden":      {fixture.Provider{Status: "hidden"}, apperror.ErrNotFound},
		"booking off": {fixture.Provider{BookingsDisabled: true}, apperror.ErrBookingsDisabled},
	} {
		t.Run(name, func(t *testing.T) {
			p := newPractice(t, test.provider)

			_, err := p.service.ListSlots(t.Context(), schedule.SlotQuery{ProviderID: p.providerID})

			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestStaffSlotsIgnoreThe14DaysAndTheBookingToggle(t *testing.T) {
	p := newPractice(t, fixture.Provider{BookingsDisabled: true})
	query := schedule.SlotQuery{ProviderID: p.providerID, FromDate: new(today + 60)}

	days, err := p.service.ListStaffSlots(t.Context(), p.owner, query)

	require.NoError(t, err)
	assert.Equal(t, fixture.GetInstant(60, 9, 0), days[0].Slots[0].Start())
}

func TestLoadCalendarOmitsTheIgnoredBooking(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	bookingID := p.CreateBooking(fixture.Booking{ProviderID: p.providerID, Start: fixture.GetInstant(1, 9, 0)})

	calendar, err := schedule.LoadCalendar(t.Context(), p.Pool, p.providerID, schedule.NewPatientWindow(fixture.Now), bookingID)

	require.NoError(t, err)
	assert.Empty(t, calendar.Bookings)
}

func TestLoadCalendarsKeepsBookingsBeyondThe14Days(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateBooking(fixture.Booking{ProviderID: p.providerID, Start: fixture.GetInstant(30, 9, 0), Duration: time.Hour})

	calendars, err := schedule.LoadCalendars(t.Context(), p.Pool, []uuid.UUID{p.providerID}, fixture.Now)

	require.NoError(t, err)
	assert.Equal(t, []schedule.Period{newBooking(30, 9, 10)}, calendars[p.providerID].Bookings)
}

func TestUpdateSettingsReplacesTheWeeklyHours(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	_, err := p.service.UpdateSettings(t.Context(), p.owner, p.providerID, schedule.Settings{
		SlotMinutes: 60, BookingsEnabled: true,
		WeeklyHours: []schedule.WeeklyInterval{newInterval(2, 23, 24), newInterval(2, 8, 10)},
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"08:00", "09:00", "23:00"}, p.listStarts(t, 1))
}

func TestUpdateSettingsKeepsBookings(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateBooking(fixture.Booking{ProviderID: p.providerID, Start: fixture.GetInstant(1, 9, 0)})

	_, err := p.service.UpdateSettings(t.Context(), p.owner, p.providerID, schedule.Settings{SlotMinutes: 30})

	require.NoError(t, err)
	assert.Equal(t, "confirmed", fixture.QueryValue[string](p.Store, `SELECT status FROM bookings`))
}

func TestUpdateSettingsRefusesOverlappingIntervals(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	_, err := p.service.UpdateSettings(t.Context(), p.owner, p.providerID, schedule.Settings{
		SlotMinutes: 30, WeeklyHours: []schedule.WeeklyInterval{newInterval(1, 9, 13), newInterval(1, 12, 17)},
	})

	fixture.RequireFieldError(t, err, "weeklyHours.1.start", apperror.Overlapping)
}

func TestUpdateSettingsRefusesAnEmptyInterval(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	_, err := p.service.UpdateSettings(t.Context(), p.owner, p.providerID, schedule.Settings{
		SlotMinutes: 30, WeeklyHours: []schedule.WeeklyInterval{newInterval(1, 9, 9)},
	})

	fixture.RequireFieldError(t, err, "weeklyHours.0.end", apperror.EndBeforeStart)
}

func TestUpdateSettingsChecksTheActor(t *testing.T) {
	p := newPractice(t, fixture.Provider{Kind: "clinic"})
	professionalID := p.CreateProvider(fixture.Provider{ClinicID: &p.providerID})
	otherClinicID := p.CreateProvider(fixture.Provider{Kind: "clinic"})
	for name, test := range map[string]struct {
		actor    access.Actor
		expected error
	}{
		"manager of the linked clinic": {p.owner, nil},
		"manager of another clinic":    {p.CreateStaff(otherClinicID, fixture.User{}), apperror.ErrNotFound},
		"patient":                      {p.CreatePatient(fixture.User{}), apperror.ErrForbidden},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := p.service.UpdateSettings(t.Context(), test.actor, professionalID, schedule.Settings{SlotMinutes: 15})

			assert.ErrorIs(t, err, test.expected)
		})
	}
}
