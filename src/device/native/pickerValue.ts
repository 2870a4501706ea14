import {format} from 'date-fns/format';
import type {DateTimePickerProps} from '../types';

type PickerMode = DateTimePickerProps['mode'];

/**
 * The native pickers show a Date in the device's time zone. Noon, and a day in
 * mid-January, lie outside every daylight-saving gap, so no value is shifted.
 */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`,
  );
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

export function parsePickerRange({
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>) {
  return {
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}
