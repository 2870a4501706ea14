//go:build unix

package faulttest

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/httpapi"
)

const retryInterval = 100 * time.Millisecond

// appointment is a booking or a request as the server has acknowledged it.
type appointment struct {
	ID     uuid.UUID
	Status string
	// Start is zero for a request.
	Start time.Time
	// Revision counts the changes, so that a lost move shows even after a later one.
	Revision int
}

// device sends one patient's writes, one at a time. It changes only the appointments that it created,
// so it knows their exact state.
type device struct {
	traffic *traffic
	patient *patient
	random  *rand.Rand

	openBookings, cancelledBookings []appointment
	openRequests, cancelledRequests []appointment
}

// run completes the operation in progress when ctx ends, so that no outcome stays unknown.
func (d *device) run(ctx context.Context) {
	// New appointments outnumber cancellations, which keeps the patient at both limits.
	operations := []func() error{
		d.createBooking, d.createBooking, d.createBooking, d.createBooking, d.cancelBooking,
		d.moveBooking, d.moveBooking, d.createRequest, d.createRequest, d.cancelRequest,
	}
	for ticks := time.Tick(operationInterval); ctx.Err() == nil; <-ticks {
		if err := operations[d.random.IntN(len(operations))](); err != nil {
			d.traffic.t.Error(err)
		}
	}
}

func (d *device) createBooking() error {
	calendar := d.chooseCalendar()
	input := httpapi.BookingInput{ProviderID: calendar.providerID, Start: d.chooseStart()}
	if d.random.IntN(3) == 0 {
		input.ServiceID = &calendar.longServiceID
	}
	result, err := d.sendWrite(newSubmission("/bookings", d.patient.token, input),
		httpapi.ProblemCodeConflict, httpapi.ProblemCodeSlotNotOffered, httpapi.ProblemCodeBookingLimitReached)
	if err == nil && result.Code == "" {
		d.patient.bookings.add(1)
		d.openBookings = append(d.openBookings, appointment{ID: result.ID, Status: "confirmed", Start: input.Start})
	}
	return err
}

func (d *device) moveBooking() error {
	if len(d.openBookings) == 0 {
		return nil
	}
	booking, start := &d.openBookings[d.random.IntN(len(d.openBookings))], d.chooseStart()
	if start.Equal(booking.Start) {
		return nil
	}
	result, err := d.sendWrite(call{
		method: http.MethodPatch, path: fmt.Sprintf("/bookings/%s/reschedule", booking.ID),
		token: d.patient.token, body: httpapi.RescheduleInput{Start: start},
	}, httpapi.ProblemCodeConflict, httpapi.ProblemCodeSlotNotOffered)
	if err == nil && result.Code == "" {
		booking.Start = start
		booking.Revision++
	}
	return err
}

func (d *device) cancelBooking() error {
	if len(d.openBookings) == 0 {
		return nil
	}
	booking := d.openBookings[0]
	d.openBookings, d.cancelledBookings = d.openBookings[1:], append(d.cancelledBookings, booking.cancel("cancelledByPatient"))
	d.patient.bookings.add(-1)
	return d.sendCancellation(fmt.Sprintf("/bookings/%s/cancel", booking.ID))
}

func (d *device) createRequest() error {
	result, err := d.sendWrite(newSubmission("/requests", d.patient.token, httpapi.RequestInput{
		ProviderID: d.chooseCalendar().providerID, FromDate: d.traffic.openDate, ToDate: d.traffic.openDate,
		PartOfDay: "any", Reason: "Toothache", ContactPhone: "+38349123456",
	}), httpapi.ProblemCodeRequestLimitReached)
	if err == nil && result.Code == "" {
		d.patient.requests.add(1)
		d.openRequests = append(d.openRequests, appointment{ID: result.ID, Status: "pending"})
	}
	return err
}

func (d *device) cancelRequest() error {
	if len(d.openRequests) == 0 {
		return nil
	}
	request := d.openRequests[0]
	d.openRequests, d.cancelledRequests = d.openRequests[1:], append(d.cancelledRequests, request.cancel("cancelled"))
	d.patient.requests.add(-1)
	return d.sendCancellation(fmt.Sprintf("/requests/%s/cancel", request.ID))
}

func (a appointment) cancel(status string) appointment {
	return appointment{ID: a.ID, Status: status, Start: a.Start, Revision: a.Revision + 1}
}

// sendCancellation accepts appointment_closed only on a retry, where it acknowledges an earlier attempt.
func (d *device) sendCancellation(path string) error {
	result, err := d.sendWrite(call{method: http.MethodPatch, path: path, token: d.patient.token},
		httpapi.ProblemCodeAppointmentClosed)
	if err == nil && result.Code != "" && !result.wasRetried {
		return fmt.Errorf("the first attempt at %s gave %s", path, result.Code)
	}
	return err
}

// sendWrite repeats c on alternating instances after a transport error or a 503.
// It returns an error for any refusal outside expectedCodes, and so for a 500.
func (d *device) sendWrite(c call, expectedCodes ...httpapi.ProblemCode) (outcome, error) {
	ctx, cancel := context.WithTimeout(d.traffic.t.Context(), waitTimeout)
	defer cancel()
	instances, firstIndex := d.traffic.instances, d.random.IntN(len(d.traffic.instances))
	for attempt, ticks := 0, time.Tick(retryInterval); ctx.Err() == nil; attempt++ {
		received, err := send(ctx, instances[(firstIndex+attempt)%len(instances)].address, c)
		if err != nil || received.status == http.StatusServiceUnavailable {
			d.traffic.retryCount.Add(1)
			<-ticks
			continue
		}
		d.traffic.operationCount.Add(1)
		result := outcome{wasRetried: attempt > 0}
		err = json.Unmarshal(received.body, &result)
		if err != nil || (result.Code != "" && !slices.Contains(expectedCodes, result.Code)) {
			return outcome{}, fmt.Errorf("%s %s gave %d: %s", c.method, c.path, received.status, received.body)
		}
		d.traffic.refusalCodes.Store(result.Code, true)
		return result, nil
	}
	return outcome{}, fmt.Errorf("%s %s got no final answer: %w", c.method, c.path, ctx.Err())
}

func (d *device) chooseCalendar() calendar {
	return d.traffic.calendars[d.random.IntN(len(d.traffic.calendars))]
}

func (d *device) chooseStart() time.Time {
	return d.traffic.getSlotStart(d.random.IntN(slotsPerProvider))
}

func (d *device) listBookings() []appointment {
	return slices.Concat(d.openBookings, d.cancelledBookings)
}

func (d *device) listAppointments() []appointment {
	return slices.Concat(d.listBookings(), d.openRequests, d.cancelledRequests)
}
