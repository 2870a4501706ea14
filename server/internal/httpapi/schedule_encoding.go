package httpapi

import "vizita.app/server/internal/schedule"

func encodeSlotDays(days []schedule.SlotDay) SlotDays {
	return SlotDays{Days: mapSlice(days, func(day schedule.SlotDay) SlotDay {
		return SlotDay{Date: day.Date, Slots: mapSlice(day.Slots, encodeSlot)}
	})}
}

func encodeSlot(slot schedule.Period) Slot { return Slot{Start: slot.Start(), End: slot.End()} }

func encodeWeeklyInterval(interval schedule.WeeklyInterval) WeeklyInterval {
	return WeeklyInterval{Weekday: int(interval.Weekday), Start: interval.Start, End: interval.End}
}
