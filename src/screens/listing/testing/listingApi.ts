import {
  buildProvider,
  buildSession,
  cities,
  createFakeApi,
} from '../../../../dev/fakeApi';
import type {
  CreatedProvider,
  GeocodeResult,
  Listing,
  Provider,
  ProviderInput,
} from '../../../api';

export function buildListing(
  provider: Partial<Provider> = {},
  fields: Partial<Listing> = {},
): Listing {
  return {
    provider: buildProvider(provider),
    reviewState: 'published',
    pinSource: 'device',
    licenceNumber: 'OMK-1234',
    ...fields,
  };
}

/** Options for `renderApp` in which every read and write of a listing answers with `listing`. */
export function createOwnerOptions(listing: Listing) {
  const fakeApi = createFakeApi();
  fakeApi.on<GeocodeResult>('POST /geocode', () => ({
    lat: cities.prizren.lat,
    lng: cities.prizren.lng,
    cityId: cities.prizren.id,
    matchPrecision: 'town',
    matchedName: 'Prizren',
  }));
  for (const pattern of [
    'GET /providers/:id/listing',
    'PUT /providers/:id',
    'PUT /providers/:id/photo',
    'DELETE /providers/:id/photo',
    'POST /clinics/:id/professionals',
  ]) {
    fakeApi.on<Listing>(pattern, () => listing);
  }
  const session = buildSession({}, [listing.provider]);
  return {fakeApi, session, role: 'professional' as const};
}

/** Options for `renderApp` with a patient who gets a professional's membership from `POST /providers`. */
export function createNewcomerOptions() {
  const listing = buildListing({status: 'pending'}, {reviewState: 'inReview'});
  const {fakeApi, session} = createOwnerOptions(listing);
  const membership = session.memberships.pop();
  if (!membership) {
    throw new Error('buildSession returned no membership');
  }
  const addMembership = () => session.memberships.push(membership);
  fakeApi.on<CreatedProvider, ProviderInput>('POST /providers', () => {
    addMembership();
    return {provider: listing.provider, membership};
  });
  return {fakeApi, session, membership, addMembership};
}
