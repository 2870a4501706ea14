import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WeeklyInterval} from '../../api';
import {Card, SectionTitle, Text} from '../../components';
import {useFormat} from '../../i18n/format';
import {spacing} from '../../theme';
import {getDateParts, getToday, weekdaysFromMonday} from '../../utils/time';

export function OpeningHoursCard({
  weeklyHours,
}: {
  weeklyHours: WeeklyInterval[];
}) {
  const {t} = useTranslation();
  const {formatWeekday} = useFormat();
  const currentWeekday = getDateParts(getToday()).weekday;

  return (
    <Card style={styles.card}>
      <SectionTitle>{t('profile.openingHours')}</SectionTitle>
      {weeklyHours.length === 0 ? (
        <Text color="secondary">{t('profile.noHours')}</Text>
      ) : (
        weekdaysFromMonday.map(weekday => {
          const ranges = weeklyHours
            .filter(interval => interval.weekday === weekday)
            .map(({start, end}) => `${start}–${end}`);
          const weight = weekday === currentWeekday ? 'bold' : 'regular';
          return (
            <View accessible key={weekday} style={styles.row}>
              <Text weight={weight} style={styles.weekday}>
                {formatWeekday(weekday)}
              </Text>
              <Text
                weight={weight}
                color={ranges.length ? 'text' : 'secondary'}
                style={styles.ranges}>
                {ranges.join('\n') || t('common.calendar.closed')}
              </Text>
            </View>
          );
        })
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  row: {flexDirection: 'row', gap: spacing.small},
  weekday: {flex: 1},
  ranges: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
