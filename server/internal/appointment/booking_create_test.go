package appointment_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func TestBookingKeepsACopyOfItsService(t *testing.T) {
	p := newPractice(t)
	serviceID := p.CreateService(p.doctor.ProviderID, fixture.Service{Name: "Filling", PriceEur: "25.50", DurationMin: 60})
	booking, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen, ServiceID: &serviceID})
	require.NoError(t, err)

	p.Exec(`DELETE FROM services`)

	booking = p.reloadBooking(p.patient, booking.ID)
	assert.Equal(t, new("Filling"), booking.ServiceName)
	assert.Equal(t, new("25.50"), booking.PriceEur)
	assert.Equal(t, fixture.GetInstant(1, 11, 0), booking.End)
}

func TestBookingNamesItsProviderClinicAndPatient(t *testing.T) {
	p := newPractice(t)

	booking := p.bookSlot(p.patient, tomorrowAtTen)

	assert.Equal(t, "Dr. Arta Krasniqi", booking.Provider.Name)
	assert.Equal(t, new("Klinika Dardania"), booking.ClinicName)
	assert.Equal(t, new("Blerta Gashi"), booking.PatientName)
}

func TestBookingNotifiesBothSides(t *testing.T) {
	p := newPractice(t)

	p.bookSlot(p.patient, tomorrowAtTen)

	assert.Equal(t, []notification.Type{notification.BookingConfirmed}, p.listNotifications(p.patient))
	assert.Equal(t, []notification.Type{notification.BookingReceived}, p.listNotifications(p.doctor))
}

func TestBookingRemembersTheContactPhone(t *testing.T) {
	p := newPractice(t)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen, ContactPhone: new("049 123 456")})

	require.NoError(t, err)
	assert.Equal(t, "+38349123456",
		fixture.QueryValue[string](p.Store, `SELECT last_contact_phone FROM users WHERE id = $1`, p.patient.UserID))
}

func TestBookingRefusesAForeignPhone(t *testing.T) {
	p := newPractice(t)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen, ContactPhone: new("+41 79 123 45 67")})

	fixture.RequireFieldError(t, err, "contactPhone", apperror.InvalidPhone)
}

func TestBookingRefusesAServiceOfAnotherProvider(t *testing.T) {
	p := newPractice(t)
	serviceID := p.CreateService(p.manager.ProviderID, fixture.Service{})

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen, ServiceID: &serviceID})

	fixture.RequireFieldError(t, err, "serviceId", apperror.Invalid)
}

func TestOneOf64ConcurrentPatientsGetsTheSlot(t *testing.T) {
	p := newPractice(t)
	patients := make([]access.Actor, 64)
	for index := range patients {
		patients[index] = p.createPatient()
	}

	counts := fixture.CountOutcomes(len(patients), func(index int) error {
		_, err := p.submitBooking(patients[index], appointment.BookingInput{Start: tomorrowAtTen})
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, apperror.ErrConflict.Code: 63}, counts)
}

func TestOverlapUsesTheDurationOfTheExistingBooking(t *testing.T) {
	p := newPractice(t)
	p.Store.CreateBooking(fixture.Booking{
		ProviderID: p.doctor.ProviderID, Start: fixture.GetInstant(1, 9, 0), Duration: time.Hour,
	})
	p.Exec(`UPDATE providers SET slot_minutes = 20`)

	_, overlappingErr := p.submitBooking(p.patient, appointment.BookingInput{Start: fixture.GetInstant(1, 9, 40)})
	_, adjacentErr := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})

	assert.ErrorIs(t, overlappingErr, apperror.ErrConflict)
	assert.NoError(t, adjacentErr)
}

func TestBookingRefusesAStartThatIsNotOffered(t *testing.T) {
	p := newPractice(t)
	p.Clock.Set(fixture.GetInstant(0, 9, 1))
	for name, start := range map[string]time.Time{
		"59 minutes ahead":  fixture.GetInstant(0, 10, 0),
		"between slots":     fixture.GetInstant(1, 10, 15),
		"a second late":     tomorrowAtTen.Add(time.Second),
		"at closing time":   fixture.GetInstant(1, 17, 0),
		"on day 15":         fixture.GetInstant(14, 10, 0),
		"in the past":       fixture.GetInstant(-1, 10, 0),
		"in the year 10000": time.Date(10000, 1, 1, 9, 0, 0, 0, time.UTC),
	} {
		_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: start})

		assert.ErrorIs(t, err, apperror.ErrSlotNotOffered, name)
	}
}

