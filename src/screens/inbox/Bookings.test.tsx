import {fireEvent, screen} from '@testing-library/react-native';
import {buildProvider, buildSession} from '../../../dev/fakeApi';
import {
  buildBooking,
  getInstant,
} from '../../../dev/fakeApi/appointmentBuilders';
import type {Booking} from '../../api';
import {pressControl} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {createPractice} from '../schedule/testing/practice';

const provider = buildProvider();

const buildPhoneBooking = () =>
  buildBooking(provider, undefined, {contactPhone: '+38349123456'});

async function renderBookings(booking: Booking) {
  const practice = createPractice(provider);
  practice.fakeApi.state.bookings.push(booking);
  const context = await renderApp({...practice, tab: 'Inbox'});
  await pressControl('tab', 'Bookings');
  return {...context, getBooking: () => practice.fakeApi.state.bookings[0]};
}

async function cancelWithNote(note: string) {
  await pressControl('button', /^Cancel with note/);
  fireEvent.changeText(screen.getByLabelText('Note to the patient'), note);
  await pressControl('button', 'Yes, cancel');
}

async function moveToTomorrow(time: string) {
  await pressControl('button', /^Move,/);
  await pressControl('tab', /^Tomorrow/);
  await pressControl('radio', time);
  await pressControl('button', 'Move here');
}

test('a blank note does not cancel', async () => {
  const {getBooking} = await renderBookings(buildPhoneBooking());

  await cancelWithNote('  ');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(getBooking()?.status).toBe('confirmed');
});

test('cancelling an online booking days ahead needs no call', async () => {
  const {getBooking} = await renderBookings(
    buildBooking(provider, buildSession(), {start: getInstant(5, '10:00')}),
  );

  await cancelWithNote('The doctor is ill');

  expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  expect(getBooking()?.cancellationNote).toBe('The doctor is ill');
});

test('cancelling a phone booking leads to a call', async () => {
  const {controls} = await renderBookings(buildPhoneBooking());

  await cancelWithNote('The doctor is ill');
  await screen.findByText('Call the patient');
  await pressControl('button', 'Call');

  expect(controls.getState().openedUrls).toEqual(['tel:+38349123456']);
});

test('a failed cancellation keeps the note', async () => {
  const {fakeApi} = await renderBookings(buildPhoneBooking());
  fakeApi.fail('PATCH /bookings/:id/cancel', 500, 'internal_error');

  await cancelWithNote('The doctor is ill');

  expect(await screen.findByText(/having a problem/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The doctor is ill')).toBeOnTheScreen();
});

test('moving a phone booking leads to a call', async () => {
  const {getBooking} = await renderBookings(buildPhoneBooking());

  await moveToTomorrow('14:00');

  expect(await screen.findByText('Call the patient')).toBeOnTheScreen();
  expect(getBooking()?.start).toBe(getInstant(1, '14:00'));
});

test('a move that loses its slot says so', async () => {
  const {fakeApi} = await renderBookings(buildPhoneBooking());
  fakeApi.fail('PATCH /bookings/:id/reschedule', 409, 'conflict');

  await moveToTomorrow('14:00');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
});

test('picking another time clears the error of a lost slot', async () => {
  const {fakeApi} = await renderBookings(buildPhoneBooking());
  fakeApi.fail('PATCH /bookings/:id/reschedule', 409, 'conflict');
  await moveToTomorrow('14:00');
  await screen.findByText('That time was just taken');

  await pressControl('radio', '15:00');

  expect(screen.queryByText('That time was just taken')).toBeNull();
});

test('the detail screen shows a cancelled booking of a deleted account without actions', async () => {
  const practice = createPractice(provider);
  const booking = buildBooking(provider, undefined, {
    patientName: undefined,
    status: 'cancelledByPatient',
  });
  practice.fakeApi.state.bookings.push(booking);

  await renderApp({
    ...practice,
    route: {name: 'StaffBookingDetail', params: {bookingId: booking.id}},
  });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Move/})).toBeNull();
});
