package appointment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/summary"
)

const (
	// cancellationNotice is how long before the start a patient can last cancel or move an appointment.
	cancellationNotice = 2 * time.Hour
	// callWindow is how close to the start a change is urgent enough for staff to phone the patient.
	callWindow = 24 * time.Hour
	// maxBookingDuration bounds range scans on starts_at. No service is longer.
	maxBookingDuration = 8 * time.Hour
)

// BookingStatus is the state of a Booking.
type BookingStatus string

// The values of BookingStatus.
const (
	BookingConfirmed           BookingStatus = "confirmed"
	BookingCancelledByPatient  BookingStatus = "cancelledByPatient"
	BookingCancelledByProvider BookingStatus = "cancelledByProvider"
	BookingCompleted           BookingStatus = "completed"
)

// Source says who entered a Booking.
type Source string

// The values of Source.
const (
	SourceOnline Source = "online"
	SourceStaff  Source = "staff"
)

// Booking is an appointment that occupies a time in a provider's calendar.
type Booking struct {
	ID               uuid.UUID
	Provider         summary.Provider
	ClinicID         *uuid.UUID
	ClinicName       *string
	PatientUserID    *uuid.UUID
	PatientName      *string
	AttendeeName     *string
	ContactPhone     *string
	Source           Source
	ServiceID        *uuid.UUID
	ServiceName      *string
	PriceEur         *string
	Start            time.Time `db:"starts_at"`
	End              time.Time `db:"ends_at"`
	Note             *string
	Status           BookingStatus
	CancellationNote *string
	EarlierSlotAlert bool
	EarlierSlotStart *time.Time
	CreatedAt        time.Time
	RequiresCall     bool `db:"-"`
}

// CancellableUntil returns the last instant at which the patient can cancel or move b.
func (b Booking) CancellableUntil() time.Time { return b.Start.Add(-cancellationNotice) }

func (b Booking) getPeriod() schedule.Period { return schedule.NewPeriod(b.Start, b.End) }

func (b Booking) getDurationMinutes() int { return int(b.End.Sub(b.Start).Minutes()) }

// applyTime sets the fields that depend on now. An ended booking is completed before the hourly job stores that.
func (b *Booking) applyTime(now time.Time) {
	b.RequiresCall = b.Source == SourceStaff || b.Start.Sub(now) <= callWindow
	if b.Status == BookingConfirmed && !b.End.After(now) {
		b.Status = BookingCompleted
	}
}

const bookingColumns = `
	id,` + partyColumns + `,
	patient_user_id,
	coalesce(caller_name, (SELECT display_name FROM users WHERE id = patient_user_id)) AS patient_name,
	attendee_name, contact_phone, source, service_id, service_name, price_eur::text, starts_at, ends_at,
	note, status, cancellation_note, earlier_slot_alert, earlier_slot_start, created_at`

func selectBookings(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, clause string, args pgx.NamedArgs,
) ([]Booking, error) {
	bookings, err := selectInScope[Booking](ctx, db, actor, now, "bookings", bookingColumns, clause, args)
	for index := range bookings {
		bookings[index].applyTime(now)
	}
	return bookings, err
}

func loadBooking(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, bookingID uuid.UUID,
) (Booking, error) {
	return getOnlyRow(selectBookings(ctx, db, actor, now, `id = @id`, pgx.NamedArgs{"id": bookingID}))
}

// LoadBookings returns those of bookingIDs that actor may see, soonest first.
func LoadBookings(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, bookingIDs []uuid.UUID,
) ([]Booking, error) {
	return selectBookings(ctx, db, actor, now, `id = ANY (@ids) ORDER BY starts_at, id`,
		pgx.NamedArgs{"ids": bookingIDs})
}

// ListBookingsBetween returns the confirmed and completed bookings that actor may see
// and that start in [from, to), soonest first. A nil providerID selects every calendar.
func ListBookingsBetween(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time,
	providerID *uuid.UUID, from, to time.Time,
) ([]Booking, error) {
	return selectBookings(ctx, db, actor, now, providerCondition+`
		AND status IN ('confirmed', 'completed')
		AND starts_at >= @from AND starts_at < @to
		ORDER BY starts_at, id`,
		pgx.NamedArgs{"provider_id": providerID, "from": from, "to": to})
}
