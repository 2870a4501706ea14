import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {spokenLanguageSchema} from '../../api/schemas.generated';
import {Button, Chip, ChipGroup, Sheet, Text} from '../../components';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  filtersChanged,
  selectSearchFilters,
  type SearchFilters,
} from '../../store/searchSlice';

const sheetFilterNames = ['sort', 'availability', 'kind', 'language'] as const;

type SheetFilterName = (typeof sheetFilterNames)[number];

export function countSheetFilters(filters: SearchFilters): number {
  return sheetFilterNames.filter(name => filters[name] !== undefined).length;
}

interface FilterChoicesProps<Name extends SheetFilterName> {
  name: Name;
  options: {value: SearchFilters[Name]; label: string}[];
}

function FilterChoices<Name extends SheetFilterName>({
  name,
  options,
}: FilterChoicesProps<Name>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(
    state => selectSearchFilters(state)[name],
  );
  const titleName: SheetFilterName = name;
  const title = t(`search.filters.${titleName}`);

  return (
    <View role="radiogroup" aria-label={title}>
      <Text weight="bold">{title}</Text>
      <ChipGroup>
        {options.map(({value, label}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={value === selectedValue}
            onPress={() => dispatch(filtersChanged({[name]: value}))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** Each choice applies at once. */
export function FilterSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectSearchFilters);
  const anyOption = {value: undefined, label: t('search.filters.any')};
  const resetFilters = () =>
    dispatch(
      filtersChanged(
        Object.fromEntries(sheetFilterNames.map(name => [name, undefined])),
      ),
    );

  return (
    <Sheet
      title={t('search.filters.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          label={t('search.filters.reset')}
          disabled={countSheetFilters(filters) === 0}
          onPress={resetFilters}
        />
      }>
      <FilterChoices
        name="sort"
        options={[
          {
            value: undefined,
            label: t(
              filters.lat === undefined
                ? 'search.filters.bestMatch'
                : 'search.filters.nearest',
            ),
          },
          {value: 'soonest', label: t('search.filters.soonest')},
        ]}
      />
      <FilterChoices
        name="availability"
        options={[
          anyOption,
          {value: 'today', label: t('search.filters.today')},
          {value: 'threeDays', label: t('search.filters.threeDays')},
        ]}
      />
      <FilterChoices
        name="kind"
        options={[
          anyOption,
          {value: 'professional', label: t('search.filters.doctor')},
          {value: 'clinic', label: t('common.kinds.clinic')},
        ]}
      />
      <FilterChoices
        name="language"
        options={[
          anyOption,
          ...spokenLanguageSchema.options.map(value => ({
            value,
            label: t(`common.spokenLanguages.${value}`),
          })),
        ]}
      />
    </Sheet>
  );
}
