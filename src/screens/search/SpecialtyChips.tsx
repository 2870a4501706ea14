import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipStrip,
  getSpecialtyIcon,
  SpecialtySheet,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {filtersChanged, selectSearchFilters} from '../../store/searchSlice';

const commonSlugs = [
  'dentistry',
  'paediatrics',
  'cardiology',
  'family-medicine',
  'gynaecology-and-obstetrics',
  'dermatology',
  'ophthalmology',
  'orthopaedics',
];

/** The common specialties, after a chip that opens the full list. */
export function SpecialtyChips() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {specialties, findSpecialty} = useCatalog();
  const selected = findSpecialty(
    useAppSelector(state => selectSearchFilters(state).specialtyId),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickedSlug, setPickedSlug] = useState(selected?.slug);
  // A specialty from the full list comes first, where it is visible without scrolling.
  const slugs = pickedSlug
    ? [...new Set([pickedSlug, ...commonSlugs])]
    : commonSlugs;

  function toggleSpecialty(specialtyId: string) {
    dispatch(
      filtersChanged({
        specialtyId: specialtyId === selected?.id ? undefined : specialtyId,
      }),
    );
  }

  function pickFromSheet(specialtyId: string) {
    toggleSpecialty(specialtyId);
    setPickedSlug(findSpecialty(specialtyId)?.slug);
    setIsSheetOpen(false);
  }

  if (specialties.length === 0) {
    return null;
  }
  return (
    <>
      <ChipStrip>
        <Chip
          label={t('search.allSpecialtiesShort')}
          accessibilityLabel={t('search.allSpecialties')}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
        {slugs
          .flatMap(
            slug =>
              specialties.find(specialty => specialty.slug === slug) ?? [],
          )
          .map(({id, slug, name}) => (
            <Chip
              key={id}
              label={name}
              icon={getSpecialtyIcon(slug)}
              selected={id === selected?.id}
              onPress={() => toggleSpecialty(id)}
            />
          ))}
      </ChipStrip>
      <SpecialtySheet
        title={t('search.allSpecialties')}
        isOpen={isSheetOpen}
        selectedIds={selected ? [selected.id] : []}
        onToggle={pickFromSheet}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
