import {screen, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildProvider,
  buildSession,
  createFakeApi,
  getInstant,
} from '../../../dev/fakeApi';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {openTomorrow, pickTomorrow, querySlot} from './testSupport';

async function renderReschedule() {
  const provider = buildProvider();
  const session = buildSession();
  const booking = buildBooking(provider, session, {
    start: getInstant(1, '10:00'),
  });
  const context = await renderApp({
    fakeApi: createFakeApi({providers: [provider], bookings: [booking]}),
    session,
    route: {name: 'Reschedule', params: {bookingId: booking.id}},
  });
  return {...context, provider, booking};
}

test('the booking moves to the picked slot', async () => {
  const {booking} = await renderReschedule();
  await pickTomorrow('14:00');

  await pressButton('Move booking');

  expect(await screen.findByText(/^Moved to .*14:00$/)).toBeOnTheScreen();
  expect(booking.start).toBe(getInstant(1, '14:00'));
});

test('the current time is not offered', async () => {
  await renderReschedule();

  await openTomorrow();

  expect(querySlot('10:00')).toBeNull();
});

test('losing the slot keeps the old time and refreshes the slots', async () => {
  const {fakeApi, provider} = await renderReschedule();
  await pickTomorrow('14:00');
  fakeApi.state.bookings.push(
    buildBooking(provider, undefined, {start: getInstant(1, '14:00')}),
  );

  await pressButton('Move booking');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  await waitFor(() => expect(querySlot('14:00')).toBeNull());
  expect(screen.getByText(/^Now: .*10:00$/)).toBeOnTheScreen();
});
