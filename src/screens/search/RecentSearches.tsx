import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button, Card, Icon, ListRow, SectionTitle} from '../../components';
import {
  recentSearchesCleared,
  selectRecentSearches,
} from '../../store/historySlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {filtersChanged} from '../../store/searchSlice';
import {minTouchSize, spacing} from '../../theme';

export function RecentSearches() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);

  function repeatSearch(q: string) {
    Keyboard.dismiss();
    dispatch(filtersChanged({q}));
  }

  if (queries.length === 0) {
    return null;
  }
  return (
    <Card list>
      <View style={styles.heading}>
        <SectionTitle style={styles.title}>{t('search.recent')}</SectionTitle>
        <Button
          compact
          variant="text"
          label={t('common.actions.clear')}
          onPress={() => dispatch(recentSearchesCleared())}
        />
      </View>
      {queries.map(query => (
        <ListRow
          key={query}
          title={query}
          leading={<Icon name="history" color="secondary" />}
          onPress={() => repeatSearch(query)}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.gap,
  },
  title: {flex: 1},
  row: {minHeight: minTouchSize},
});
