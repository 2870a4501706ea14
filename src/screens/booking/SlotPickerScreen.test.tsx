import {act, screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildProvider,
  createFakeApi,
  getInstant,
} from '../../../dev/fakeApi';
import type {Provider} from '../../api';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {addDays, getDateParts, getToday} from '../../utils/time';
import {findButton, openTomorrow, pickTomorrow, querySlot} from './testSupport';

function renderPicker(
  provider: Provider,
  fakeApi = createFakeApi({providers: [provider]}),
) {
  return renderApp({
    fakeApi,
    route: {name: 'SlotPicker', params: {providerId: provider.id}},
  });
}

test('the strip has 14 days', async () => {
  await renderPicker(buildProvider());

  expect(
    await screen.findAllByRole('tab', {name: /free$|No times$/}),
  ).toHaveLength(14);
});

test('a booked slot is not offered', async () => {
  const provider = buildProvider();
  const bookings = [
    buildBooking(provider, undefined, {start: getInstant(1, '10:00')}),
  ];
  await renderPicker(
    provider,
    createFakeApi({providers: [provider], bookings}),
  );

  await openTomorrow();

  expect(querySlot('10:00')).toBeNull();
  expect(querySlot('10:30')).toBeOnTheScreen();
});

test('Continue is disabled until a slot is picked', async () => {
  await renderPicker(buildProvider());
  expect(await findButton('Continue')).toBeDisabled();

  await pickTomorrow('09:30');

  expect(await findButton('Continue')).toBeEnabled();
  expect(screen.getByText('09:30–10:00')).toBeOnTheScreen();
});

test('a 60-minute service ends the day at 16:00', async () => {
  const provider = buildProvider();
  provider.services.push({
    id: 'root-canal',
    providerId: provider.id,
    name: 'Root canal',
    durationMin: 60,
  });
  const {user} = await renderPicker(provider);

  await pressButton('Change the service');
  await user.press(await screen.findByRole('radio', {name: /Root canal/}));
  await openTomorrow();

  expect(querySlot('16:00')).toBeOnTheScreen();
  expect(querySlot('16:30')).toBeNull();
});

test('a closed day leads to the first free slot', async () => {
  const {weekday} = getDateParts(addDays(getToday(), 2));
  const {user} = await renderPicker(
    buildProvider({weeklyHours: [{weekday, start: '14:00', end: '15:00'}]}),
  );

  await user.press(await screen.findByRole('tab', {name: 'Tomorrow, Closed'}));
  await pressButton(/^First free/);

  expect(querySlot('14:00')).toBeChecked();
});

test('a calendar without slots offers a call', async () => {
  const {controls} = await renderPicker(buildProvider({weeklyHours: []}));

  await pressButton('Call 044 123 456');

  expect(screen.getByText('No free times in these 14 days')).toBeOnTheScreen();
  expect(controls.getState().openedUrls).toEqual(['tel:+38344123456']);
});

test('a provider who turned booking off offers a request instead', async () => {
  await renderPicker(buildProvider({bookingsEnabled: false}));

  expect(
    await screen.findByText('Online booking is turned off'),
  ).toBeOnTheScreen();
  expect(await findButton('Request appointment')).toBeOnTheScreen();
});

test('a failed load shows an error with a retry', async () => {
  const provider = buildProvider();
  const fakeApi = createFakeApi({providers: [provider]});
  fakeApi.fail('GET /providers/:id/slots', 500, 'internal_error');

  await renderPicker(provider, fakeApi);

  expect(await findButton('Try again')).toBeOnTheScreen();
});

test('going offline disables Continue', async () => {
  const {controls} = await renderPicker(buildProvider());
  await pickTomorrow('09:30');

  act(() => controls.setState({isOnline: false}));

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
  expect(await findButton('Continue')).toBeDisabled();
});

test('a guest is asked to sign in for the picked slot', async () => {
  await renderPicker(buildProvider());
  await pickTomorrow('09:30');

  await pressButton('Continue');

  expect(
    await screen.findByText('to book tomorrow at 09:30 with Dr. Arta Krasniqi'),
  ).toBeOnTheScreen();
});
