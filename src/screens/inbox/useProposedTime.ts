import {useState} from 'react';
import {api, type AppointmentRequest} from '../../api';
import {useNow} from '../../hooks/useNow';
import {getToday, toLocalDate, toLocalTime} from '../../utils/time';

const noon = '12:00';
const maxSuggestionCount = 8;

function isInPartOfDay(time: string, {partOfDay}: AppointmentRequest) {
  return (
    partOfDay === 'any' || partOfDay === (time < noon ? 'morning' : 'afternoon')
  );
}

/** The time to propose. Until the user picks one, it is the first free slot that suits the patient. */
export function useProposedTime(request: AppointmentRequest) {
  const now = useNow();
  const [picked, setPicked] = useState<{date: string; time?: string}>();
  const today = getToday();
  const fromDate =
    picked?.date ?? (request.fromDate > today ? request.fromDate : today);
  const toDate = picked?.date ?? request.toDate;
  const query = api.useListStaffSlotsQuery({
    id: request.providerId,
    from: fromDate,
  });

  const freeTimes = (query.currentData?.days ?? [])
    .filter(day => day.date <= toDate)
    .flatMap(day => day.slots)
    .filter(({start}) => Date.parse(start) > now)
    .map(({start}) => ({date: toLocalDate(start), time: toLocalTime(start)}))
    .filter(({time}) => isInPartOfDay(time, request));
  const date = freeTimes[0]?.date ?? fromDate;
  const fallbackTime = request.partOfDay === 'afternoon' ? '14:00' : '09:00';

  return {
    date,
    time: picked?.time ?? freeTimes[0]?.time ?? fallbackTime,
    suggestedTimes: freeTimes
      .filter(freeTime => freeTime.date === date)
      .slice(0, maxSuggestionCount)
      .map(({time}) => time),
    isLoading: query.isFetching && !query.currentData,
    selectDate: (pickedDate: string) => setPicked({date: pickedDate}),
    selectTime: (time: string) => setPicked({date, time}),
  };
}
