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
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {findButton} from '../booking/testSupport';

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
  await renderDetail();

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('an accepted request 90 minutes ahead cannot be cancelled', async () => {
  await renderDetail({
    proposedStart: shiftInstant(new Date().toISOString(), 90),
  });

  await pressButton('Cancel request');

  expect(
    await screen.findByText('It’s too close to the time'),
  ).toBeOnTheScreen();
});

test('an expired request can be sent again', async () => {
  await renderDetail({status: 'expired'});

  await pressButton('Request again');

  expect(await findButton('Send request')).toBeOnTheScreen();
});
