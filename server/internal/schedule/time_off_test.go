package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

var tomorrowOff = schedule.TimeOffInput{FromDate: today + 1, ToDate: today + 1}

func (p practice) createTimeOff(t *testing.T, input schedule.TimeOffInput) schedule.TimeOff {
	t.Helper()
	created, err := p.service.CreateTimeOff(t.Context(), p.owner, p.providerID, []schedule.TimeOffInput{input})
	require.NoError(t, err)
	return created[0]
}

func (p practice) listTimeOff(t *testing.T) []schedule.TimeOff {
	t.Helper()
	timeOff, err := p.service.ListTimeOff(t.Context(), p.owner, p.providerID)
	require.NoError(t, err)
	return timeOff
}

func TestTimeOffRangeIncludesBothDates(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	p.createTimeOff(t, schedule.TimeOffInput{FromDate: today + 1, ToDate: today + 2})

	assert.NotEmpty(t, p.listStarts(t, 0))
	assert.Empty(t, p.listStarts(t, 1))
	assert.Empty(t, p.listStarts(t, 2))
	assert.NotEmpty(t, p.listStarts(t, 3))
}

func TestTimeOffForPartOfADayKeepsTheRest(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	p.createTimeOff(t, schedule.TimeOffInput{
		FromDate: today + 1, ToDate: today + 1, Start: new(toWallTime(9)), End: new(toWallTime(16)),
	})

	assert.Equal(t, []string{"16:00", "16:30"}, p.listStarts(t, 1))
}

func TestDeleteTimeOffRestoresTheSlots(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	timeOff := p.createTimeOff(t, tomorrowOff)

	require.NoError(t, p.service.DeleteTimeOff(t.Context(), p.owner, p.providerID, timeOff.ID))

	assert.Len(t, p.listStarts(t, 1), 16)
}

func TestDeleteTimeOffOfAnotherProviderIsNotFound(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	timeOff := p.createTimeOff(t, tomorrowOff)
	other := p.CreateStaff(p.CreateProvider(fixture.Provider{}), fixture.User{})

	err := p.service.DeleteTimeOff(t.Context(), other, other.ProviderID, timeOff.ID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestListTimeOffOmitsEndedEntries(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.createTimeOff(t, tomorrowOff)
	ongoing := p.createTimeOff(t, schedule.TimeOffInput{FromDate: today, ToDate: today + 2, Reason: "Congress"})

	p.Clock.Set(fixture.GetInstant(2, 0, 0))

	assert.Equal(t, []schedule.TimeOff{ongoing}, p.listTimeOff(t))
}

func TestListTimeOffOmitsTheBlockOfAnAcceptedRequest(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateRequest(fixture.Request{
		ProviderID: p.providerID, PatientUserID: p.owner.UserID, ProposedStart: new(fixture.GetInstant(1, 9, 0)),
	})

	p.Exec(`UPDATE appointment_requests SET blocked_date_id = $1`, p.createTimeOff(t, tomorrowOff).ID)

	assert.Empty(t, p.listTimeOff(t))
}

func TestCreateTimeOffSavesNothingIfOneItemIsRefused(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	nine := new(toWallTime(9))
	for name, test := range map[string]struct {
		input schedule.TimeOffInput
		field string
		code  apperror.FieldCode
	}{
		"past date":      {schedule.TimeOffInput{FromDate: today - 1, ToDate: today}, "fromDate", apperror.InPast},
		"reversed dates": {schedule.TimeOffInput{FromDate: today + 1, ToDate: today}, "toDate", apperror.EndBeforeStart},
		"distant date":   {schedule.TimeOffInput{FromDate: today, ToDate: today + 9000}, "toDate", apperror.OutOfRange},
		"start only":     {schedule.TimeOffInput{FromDate: today, ToDate: today, Start: nine}, "end", apperror.Required},
		"empty hours": {
			schedule.TimeOffInput{FromDate: today, ToDate: today, Start: nine, End: nine}, "end", apperror.EndBeforeStart,
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := p.service.CreateTimeOff(t.Context(), p.owner, p.providerID, []schedule.TimeOffInput{tomorrowOff, test.input})

			fixture.RequireFieldError(t, err, "items.1."+test.field, test.code)
			assert.Empty(t, p.listTimeOff(t))
		})
	}
}

func TestCreateTimeOffStopsAt200Entries(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.Exec(`
		INSERT INTO blocked_dates (provider_id, from_date, to_date)
		SELECT $1, $2::date + day, $2::date + day
		FROM generate_series(2, 201) AS day`,
		p.providerID, today)

	_, err := p.service.CreateTimeOff(t.Context(), p.owner, p.providerID, []schedule.TimeOffInput{tomorrowOff})

	assert.ErrorIs(t, err, apperror.ErrListLimitReached)
}

func TestHolidaysCoverTheNext12MonthsFromToday(t *testing.T) {
	now := localtime.NewDate(2027, 2, 17).At(toWallTime(12))

	var dates []string
	for _, holiday := range schedule.NewService(nil, clock.NewManual(now)).ListHolidays() {
		dates = append(dates, holiday.Date.String())
	}

	assert.Equal(t, []string{
		"2027-02-17", "2027-04-09", "2027-05-01", "2027-05-09", "2027-12-25", "2028-01-01", "2028-01-02", "2028-01-07",
	}, dates)
}

func TestRepeatedTimeOffReturnsTheExistingRowWithTheNewReason(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	first := p.createTimeOff(t, tomorrowOff)

	repeated := p.createTimeOff(t, schedule.TimeOffInput{FromDate: today + 1, ToDate: today + 1, Reason: "Congress"})

	assert.Equal(t, first.ID, repeated.ID)
	assert.Equal(t, new("Congress"), repeated.Reason)
	assert.Len(t, p.listTimeOff(t), 1)
}
