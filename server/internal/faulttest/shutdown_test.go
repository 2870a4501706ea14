//go:build unix

package faulttest

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestSIGTERMDrainsARequestInFlight(t *testing.T) {
	t.Parallel()
	deployment := startDeployment(t, 1)
	instance, providerID := deployment.instances[0], deployment.createProvider()
	booking := newSubmission("/bookings", deployment.issueToken(deployment.store.CreatePatient(fixture.User{})),
		httpapi.BookingInput{ProviderID: providerID, Start: deployment.getSlotStart(0)})
	// The provider's lock holds the booking in flight.
	lock, err := deployment.store.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer lock.Rollback(t.Context())
	_, err = lock.Exec(t.Context(), `SELECT FROM providers WHERE id = $1 FOR UPDATE`, providerID)
	require.NoError(t, err)
	var inFlight errgroup.Group
	var received response
	inFlight.Go(func() (err error) {
		received, err = send(t.Context(), instance.address, booking)
		return err
	})
	deployment.waitForRow("the booking waits for the lock", `SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock'`)

	instance.sendSignal(syscall.SIGTERM)
	waitUntil(t, "the instance refuses new requests", func() bool {
		_, err := send(t.Context(), instance.address, call{path: "/healthz"})
		return err != nil
	})
	require.NoError(t, lock.Commit(t.Context()))

	require.NoError(t, inFlight.Wait())
	assert.Equal(t, http.StatusCreated, received.status)
	instance.waitForExit()
	assert.NoError(t, instance.exitError)
}
