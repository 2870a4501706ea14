import {fromZonedTime} from 'date-fns-tz';

const timeZone = 'Europe/Belgrade';
// The Swedish locale formats dates as YYYY-MM-DD.
const dateFormat = new Intl.DateTimeFormat('sv', {timeZone});

/** The date in Kosovo, `dayOffset` days from today, as YYYY-MM-DD. */
export function getKosovoDate(dayOffset: number): string {
  const date = new Date(dateFormat.format(new Date()));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

/** The instant of the Kosovo wall time `time` (HH:MM), `dayOffset` days from today. */
export function getKosovoInstant(dayOffset: number, time: string): Date {
  return fromZonedTime(`${getKosovoDate(dayOffset)}T${time}`, timeZone);
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
