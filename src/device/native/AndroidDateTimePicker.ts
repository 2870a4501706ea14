import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../types';
import {
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

/** Opens the system dialog on mount; a re-render does not reset its selection. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const {mode} = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, props.value),
      ...parsePickerRange(props),
      minuteInterval: props.minuteInterval,
      is24Hour: true,
      firstDayOfWeek: 1,
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, date) =>
        props.onConfirm(formatPickerValue(mode, date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
