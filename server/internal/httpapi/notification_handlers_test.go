package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestBookingDuringAnSMTPOutageIsConfirmedOnceAfterRecovery(t *testing.T) {
	server := apitest.NewServer(t)
	patient := server.SignIn(server.CreatePatient(fixture.User{Email: "ana@example.com"}))
	booking := apitest.Object{"providerId": server.CreateProvider(fixture.Provider{}), "start": fixture.GetInstant(3, 10, 0)}
	server.Mail.SetError(errors.New("connection refused"))
	patient.Post("/bookings", booking).RequireStatus(http.StatusCreated)
	require.NoError(t, server.App.Outbox.SendDue(t.Context()))

	server.Mail.SetError(nil)
	for range 2 {
		server.Clock.Advance(time.Hour)
		require.NoError(t, server.App.Outbox.SendDue(t.Context()))
	}

	messages := server.Mail.ListMessages("ana@example.com")
	require.Len(t, messages, 1)
	assert.Equal(t, "Your appointment is confirmed", messages[0].Subject)
}

func TestProfessionalReadsTheNotificationOfABooking(t *testing.T) {
	server := apitest.NewServer(t)
	providerID := server.CreateProvider(fixture.Provider{})
	doctor := server.SignIn(server.CreateStaff(providerID, fixture.User{}))
	server.SignIn(server.CreatePatient(fixture.User{})).
		Post("/bookings", apitest.Object{"providerId": providerID, "start": fixture.GetInstant(3, 10, 0)}).
		RequireStatus(http.StatusCreated)
	unread := apitest.Decode[httpapi.NotificationList](doctor.Get("/notifications"), http.StatusOK)
	require.Equal(t, 1, unread.UnreadCount)

	doctor.Patch("/notifications/"+unread.Items[0].ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	read := apitest.Decode[httpapi.NotificationList](doctor.Get("/notifications"), http.StatusOK)
	assert.Equal(t, httpapi.NotificationTypeBookingReceived, read.Items[0].Type)
	assert.NotNil(t, read.Items[0].ReadAt)
}
