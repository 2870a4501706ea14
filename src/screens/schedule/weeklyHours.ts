import type {Schedule, WeeklyInterval} from '../../api';

const mondayToFriday = [1, 2, 3, 4, 5];
const defaultHours = {start: '09:00', end: '17:00'};
const maxIntervalsPerDay = 6;

export const listIntervals = (weeklyHours: WeeklyInterval[], weekday: number) =>
  weeklyHours.filter(interval => interval.weekday === weekday);

export const closeDay = (weeklyHours: WeeklyInterval[], weekday: number) =>
  weeklyHours.filter(interval => interval.weekday !== weekday);

/** Gives `weekday` the hours of the closest earlier open day, or 09:00 to 17:00 if every day is closed. */
export function openDay(
  weeklyHours: WeeklyInterval[],
  weekday: number,
): WeeklyInterval[] {
  const template = [6, 5, 4, 3, 2, 1]
    .map(offset => listIntervals(weeklyHours, (weekday + offset) % 7))
    .find(intervals => intervals.length > 0) ?? [defaultHours];
  return [...weeklyHours, ...template.map(hours => ({...hours, weekday}))];
}

/** Replaces the hours of Monday to Friday with those of `sourceWeekday`. */
export function copyToWeekdays(
  weeklyHours: WeeklyInterval[],
  sourceWeekday: number,
): WeeklyInterval[] {
  const template = listIntervals(weeklyHours, sourceWeekday);
  return [
    ...weeklyHours.filter(({weekday}) => !mondayToFriday.includes(weekday)),
    ...mondayToFriday.flatMap(weekday =>
      template.map(hours => ({...hours, weekday})),
    ),
  ];
}

/** Two hours that follow the day's last interval after a break, or undefined if the day has no room. */
export function suggestInterval(
  weeklyHours: WeeklyInterval[],
  weekday: number,
): WeeklyInterval | undefined {
  const intervals = listIntervals(weeklyHours, weekday);
  const startHour =
    Math.max(...intervals.map(({end}) => Number(end.slice(0, 2)))) + 1;
  if (startHour >= 24 || intervals.length >= maxIntervalsPerDay) {
    return undefined;
  }
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  return {
    weekday,
    start: formatHour(startHour),
    end: formatHour(Math.min(startHour + 2, 24)),
  };
}

const serializeSchedule = (schedule: Schedule) =>
  JSON.stringify([
    schedule.slotMinutes,
    schedule.bookingsEnabled,
    schedule.requestsEnabled,
    schedule.weeklyHours
      .map(({weekday, start, end}) => `${weekday} ${start} ${end}`)
      .sort(),
  ]);

/** The order of the intervals does not matter. */
export const areSchedulesEqual = (first: Schedule, second: Schedule) =>
  serializeSchedule(first) === serializeSchedule(second);
