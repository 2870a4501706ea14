import {act, screen} from '@testing-library/react-native';
import {buildProvider, toProviderSummary} from '../../../dev/fakeApi';
import type {Listing} from '../../api';
import {pressButton} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {buildListing, createOwnerOptions} from './testing/listingApi';

function openListing(listing: Listing, options = createOwnerOptions(listing)) {
  const params = {providerId: listing.provider.id};
  return renderApp({...options, route: {name: 'Listing', params}});
}

test.each([
  ['rejected', 'Not approved yet'],
  ['hidden', 'Hidden from patients'],
  ['published', 'The last changes weren’t approved'],
] as const)('a %s profile shows the reason', async (reviewState, heading) => {
  await openListing(
    buildListing({}, {reviewState, reviewReason: 'No licence'}),
  );

  expect(await screen.findByText(heading)).toBeOnTheScreen();
  expect(screen.getByText('No licence')).toBeOnTheScreen();
});

test('only the changed fields show against their approved values', async () => {
  const listing = buildListing({name: 'Dr. Arta Krasniqi'});
  const {specialtyIds} = listing.provider;
  const pendingChanges = {name: 'Dr. Arta Gashi', specialtyIds};

  await openListing({...listing, pendingChanges});

  expect(await screen.findByText('Dr. Arta Gashi')).toBeOnTheScreen();
  expect(screen.getByText(/^Shown until then/)).toHaveTextContent(
    'Shown until then: Dr. Arta Krasniqi',
  );
});

test('a profile without hours leads to the schedule', async () => {
  await openListing(buildListing({weeklyHours: []}));

  await pressButton(/Set working hours/);

  expect(await screen.findByRole('tab', {name: 'Schedule'})).toBeSelected();
});

test('a complete profile has no next steps', async () => {
  await openListing(buildListing({photoUrl: '/photos/1-profile.jpg'}));

  await screen.findByText('Visible to patients');

  expect(screen.queryByText('Next steps')).not.toBeOnTheScreen();
});

test('a profile in review has a preview', async () => {
  await openListing(
    buildListing({status: 'pending'}, {reviewState: 'inReview'}),
  );

  await pressButton('Preview');

  expect(await screen.findByText(/Check-up/)).toBeOnTheScreen();
});

test('a linked professional can leave the clinic', async () => {
  const clinic = toProviderSummary(buildProvider({kind: 'clinic'}));
  await openListing(buildListing({clinic, clinicId: clinic.id}));

  expect(await screen.findByRole('button', {name: /Leave/})).toBeEnabled();
});

test('editing is disabled while offline', async () => {
  const {controls} = await openListing(buildListing());
  const editButton = await screen.findByRole('button', {name: 'Edit profile'});

  act(() => controls.setState({isOnline: false}));

  expect(editButton).toBeDisabled();
});

test('a failed load can be retried', async () => {
  const listing = buildListing();
  const options = createOwnerOptions(listing);
  options.fakeApi.fail('GET /providers/:id/listing', 500, 'internal_error');
  await openListing(listing, options);
  await screen.findByText('This didn’t load');
  options.fakeApi.on('GET /providers/:id/listing', () => listing);

  await pressButton('Try again');

  expect(await screen.findByText('Visible to patients')).toBeOnTheScreen();
});
