package localtime

import (
	"fmt"
	"time"
)

// TimeOfDay is a wall time in minutes since midnight.
type TimeOfDay int16

// The bounds of a day. EndOfDay is valid only as the end of an interval.
const (
	StartOfDay TimeOfDay = 0
	EndOfDay   TimeOfDay = 24 * 60
)

// NewTimeOfDay returns the TimeOfDay of hour and minute.
func NewTimeOfDay(hour, minute int) TimeOfDay { return TimeOfDay(hour*60 + minute) }

// TimeOfDayOf returns the wall time in Kosovo at instant.
func TimeOfDayOf(instant time.Time) TimeOfDay {
	hour, minute, _ := instant.In(Zone).Clock()
	return NewTimeOfDay(hour, minute)
}

// MarshalText formats t as HH:MM.
func (t TimeOfDay) MarshalText() ([]byte, error) {
	return fmt.Appendf(nil, "%02d:%02d", t/60, t%60), nil
}

// UnmarshalText parses HH:MM, 24:00 included.
func (t *TimeOfDay) UnmarshalText(text []byte) error {
	if string(text) == "24:00" {
		*t = EndOfDay
		return nil
	}
	parsed, err := time.Parse("15:04", string(text))
	if err != nil {
		return fmt.Errorf("time must be HH:MM: %w", err)
	}
	*t = NewTimeOfDay(parsed.Hour(), parsed.Minute())
	return nil
}
