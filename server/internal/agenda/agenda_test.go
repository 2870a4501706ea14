package agenda_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/agenda"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
)

var tomorrow = localtime.DateOf(fixture.Now) + 1

// testClinic is a clinic without hours of its own and one linked professional, who works from 09:00 to 17:00.
type testClinic struct {
	*fixture.Store
	service      *agenda.Service
	manager      access.Actor
	professional access.Actor
}

func newTestClinic(t *testing.T) testClinic {
	t.Helper()
	store := fixture.NewStore(t)
	clinicID := store.CreateProvider(fixture.Provider{Kind: "clinic", Name: "Klinika Vita", WithoutHours: true})
	return testClinic{
		Store:        store,
		service:      agenda.NewService(store.Pool, store.Clock),
		manager:      store.CreateStaff(clinicID, fixture.User{}),
		professional: store.CreateStaff(store.CreateProvider(fixture.Provider{ClinicID: &clinicID}), fixture.User{}),
	}
}

func (c testClinic) createHourBooking(dayOffset, hour int) uuid.UUID {
	return c.CreateBooking(fixture.Booking{
		ProviderID: c.professional.ProviderID, Start: fixture.GetInstant(dayOffset, hour, 0), Duration: time.Hour,
	})
}

func (c testClinic) createAcceptedRequest(dayOffset, hour int) {
	c.CreateRequest(fixture.Request{
		ProviderID:    c.professional.ProviderID,
		PatientUserID: c.CreatePatient(fixture.User{}).UserID,
		ProposedStart: new(fixture.GetInstant(dayOffset, hour, 0)),
	})
}

func (c testClinic) describeTomorrow(t *testing.T, actor access.Actor, providerID *uuid.UUID) []string {
	t.Helper()
	items, err := c.service.ListItems(t.Context(), actor, tomorrow, providerID)
	require.NoError(t, err)
	var lines []string
	for _, item := range items {
		start, end := item.Start.In(localtime.Zone), item.End.In(localtime.Zone)
		lines = append(lines, fmt.Sprintf("%s-%s %s", start.Format("15:04"), end.Format("15:04"), item.Kind))
	}
	return lines
}

func TestAgendaListsAppointmentsTimeOffAndGapsInTimeOrder(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 10)
	c.createAcceptedRequest(1, 12)
	c.Exec(`
		INSERT INTO blocked_dates (provider_id, from_date, to_date, start_minute, end_minute)
		VALUES ($1, $2, $2, 15 * 60, 17 * 60)`,
		c.professional.ProviderID, tomorrow)

	assert.Equal(t, []string{
		"09:00-10:00 gap", "10:00-11:00 booking", "11:00-12:00 gap",
		"12:00-12:30 request", "12:30-15:00 gap", "15:00-17:00 blocked",
	}, c.describeTomorrow(t, c.professional, nil))
}

func TestAgendaOffersNoGapThatHasEnded(t *testing.T) {
	c := newTestClinic(t)
	c.Clock.Set(fixture.GetInstant(1, 14, 10))

	assert.Equal(t, []string{"14:00-17:00 gap"}, c.describeTomorrow(t, c.professional, nil))
}

func TestAgendaFiltersByProfessional(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 9)
	colleagueID := c.CreateProvider(fixture.Provider{ClinicID: &c.manager.ProviderID})

	assert.Equal(t, []string{"09:00-17:00 gap"}, c.describeTomorrow(t, c.manager, &colleagueID))
}

func TestAgendaKeepsOnlyTheClinicsBookingsAfterAnUnlink(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 9)
	c.Exec(`UPDATE providers SET clinic_id = NULL`)
	c.createHourBooking(1, 11)

	assert.Equal(t, []string{"09:00-10:00 booking"}, c.describeTomorrow(t, c.manager, nil))
}

func TestAgendaOfAnotherProviderIsEmpty(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 9)
	other := c.CreateStaff(c.CreateProvider(fixture.Provider{}), fixture.User{})

	assert.Empty(t, c.describeTomorrow(t, other, &c.professional.ProviderID))
}

func TestAgendaIsForbiddenToPatients(t *testing.T) {
	c := newTestClinic(t)

	_, err := c.service.ListItems(t.Context(), c.CreatePatient(fixture.User{}), tomorrow, nil)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestAgendaRefusesADistantDate(t *testing.T) {
	c := newTestClinic(t)

	_, err := c.service.ListItems(t.Context(), c.manager, localtime.NewDate(9999, 1, 1), nil)

	assert.Equal(t, apperror.NewFieldError("date", apperror.OutOfRange), err)
}

func TestCountsUseTheLocalDate(t *testing.T) {
	c := newTestClinic(t)
	c.createHourBooking(1, 0)
	c.createAcceptedRequest(1, 23)

	counts, err := c.service.CountAppointments(t.Context(), c.manager, nil, nil)

	require.NoError(t, err)
	assert.Equal(t, []agenda.DayCount{{Date: tomorrow - 1}, {Date: tomorrow, AppointmentCount: 2}}, counts[:2])
}

func TestCalendarsListTheClinicFirstThenProfessionalsInAlbanianOrder(t *testing.T) {
	c := newTestClinic(t)
	c.CreateProvider(fixture.Provider{Name: "Zeka", ClinicID: &c.manager.ProviderID})
	c.CreateProvider(fixture.Provider{Name: "Çela", ClinicID: &c.manager.ProviderID})

	calendars, err := c.service.ListCalendars(t.Context(), c.manager)

	require.NoError(t, err)
	var names []string
	for _, calendar := range calendars {
		names = append(names, calendar.Name)
	}
	assert.Equal(t, []string{"Klinika Vita", "Çela", "Dr. Arta Krasniqi", "Zeka"}, names)
}

func TestDayIsClosedOnlyIfEverySelectedCalendarIs(t *testing.T) {
	c := newTestClinic(t)
	c.Exec(`DELETE FROM weekly_hours WHERE weekday = 2`)

	counts, err := c.service.CountAppointments(t.Context(), c.manager, nil, nil)

	require.NoError(t, err)
	assert.Equal(t, []agenda.DayCount{{Date: tomorrow - 1}, {Date: tomorrow, IsClosed: true}}, counts[:2])
}
