import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  buildProvider,
  cities,
  FakeProblem,
  specialties,
  toProviderSummary,
} from '../../../dev/fakeApi';
import type {StandInState} from '../../../dev/standIns';
import type {ClinicTeam} from '../../api';
import {selectActiveMembership} from '../../store/sessionSlice';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import type {EditorTarget} from './routes';
import {
  completeContactStep,
  completeIdentityStep,
  completeRemainingSteps,
  enterText,
} from './testing/actions';
import {createNewcomerOptions} from './testing/listingApi';

async function openOnboarding({
  device,
  params = {mode: 'create', kind: 'professional'},
}: {device?: Partial<StandInState>; params?: EditorTarget} = {}) {
  const options = createNewcomerOptions();
  const route = {name: 'ListingEditor', params} as const;
  return {...options, ...(await renderApp({...options, device, route}))};
}

async function openSummary(options?: Parameters<typeof openOnboarding>[0]) {
  const context = await openOnboarding(options);
  await completeIdentityStep();
  await completeRemainingSteps();
  return context;
}

const findReviewStatus = () => screen.findByText('We’re checking the profile');

afterEach(() => jest.restoreAllMocks());

test('an incomplete step names its errors and stays open', async () => {
  await openOnboarding();

  await pressButton('Continue');

  expect(await screen.findByText('Choose at least one.')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  expect(screen.getByRole('progressbar', {name: 'Step 1 of 6'})).toBeVisible();
});

test('a field’s error goes away once it is corrected', async () => {
  await openOnboarding();
  await enterText('Licence number', 'OMK-77');
  await pressButton('Continue');
  await screen.findByText('Fill this in.');

  await enterText('Full name', 'Dr. Mira Hoti');

  expect(screen.queryByText('Fill this in.')).not.toBeOnTheScreen();
});

test('going back a step keeps what was typed', async () => {
  await openOnboarding();
  await completeIdentityStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Dr. Mira Hoti',
  );
});

test('Android’s back button opens the previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openOnboarding();
  await completeIdentityStep();
  const handleBackPress = addListener.mock.lastCall?.[1];

  await act(async () => handleBackPress?.({type: 'back', timeStamp: 0}));

  expect(screen.getByRole('progressbar', {name: 'Step 1 of 6'})).toBeVisible();
});

test('closing from a later step asks before discarding', async () => {
  await openOnboarding();
  await completeIdentityStep();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends the typed values with the geocoded pin', async () => {
  const {fakeApi} = await openSummary();

  await pressButton('Send for review');

  await findReviewStatus();
  expect(fakeApi.listRequests('POST /providers')[0]?.body).toMatchObject({
    kind: 'professional',
    name: 'Dr. Mira Hoti',
    specialtyIds: [specialties.cardiology.id],
    licenceNumber: 'OMK-77',
    phone: '044 123 456',
    cityId: cities.prizren.id,
    address: 'Rr. Adem Jashari 5',
    lat: cities.prizren.lat,
    pinSource: 'town',
  });
});

test('uploads the photo under the new membership', async () => {
  const {fakeApi, membership} = await openOnboarding();
  await completeIdentityStep();
  await pressButton('Choose photo');
  await completeRemainingSteps();

  await pressButton('Send for review');

  await findReviewStatus();
  const [upload] = fakeApi.listRequests('PUT /providers/:id/photo');
  expect(upload?.getHeader('X-Membership-Id')).toBe(membership.id);
});

test('a refused photo is reported and does not block the new profile', async () => {
  const {fakeApi} = await openOnboarding();
  fakeApi.fail('PUT /providers/:id/photo', 422, 'unsupported_image');
  await completeIdentityStep();
  await pressButton('Choose photo');
  await completeRemainingSteps();

  await pressButton('Send for review');

  expect(await screen.findByText(/sent without its photo/)).toBeOnTheScreen();
  expect(await findReviewStatus()).toBeOnTheScreen();
});

test('denied photo access leads to the system settings', async () => {
  const {controls} = await openOnboarding({
    device: {imagePickerStatus: 'denied'},
  });
  await completeIdentityStep();
  await pressButton('Take photo');

  await pressButton('Open settings');

  expect(controls.getState().openedUrls).toEqual(['app-settings:']);
});

test('an address that is not found requires a pin by hand', async () => {
  const {fakeApi} = await openOnboarding();
  fakeApi.fail('POST /geocode', 404, 'not_found');
  await completeIdentityStep();
  await pressButton('Continue');
  await pressButton('Continue');
  await completeContactStep();
  await screen.findByText(/couldn’t find this address/);

  await pressButton('Continue');

  expect(await screen.findByText('Place the pin to continue.')).toBeVisible();
});

test.each([
  ['phone', 'invalid_phone', 'Enter a Kosovo number, like 044 123 456.'],
  ['lat', 'outside_kosovo', 'The pin must be in Kosovo.'],
] as const)(
  'the server’s error on %s opens the step with that field',
  async (field, code, message) => {
    const {fakeApi} = await openSummary();
    fakeApi.fail('POST /providers', 422, 'validation_failed', [{field, code}]);

    await pressButton('Send for review');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('a retry after a lost response creates no second profile', async () => {
  const {fakeApi, store, membership, addMembership} = await openSummary();
  fakeApi.on('POST /providers', () => {
    addMembership();
    throw new FakeProblem(503, 'unavailable');
  });
  await pressButton('Send for review');
  await screen.findByText(/briefly unavailable/);

  await pressButton('Send for review');

  await findReviewStatus();
  expect(fakeApi.listRequests('POST /providers')).toHaveLength(1);
  expect(selectActiveMembership(store.getState())?.id).toBe(membership.id);
});

test('sending is disabled while offline', async () => {
  const {controls} = await openSummary();

  act(() => controls.setState({isOnline: false}));

  expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
});

describe('a manager’s new professional', () => {
  async function openClinicSummary() {
    const context = await openSummary({
      params: {mode: 'createForClinic', clinicId: 'clinic-1'},
    });
    const team: ClinicTeam = {professionals: [], managers: [], invitations: []};
    context.fakeApi.on('GET /clinics/:id/team', () => team);
    return {...context, team};
  }

  test('is created under the clinic', async () => {
    const {fakeApi} = await openClinicSummary();

    await pressButton('Send for review');

    await findReviewStatus();
    expect(
      fakeApi.listRequests('POST /clinics/clinic-1/professionals'),
    ).toHaveLength(1);
  });

  test('is not created twice by a retry after a lost response', async () => {
    const {fakeApi, team} = await openClinicSummary();
    fakeApi.on('POST /clinics/:id/professionals', () => {
      const provider = toProviderSummary(
        buildProvider({name: 'Dr. Mira Hoti'}),
      );
      team.professionals.push({
        provider,
        reviewState: 'inReview',
        hasOwner: false,
      });
      throw new FakeProblem(503, 'unavailable');
    });
    await pressButton('Send for review');
    await screen.findByText(/briefly unavailable/);

    await pressButton('Send for review');

    await findReviewStatus();
    expect(team.professionals).toHaveLength(1);
  });
});
