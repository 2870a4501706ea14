import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {capitalize} from '../utils/text';
import {
  countDaysBetween,
  getDateParts,
  getToday,
  toLocalDate,
  toLocalTime,
  type Instant,
} from '../utils/time';

const msPerMinute = 60_000;

/** Formats dates, amounts and distances in the language of `t`. */
export function createFormat(t: TFunction) {
  const getName = (
    list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays',
    index: number,
  ) => t(`common.calendar.${list}`, {returnObjects: true})[index] ?? '';

  const formatDecimal = (text: string) =>
    text.replace('.', t('common.units.decimalSeparator'));

  /** "12 January", with the year if it is not the current one. */
  function formatDate(date: string) {
    const {year, monthIndex, day} = getDateParts(date);
    const dayAndMonth = `${day} ${getName('months', monthIndex)}`;
    return year === getDateParts(getToday()).year
      ? dayAndMonth
      : `${dayAndMonth} ${year}`;
  }

  const formatWeekdayAndDate = (date: string) =>
    t('common.calendar.weekdayAndDate', {
      weekday: getName('weekdays', getDateParts(date).weekday),
      date: formatDate(date),
    });

  function findRelativeDay(date: string) {
    const dayOffset = countDaysBetween(getToday(), date);
    const key = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
    return key && t(`common.calendar.${key}`);
  }

  /** "today", "tomorrow" or "Tuesday 12 January", for use inside a sentence. */
  const formatInlineDay = (date: string) =>
    findRelativeDay(date) ?? formatWeekdayAndDate(date);

  return {
    formatDate,
    formatInlineDay,
    /** "January" */
    formatMonth: (date: string) =>
      capitalize(getName('months', getDateParts(date).monthIndex)),
    /** "Tuesday" */
    formatWeekday: (weekday: number) =>
      capitalize(getName('weekdays', weekday)),
    /** "Tue" */
    formatShortWeekday: (weekday: number) => getName('shortWeekdays', weekday),
    /** "Tuesday 12 January" */
    formatFullDate: (date: string) => capitalize(formatWeekdayAndDate(date)),
    /** "Today", "Tomorrow" or "Tuesday 12 January" */
    formatDay: (date: string) => capitalize(formatInlineDay(date)),

    /** "12–15 January" or "30 January – 2 February" */
    formatDateRange(fromDate: string, toDate: string) {
      if (fromDate === toDate) {
        return formatDate(fromDate);
      }
      return fromDate.slice(0, 7) === toDate.slice(0, 7)
        ? `${getDateParts(fromDate).day}–${formatDate(toDate)}`
        : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
    },
    /** "09:30–10:00" */
    formatTimeRange: (start: Instant, end: Instant) =>
      `${toLocalTime(start)}–${toLocalTime(end)}`,
    /** "Tuesday 12 January, 09:30" */
    formatDateTime: (instant: Instant) =>
      `${capitalize(formatWeekdayAndDate(toLocalDate(instant)))}, ${toLocalTime(instant)}`,
    /** "tomorrow at 09:30", for use inside a sentence. */
    formatInlineDateTime: (instant: Instant) =>
      t('common.calendar.dayAtTime', {
        day: formatInlineDay(toLocalDate(instant)),
        time: toLocalTime(instant),
      }),
    /** "Today 14:30" or "14 Jan, 09:00" */
    formatShortDateTime(instant: Instant) {
      const date = toLocalDate(instant);
      const {day, monthIndex} = getDateParts(date);
      const dayLabel =
        findRelativeDay(date) ??
        `${day} ${getName('shortMonths', monthIndex)},`;
      return `${capitalize(dayLabel)} ${toLocalTime(instant)}`;
    },
    /** "20 min ago" */
    formatElapsed(instant: Instant) {
      const minutes = Math.floor(
        (Date.now() - new Date(instant).getTime()) / msPerMinute,
      );
      const hours = Math.floor(minutes / 60);
      if (hours >= 24) {
        return t('common.elapsed.days', {count: Math.floor(hours / 24)});
      }
      if (hours >= 1) {
        return t('common.elapsed.hours', {count: hours});
      }
      return minutes >= 1
        ? t('common.elapsed.minutes', {count: minutes})
        : t('common.elapsed.now');
    },

    /** "30 min" */
    formatDuration: (minutes: number) => t('common.units.minutes', {minutes}),
    /** "€15" or "15,50 €", from a decimal string. */
    formatPrice: (priceEur: string) =>
      t('common.units.price', {
        amount: formatDecimal(priceEur.replace(/\.00$/, '')),
      }),
    /** "800 m", "1.4 km", "3 km" or "12 km" */
    formatDistance(kilometres: number) {
      const metres = Math.max(10, Math.round(kilometres * 100) * 10);
      if (metres < 1000) {
        return `${metres} m`;
      }
      const rounded = Number(kilometres.toFixed(kilometres < 10 ? 1 : 0));
      return `${formatDecimal(String(rounded))} km`;
    },
  };
}

export function useFormat() {
  const {t} = useTranslation();
  return useMemo(() => createFormat(t), [t]);
}
