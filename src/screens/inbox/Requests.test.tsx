import {act, screen} from '@testing-library/react-native';
import {buildProvider} from '../../../dev/fakeApi';
import {
  buildBooking,
  buildRequest,
  getInstant,
} from '../../../dev/fakeApi/appointmentBuilders';
import type {AppointmentRequest} from '../../api';
import {pickDateOrTime, pressControl} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {addDays, getToday} from '../../utils/time';
import {
  buildClinicWithProfessional,
  createPractice,
} from '../schedule/testing/practice';

/** Faton Shala's request, beside a booking tomorrow at 10:00. */
async function renderRequest(fields: Partial<AppointmentRequest> = {}) {
  const provider = buildProvider();
  const practice = createPractice(provider);
  const {state} = practice.fakeApi;
  state.requests.push(buildRequest(provider, undefined, fields));
  state.bookings.push(buildBooking(provider));
  const context = await renderApp({...practice, tab: 'Inbox'});
  return {...context, getRequest: () => state.requests[0]};
}

async function acceptProposal(name: string) {
  await pressControl('button', name);
  await screen.findByText(/^Accepted for/);
}

test('proposes the first free time that suits the patient, and blocks it', async () => {
  const {fakeApi} = await renderRequest({partOfDay: 'afternoon'});

  await pressControl('button', 'Accept, Faton Shala');
  await acceptProposal('Accept · Tomorrow 12:00');

  expect(
    fakeApi.listRequests('PATCH /requests/:id/accept')[0]?.body,
  ).toMatchObject({
    proposedStart: getInstant(1, '12:00'),
    blockTime: true,
  });
});

test('accepts a time outside the working hours without blocking it', async () => {
  const {fakeApi} = await renderRequest();

  await pressControl('button', 'Accept, Faton Shala');
  await pickDateOrTime(/^Time/, '19:15');
  await pressControl('switch', /Also block this time/);
  await acceptProposal('Accept · Tomorrow 19:15');

  expect(
    fakeApi.listRequests('PATCH /requests/:id/accept')[0]?.body,
  ).toMatchObject({
    proposedStart: getInstant(1, '19:15'),
    blockTime: false,
  });
});

test('proposes a free time when the preferred dates have passed', async () => {
  const yesterday = addDays(getToday(), -1);
  await renderRequest({fromDate: yesterday, toDate: yesterday});

  await pressControl('button', 'Accept, Faton Shala');

  expect(await screen.findByRole('radio', {checked: true})).toBeOnTheScreen();
  expect(screen.getByText(/asked for other dates/)).toBeOnTheScreen();
});

test('changing the date keeps a picked time', async () => {
  await renderRequest();
  await pressControl('button', 'Accept, Faton Shala');
  await pickDateOrTime(/^Time/, '19:15');

  await pickDateOrTime(/^Date/, addDays(getToday(), 3));

  expect(screen.getByRole('button', {name: 'Time: 19:15'})).toBeOnTheScreen();
});

test('warns when the proposed time overlaps a booking', async () => {
  await renderRequest();

  await pressControl('button', 'Accept, Faton Shala');
  await pickDateOrTime(/^Time/, '10:15');

  expect(
    await screen.findByText('This time overlaps another appointment.'),
  ).toBeOnTheScreen();
});

test('shows a refused acceptance in the sheet', async () => {
  const {fakeApi} = await renderRequest();
  fakeApi.fail('PATCH /requests/:id/accept', 422, 'request_expired');

  await pressControl('button', 'Accept, Faton Shala');
  await screen.findByRole('radio', {name: '09:00'});
  await pressControl('button', /^Accept ·/);

  expect(
    await screen.findByText('This request has expired.'),
  ).toBeOnTheScreen();
});

test('declines without a reason', async () => {
  const {getRequest} = await renderRequest();

  await pressControl('button', 'Decline, Faton Shala');
  await pressControl('button', 'Yes, decline');

  expect(await screen.findByText('No requests are waiting')).toBeOnTheScreen();
  expect(getRequest()?.status).toBe('declined');
});

test('cancels an accepted request with a note', async () => {
  const {user, getRequest} = await renderRequest({
    proposedStart: getInstant(2, '10:00'),
  });

  await pressControl('button', 'Cancel with note, Faton Shala');
  await user.paste(screen.getByLabelText('Note to the patient'), 'Away');
  await pressControl('button', 'Yes, cancel');
  await screen.findByText('Appointment cancelled');

  expect(getRequest()).toMatchObject({
    status: 'cancelled',
    providerNote: 'Away',
  });
});

test('flags an accepted request that a later booking overlaps', async () => {
  await renderRequest({
    proposedStart: getInstant(1, '10:00'),
    hasOverlap: true,
  });

  expect(
    await screen.findByText('This time overlaps another appointment.'),
  ).toBeOnTheScreen();
});

test('dials the patient', async () => {
  const {controls} = await renderRequest({contactPhone: '+38349123456'});

  await pressControl('button', 'Call Faton Shala');

  expect(controls.getState().openedUrls).toEqual(['tel:+38349123456']);
});

test('disables answers while offline', async () => {
  const {controls} = await renderRequest();
  const acceptButton = await screen.findByRole('button', {
    name: 'Accept, Faton Shala',
  });

  await act(async () => controls.setState({isOnline: false}));

  expect(acceptButton).toBeDisabled();
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});

test('says that patients cannot find a profile that is in review', async () => {
  const practice = createPractice(buildProvider({status: 'pending'}));

  await renderApp({...practice, tab: 'Inbox'});

  expect(await screen.findByText(/can’t find this profile/)).toBeOnTheScreen();
});

test('a manager filters by professional', async () => {
  const [clinic, professional] = buildClinicWithProfessional();
  const practice = createPractice(clinic, professional);
  practice.fakeApi.state.requests.push(
    buildRequest(clinic, undefined, {patientName: 'Mira Hoti'}),
    buildRequest(professional, undefined, {patientName: 'Faton Shala'}),
  );
  await renderApp({...practice, tab: 'Inbox'});
  await screen.findByText('Mira Hoti');

  await pressControl('radio', professional.name);

  expect(await screen.findByText('Faton Shala')).toBeOnTheScreen();
  expect(screen.queryByText('Mira Hoti')).toBeNull();
});

test('the detail screen of a pending request offers both answers', async () => {
  const provider = buildProvider();
  const practice = createPractice(provider);
  const request = buildRequest(provider);
  practice.fakeApi.state.requests.push(request);

  await renderApp({
    ...practice,
    route: {name: 'StaffRequestDetail', params: {requestId: request.id}},
  });

  expect(
    await screen.findByRole('button', {name: 'Accept, Faton Shala'}),
  ).toBeEnabled();
  expect(
    screen.getByRole('button', {name: 'Decline, Faton Shala'}),
  ).toBeEnabled();
});
