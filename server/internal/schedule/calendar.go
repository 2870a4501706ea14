package schedule

import (
	"slices"
	"sort"
	"time"

	"vizita.app/server/internal/localtime"
)

// Calendar holds what the free slots of one provider depend on.
// It is compact, because the search index keeps one for every published provider.
type Calendar struct {
	SlotMinutes int
	// AcceptsBookings is true for a published provider with online booking on.
	AcceptsBookings bool
	// WeeklyHours is sorted by weekday, then start.
	WeeklyHours []WeeklyInterval
	Blocks      []Block
	// Bookings holds the confirmed bookings in time order. They never overlap.
	Bookings []Period
}

// WeeklyInterval is a half-open range of working hours on one weekday.
type WeeklyInterval struct {
	// Weekday 0 is Sunday.
	Weekday int16
	Start   localtime.TimeOfDay
	End     localtime.TimeOfDay
}

// Block is time off from Start to End on each day from FromDate through ToDate.
type Block struct {
	FromDate localtime.Date
	ToDate   localtime.Date
	Start    localtime.TimeOfDay
	End      localtime.TimeOfDay
}

// IsAllDay reports whether b blocks whole days.
func (b Block) IsAllDay() bool { return b.Start == localtime.StartOfDay && b.End == localtime.EndOfDay }

func (b Block) includesDate(date localtime.Date) bool { return b.FromDate <= date && date <= b.ToDate }

func (b Block) overlaps(day day, period Period) bool {
	return b.includesDate(day.date) && day.toPeriod(b.Start, b.End).Overlaps(period)
}

// unixMinute is an instant in whole minutes since the Unix epoch.
type unixMinute int32

func toUnixMinute(instant time.Time) unixMinute { return unixMinute(instant.Unix() / 60) }

func (m unixMinute) toTime() time.Time { return time.Unix(int64(m)*60, 0).UTC() }

// Period is a half-open range of instants with a resolution of one minute.
type Period struct {
	start, end unixMinute
}

// NewPeriod returns the Period from start to end.
func NewPeriod(start, end time.Time) Period {
	return Period{start: toUnixMinute(start), end: toUnixMinute(end)}
}

// Start returns the first instant of p, in UTC.
func (p Period) Start() time.Time { return p.start.toTime() }

// End returns the first instant after p, in UTC.
func (p Period) End() time.Time { return p.end.toTime() }

// Overlaps reports whether p and other share an instant.
func (p Period) Overlaps(other Period) bool { return max(p.start, other.start) < min(p.end, other.end) }

func (p Period) contains(other Period) bool { return p.start <= other.start && other.end <= p.end }

func (c *Calendar) isBlocked(day day, period Period) bool {
	for _, block := range c.Blocks {
		if block.overlaps(day, period) {
			return true
		}
	}
	return false
}

func (c *Calendar) isClosed(day day) bool {
	hasHours := slices.ContainsFunc(c.WeeklyHours, func(interval WeeklyInterval) bool {
		return interval.Weekday == day.weekday
	})
	return !hasHours || slices.ContainsFunc(c.Blocks, func(block Block) bool {
		return block.IsAllDay() && block.includesDate(day.date)
	})
}

func (c *Calendar) isBooked(period Period) bool {
	index := sort.Search(len(c.Bookings), func(index int) bool { return c.Bookings[index].end > period.start })
	return index < len(c.Bookings) && c.Bookings[index].start < period.end
}
