package httpapi

import "vizita.app/server/internal/schedule"

func encodeSlotDays(days []schedule.SlotDay) SlotDays {
	return SlotDays{Days: mapSlice(days, func(day schedule.SlotDay) SlotDay {
		return SlotDay{Date: day.Date, Closed: day.IsClosed, Slots: mapSlice(day.Slots, encodeSlot)}
	})}
}

func encodeSlot(slot schedule.Period) Slot { return Slot{Start: slot.Start(), End: slot.End()} }

func encodeWeeklyInterval(interval schedule.WeeklyInterval) WeeklyInterval {
	return WeeklyInterval{Weekday: int(interval.Weekday), Start: interval.Start, End: interval.End}
}

func decodeWeeklyHours(weeklyHours []WeeklyInterval) []schedule.WeeklyInterval {
	return mapSlice(weeklyHours, func(interval WeeklyInterval) schedule.WeeklyInterval {
		return schedule.WeeklyInterval{Weekday: int16(interval.Weekday), Start: interval.Start, End: interval.End}
	})
}

func encodeSchedule(settings schedule.Settings) Schedule {
	return Schedule{
		SlotMinutes:     ScheduleSlotMinutes(settings.SlotMinutes),
		RequestsEnabled: settings.RequestsEnabled,
		BookingsEnabled: settings.BookingsEnabled,
		WeeklyHours:     mapSlice(settings.WeeklyHours, encodeWeeklyInterval),
	}
}

func decodeSchedule(body Schedule) schedule.Settings {
	return schedule.Settings{
		SlotMinutes:     int(body.SlotMinutes),
		RequestsEnabled: body.RequestsEnabled,
		BookingsEnabled: body.BookingsEnabled,
		WeeklyHours:     decodeWeeklyHours(body.WeeklyHours),
	}
}

func encodeTimeOff(timeOff schedule.TimeOff) BlockedDate {
	encoded := BlockedDate{
		ID:         timeOff.ID,
		ProviderID: timeOff.ProviderID,
		FromDate:   timeOff.FromDate,
		ToDate:     timeOff.ToDate,
		Reason:     timeOff.Reason,
	}
	if !timeOff.IsAllDay() {
		encoded.Start, encoded.End = &timeOff.Start, &timeOff.End
	}
	return encoded
}

func decodeTimeOff(input BlockedDateInput) schedule.TimeOffInput {
	return schedule.TimeOffInput{
		FromDate: input.FromDate,
		ToDate:   input.ToDate,
		Start:    input.Start,
		End:      input.End,
		Reason:   getOrZero(input.Reason),
	}
}

func encodeHoliday(holiday schedule.Holiday) Holiday {
	return Holiday{Date: holiday.Date, Key: HolidayKey(holiday.Key)}
}
