import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildProvider,
  buildSession,
  createFakeApi,
  getInstant,
  shiftInstant,
} from '../../../dev/fakeApi';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {findButton, pickTomorrow, querySlot} from './testSupport';

const noteLabel = 'Note for the doctor (optional)';

async function openConfirmation({
  provider = buildProvider(),
  session = buildSession(),
} = {}) {
  const context = await renderApp({
    fakeApi: createFakeApi({providers: [provider]}),
    session,
    route: {name: 'SlotPicker', params: {providerId: provider.id}},
  });
  await pickTomorrow('10:00');
  await pressButton('Continue');
  await findButton('Confirm booking');
  return {...context, provider};
}

test('confirming books the slot with its service and note', async () => {
  const {fakeApi} = await openConfirmation();
  fireEvent.changeText(screen.getByLabelText(noteLabel), 'Toothache');

  await pressButton('Confirm booking');

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
  expect(fakeApi.state.bookings).toMatchObject([
    {start: getInstant(1, '10:00'), serviceName: 'Check-up', note: 'Toothache'},
  ]);
});

test('the success screen leads to the new booking in My appointments', async () => {
  await openConfirmation();
  await pressButton('Confirm booking');

  await pressButton('View my appointments');

  expect(await findButton('Confirmed')).toHaveTextContent(
    /10:00.*Dr. Arta Krasniqi/,
  );
});

test('the phone is prefilled with the last one used', async () => {
  await openConfirmation({
    session: buildSession({lastContactPhone: '+38349123456'}),
  });

  expect(screen.getByDisplayValue('049 123 456')).toBeOnTheScreen();
});

test('the clinic that sees the booking is named', async () => {
  await openConfirmation({
    provider: buildProvider({clinicName: 'Klinika Dardania'}),
  });

  expect(screen.getByText(/staff of Klinika Dardania/)).toBeOnTheScreen();
});

test('a booking for someone else needs their name', async () => {
  const {user, fakeApi} = await openConfirmation();
  await user.press(screen.getByRole('switch', {name: /For someone else/}));

  await pressButton('Confirm booking');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(fakeApi.state.bookings).toEqual([]);
});

test('a booking for someone else carries their name', async () => {
  const {user, fakeApi} = await openConfirmation();
  await user.press(screen.getByRole('switch', {name: /For someone else/}));
  fireEvent.changeText(screen.getByLabelText('Their full name'), 'Erëza Çela');

  await pressButton('Confirm booking');

  await waitFor(() =>
    expect(fakeApi.state.bookings).toMatchObject([
      {attendeeName: 'Erëza Çela'},
    ]),
  );
});

test('a taken slot returns to refreshed slots and keeps the note', async () => {
  const {fakeApi, provider} = await openConfirmation();
  fireEvent.changeText(screen.getByLabelText(noteLabel), 'Toothache');
  fakeApi.state.bookings.push(
    buildBooking(provider, undefined, {start: getInstant(1, '10:00')}),
  );

  await pressButton('Confirm booking');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  await waitFor(() => expect(querySlot('10:00')).toBeNull());
  await pickTomorrow('10:30');
  await pressButton('Continue');
  expect(await screen.findByDisplayValue('Toothache')).toBeOnTheScreen();
});

test('a retry after a failure repeats the idempotency key', async () => {
  const {fakeApi} = await openConfirmation();
  fakeApi.fail('POST /bookings', 503, 'unavailable');
  await pressButton('Confirm booking');
  await screen.findByText(/briefly unavailable/);

  await pressButton('Confirm booking');

  const listKeys = () =>
    fakeApi
      .listRequests('POST /bookings')
      .map(({getHeader}) => getHeader('Idempotency-Key'));
  await waitFor(() =>
    expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]),
  );
});

test('a refused phone number shows its error beside the field', async () => {
  const {fakeApi} = await openConfirmation();
  fakeApi.fail('POST /bookings', 422, 'validation_failed', [
    {field: 'contactPhone', code: 'invalid_phone'},
  ]);

  await pressButton('Confirm booking');

  expect(await screen.findByText(/Enter a Kosovo number/)).toBeOnTheScreen();
});

test('a slot 90 minutes ahead warns that it cannot be cancelled', async () => {
  const provider = buildProvider();
  const start = shiftInstant(new Date().toISOString(), 90);

  await renderApp({
    fakeApi: createFakeApi({providers: [provider]}),
    session: buildSession(),
    route: {
      name: 'ConfirmBooking',
      params: {
        providerId: provider.id,
        slot: {start, end: shiftInstant(start, 30)},
      },
    },
  });

  expect(await screen.findByText(/won’t be able to cancel/)).toBeOnTheScreen();
});
