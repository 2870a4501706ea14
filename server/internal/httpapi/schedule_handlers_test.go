package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
	"vizita.app/server/internal/localtime"
)

// signInCalendarOwner returns the owner of a new provider and the path of that provider.
func signInCalendarOwner(server *apitest.Server) (*apitest.Client, string) {
	providerID := server.CreateProvider(fixture.Provider{})
	server.CreateService(providerID, fixture.Service{Name: "Check-up"})
	server.CreateBooking(fixture.Booking{ProviderID: providerID, Start: fixture.GetInstant(1, 9, 0)})
	return server.SignIn(server.CreateStaff(providerID, fixture.User{})), "/providers/" + providerID.String()
}

func TestGuestSeesTheSlotsOfASavedSchedule(t *testing.T) {
	server := apitest.NewServer(t)
	owner, path := signInCalendarOwner(server)
	owner.Put(path+"/schedule", apitest.Object{
		"slotMinutes": 60, "requestsEnabled": false, "bookingsEnabled": true,
		"weeklyHours": []apitest.Object{{"weekday": 0, "start": "23:00", "end": "24:00"}},
	}).RequireStatus(http.StatusOK)

	slots := apitest.Decode[httpapi.SlotDays](server.NewGuest().Get(path+"/slots?from=2027-01-17"), http.StatusOK)

	assert.Equal(t, []httpapi.Slot{{Start: fixture.GetInstant(6, 23, 0), End: fixture.GetInstant(7, 0, 0)}},
		slots.Days[0].Slots)
}

func TestAllDayTimeOffIsListedWithoutHours(t *testing.T) {
	owner, path := signInCalendarOwner(apitest.NewServer(t))
	owner.Post(path+"/blocked-dates", apitest.Object{
		"items": []apitest.Object{{"fromDate": "2027-06-15", "toDate": "2027-06-20"}},
	}).RequireStatus(http.StatusCreated)

	list := apitest.Decode[httpapi.BlockedDateList](owner.Get(path+"/blocked-dates"), http.StatusOK)

	require.Len(t, list.Items, 1)
	assert.Equal(t, localtime.NewDate(2027, 6, 15), list.Items[0].FromDate)
	assert.Nil(t, list.Items[0].Start)
}

func TestEmptyWeeklyHoursAffectEveryBooking(t *testing.T) {
	owner, path := signInCalendarOwner(apitest.NewServer(t))

	response := owner.Post(path+"/schedule/affected-bookings", apitest.Object{"weeklyHours": []apitest.Object{}})

	assert.Len(t, apitest.Decode[httpapi.AffectedBookingList](response, http.StatusOK).Items, 1)
}

func TestAgendaCarriesTheBookingOfAnItem(t *testing.T) {
	owner, _ := signInCalendarOwner(apitest.NewServer(t))

	agenda := apitest.Decode[httpapi.Agenda](owner.Get("/agenda?date=2027-01-12"), http.StatusOK)

	assert.Equal(t, new("Faton Shala"), agenda.Items[0].Booking.PatientName)
}

func TestCalendarsCarryTheirServices(t *testing.T) {
	owner, _ := signInCalendarOwner(apitest.NewServer(t))

	calendars := apitest.Decode[httpapi.CalendarList](owner.Get("/calendars"), http.StatusOK)

	assert.Equal(t, "Check-up", calendars.Items[0].Services[0].Name)
}