func TestSlotExactly60MinutesAheadIsBookable(t *testing.T) {
	p := newPractice(t)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: fixture.Now.Add(time.Hour)})

	assert.NoError(t, err)
}

func TestBookingIsRefusedWhileOnlineBookingIsOff(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET bookings_enabled = false`)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})

	assert.ErrorIs(t, err, apperror.ErrBookingsDisabled)
}

func TestHiddenProviderIsNotFoundByABooking(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET status = 'hidden'`)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestConcurrentBookingsAtDifferentProvidersStopAtTen(t *testing.T) {
	p := newPractice(t)
	providerIDs := make([]uuid.UUID, 14)
	for index := range providerIDs {
		providerIDs[index] = p.CreateProvider(fixture.Provider{})
	}

	counts := fixture.CountOutcomes(len(providerIDs), func(index int) error {
		_, err := p.submitBooking(p.patient, appointment.BookingInput{ProviderID: providerIDs[index], Start: tomorrowAtTen})
		return err
	})

	assert.Equal(t, map[string]int{"ok": 10, apperror.ErrBookingLimitReached.Code: 4}, counts)
}

func TestConcurrentRetriesWithOneKeyReturnOneBooking(t *testing.T) {
	p := newPractice(t)
	input := appointment.BookingInput{ProviderID: p.doctor.ProviderID, Start: tomorrowAtTen}
	bookingIDs := make([]uuid.UUID, 4)

	counts := fixture.CountOutcomes(len(bookingIDs), func(index int) error {
		booking, err := p.Service.CreateBooking(t.Context(), p.patient, input, new("key"))
		bookingIDs[index] = booking.ID
		return err
	})

	require.Equal(t, map[string]int{"ok": 4}, counts)
	storedID := fixture.QueryValue[uuid.UUID](p.Store, `SELECT (SELECT id FROM bookings)`)
	assert.Equal(t, []uuid.UUID{storedID, storedID, storedID, storedID}, bookingIDs)
	assert.Len(t, p.listNotifications(p.doctor), 1)
}

func TestKeyWithAnotherInputIsRefused(t *testing.T) {
	p := newPractice(t)
	input := appointment.BookingInput{ProviderID: p.doctor.ProviderID, Start: tomorrowAtTen}
	_, err := p.Service.CreateBooking(t.Context(), p.patient, input, new("key"))
	require.NoError(t, err)

	input.Start = fixture.GetInstant(1, 11, 0)
	_, err = p.Service.CreateBooking(t.Context(), p.patient, input, new("key"))

	assert.ErrorIs(t, err, apperror.ErrIdempotencyKeyReused)
}

func TestKeyOfAnotherUserIsNotReplayed(t *testing.T) {
	p := newPractice(t)
	input := appointment.BookingInput{ProviderID: p.doctor.ProviderID, Start: tomorrowAtTen}
	_, err := p.Service.CreateBooking(t.Context(), p.patient, input, new("key"))
	require.NoError(t, err)

	_, err = p.Service.CreateBooking(t.Context(), p.createPatient(), input, new("key"))

	assert.ErrorIs(t, err, apperror.ErrConflict)
}

func TestStaffBookOutsideThePatientLimitsWhileOnlineBookingIsOff(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET bookings_enabled = false`)
	p.Clock.Set(fixture.GetInstant(0, 9, 10))

	for _, start := range []time.Time{fixture.GetInstant(0, 9, 0), fixture.GetInstant(60, 10, 0)} {
		booking := p.bookSlot(p.manager, start)

		assert.Equal(t, appointment.SourceStaff, booking.Source)
		assert.Equal(t, new("Faton Shala"), booking.PatientName)
		assert.Nil(t, booking.PatientUserID)
	}
}

func TestStaffBookingTakesTheSlotFromPatients(t *testing.T) {
	p := newPractice(t)
	p.bookSlot(p.doctor, tomorrowAtTen)

	_, err := p.submitBooking(p.patient, appointment.BookingInput{Start: tomorrowAtTen})

	assert.ErrorIs(t, err, apperror.ErrConflict)
}

func TestStaffBookingRequiresAName(t *testing.T) {
	p := newPractice(t)

	_, err := p.submitBooking(p.doctor, appointment.BookingInput{Start: tomorrowAtTen, CallerName: new("  ")})

	fixture.RequireFieldError(t, err, "patientName", apperror.Required)
}

func TestStaffCannotBookInTheCalendarOfAnotherProvider(t *testing.T) {
	p := newPractice(t)

	_, err := p.submitBooking(p.createOtherDoctor(), appointment.BookingInput{Start: tomorrowAtTen, CallerName: new("Faton")})

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
