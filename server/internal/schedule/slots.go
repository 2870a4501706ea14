package schedule

import (
	"cmp"
	"time"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/localtime"
)

// SlotDay holds the free slots of one date in time order.
type SlotDay struct {
	Date  localtime.Date
	Slots []Period
	// IsClosed distinguishes a day without hours, or a day off, from one that is fully booked.
	IsClosed bool
}

// ListSlots returns the free slots of each day of window. A durationMinutes of 0 means the slot length.
// It ignores AcceptsBookings, which does not apply to staff.
func (c *Calendar) ListSlots(window Window, durationMinutes int) []SlotDay {
	slotDays := make([]SlotDay, len(window.days))
	for index, day := range window.days {
		slotDays[index] = SlotDay{Date: day.date, IsClosed: c.isClosed(day)}
		c.visitSlots(window, day, durationMinutes, func(slot Period) bool {
			if !c.isBooked(slot) {
				slotDays[index].Slots = append(slotDays[index].Slots, slot)
			}
			return true
		})
	}
	return slotDays
}

// FindNextSlot returns the start of the first free slot of window, without allocating.
// isFound is false if there is none or the provider takes no online bookings.
func (c *Calendar) FindNextSlot(window Window) (start time.Time, isFound bool) {
	if !c.AcceptsBookings {
		return time.Time{}, false
	}
	for _, day := range window.days {
		c.visitSlots(window, day, 0, func(slot Period) bool {
			if c.isBooked(slot) {
				return true
			}
			start, isFound = slot.Start(), true
			return false
		})
		if isFound {
			break
		}
	}
	return start, isFound
}

// CheckSlot returns the free slot that ListSlots offers at start.
// It returns ErrConflict if only a booking overlaps that slot, and ErrSlotNotOffered for any other start.
func (c *Calendar) CheckSlot(window Window, start time.Time, durationMinutes int) (Period, error) {
	var match Period
	isOffered := false
	date := localtime.DateOf(start)
	for _, day := range window.days {
		if day.date == date {
			c.visitSlots(window, day, durationMinutes, func(slot Period) bool {
				match, isOffered = slot, slot.Start().Equal(start)
				return !isOffered
			})
		}
	}
	switch {
	case !isOffered:
		return Period{}, apperror.ErrSlotNotOffered
	case c.isBooked(match):
		return Period{}, apperror.ErrConflict
	default:
		return match, nil
	}
}

// visitSlots calls visit, until it returns false, with each slot that day offers, whether booked or free.
// The slot length sets the starts, and durationMinutes must fit in one interval of the weekly hours.
func (c *Calendar) visitSlots(window Window, day day, durationMinutes int, visit func(Period) bool) {
	step, duration := unixMinute(c.SlotMinutes), unixMinute(cmp.Or(durationMinutes, c.SlotMinutes))
	for _, interval := range c.WeeklyHours {
		if interval.Weekday != day.weekday {
			continue
		}
		hours := day.toPeriod(interval.Start, interval.End)
		for start := hours.start; start+duration <= hours.end; start += step {
			slot := Period{start: start, end: start + duration}
			if window.includesSlot(slot) && !day.repeatsWallTime(start) && !c.isBlocked(day, slot) && !visit(slot) {
				return
			}
		}
	}
}
