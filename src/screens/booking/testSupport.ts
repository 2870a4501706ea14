import {screen} from '@testing-library/react-native';
import {pressControl} from '../../testing/controls';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});

export const querySlot = (time: string) =>
  screen.queryByRole('radio', {name: time});

export const openTomorrow = () => pressControl('tab', /^Tomorrow/);

export async function pickTomorrow(time: string) {
  await openTomorrow();
  await pressControl('radio', time);
}
