package schedule

import (
	"time"

	"vizita.app/server/internal/localtime"
)

// Holiday is one occurrence of a public holiday.
type Holiday struct {
	Date localtime.Date
	Key  string
}

// fixedHolidays are Kosovo's public holidays with a fixed date, in calendar order.
var fixedHolidays = []struct {
	month time.Month
	day   int
	key   string
}{
	{time.January, 1, "newYear"},
	{time.January, 2, "newYear"},
	{time.January, 7, "orthodoxChristmas"},
	{time.February, 17, "independenceDay"},
	{time.April, 9, "constitutionDay"},
	{time.May, 1, "labourDay"},
	{time.May, 9, "europeDay"},
	{time.December, 25, "catholicChristmas"},
}

// ListHolidays returns the next occurrence of each fixed-date holiday, today included, soonest first.
func (s *Service) ListHolidays() []Holiday {
	today := localtime.DateOf(s.clock.Now())
	currentYear, _, _ := today.YearMonthDay()
	var holidays []Holiday
	for _, year := range []int{currentYear, currentYear + 1} {
		for _, holiday := range fixedHolidays {
			if date := localtime.NewDate(year, holiday.month, holiday.day); date >= today {
				holidays = append(holidays, Holiday{Date: date, Key: holiday.key})
			}
		}
	}
	return holidays[:len(fixedHolidays)]
}
