import {useState} from 'react';
import {api, type AppointmentRequest} from '../../api';
import {useNow} from '../../hooks/useNow';
import {toLocalDate, toLocalTime} from '../../utils/time';
import {getPartOfDay, listSlots} from '../booking/slotDays';

const maxSuggestionCount = 8;

/** The time to propose. Until the user picks one, it is the first free slot in the preferred part of a day. */
export function useProposedTime(request: AppointmentRequest) {
  const {partOfDay} = request;
  const now = useNow();
  const today = toLocalDate(now);
  const [picked, setPicked] = useState<{date: string; time?: string}>();
  const fromDate =
    picked?.date ?? (request.fromDate > today ? request.fromDate : today);
  const query = api.useListStaffSlotsQuery({
    id: request.providerId,
    from: fromDate,
  });

  const freeTimes = listSlots(query.currentData?.days)
    .filter(({start}) => Date.parse(start) > now)
    .map(({start}) => ({date: toLocalDate(start), time: toLocalTime(start)}))
    .filter(
      ({time}) => partOfDay === 'any' || partOfDay === getPartOfDay(time),
    );
  const date = picked?.date ?? freeTimes[0]?.date ?? fromDate;
  const suggestedTimes = freeTimes
    .filter(freeTime => freeTime.date === date)
    .slice(0, maxSuggestionCount)
    .map(({time}) => time);
  const fallbackTime = partOfDay === 'afternoon' ? '14:00' : '09:00';

  return {
    date,
    time: picked?.time ?? suggestedTimes[0] ?? fallbackTime,
    suggestedTimes,
    isOutsidePreferredDates: date < request.fromDate || date > request.toDate,
    isLoading: query.isFetching && !query.currentData,
    selectDate: (pickedDate: string) =>
      setPicked({...picked, date: pickedDate}),
    selectTime: (time: string) => setPicked({date, time}),
  };
}
