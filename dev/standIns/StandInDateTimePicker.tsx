import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {PickerDialog} from '../../src/device/PickerDialog';
import type {DateTimePickerProps} from '../../src/device/types';

const formats = {
  date: {label: 'YYYY-MM-DD', pattern: /^\d{4}-\d{2}-\d{2}$/},
  time: {label: 'HH:MM', pattern: /^([01]\d|2[0-3]):[0-5]\d$/},
};

/** A text field labelled with its format. Like a native picker, it confirms only a value in range. */
export function StandInDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(props.value);
  const {label, pattern} = formats[props.mode];
  const {minimumDate = text, maximumDate = text} = props;
  const isValid =
    pattern.test(text) && text >= minimumDate && text <= maximumDate;

  function confirmValue() {
    if (isValid) {
      props.onConfirm(text);
    }
  }

  return (
    <PickerDialog {...props} onConfirm={confirmValue}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        placeholder={label}
        value={text}
        error={!isValid}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
        style={styles.input}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({input: {width: 200}});
