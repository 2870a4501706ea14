package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
	"vizita.app/server/internal/live"
)

var (
	appointmentsEvent = httpapi.LiveEvent{Topic: httpapi.LiveEventTopicAppointments}
	accountEvent      = httpapi.LiveEvent{Topic: httpapi.LiveEventTopicAccount}
)

func createBooking(server *apitest.Server, providerID uuid.UUID) {
	server.CreateBooking(fixture.Booking{ProviderID: providerID, Start: fixture.GetInstant(1, 10, 0)})
}

func newSlotsEvent(providerID uuid.UUID) httpapi.LiveEvent {
	return httpapi.LiveEvent{Topic: httpapi.LiveEventTopicSlots, ProviderID: &providerID}
}

func TestBookingOnOneInstanceUpdatesAnInboxOnAnother(t *testing.T) {
	first := apitest.NewServer(t)
	providerID := first.CreateProvider(fixture.Provider{})
	doctor := first.SignIn(first.CreateStaff(providerID, fixture.User{}))
	patient := first.SignIn(first.CreatePatient(fixture.User{}))
	inbox := connectWithToken(t, startHub(t, first.AddInstance()), doctor.Token)

	patient.Post("/bookings", apitest.Object{"providerId": providerID, "start": fixture.GetInstant(1, 10, 0)}).
		RequireStatus(http.StatusCreated)

	assert.Contains(t, inbox.readUntil(httpapi.LiveEventTopicNotifications), appointmentsEvent)
}

func TestManagerReceivesAnEventForARequestToALinkedProfessional(t *testing.T) {
	server := startServer(t)
	clinicID := server.CreateProvider(fixture.Provider{Kind: "clinic"})
	providerID := server.CreateProvider(fixture.Provider{ClinicID: &clinicID})
	inbox := connectWithToken(t, server, server.SignIn(server.CreateStaff(clinicID, fixture.User{})).Token)

	server.CreateRequest(fixture.Request{ProviderID: providerID, PatientUserID: server.CreatePatient(fixture.User{}).UserID})

	assert.Contains(t, inbox.readUntil(httpapi.LiveEventTopicAppointments), appointmentsEvent)
}

func TestGuestReceivesEventsOnlyForItsLatestWatchCommand(t *testing.T) {
	server := apitest.NewServer(t)
	formerID, watchedID := server.CreateProvider(fixture.Provider{}), server.CreateProvider(fixture.Provider{})
	guest := connect(t, startHub(t, server))
	guest.watchSlots(formerID)
	guest.watchSlots(watchedID)

	createBooking(server, formerID)
	createBooking(server, watchedID)

	assert.Equal(t, []httpapi.LiveEvent{newSlotsEvent(watchedID)}, guest.readUntil(httpapi.LiveEventTopicSlots))
}

func TestScheduleChangeReachesAnOpenSlotPicker(t *testing.T) {
	for name, change := range map[string]string{
		"hours":        `DELETE FROM weekly_hours`,
		"toggle":       `UPDATE providers SET bookings_enabled = false`,
		"blocked date": `INSERT INTO blocked_dates (provider_id, from_date, to_date) SELECT id, '2027-01-12', '2027-01-12' FROM providers`,
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			providerID := server.CreateProvider(fixture.Provider{})
			guest := connect(t, startHub(t, server))
			guest.watchSlots(providerID)

			server.Exec(change)

			assert.Equal(t, []httpapi.LiveEvent{newSlotsEvent(providerID)}, guest.readUntil(httpapi.LiveEventTopicSlots))
		})
	}
}

func TestUserReceivesNoEventForAnotherUsersAppointments(t *testing.T) {
	server := apitest.NewServer(t)
	providerID := server.CreateProvider(fixture.Provider{})
	patient, bystander := server.CreatePatient(fixture.User{}), server.CreatePatient(fixture.User{})
	socket := connectWithToken(t, startHub(t, server), server.SignIn(bystander).Token)
	socket.watchSlots(patient.UserID)

	server.CreateRequest(fixture.Request{ProviderID: providerID, PatientUserID: patient.UserID})
	server.Exec(`UPDATE users SET language = 'sq' WHERE id = $1`, bystander.UserID)

	assert.Equal(t, []httpapi.LiveEvent{accountEvent}, socket.readUntil(httpapi.LiveEventTopicAccount))
}

func TestRevokingTheSessionClosesItsSocket(t *testing.T) {
	server := startServer(t)
	socket := connectWithToken(t, server, server.SignIn(server.CreatePatient(fixture.User{})).Token)

	server.Exec(`DELETE FROM sessions`)

	assert.Equal(t, live.CloseUnauthorized, socket.readCloseCode())
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	socket := connect(t, startServer(t))

	socket.sendToken("not-a-token")

	assert.Equal(t, live.CloseUnauthorized, socket.readCloseCode())
}

func TestSocketBeyondTheLimitPerUserIsClosed(t *testing.T) {
	server := startServer(t)
	token := server.SignIn(server.CreatePatient(fixture.User{})).Token
	for range live.MaxSocketsPerUser {
		connectWithToken(t, server, token)
	}
	socket := connect(t, server)

	socket.sendToken(token)

	assert.Equal(t, live.CloseTooManySockets, socket.readCloseCode())
}

func TestWatchingTooManyProvidersClosesTheSocket(t *testing.T) {
	socket := connect(t, startServer(t))

	socket.sendWatch(make([]uuid.UUID, live.MaxWatchedProviders+1)...)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.readCloseCode())
}

func TestMalformedCommandClosesTheSocket(t *testing.T) {
	socket := connect(t, startServer(t))

	require.NoError(t, socket.conn.WriteMessage(websocket.TextMessage, []byte("hello")))

	assert.Equal(t, websocket.ClosePolicyViolation, socket.readCloseCode())
}

func TestPlainRequestIsAProblem(t *testing.T) {
	apitest.NewServer(t).NewGuest().Get("/events").RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestLostListenerClosesSocketsAndRecovers(t *testing.T) {
	server := startServer(t)
	socket := connect(t, server)
	socket.watchSlots(uuid.New())

	server.Exec(`
		SELECT pg_terminate_backend(pid)
		FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'listen live_events'`)

	assert.Equal(t, websocket.CloseServiceRestart, socket.readCloseCode())
	assert.Eventually(t, server.App.Handlers.Live.IsReady, waitTimeout, pollInterval)
}

func TestAuthorizationHeaderReplacesTheAuthenticateCommand(t *testing.T) {
	server := startServer(t)
	providerID := server.CreateProvider(fixture.Provider{})
	token := server.SignIn(server.CreateStaff(providerID, fixture.User{})).Token
	inbox := connectWithHeader(t, server, http.Header{"Authorization": {"Bearer " + token}})
	inbox.readUntil(httpapi.LiveEventTopicReady)

	createBooking(server, providerID)

	assert.Contains(t, inbox.readUntil(httpapi.LiveEventTopicAppointments), appointmentsEvent)
}

func TestInvalidAuthorizationHeaderGives401(t *testing.T) {
	_, response, err := dial(startServer(t), http.Header{"Authorization": {"Bearer invalid"}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}
