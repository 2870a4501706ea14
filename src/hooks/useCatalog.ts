import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '../api';
import {useLanguage} from '../i18n/useLanguage';
import {selectCatalog} from '../store/catalogSlice';
import {useAppSelector} from '../store/hooks';
import {foldText} from '../utils/text';

function sortByName<Item extends {name: string}>(items: Item[]): Item[] {
  return items.sort((first, second) =>
    foldText(first.name) < foldText(second.name) ? -1 : 1,
  );
}

const selectLocalizedCatalog = createSelector(
  [selectCatalog, (_state: unknown, language: Language) => language],
  (catalog, language) => {
    const isEnglish = language === 'en';
    const cities = sortByName(
      catalog.cities.map(city => ({
        ...city,
        name: isEnglish ? city.nameEn : city.name,
      })),
    );
    const specialties = sortByName(
      catalog.specialties.map(specialty => ({
        ...specialty,
        name: isEnglish ? specialty.nameEn : specialty.nameSq,
      })),
    );
    const findCity = (cityId: string | undefined) =>
      cities.find(({id}) => id === cityId);
    const findSpecialty = (specialtyId: string | undefined) =>
      specialties.find(({id}) => id === specialtyId);

    return {
      cities,
      specialties,
      cityOptions: cities.map(({id, name}) => ({value: id, label: name})),
      findCity,
      findSpecialty,
      /** "Dentistry, Orthodontics" */
      formatSpecialties: (specialtyIds: string[]) =>
        specialtyIds.flatMap(id => findSpecialty(id)?.name ?? []).join(', '),
      /** "Rr. Agim Ramadani 24, Pristina" */
      formatAddress: ({address, cityId}: {address: string; cityId: string}) =>
        [address, findCity(cityId)?.name].filter(Boolean).join(', '),
    };
  },
);

/** Cities and specialties, with `name` in the app's language. Empty before the first successful load. */
export function useCatalog() {
  const language = useLanguage();
  return useAppSelector(state => selectLocalizedCatalog(state, language));
}
