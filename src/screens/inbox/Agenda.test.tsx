import {screen} from '@testing-library/react-native';
import {buildProvider} from '../../../dev/fakeApi';
import {getInstant} from '../../../dev/fakeApi/appointmentBuilders';
import type {Agenda, Provider} from '../../api';
import {pickDateOrTime, pressControl} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {addDays, getToday} from '../../utils/time';
import {createPractice} from '../schedule/testing/practice';

/** Tomorrow has a gap from 11:00 to 13:00, then time off. Every other day is empty. */
async function renderAgenda(fields: Partial<Provider> = {}) {
  const provider = buildProvider(fields);
  const providerId = provider.id;
  const practice = createPractice(provider);
  practice.fakeApi.on<Agenda>('GET /agenda', ({query}) => ({
    date: String(query.date),
    items:
      query.date === addDays(getToday(), 1)
        ? [
            {
              kind: 'gap',
              providerId,
              start: getInstant(1, '11:00'),
              end: getInstant(1, '13:00'),
            },
            {
              kind: 'blocked',
              providerId,
              start: getInstant(1, '13:00'),
              end: getInstant(1, '14:00'),
              reason: 'Lunch',
            },
          ]
        : [],
  }));
  const context = await renderApp({...practice, tab: 'Inbox'});
  await pressControl('tab', 'Agenda');
  return {...context, provider};
}

async function openGap() {
  await pressControl('tab', /^Tomorrow/);
  await pressControl('button', 'Free 11:00–13:00, book a patient');
  await screen.findByRole('radio', {name: '11:00', checked: true});
}

test('the day strip changes the day', async () => {
  await renderAgenda();
  await screen.findByText('Nothing on this day');

  await pressControl('tab', /^Tomorrow/);

  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

test('the date picker reaches a day beyond the strip', async () => {
  await renderAgenda();

  await pickDateOrTime('Other date', '2030-06-15');

  expect(
    await screen.findByRole('tab', {name: /^Saturday 15 June 2030/}),
  ).toBeSelected();
});

test('a day, a gap and Book enter a caller while online booking is off', async () => {
  const {user, fakeApi} = await renderAgenda({bookingsEnabled: false});

  await openGap();
  await user.paste(screen.getByLabelText('Patient’s name'), 'Besa Çeku');
  await pressControl('button', 'Book');

  expect(
    await screen.findByText('Booked for tomorrow at 11:00'),
  ).toBeOnTheScreen();
  expect(fakeApi.state.bookings).toMatchObject([
    {patientName: 'Besa Çeku', start: getInstant(1, '11:00')},
  ]);
});

test('a booking needs a name', async () => {
  await renderAgenda();

  await openGap();
  await pressControl('button', 'Book');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a refused phone number shows at its field', async () => {
  const {user, fakeApi} = await renderAgenda();
  fakeApi.fail('POST /providers/:id/bookings', 422, 'validation_failed', [
    {field: 'contactPhone', code: 'invalid_phone'},
  ]);

  await openGap();
  await user.paste(screen.getByLabelText('Patient’s name'), 'Besa Çeku');
  await pressControl('button', 'Book');

  expect(await screen.findByText(/Enter a Kosovo number/)).toBeOnTheScreen();
});

test('losing the slot keeps the typed name', async () => {
  const {user, fakeApi} = await renderAgenda();
  fakeApi.fail('POST /providers/:id/bookings', 409, 'conflict');

  await openGap();
  await user.paste(screen.getByLabelText('Patient’s name'), 'Besa Çeku');
  await pressControl('button', 'Book');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Besa Çeku')).toBeOnTheScreen();
});
