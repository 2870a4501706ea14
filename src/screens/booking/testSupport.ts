import {screen, type userEvent} from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});

export const querySlot = (time: string) =>
  screen.queryByRole('radio', {name: time});

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await findButton(name));
}

export async function openTomorrow(user: User) {
  await user.press(await screen.findByRole('tab', {name: /^Tomorrow/}));
}

export async function pickTomorrow(user: User, time: string) {
  await openTomorrow(user);
  await user.press(screen.getByRole('radio', {name: time}));
}
