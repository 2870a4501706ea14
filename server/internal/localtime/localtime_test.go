package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/localtime"
)

func TestAtFollowsClockChanges(t *testing.T) {
	nine, fourteen := localtime.NewTimeOfDay(9, 0), localtime.NewTimeOfDay(14, 0)

	assert.Equal(t, "2027-03-27T08:00:00Z", localtime.NewDate(2027, 3, 27).At(nine).Format(time.RFC3339))
	assert.Equal(t, "2027-03-28T07:00:00Z", localtime.NewDate(2027, 3, 28).At(nine).Format(time.RFC3339))
	assert.Equal(t, "2027-10-31T13:00:00Z", localtime.NewDate(2027, 10, 31).At(fourteen).Format(time.RFC3339))
}

func TestDateOfUsesKosovoMidnight(t *testing.T) {
	instant := time.Date(2027, 6, 14, 22, 30, 0, 0, time.UTC)

	assert.Equal(t, "2027-06-15", localtime.DateOf(instant).String())
}

func TestDateRejectsADayThatDoesNotExist(t *testing.T) {
	var date localtime.Date

	assert.Error(t, date.UnmarshalText([]byte("2027-02-30")))
}

func TestEndOfDayIsTheNextMidnight(t *testing.T) {
	var end localtime.TimeOfDay
	require.NoError(t, end.UnmarshalText([]byte("24:00")))
	date := localtime.NewDate(2027, 1, 12)

	assert.Equal(t, (date + 1).At(localtime.StartOfDay), date.At(end))
}
