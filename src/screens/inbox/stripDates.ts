import {addDays, countDaysBetween, getToday} from '../../utils/time';

const stripDayCount = 14;

/** The first date of the strip that shows `date`. Strips follow each other from today, in both directions. */
export function getStripStart(date: string): string {
  const today = getToday();
  const stripIndex = Math.floor(countDaysBetween(today, date) / stripDayCount);
  return addDays(today, stripIndex * stripDayCount);
}

export const listStripDates = (fromDate: string) =>
  Array.from({length: stripDayCount}, (_, index) => addDays(fromDate, index));
