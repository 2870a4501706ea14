import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import type {DateTimePickerProps} from '../types';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {formatPickerValue, parsePickerValue} from './pickerValue';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: '2027-06-14',
    title: 'From',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => openDialog.mockClear());

test('confirms the local date of a pick at 00:30', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  const picked = new Date(2027, 5, 15, 0, 30);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    {nativeEvent: {timestamp: picked.getTime(), utcOffset: 0}},
    picked,
  );

  expect(props.onConfirm).toHaveBeenCalledWith('2027-06-15');
});

test('does not reopen the dialog on a re-render', () => {
  const {rerender} = render(<AndroidDateTimePicker {...createProps()} />);

  rerender(<AndroidDateTimePicker {...createProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
] as const)('keeps the %s %s across a clock change', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});
