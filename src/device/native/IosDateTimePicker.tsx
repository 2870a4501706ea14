import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTheme} from 'react-native-paper';
import {PickerDialog} from '../PickerDialog';
import type {DateTimePickerProps} from '../types';
import {
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

/** The iOS picker is an inline view, so it needs a dialog and a confirm button. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const {mode} = props;
  const {colors} = useTheme();
  const [date, setDate] = useState(() => parsePickerValue(mode, props.value));
  // Both locales use the 24-hour clock and start the week on Monday.
  const locale = props.language === 'en' ? 'en-GB' : 'sq-XK';

  return (
    <PickerDialog
      {...props}
      onConfirm={() => props.onConfirm(formatPickerValue(mode, date))}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        {...parsePickerRange(props)}
        minuteInterval={props.minuteInterval}
        locale={locale}
        accentColor={colors.primary}
        onValueChange={(_event, selected) => setDate(selected)}
      />
    </PickerDialog>
  );
}
