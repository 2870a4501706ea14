import type {
  CityList,
  Provider,
  ProviderCardList,
  SpecialtyList,
} from '../../src/api/generated';
import {foldText} from '../../src/utils/text';
import {cities, specialties} from './builders';
import type {FakeApi} from './FakeApi';
import {getRecord, paginate, type FakeState} from './state';

/** Search matches on the name, city and specialty filters only; ranking is the server's job. */
export function addDirectoryRoutes(api: FakeApi, state: FakeState) {
  const listPublished = () =>
    state.providers.filter(({status}) => status === 'published');

  api.on<CityList>('GET /cities', () => ({
    items: Object.values(cities),
    nextPage: null,
  }));
  api.on<SpecialtyList>('GET /specialties', () => ({
    items: Object.values(specialties),
    nextPage: null,
  }));
  api.on<Provider>('GET /providers/:id', ({params}) =>
    getRecord(listPublished(), params.id),
  );
  api.on<ProviderCardList>('GET /providers', request => {
    const {q = '', cityId, specialtyId} = request.query;
    const matches = listPublished().filter(
      provider =>
        foldText(provider.name).includes(foldText(String(q))) &&
        (!cityId || provider.cityId === cityId) &&
        (!specialtyId || provider.specialtyIds.includes(String(specialtyId))),
    );
    return {...paginate(matches, request), totalCount: matches.length};
  });
}
