import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {cities, specialties} from '../../../dev/fakeApi';
import type {Listing} from '../../api';
import {pressButton} from '../../testing/controls';
import {pickOption, renderApp} from '../../testing/renderApp';
import type {FormStep} from './editor/listingForm';
import {enterText} from './testing/actions';
import {buildListing, createOwnerOptions} from './testing/listingApi';

async function openEditor(listing: Listing, step?: FormStep) {
  const providerId = listing.provider.id;
  const {fakeApi} = await renderApp({
    ...createOwnerOptions(listing),
    route: {name: 'ListingEditor', params: {mode: 'edit', providerId, step}},
  });

  /** Resolves to the body of the update. */
  async function saveChanges() {
    await pressButton('Save changes');
    await screen.findByRole('heading', {name: 'Public profile'});
    return fakeApi.listRequests('PUT /providers/:id')[0]?.body;
  }
  return {fakeApi, saveChanges};
}

test('saving keeps the pending changes', async () => {
  const pendingChanges = {
    name: 'Dr. Arta Gashi',
    specialtyIds: [specialties.urology.id],
  };
  const {saveChanges} = await openEditor(buildListing({}, {pendingChanges}));

  expect(await saveChanges()).toMatchObject(pendingChanges);
});

test('a service keeps its id and accepts a decimal comma', async () => {
  const listing = buildListing();
  const {saveChanges} = await openEditor(listing, 'services');

  await enterText('Price (€)', '15,50');
  await pressButton('Done');

  expect(await saveChanges()).toMatchObject({
    services: [{id: listing.provider.services[0]?.id, priceEur: '15,50'}],
  });
});

test('a price with three decimals is refused', async () => {
  await openEditor(buildListing(), 'services');

  await enterText('Price (€)', '1.500');
  await pressButton('Done');

  expect(await screen.findByText(/Enter a price like/)).toBeOnTheScreen();
});

test('a named service is removed only after a question', async () => {
  await openEditor(buildListing(), 'services');

  await pressButton('Remove Service 1');
  expect(screen.getByText('Remove “Check-up”?')).toBeOnTheScreen();
  await pressButton('Remove');

  expect(screen.getByText('No services yet')).toBeOnTheScreen();
});

test('a corrected address keeps an exact pin', async () => {
  const {saveChanges} = await openEditor(buildListing(), 'contact');

  await enterText('Address', 'Rr. Agim Ramadani 24, kati 2');
  await pressButton('Continue');
  await pressButton('Done');

  expect(await saveChanges()).toMatchObject({
    lat: 42.6633,
    pinSource: 'device',
  });
});

test('another city moves the pin there', async () => {
  const {saveChanges} = await openEditor(buildListing(), 'contact');

  await pickOption('City', cities.prizren.id);
  await pressButton('Continue');
  await screen.findByText('This is only a starting point');
  await pressButton('Done');

  expect(await saveChanges()).toMatchObject({lat: cities.prizren.lat});
});

test('a removed photo is deleted on save', async () => {
  const listing = buildListing({photoUrl: '/photos/1-profile.jpg'});
  const {fakeApi, saveChanges} = await openEditor(listing, 'about');
  await pressButton('Remove photo');
  await pressButton('Done');

  await saveChanges();

  expect(fakeApi.listRequests('DELETE /providers/:id/photo')).toHaveLength(1);
});

test('saving reopens a step that was left with an invalid value', async () => {
  await openEditor(buildListing(), 'identity');
  await enterText('Full name', ' ');
  await pressButton('Back');

  await pressButton('Save changes');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a failed save shows the error and keeps the input', async () => {
  const {fakeApi} = await openEditor(buildListing(), 'identity');
  fakeApi.fail('PUT /providers/:id', 500, 'internal_error');
  await enterText('Full name', 'Dr. Arta Gashi');
  await pressButton('Done');

  await pressButton('Save changes');

  expect(await screen.findByText(/having a problem/)).toBeOnTheScreen();
  expect(screen.getByText('Dr. Arta Gashi')).toBeOnTheScreen();
});

test('a save that ends after the editor was closed opens no screen', async () => {
  const {fakeApi} = await openEditor(buildListing());
  const release = fakeApi.hold('PUT /providers/:id');
  fireEvent.press(await screen.findByRole('button', {name: 'Save changes'}));
  await pressButton('Back');

  release();

  await screen.findByText('Profile saved');
  expect(screen.getByRole('tab', {name: 'Account'})).toBeSelected();
});

test('leaving without a change asks nothing', async () => {
  await openEditor(buildListing());
  await screen.findByRole('button', {name: 'Save changes'});

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('Edit profile')).toBeNull());
});
