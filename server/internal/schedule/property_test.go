package schedule_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

const (
	propertySeedCount = 300
	gridMinutes       = 5
)

// scenario is a random calendar whose 14 days usually include a clock change.
type scenario struct {
	now             time.Time
	calendar        *schedule.Calendar
	durationMinutes int
}

var scenarioGenerator = rapid.Custom(func(t *rapid.T) scenario {
	anchor := rapid.SampledFrom([]localtime.Date{
		localtime.NewDate(2027, 3, 28), localtime.NewDate(2027, 10, 31), localtime.NewDate(2028, 1, 1),
	}).Draw(t, "anchor")
	now := anchor.At(localtime.EndOfDay).Add(-time.Duration(rapid.IntRange(0, 14*24*3600).Draw(t, "seconds")) * time.Second)
	firstDate := localtime.DateOf(now)
	calendar := &schedule.Calendar{
		SlotMinutes:     rapid.SampledFrom([]int{15, 20, 30, 60}).Draw(t, "slotMinutes"),
		AcceptsBookings: true,
	}
	for weekday := range int16(7) {
		for _, bounds := range drawWallRanges(t, 3) {
			calendar.WeeklyHours = append(calendar.WeeklyHours,
				schedule.WeeklyInterval{Weekday: weekday, Start: bounds[0], End: bounds[1]})
		}
	}
	for _, bounds := range drawWallRanges(t, 2) {
		fromDate := firstDate + localtime.Date(rapid.IntRange(-2, 13).Draw(t, "blockOffset"))
		toDate := fromDate + localtime.Date(rapid.IntRange(0, 3).Draw(t, "blockDayCount"))
		calendar.Blocks = append(calendar.Blocks,
			schedule.Block{FromDate: fromDate, ToDate: toDate, Start: bounds[0], End: bounds[1]})
	}
	for date := firstDate; date < firstDate+schedule.WindowDayCount; date++ {
		for _, bounds := range drawWallRanges(t, 2) {
			calendar.Bookings = append(calendar.Bookings, schedule.NewPeriod(date.At(bounds[0]), date.At(bounds[1])))
		}
	}
	return scenario{now, calendar, rapid.SampledFrom([]int{10, 30, 45, 90}).Draw(t, "durationMinutes")}
})

// drawWallRanges returns disjoint ranges in order. No bound lies from 02:00 through 03:00, for which
// package time leaves the result of a clock change unspecified; ranges do span that hour.
func drawWallRanges(t *rapid.T, maxCount int) [][]localtime.TimeOfDay {
	wallTime := rapid.Map(rapid.IntRange(0, 24*60/gridMinutes), func(step int) localtime.TimeOfDay {
		return localtime.TimeOfDay(step * gridMinutes)
	}).Filter(func(value localtime.TimeOfDay) bool { return value < toWallTime(2) || value > toWallTime(3) })
	boundCount := 2 * rapid.IntRange(0, maxCount).Draw(t, "rangeCount")
	bounds := rapid.SliceOfNDistinct(wallTime, boundCount, boundCount, rapid.ID).Draw(t, "bounds")
	slices.Sort(bounds)
	return slices.Collect(slices.Chunk(bounds, 2))
}

func checkScenarios(t *testing.T, check func(s scenario, window schedule.Window, seed int)) {
	t.Helper()
	for seed := range propertySeedCount {
		s := scenarioGenerator.Example(seed)
		check(s, schedule.NewPatientWindow(s.now), seed)
	}
}

// listReferenceSlots applies the rules by brute force, with package time doing each zone conversion.
func listReferenceSlots(s scenario) []schedule.Period {
	var slots []schedule.Period
	step, duration := time.Duration(s.calendar.SlotMinutes)*time.Minute, time.Duration(s.durationMinutes)*time.Minute
	for offset := range localtime.Date(schedule.WindowDayCount) {
		date := localtime.DateOf(s.now) + offset
		busy := slices.Clone(s.calendar.Bookings)
		for _, block := range s.calendar.Blocks {
			if block.FromDate <= date && date <= block.ToDate {
				busy = append(busy, schedule.NewPeriod(date.At(block.Start), date.At(block.End)))
			}
		}
		for _, interval := range s.calendar.WeeklyHours {
			if time.Weekday(interval.Weekday) != date.Weekday() {
				continue
			}
			for start := date.At(interval.Start); !start.Add(duration).After(date.At(interval.End)); start = start.Add(step) {
				isBusy := slices.ContainsFunc(busy, func(period schedule.Period) bool {
					return period.Start().Before(start.Add(duration)) && period.End().After(start)
				})
				isRepeated := localtime.TimeOfDayOf(start) == localtime.TimeOfDayOf(start.Add(-time.Hour))
				if !isBusy && !isRepeated && start.Sub(s.now) >= time.Hour {
					slots = append(slots, schedule.NewPeriod(start, start.Add(duration)))
				}
			}
		}
	}
	return slots
}

func flattenSlots(days []schedule.SlotDay) []schedule.Period {
	var slots []schedule.Period
	for _, day := range days {
		slots = append(slots, day.Slots...)
	}
	return slots
}

func TestSlotsEqualTheBruteForceReference(t *testing.T) {
	checkScenarios(t, func(s scenario, window schedule.Window, seed int) {
		actual := flattenSlots(s.calendar.ListSlots(window, s.durationMinutes))

		require.Equal(t, listReferenceSlots(s), actual, "seed %d", seed)
	})
}

func TestNextSlotIsTheFirstListedSlot(t *testing.T) {
	checkScenarios(t, func(s scenario, window schedule.Window, seed int) {
		var expected time.Time
		if slots := flattenSlots(s.calendar.ListSlots(window, 0)); len(slots) > 0 {
			expected = slots[0].Start()
		}

		actual, _ := s.calendar.FindNextSlot(window)

		require.Equal(t, expected, actual, "seed %d", seed)
	})
}

func TestCheckSlotAcceptsExactlyTheListedSlots(t *testing.T) {
	checkScenarios(t, func(s scenario, window schedule.Window, seed int) {
		var accepted []schedule.Period
		first := s.now.Truncate(time.Hour)
		for start := first; start.Before(first.AddDate(0, 0, 15)); start = start.Add(gridMinutes * time.Minute) {
			if slot, err := s.calendar.CheckSlot(window, start, s.durationMinutes); err == nil {
				accepted = append(accepted, slot)
			}
		}

		require.Equal(t, flattenSlots(s.calendar.ListSlots(window, s.durationMinutes)), accepted, "seed %d", seed)
	})
}
