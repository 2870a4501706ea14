import {screen} from '@testing-library/react-native';
import {pickOption, renderComponent} from '../testing/renderApp';
import {PickerField} from './PickerField';

const options = [
  {value: 'peja', label: 'Peja'},
  {value: 'prizren', label: 'Prizren'},
];

async function renderField(value: string) {
  const onChange = jest.fn();
  await renderComponent(
    <PickerField label="City" {...{options, value, onChange}} />,
  );
  return onChange;
}

test('shows a placeholder without a value', async () => {
  await renderField('');

  expect(screen.getByRole('combobox', {name: 'City'})).toHaveAccessibilityValue(
    {text: 'Choose'},
  );
});

test('on iOS, Done reports the option on the wheel', async () => {
  const onChange = await renderField('peja');

  await pickOption('City', 'prizren');

  expect(onChange.mock.calls).toEqual([['prizren']]);
});

test('on iOS, an unchanged wheel reports nothing', async () => {
  const onChange = await renderField('peja');

  await pickOption('City', 'peja');

  expect(onChange).not.toHaveBeenCalled();
});
