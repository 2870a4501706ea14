package appointment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func TestNewRequestIsPendingAndNotifiesTheStaff(t *testing.T) {
	p := newPractice(t)

	request := p.sendRequest()

	assert.Equal(t, appointment.RequestPending, request.Status)
	assert.Equal(t, "+38344123456", request.ContactPhone)
	assert.Equal(t, []notification.Type{notification.RequestReceived}, p.listNotifications(p.doctor))
}

func TestRequestRefusesInvalidFields(t *testing.T) {
	p := newPractice(t)
	for _, test := range []struct {
		field  string
		code   apperror.FieldCode
		change func(*appointment.RequestInput)
	}{
		{"fromDate", apperror.InPast, func(input *appointment.RequestInput) { input.FromDate = today - 1 }},
		{"toDate", apperror.EndBeforeStart, func(input *appointment.RequestInput) { input.ToDate = today }},
		{"toDate", apperror.OutOfRange, func(input *appointment.RequestInput) { input.ToDate = today + 366 }},
		{"contactPhone", apperror.InvalidPhone, func(input *appointment.RequestInput) { input.ContactPhone = "123" }},
	} {
		input := p.newRequestInput()
		test.change(&input)

		_, err := p.submitRequest(input)

		fixture.RequireFieldError(t, err, test.field, test.code)
	}
}

