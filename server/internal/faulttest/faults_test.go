//go:build unix

package faulttest

import (
	"net/http"
	"os"
	"syscall"
	"testing"
	"time"
)

func TestInvariantsHoldWhenAnInstanceIsKilled(t *testing.T) {
	t.Parallel()
	traffic := startTraffic(startDeployment(t, 2))

	for _, index := range []int{0, 1, 0, 1} {
		traffic.instances[index].kill()
		traffic.waitForOperations()
		traffic.instances[index].start()
		traffic.waitForOperations()
	}

	traffic.checkInvariants()
}

func TestInvariantsHoldWhenPostgresRestarts(t *testing.T) {
	t.Parallel()
	traffic := startTraffic(startDeployment(t, 2))

	for range 2 {
		traffic.restartPostgres(fastShutdown)
		traffic.waitForOperations()
	}

	traffic.checkInvariants()
}

func TestInvariantsHoldWhenPostgresCrashes(t *testing.T) {
	t.Parallel()
	traffic := startTraffic(startDeployment(t, 2))

	for range 3 {
		traffic.restartPostgres(immediateShutdown)
		traffic.waitForOperations()
	}

	traffic.checkInvariants()
}

func TestInvariantsHoldWhenSMTPStops(t *testing.T) {
	t.Parallel()
	traffic := startTraffic(startDeployment(t, 2))

	traffic.stopSMTP()
	traffic.waitForOperations()
	traffic.smtp.Start()

	traffic.checkInvariants()
}

func TestInvariantsHoldWhenAllFaultsCoincide(t *testing.T) {
	t.Parallel()
	traffic := startTraffic(startDeployment(t, 2))

	traffic.stopSMTP()
	traffic.instances[0].kill()
	traffic.restartPostgres(immediateShutdown)
	traffic.waitForOperations()
	traffic.instances[0].start()
	traffic.smtp.Start()

	traffic.checkInvariants()
}

func (i *instance) kill() {
	i.t.Helper()
	totals.faults.Add(1)
	i.stop(syscall.SIGKILL)
	i.isKilled = true
}

// restartPostgres expects each instance that was not killed to report the outage, to answer searches
// during it, and to become ready again in the same process.
func (tr *traffic) restartPostgres(shutdownMode os.Signal) {
	tr.t.Helper()
	totals.faults.Add(1)
	tr.cluster.stop(shutdownMode)
	tr.waitForRunningInstances("/readyz", http.StatusServiceUnavailable)
	tr.waitForRunningInstances("/providers", http.StatusOK)

	tr.cluster.start()
	tr.store.Pool.Reset()
	// This write usually precedes the instances' LISTEN, and no later one names the provider,
	// so only a full reload brings it into search.
	tr.createProvider()
	tr.waitForRunningInstances("/readyz", http.StatusOK)
}

func (tr *traffic) waitForRunningInstances(path string, expectedStatus int) {
	tr.t.Helper()
	for _, instance := range tr.instances {
		if !instance.isKilled {
			instance.waitForStatus(path, expectedStatus)
		}
	}
}

// stopSMTP returns once the outbox has attempted a mail that was recorded during the outage.
func (tr *traffic) stopSMTP() {
	tr.t.Helper()
	totals.faults.Add(1)
	tr.smtp.Stop()
	tr.waitForRow("a delivery is attempted", `
		SELECT
		FROM outbox
		JOIN notifications ON notifications.id = notification_id
		WHERE created_at > $1 AND attempt_count > 0`,
		time.Now())
}
