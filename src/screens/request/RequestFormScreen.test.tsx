import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildProvider,
  buildRequest,
  buildSession,
  createFakeApi,
} from '../../../dev/fakeApi';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {addDays, getToday} from '../../utils/time';
import {findButton} from '../booking/testSupport';

const reasonLabel = 'Reason for the visit (optional)';

async function renderForm({pendingCount = 0} = {}) {
  const provider = buildProvider();
  const session = buildSession({lastContactPhone: '+38349123456'});
  const requests = Array.from({length: pendingCount}, () =>
    buildRequest(provider, session),
  );
  const context = await renderApp({
    fakeApi: createFakeApi({providers: [provider], requests}),
    session,
    route: {name: 'RequestForm', params: {providerId: provider.id}},
  });
  await findButton('Send request');
  return context;
}

const typeReason = (text: string) =>
  fireEvent.changeText(screen.getByLabelText(reasonLabel), text);

test('a sent request shows as pending in My appointments', async () => {
  const {user, fakeApi} = await renderForm();
  await user.press(screen.getByRole('radio', {name: 'Morning'}));
  typeReason('Toothache');

  await pressButton('Send request');

  expect(await findButton('Pending')).toHaveTextContent(
    /Morning.*Toothache.*Pending/,
  );
  expect(fakeApi.state.requests).toMatchObject([
    {partOfDay: 'morning', contactPhone: '049 123 456'},
  ]);
});

test('a first date after the last one moves the last one too', async () => {
  const date = addDays(getToday(), 20);
  const {fakeApi} = await renderForm();
  await pressButton(/^From:/);
  fireEvent.changeText(screen.getByLabelText('YYYY-MM-DD'), date);
  await pressButton('Done');

  await pressButton('Send request');

  await screen.findByText('Request sent');
  expect(fakeApi.state.requests).toMatchObject([
    {fromDate: date, toDate: date},
  ]);
});

test('the phone number is required', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '');

  await pressButton('Send request');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a reason of 501 characters is refused', async () => {
  await renderForm();
  typeReason('a'.repeat(501));

  await pressButton('Send request');

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
});

test('a reason of 500 emoji is accepted', async () => {
  await renderForm();
  typeReason('🦷'.repeat(500));

  await pressButton('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('a fourth pending request shows the limit and keeps the input', async () => {
  await renderForm({pendingCount: 3});
  typeReason('Toothache');

  await pressButton('Send request');

  expect(
    await screen.findByText(/already have 3 pending requests/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Toothache')).toBeOnTheScreen();
});

test('sending is disabled offline', async () => {
  const {controls} = await renderForm();

  act(() => controls.setState({isOnline: false}));

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
  expect(await findButton('Send request')).toBeDisabled();
});

test('going back with a typed reason asks first', async () => {
  await renderForm();
  typeReason('Toothache');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the emergency notice dials 112', async () => {
  const {controls} = await renderForm();

  await pressButton('Call 112');

  expect(controls.getState().openedUrls).toEqual(['tel:112']);
});