func TestRequestIsRefusedWhileRequestsAreOff(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET requests_enabled = false`)

	_, err := p.submitRequest(p.newRequestInput())

	assert.ErrorIs(t, err, apperror.ErrRequestsDisabled)
}

func TestConcurrentRequestsToDifferentProvidersStopAtThree(t *testing.T) {
	p := newPractice(t)
	inputs := make([]appointment.RequestInput, 8)
	for index := range inputs {
		inputs[index] = p.newRequestInput()
		inputs[index].ProviderID = p.CreateProvider(fixture.Provider{})
	}

	counts := fixture.CountOutcomes(len(inputs), func(index int) error {
		_, err := p.submitRequest(inputs[index])
		return err
	})

	assert.Equal(t, map[string]int{"ok": 3, apperror.ErrRequestLimitReached.Code: 5}, counts)
}

func TestRequestsPendingFor168HoursDoNotCountTowardTheLimit(t *testing.T) {
	p := newPractice(t)
	for range 3 {
		p.sendRequest()
	}
	p.Clock.Advance(168 * time.Hour)

	_, err := p.submitRequest(p.newRequestInput())

	assert.NoError(t, err)
}

func TestRetryAfterMidnightReturnsTheFirstRequest(t *testing.T) {
	p := newPractice(t)
	input := p.newRequestInput()
	input.FromDate = today
	first, err := p.Service.CreateRequest(t.Context(), p.patient, input, new("key"))
	require.NoError(t, err)
	p.Clock.Set(fixture.GetInstant(1, 0, 1))

	second, err := p.Service.CreateRequest(t.Context(), p.patient, input, new("key"))

	require.NoError(t, err)
	assert.Equal(t, first.ID, second.ID)
}

func TestAcceptanceProposesOneSlotLengthAndNotifiesThePatient(t *testing.T) {
	p := newPractice(t)

	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen})

	assert.Equal(t, appointment.RequestAccepted, request.Status)
	assert.Equal(t, new(fixture.GetInstant(1, 10, 30)), request.ProposedEnd)
	assert.Equal(t, []notification.Type{notification.RequestAccepted}, p.listNotifications(p.patient))
}

func TestAcceptedRequestOccupiesNoSlotAndStaffSeeALaterOverlap(t *testing.T) {
	p := newPractice(t)
	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen})

	p.bookSlot(p.createPatient(), tomorrowAtTen)

	assert.True(t, p.reloadRequest(p.doctor, request.ID).HasOverlap)
	assert.False(t, p.reloadRequest(p.patient, request.ID).HasOverlap)
}

func TestBlockedTimeIsNotBookableUntilTheRequestIsCancelled(t *testing.T) {
	p := newPractice(t)
	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen, BlockTime: true})
	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})
	require.ErrorIs(t, err, apperror.ErrSlotNotOffered)

	_, err = p.CancelRequest(t.Context(), p.patient, request.ID, nil)
	require.NoError(t, err)

	_, err = p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})
	assert.NoError(t, err)
}

func TestBlockThatWouldCrossMidnightEndsThere(t *testing.T) {
	p := newPractice(t)

	p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: fixture.GetInstant(1, 23, 45), BlockTime: true})

	assert.Equal(t, 1440, fixture.QueryValue[int](p.Store, `SELECT end_minute FROM blocked_dates`))
}

func TestOverlapCheckFindsBookingsAndAcceptedRequests(t *testing.T) {
	p := newPractice(t)
	p.bookSlot(p.doctor, tomorrowAtTen)
	p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: fixture.GetInstant(1, 12, 0)})
	request := p.sendRequest()
	for start, expected := range map[time.Time]bool{
		fixture.GetInstant(1, 9, 30):  false,
		fixture.GetInstant(1, 9, 45):  true,
		fixture.GetInstant(1, 12, 15): true,
		fixture.GetInstant(1, 12, 30): false,
	} {
		hasOverlap, err := p.HasOverlap(t.Context(), p.manager, request.ID, start)

		require.NoError(t, err)
		assert.Equal(t, expected, hasOverlap, start)
	}
}

func TestAcceptanceRefusesAPastTime(t *testing.T) {
	p := newPractice(t)

	_, err := p.AcceptRequest(t.Context(), p.doctor, p.sendRequest().ID, appointment.Acceptance{ProposedStart: fixture.Now})

	fixture.RequireFieldError(t, err, "proposedStart", apperror.InPast)
}

func TestRequestPendingFor168HoursCannotBeAcceptedBeforeTheJobRuns(t *testing.T) {
	p := newPractice(t)
	request := p.sendRequest()
	p.Clock.Advance(168 * time.Hour)

	_, err := p.AcceptRequest(t.Context(), p.doctor, request.ID, appointment.Acceptance{ProposedStart: fixture.GetInstant(9, 9, 0)})

	assert.ErrorIs(t, err, apperror.ErrRequestExpired)
}

func TestPatientCannotAcceptTheirOwnRequest(t *testing.T) {
	p := newPractice(t)

	_, err := p.AcceptRequest(t.Context(), p.patient, p.sendRequest().ID, appointment.Acceptance{ProposedStart: tomorrowAtTen})

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestDeclineKeepsItsReasonAndNotifiesThePatient(t *testing.T) {
	p := newPractice(t)

	request, err := p.DeclineRequest(t.Context(), p.manager, p.sendRequest().ID, new("Fully booked"))

	require.NoError(t, err)
	assert.Equal(t, appointment.RequestDeclined, request.Status)
	assert.Equal(t, new("Fully booked"), request.ProviderNote)
	assert.Equal(t, []notification.Type{notification.RequestDeclined}, p.listNotifications(p.patient))
}

func TestAcceptedRequestCannotBeDeclined(t *testing.T) {
	p := newPractice(t)
	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen})

	_, err := p.DeclineRequest(t.Context(), p.doctor, request.ID, nil)

	assert.ErrorIs(t, err, apperror.ErrAppointmentClosed)
}

func TestAcceptedRequestFollowsTheTwoHourRule(t *testing.T) {
	p := newPractice(t)
	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: fixture.Now.Add(90 * time.Minute)})

	_, err := p.CancelRequest(t.Context(), p.patient, request.ID, nil)

	assert.ErrorIs(t, err, apperror.ErrCancellationWindowClosed)
}

func TestProviderNeedsANoteToCancelARequest(t *testing.T) {
	p := newPractice(t)
	request := p.sendAcceptedRequest(appointment.Acceptance{ProposedStart: tomorrowAtTen})

	_, err := p.CancelRequest(t.Context(), p.doctor, request.ID, nil)

	fixture.RequireFieldError(t, err, "providerNote", apperror.Required)
}

func TestPatientCannotWriteTheProviderNote(t *testing.T) {
	p := newPractice(t)

	request, err := p.CancelRequest(t.Context(), p.patient, p.sendRequest().ID, new("Free of charge"))

	require.NoError(t, err)
	assert.Nil(t, request.ProviderNote)
}
