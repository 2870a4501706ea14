// Dates are `YYYY-MM-DD` and times `HH:MM`, both in Kosovo, whatever the device's zone.
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';

/** An RFC 3339 string or milliseconds since the epoch. */
export type Instant = string | number;

const timeZone = 'Europe/Belgrade';
const msPerDay = 24 * 60 * 60 * 1000;

/** Weekday numbers (0 is Sunday) in display order. */
export const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0] as const;

// formatInTimeZone is an hour off inside the device zone's daylight-saving gap.
const wallClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone,
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

function getWallClockParts(instant: Instant) {
  const parts = wallClockFormat.formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(({type, value}) => [type, value]));
}

export function toLocalDate(instant: Instant): string {
  const {year, month, day} = getWallClockParts(instant);
  return `${year}-${month}-${day}`;
}

export function toLocalTime(instant: Instant): string {
  const {hour, minute} = getWallClockParts(instant);
  return `${hour}:${minute}`;
}

export function toInstant(date: string, time: string): string {
  return fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();
}

export const getToday = () => toLocalDate(Date.now());

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * msPerDay)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / msPerDay;
}

/** `monthIndex` 0 is January and `weekday` 0 is Sunday. */
export function getDateParts(date: string) {
  const midnight = new Date(date);
  return {
    year: midnight.getUTCFullYear(),
    monthIndex: midnight.getUTCMonth(),
    day: midnight.getUTCDate(),
    weekday: midnight.getUTCDay(),
  };
}
