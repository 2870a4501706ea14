package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

var today = localtime.DateOf(fixture.Now)

// newCalendar returns a calendar with 30-minute slots that is open between the two hours on all seven days.
func newCalendar(startHour, endHour int) *schedule.Calendar {
	calendar := &schedule.Calendar{SlotMinutes: 30, AcceptsBookings: true}
	for weekday := range int16(7) {
		calendar.WeeklyHours = append(calendar.WeeklyHours, newInterval(weekday, startHour, endHour))
	}
	return calendar
}

func newInterval(weekday int16, startHour, endHour int) schedule.WeeklyInterval {
	return schedule.WeeklyInterval{Weekday: weekday, Start: toWallTime(startHour), End: toWallTime(endHour)}
}

func toWallTime(hour int) localtime.TimeOfDay { return localtime.NewTimeOfDay(hour, 0) }

func newBooking(dayOffset, startHour, endHour int) schedule.Period {
	return schedule.NewPeriod(fixture.GetInstant(dayOffset, startHour, 0), fixture.GetInstant(dayOffset, endHour, 0))
}

func formatStarts(day schedule.SlotDay) []string {
	var starts []string
	for _, slot := range day.Slots {
		starts = append(starts, slot.Start().In(localtime.Zone).Format("15:04"))
	}
	return starts
}

func listStartsTomorrow(calendar *schedule.Calendar, durationMinutes int) []string {
	return formatStarts(calendar.ListSlots(schedule.NewPatientWindow(fixture.Now), durationMinutes)[1])
}

func TestPatientWindowCoversTodayThroughDay13(t *testing.T) {
	days := newCalendar(9, 17).ListSlots(schedule.NewPatientWindow(fixture.Now), 0)

	require.Len(t, days, 14)
	assert.Equal(t, "2027-01-11", days[0].Date.String())
	assert.Equal(t, "2027-01-24", days[13].Date.String())
}

func TestPatientWindowStartsOnLocalDateAfterMidnight(t *testing.T) {
	now := time.Date(2027, 1, 11, 23, 30, 0, 0, time.UTC)

	days := newCalendar(9, 17).ListSlots(schedule.NewPatientWindow(now), 0)

	assert.Equal(t, "2027-01-12", days[0].Date.String())
}

func TestSlotExactlyOneHourAheadIsOffered(t *testing.T) {
	days := newCalendar(9, 10).ListSlots(schedule.NewPatientWindow(fixture.GetInstant(0, 8, 0)), 0)

	assert.Equal(t, []string{"09:00", "09:30"}, formatStarts(days[0]))
}

func TestSlotOneSecondInsideTheHourIsNotOffered(t *testing.T) {
	now := fixture.GetInstant(0, 8, 0).Add(time.Second)

	days := newCalendar(9, 10).ListSlots(schedule.NewPatientWindow(now), 0)

	assert.Equal(t, []string{"09:30"}, formatStarts(days[0]))
}

func TestStaffWindowOffersTheSlotInProgress(t *testing.T) {
	window := schedule.NewStaffWindow(fixture.GetInstant(0, 9, 40), today, 1)

	assert.Equal(t, []string{"09:30", "10:00", "10:30"}, formatStarts(newCalendar(9, 11).ListSlots(window, 0)[0]))
}

func TestSlotsKeepWallTimeAcrossClockChanges(t *testing.T) {
	for _, test := range []struct {
		date     localtime.Date
		hour     int
		expected string
	}{
		{localtime.NewDate(2027, 3, 27), 9, "2027-03-27T08:00:00Z"},
		{localtime.NewDate(2027, 3, 28), 9, "2027-03-28T07:00:00Z"},
		{localtime.NewDate(2027, 10, 31), 14, "2027-10-31T13:00:00Z"},
	} {
		t.Run(test.date.String(), func(t *testing.T) {
			days := newCalendar(test.hour, 17).ListSlots(schedule.NewStaffWindow(fixture.Now, test.date, 1), 0)

			assert.Equal(t, test.expected, days[0].Slots[0].Start().Format(time.RFC3339))
		})
	}
}

func TestSkippedHourHasNoSlots(t *testing.T) {
	window := schedule.NewStaffWindow(fixture.Now, localtime.NewDate(2027, 3, 28), 1)

	days := newCalendar(1, 4).ListSlots(window, 0)

	assert.Equal(t, []string{"01:00", "01:30", "03:00", "03:30"}, formatStarts(days[0]))
}

func TestBookingTakesEverySlotThatItOverlaps(t *testing.T) {
	calendar := newCalendar(9, 11)
	calendar.SlotMinutes = 20
	calendar.Bookings = []schedule.Period{newBooking(1, 9, 10)}

	assert.Equal(t, []string{"10:00", "10:20", "10:40"}, listStartsTomorrow(calendar, 0))
}

