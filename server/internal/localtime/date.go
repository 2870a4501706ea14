// Package localtime represents dates and wall times in Kosovo, whatever the server's time zone.
package localtime

import (
	"fmt"
	"time"
	_ "time/tzdata" // Hosts without a zone database still resolve Europe/Belgrade.

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Zone is Kosovo's time zone.
var Zone = mustLoadZone("Europe/Belgrade")

func mustLoadZone(name string) *time.Location {
	zone, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return zone
}

// Date is a calendar date, counted in days since 1970-01-01, so that dates compare and add as integers.
type Date int32

// NewDate returns the Date of year, month and day.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the date in Kosovo at instant.
func DateOf(instant time.Time) Date {
	return NewDate(instant.In(Zone).Date())
}

// At returns, in UTC, the instant at which clocks in Kosovo show timeOfDay on d.
func (d Date) At(timeOfDay TimeOfDay) time.Time {
	year, month, day := d.YearMonthDay()
	return time.Date(year, month, day, 0, int(timeOfDay), 0, 0, Zone).UTC()
}

// YearMonthDay returns the components of d.
func (d Date) YearMonthDay() (int, time.Month, int) { return d.toUTCMidnight().Date() }

// Weekday returns the day of the week of d.
func (d Date) Weekday() time.Weekday { return d.toUTCMidnight().Weekday() }

// String formats d as YYYY-MM-DD.
func (d Date) String() string { return d.toUTCMidnight().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.DateOnly, string(text))
	if err != nil {
		return fmt.Errorf("date must be YYYY-MM-DD: %w", err)
	}
	*d = NewDate(parsed.Date())
	return nil
}

// Bind parses a query parameter for the generated server, which would otherwise read an integer.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid {
		return fmt.Errorf("cannot scan NULL into %T", d)
	}
	*d = NewDate(value.Time.Date())
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.toUTCMidnight(), Valid: true}, nil
}

func (d Date) toUTCMidnight() time.Time { return time.Unix(int64(d)*secondsPerDay, 0).UTC() }
