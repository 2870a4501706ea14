package schedule

import "vizita.app/server/internal/localtime"

// Change is an edit of a calendar that is not saved yet.
type Change struct {
	// WeeklyHours replaces the weekly hours unless it is nil.
	WeeklyHours *[]WeeklyInterval
	TimeOff     []TimeOffInput
}

// Validate applies the rules that saving c on today would apply.
func (c Change) Validate(today localtime.Date) error {
	fields := validateTimeOff("blockedDates", c.TimeOff, today)
	if c.WeeklyHours != nil {
		fields = append(fields, validateWeeklyHours(*c.WeeklyHours)...)
	}
	return fields.Err()
}

// AffectsBooking reports whether c puts time off over booking or moves the hours of current away from it.
// A booking that an earlier change left outside the hours is not reported again.
func (c Change) AffectsBooking(current *Calendar, booking Period) bool {
	day := newDay(localtime.DateOf(booking.Start()))
	for _, input := range c.TimeOff {
		if input.toBlock().overlaps(day, booking) {
			return true
		}
	}
	return c.WeeklyHours != nil &&
		isWithinHours(current.WeeklyHours, day, booking) && !isWithinHours(*c.WeeklyHours, day, booking)
}

func isWithinHours(weeklyHours []WeeklyInterval, day day, period Period) bool {
	for _, interval := range weeklyHours {
		if interval.Weekday == day.weekday && day.toPeriod(interval.Start, interval.End).contains(period) {
			return true
		}
	}
	return false
}
