package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

func getStateAt(calendar *schedule.Calendar, hour int) schedule.OpeningState {
	return calendar.GetOpeningState(schedule.NewPatientWindow(fixture.GetInstant(0, hour, 0)))
}

func TestProviderIsOpenFromOpeningTime(t *testing.T) {
	expected := schedule.OpeningState{OpenUntil: new(fixture.GetInstant(0, 17, 0))}

	assert.Equal(t, expected, getStateAt(newCalendar(9, 17), 9))
}

func TestProviderIsClosedFromClosingTime(t *testing.T) {
	expected := schedule.OpeningState{OpensAt: new(fixture.GetInstant(1, 9, 0))}

	assert.Equal(t, expected, getStateAt(newCalendar(9, 17), 17))
}

func TestOpeningContinuesPastMidnight(t *testing.T) {
	calendar := &schedule.Calendar{WeeklyHours: []schedule.WeeklyInterval{newInterval(1, 20, 24), newInterval(2, 0, 6)}}

	assert.Equal(t, schedule.OpeningState{OpenUntil: new(fixture.GetInstant(1, 6, 0))}, getStateAt(calendar, 21))
}

func TestDaysOffCloseTheProvider(t *testing.T) {
	calendar := newCalendar(9, 17)
	calendar.Blocks = []schedule.Block{{FromDate: today, ToDate: today + 1, End: localtime.EndOfDay}}

	assert.Equal(t, schedule.OpeningState{OpensAt: new(fixture.GetInstant(2, 9, 0))}, getStateAt(calendar, 10))
}

func TestProviderWithoutHoursHasNoOpeningState(t *testing.T) {
	assert.Zero(t, getStateAt(&schedule.Calendar{}, 10))
}