func TestServiceEndsByClosingTime(t *testing.T) {
	assert.Equal(t, []string{"15:00", "15:30", "16:00"}, listStartsTomorrow(newCalendar(15, 17), 60))
}

func TestServiceDoesNotSpanTwoIntervals(t *testing.T) {
	calendar := &schedule.Calendar{
		SlotMinutes: 30,
		WeeklyHours: []schedule.WeeklyInterval{newInterval(2, 9, 10), newInterval(2, 10, 11)},
	}

	assert.Equal(t, []string{"09:00", "10:00"}, listStartsTomorrow(calendar, 60))
}

func TestPartialBlockRemovesOnlyItsHours(t *testing.T) {
	calendar := newCalendar(9, 12)
	calendar.Blocks = []schedule.Block{{FromDate: today, ToDate: today + 1, Start: toWallTime(10), End: toWallTime(11)}}

	assert.Equal(t, []string{"09:00", "09:30", "11:00", "11:30"}, listStartsTomorrow(calendar, 0))
}

func TestCheckSlot(t *testing.T) {
	calendar := newCalendar(9, 17)
	calendar.Bookings = []schedule.Period{newBooking(1, 10, 11)}
	calendar.Blocks = []schedule.Block{{FromDate: today + 2, ToDate: today + 2, End: localtime.EndOfDay}}
	for name, test := range map[string]struct {
		start    time.Time
		expected error
	}{
		"accepts a free slot":             {fixture.GetInstant(1, 9, 30), nil},
		"reports a booked slot":           {fixture.GetInstant(1, 10, 30), apperror.ErrConflict},
		"refuses a start between slots":   {fixture.GetInstant(1, 9, 10), apperror.ErrSlotNotOffered},
		"refuses a start with seconds":    {fixture.GetInstant(1, 9, 0).Add(time.Second), apperror.ErrSlotNotOffered},
		"refuses a start at closing time": {fixture.GetInstant(1, 17, 0), apperror.ErrSlotNotOffered},
		"refuses a blocked date":          {fixture.GetInstant(2, 9, 0), apperror.ErrSlotNotOffered},
		"refuses day 14":                  {fixture.GetInstant(14, 9, 0), apperror.ErrSlotNotOffered},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := calendar.CheckSlot(schedule.NewPatientWindow(fixture.Now), test.start, 0)

			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestNextSlotIsAbsentWhileBookingIsOff(t *testing.T) {
	calendar := newCalendar(9, 17)
	calendar.AcceptsBookings = false

	_, isFound := calendar.FindNextSlot(schedule.NewPatientWindow(fixture.Now))

	assert.False(t, isFound)
}

func TestFindNextSlotDoesNotAllocate(t *testing.T) {
	calendar, window := newCalendar(9, 17), schedule.NewPatientWindow(fixture.Now)
	calendar.Bookings = []schedule.Period{newBooking(0, 9, 17)}

	assert.Zero(t, testing.AllocsPerRun(10, func() { calendar.FindNextSlot(window) }))
}

func BenchmarkFindNextSlotAfterOneFullDay(b *testing.B) {
	calendar, window := newCalendar(9, 17), schedule.NewPatientWindow(fixture.Now)
	for hour := 9; hour < 17; hour++ {
		calendar.Bookings = append(calendar.Bookings, newBooking(0, hour, hour+1))
	}
	for b.Loop() {
		calendar.FindNextSlot(window)
	}
}

func TestDayIsClosedWithoutHoursOrWhenOffButNotWhenFull(t *testing.T) {
	calendar := &schedule.Calendar{
		SlotMinutes: 30,
		WeeklyHours: []schedule.WeeklyInterval{newInterval(2, 9, 10), newInterval(3, 9, 10)},
		Blocks:      []schedule.Block{{FromDate: today + 1, ToDate: today + 1, End: localtime.EndOfDay}},
		Bookings:    []schedule.Period{newBooking(2, 9, 10)},
	}

	assert.Equal(t, []schedule.SlotDay{
		{Date: today, IsClosed: true}, {Date: today + 1, IsClosed: true}, {Date: today + 2, IsClosed: false},
	}, calendar.ListSlots(schedule.NewStaffWindow(fixture.Now, today, 3), 0))
}

func TestRepeatedHourOfTheAutumnClockChangeIsOfferedOnce(t *testing.T) {
	window := schedule.NewStaffWindow(fixture.Now, localtime.NewDate(2027, 10, 31), 1)

	var wallTimes []string
	for _, slot := range newCalendar(1, 4).ListSlots(window, 0)[0].Slots {
		wallTimes = append(wallTimes, slot.Start().In(localtime.Zone).Format("15:04"))
	}

	assert.Equal(t, []string{"01:00", "01:30", "02:00", "02:30", "03:00", "03:30"}, wallTimes)
}
