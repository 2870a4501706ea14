package schedule

import (
	"time"

	"vizita.app/server/internal/localtime"
)

// WindowDayCount is the number of days that a patient can book: today through today + 13.
const WindowDayCount = 14

// minimumNotice is how far ahead a slot must start for a patient to book it.
const minimumNotice = time.Hour

// Window is a range of days with the rule that says which of their slots are too early.
// Creating one reads the time zone and using one does not, so share it between the calendars of a request.
type Window struct {
	now time.Time
	// A slot is offered if it starts at or after earliestStart and ends after now.
	earliestStart unixMinute
	days          []day
}

// NewPatientWindow returns the slots that patients can book at now.
func NewPatientWindow(now time.Time) Window {
	earliestStart := toUnixMinute(now.Add(minimumNotice + time.Minute - time.Nanosecond))
	return Window{now: now, earliestStart: earliestStart, days: newDays(localtime.DateOf(now), WindowDayCount)}
}

// NewStaffWindow returns the slots that staff can book on dayCount days from fromDate.
// A slot in progress is included, for a walk-in patient.
func NewStaffWindow(now time.Time, fromDate localtime.Date, dayCount int) Window {
	return Window{now: now, days: newDays(fromDate, dayCount)}
}

// DropDaysBefore returns w without the days before date.
func (w Window) DropDaysBefore(date localtime.Date) Window {
	for len(w.days) > 0 && w.days[0].date < date {
		w.days = w.days[1:]
	}
	return w
}

func (w Window) includesSlot(slot Period) bool {
	return slot.start >= w.earliestStart && slot.end > toUnixMinute(w.now)
}

// day converts the wall times of one date to instants by arithmetic.
type day struct {
	date     localtime.Date
	weekday  int16
	midnight unixMinute
	// At clockChange the clocks move forward by shiftMinutes. Both are 0 on a day without a change.
	clockChange  unixMinute
	shiftMinutes unixMinute
}

func newDays(fromDate localtime.Date, dayCount int) []day {
	days := make([]day, dayCount)
	for index := range days {
		days[index] = newDay(fromDate + localtime.Date(index))
	}
	return days
}

func newDay(date localtime.Date) day {
	midnight := date.At(localtime.StartOfDay)
	result := day{date: date, weekday: int16(date.Weekday()), midnight: toUnixMinute(midnight)}
	lengthMinutes := toUnixMinute(date.At(localtime.EndOfDay)) - result.midnight
	result.shiftMinutes = unixMinute(localtime.EndOfDay) - lengthMinutes
	if result.shiftMinutes != 0 {
		_, clockChange := midnight.In(localtime.Zone).ZoneBounds()
		result.clockChange = toUnixMinute(clockChange)
	}
	return result
}

// toInstant maps a skipped wall time to the clock change, and a repeated one to its first occurrence.
func (d day) toInstant(timeOfDay localtime.TimeOfDay) unixMinute {
	instant := d.midnight + unixMinute(timeOfDay)
	if instant < d.clockChange {
		return instant
	}
	return max(d.clockChange, instant-d.shiftMinutes)
}

func (d day) toPeriod(start, end localtime.TimeOfDay) Period {
	return Period{start: d.toInstant(start), end: d.toInstant(end)}
}

// repeatsWallTime reports whether the clocks showed the wall time of instant once before, until they moved back.
func (d day) repeatsWallTime(instant unixMinute) bool {
	return d.clockChange <= instant && instant < d.clockChange-d.shiftMinutes
}
