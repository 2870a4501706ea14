import {screen, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildProvider,
  buildSession,
  createFakeApi,
  getInstant,
  toProviderSummary,
} from '../../../dev/fakeApi';
import type {Booking} from '../../api';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';

async function renderDetail(fields: Partial<Booking> = {}) {
  const provider = buildProvider();
  const session = buildSession();
  const booking = buildBooking(provider, session, {
    start: getInstant(5, '10:00'),
    ...fields,
  });
  const context = await renderApp({
    fakeApi: createFakeApi({providers: [provider], bookings: [booking]}),
    session,
    route: {name: 'BookingDetail', params: {bookingId: booking.id}},
  });
  return {...context, provider, booking};
}

test('a booking that the provider cancelled shows their note', async () => {
  await renderDetail({
    status: 'cancelledByProvider',
    cancellationNote: 'The doctor is ill',
  });

  expect(await screen.findByText('The doctor is ill')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel booking'})).toBeNull();
});

test('a booking at a deleted profile offers neither a call nor directions', async () => {
  await renderDetail({
    status: 'cancelledByProvider',
    provider: toProviderSummary(
      buildProvider({status: 'hidden', phone: '', address: ''}),
    ),
  });

  await screen.findByText('Cancelled by the practice');

  expect(screen.queryByRole('button', {name: /^(Call|Directions)/})).toBeNull();
});

test('a booking of another user is not available', async () => {
  await renderDetail({patientUserId: 'another-user'});

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});

test('the switch turns on the earlier-time alert', async () => {
  const {user, booking} = await renderDetail();

  await user.press(await screen.findByRole('switch', {name: /earlier time/}));

  await waitFor(() => expect(booking.earlierSlotAlert).toBe(true));
});

test('the switch turns back off when saving fails', async () => {
  const {user, fakeApi} = await renderDetail();
  fakeApi.fail('PATCH /bookings/:id/earlier-slot-alert', 500, 'internal_error');

  await user.press(await screen.findByRole('switch', {name: /earlier time/}));

  expect(await screen.findByText(/having a problem/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      screen.getByRole('switch', {name: /earlier time/}),
    ).not.toBeChecked(),
  );
});

test('one tap moves the booking to the earlier time', async () => {
  const {booking} = await renderDetail({
    earlierSlotStart: getInstant(1, '09:00'),
  });

  await pressButton('Move to this time');

  expect(await screen.findByText(/^Moved to/)).toBeOnTheScreen();
  expect(booking.start).toBe(getInstant(1, '09:00'));
});

test('an earlier time that was taken meanwhile is reported', async () => {
  const start = getInstant(1, '09:00');
  const {fakeApi, provider} = await renderDetail({
    earlierSlotStart: start,
  });
  fakeApi.state.bookings.push(buildBooking(provider, undefined, {start}));

  await pressButton('Move to this time');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
});
