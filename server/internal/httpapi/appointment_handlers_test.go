package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestTwentyPatientsConfirmingOneSlotGetOne201AndNineteen409(t *testing.T) {
	server := apitest.NewServer(t)
	body := apitest.Object{"providerId": server.CreateProvider(fixture.Provider{}), "start": fixture.GetInstant(1, 10, 0)}
	statuses := make(chan int)

	for range 20 {
		client := server.SignIn(server.CreatePatient(fixture.User{}))
		go func() { statuses <- client.Post("/bookings", body).Status }()
	}

	counts := map[int]int{}
	for range 20 {
		counts[<-statuses]++
	}
	assert.Equal(t, map[int]int{201: 1, 409: 19}, counts)
}

func TestBookingRetriedWithItsIdempotencyKeyKeepsItsID(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreatePatient(fixture.User{})).WithHeader("Idempotency-Key", "key")
	body := apitest.Object{"providerId": server.CreateProvider(fixture.Provider{}), "start": fixture.GetInstant(1, 10, 0)}

	first := apitest.Decode[httpapi.Booking](client.Post("/bookings", body), 201)
	second := apitest.Decode[httpapi.Booking](client.Post("/bookings", body), 201)

	assert.Equal(t, first, second)
}

func TestPatientCancelsABookingWithoutABody(t *testing.T) {
	server := apitest.NewServer(t)
	patient := server.CreatePatient(fixture.User{})
	bookingID := server.CreateBooking(fixture.Booking{
		ProviderID: server.CreateProvider(fixture.Provider{}), PatientUserID: patient.UserID, Start: fixture.GetInstant(1, 10, 0),
	})

	response := server.SignIn(patient).Patch("/bookings/"+bookingID.String()+"/cancel", nil)

	assert.Equal(t, httpapi.BookingStatusCancelledByPatient, apitest.Decode[httpapi.Booking](response, 200).Status)
}

func TestAcceptedRequestIsListedWithItsDeadline(t *testing.T) {
	server := apitest.NewServer(t)
	providerID, patient := server.CreateProvider(fixture.Provider{}), server.CreatePatient(fixture.User{})
	requestID := server.CreateRequest(fixture.Request{ProviderID: providerID, PatientUserID: patient.UserID})

	server.SignIn(server.CreateStaff(providerID, fixture.User{})).
		Patch("/requests/"+requestID.String()+"/accept", apitest.Object{"proposedStart": fixture.GetInstant(1, 10, 0)}).
		RequireStatus(200)

	list := apitest.Decode[httpapi.AppointmentRequestList](server.SignIn(patient).Get("/requests?state=open"), 200)
	require.Len(t, list.Items, 1)
	assert.Equal(t, new(fixture.GetInstant(1, 8, 0)), list.Items[0].CancellableUntil)
}

func TestInboxShowsTheBookingOfADeletedPatientAsCancelledAndAnonymous(t *testing.T) {
	server := apitest.NewServer(t)
	providerID, patient := server.CreateProvider(fixture.Provider{}), server.CreatePatient(fixture.User{})
	server.CreateBooking(fixture.Booking{
		ProviderID: providerID, PatientUserID: patient.UserID, Start: fixture.GetInstant(1, 10, 0),
	})
	server.SignIn(patient).Delete("/me").RequireStatus(204)

	response := server.SignIn(server.CreateStaff(providerID, fixture.User{})).Get("/bookings")

	bookings := apitest.Decode[httpapi.BookingList](response, 200).Items
	require.Len(t, bookings, 1)
	assert.Equal(t, httpapi.BookingStatusCancelledByPatient, bookings[0].Status)
	assert.Nil(t, bookings[0].PatientName)
}
