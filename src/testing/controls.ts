import {fireEvent, screen, userEvent} from '@testing-library/react-native';

/** Opens the DateTimeField or DateButton whose label matches `name`, and confirms `value`. */
export async function pickDateOrTime(name: string | RegExp, value: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
  const input = await screen.findByLabelText(
    value.includes(':') ? 'HH:MM' : 'YYYY-MM-DD',
  );
  fireEvent.changeText(input, value);
  fireEvent(input, 'submitEditing');
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);
