import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {cities} from '../../../../dev/fakeApi';
import {pressButton} from '../../../testing/controls';
import {pickOption} from '../../../testing/renderApp';

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function completeIdentityStep() {
  await enterText('Full name', 'Dr. Mira Hoti');
  await enterText('Licence number', 'OMK-77');
  await pressButton('Add specialty');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Cardiology'}));
  await pressButton('Done');
  await pressButton('Continue');
}

export async function completeContactStep() {
  await enterText('Phone', '044 123 456');
  await pickOption('City', cities.prizren.id);
  await enterText('Address', 'Rr. Adem Jashari 5');
  await pressButton('Continue');
}

/** Goes from the second step to the summary, and adds nothing that is optional. */
export async function completeRemainingSteps() {
  await pressButton('Continue');
  await pressButton('Continue');
  await completeContactStep();
  await screen.findByText('This is only a starting point');
  await pressButton('Continue');
}
