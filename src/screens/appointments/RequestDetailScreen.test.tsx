import {screen} from '@testing-library/react-native';
import {
  buildProvider,
  buildRequest,
  buildSession,
  createFakeApi,
  getInstant,
  shiftInstant,
} from '../../../dev/fakeApi';
import type {AppointmentRequest} from '../../api';
import {renderApp} from '../../testing/renderApp';
import {findButton, pressButton} from '../booking/testSupport';

function renderDetail(fields: Partial<AppointmentRequest> = {}) {
  const provider = buildProvider();
  const session = buildSession();
  const request = buildRequest(provider, session, fields);
  return renderApp({
    fakeApi: createFakeApi({providers: [provider], requests: [request]}),
    session,
    route: {name: 'RequestDetail', params: {requestId: request.id}},
  });
}

test('an accepted request shows the proposed time and the note', async () => {
  await renderDetail({
    proposedStart: getInstant(2, '14:00'),
    providerNote: 'Bring your X-ray',
  });

  expect(await screen.findByText(/, 14:00$/)).toBeOnTheScreen();
  expect(screen.getByText('Bring your X-ray')).toBeOnTheScreen();
});

test('a pending request is cancelled after a confirmation', async () => {
  const {user} = await renderDetail();

  await pressButton(user, 'Cancel request');
  await pressButton(user, 'Yes, cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('an accepted request 90 minutes ahead cannot be cancelled', async () => {
  const {user} = await renderDetail({
    proposedStart: shiftInstant(new Date().toISOString(), 90),
  });

  await pressButton(user, 'Cancel request');

  expect(
    await screen.findByText('It’s too close to the time'),
  ).toBeOnTheScreen();
});

test('an expired request can be sent again', async () => {
  const {user} = await renderDetail({status: 'expired'});

  await pressButton(user, 'Request again');

  expect(await findButton('Send request')).toBeOnTheScreen();
});
