import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectSearchFilters} from '../../store/searchSlice';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {countSheetFilters, FilterSheet} from './FilterSheet';
import type {SearchResults} from './useSearchResults';

/** The result count, a corrected query, and the button for sorting and filtering. */
export function ResultSummary({
  totalCount,
  correctedQuery,
}: Pick<SearchResults, 'totalCount' | 'correctedQuery'>) {
  const {t} = useTranslation();
  const filters = useAppSelector(selectSearchFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countSheetFilters(filters);
  const count =
    totalCount !== undefined &&
    (correctedQuery
      ? t('search.correctedCount', {count: totalCount, query: correctedQuery})
      : t('search.count', {count: totalCount}));
  const summary = joinDetails(
    count,
    count && filters.sort && t('search.filters.soonest'),
  );
  useAnnouncement(summary);

  return (
    <View style={styles.row}>
      <Text variant="small" color="secondary" style={styles.summary}>
        {summary}
      </Text>
      <Button
        compact
        variant="text"
        icon="tune-variant"
        label={
          filterCount
            ? t('search.filters.buttonWithCount', {count: filterCount})
            : t('search.filters.button')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.gap,
    marginBottom: -spacing.gap,
    marginRight: -spacing.gap,
  },
  summary: {flex: 1},
});
