//go:build unix

package faulttest

import (
	"context"
	"fmt"
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

// The patients compete for few slots, and the devices of one patient compete for that patient's limits.
const (
	providerCount     = 6
	slotsPerProvider  = 16
	patientCount      = 4
	devicesPerPatient = 3
	// operationInterval bounds the rate of one device.
	operationInterval = 20 * time.Millisecond
	// phaseOperationCount is the number of operations that separate two steps of a test.
	phaseOperationCount = 100
)

// traffic runs devices against all instances of a deployment until stop.
type traffic struct {
	*deployment
	calendars []calendar
	patients  []*patient
	devices   []*device

	stop           func()
	operationCount atomic.Int64
	retryCount     atomic.Int64
	// refusalCodes is the set of the httpapi.ProblemCode values received.
	refusalCodes sync.Map
}

type calendar struct {
	providerID uuid.UUID
	// longServiceID lasts two slots, so that bookings with different starts can overlap.
	longServiceID uuid.UUID
}

type patient struct {
	email    string
	token    string
	bookings gauge
	requests gauge
}

// gauge is a lower bound of a patient's open appointments: it rises after the server acknowledges
// a new one, and falls before a cancellation is sent.
type gauge struct {
	mutex       sync.Mutex
	value, peak int
}

func (g *gauge) add(delta int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.value += delta
	g.peak = max(g.peak, g.value)
}

// startTraffic returns once the traffic has run into taken slots and both per-patient limits.
func startTraffic(d *deployment) *traffic {
	d.t.Helper()
	tr := &traffic{deployment: d}
	for range providerCount {
		providerID := d.createProvider()
		serviceID := d.store.CreateService(providerID, fixture.Service{DurationMin: 60})
		tr.calendars = append(tr.calendars, calendar{providerID: providerID, longServiceID: serviceID})
	}
	for index := range patientCount {
		tr.addPatient(fmt.Sprintf("patient%d@example.com", index))
	}

	ctx, cancel := context.WithCancel(d.t.Context())
	var group sync.WaitGroup
	for _, device := range tr.devices {
		group.Go(func() { device.run(ctx) })
	}
	tr.stop = func() {
		cancel()
		group.Wait()
	}
	d.t.Cleanup(tr.stop)

	tr.waitForRefusal(httpapi.ProblemCodeConflict)
	tr.waitForRefusal(httpapi.ProblemCodeBookingLimitReached)
	tr.waitForRefusal(httpapi.ProblemCodeRequestLimitReached)
	return tr
}

func (tr *traffic) addPatient(email string) {
	added := &patient{email: email, token: tr.issueToken(tr.store.CreatePatient(fixture.User{Email: email}))}
	tr.patients = append(tr.patients, added)
	for range devicesPerPatient {
		random := rand.New(rand.NewPCG(*seed, uint64(len(tr.devices))))
		tr.devices = append(tr.devices, &device{traffic: tr, patient: added, random: random})
	}
}

func (tr *traffic) waitForRefusal(code httpapi.ProblemCode) {
	tr.t.Helper()
	waitUntil(tr.t, "a write is refused with "+string(code), func() bool {
		_, isReceived := tr.refusalCodes.Load(code)
		return isReceived
	})
}

// waitForOperations returns once phaseOperationCount further operations have their final answer.
func (tr *traffic) waitForOperations() {
	tr.t.Helper()
	targetCount := tr.operationCount.Load() + phaseOperationCount
	waitUntil(tr.t, "the traffic advances", func() bool { return tr.operationCount.Load() >= targetCount })
}
