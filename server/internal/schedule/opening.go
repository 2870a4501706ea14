package schedule

import "time"

// OpeningState says whether a provider is open. At most one field is set.
type OpeningState struct {
	OpenUntil *time.Time
	// OpensAt is nil if the provider is open, or does not open within the window.
	OpensAt *time.Time
}

// GetOpeningState returns the state at the instant for which window was created.
// Intervals that touch count as one. A block of part of a day does not close the provider.
func (c *Calendar) GetOpeningState(window Window) OpeningState {
	now := toUnixMinute(window.now)
	opening, isFound := c.findOpening(window.days, now)
	switch {
	case !isFound:
		return OpeningState{}
	case opening.start <= now:
		return OpeningState{OpenUntil: new(opening.End())}
	default:
		return OpeningState{OpensAt: new(opening.Start())}
	}
}

// findOpening returns the first uninterrupted period of opening hours that ends after now.
func (c *Calendar) findOpening(days []day, now unixMinute) (opening Period, isFound bool) {
	for _, day := range days {
		if c.isClosed(day) {
			continue
		}
		for _, interval := range c.WeeklyHours {
			hours := day.toPeriod(interval.Start, interval.End)
			switch {
			case interval.Weekday != day.weekday || hours.end <= now:
			case !isFound:
				opening, isFound = hours, true
			case hours.start == opening.end:
				opening.end = hours.end
			default:
				return opening, true
			}
		}
	}
	return opening, isFound
}
