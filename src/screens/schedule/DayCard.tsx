import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WeeklyInterval} from '../../api';
import {
  Button,
  Card,
  IconButton,
  showToast,
  SwitchFace,
  Text,
  Touchable,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {minTouchSize, spacing} from '../../theme';
import {HoursFields} from './HoursFields';
import {
  closeDay,
  copyToWeekdays,
  listIntervals,
  openDay,
  suggestInterval,
} from './weeklyHours';

interface DayCardProps {
  weekday: number;
  /** The hours of the whole week. */
  weeklyHours: WeeklyInterval[];
  getError(interval: WeeklyInterval): string | undefined;
  onChange(weeklyHours: WeeklyInterval[]): void;
}

export function DayCard({
  weekday,
  weeklyHours,
  getError,
  onChange,
}: DayCardProps) {
  const {t} = useTranslation();
  const day = useFormat().formatWeekday(weekday);
  const intervals = listIntervals(weeklyHours, weekday);
  const isOpen = intervals.length > 0;
  const suggestion = isOpen && suggestInterval(weeklyHours, weekday);

  function copyHours() {
    onChange(copyToWeekdays(weeklyHours, weekday));
    showToast(t('schedule.hours.copied'), 'info');
  }

  return (
    <Card list style={styles.card}>
      <Touchable
        role="switch"
        aria-label={day}
        aria-checked={isOpen}
        onPress={() =>
          onChange((isOpen ? closeDay : openDay)(weeklyHours, weekday))
        }
        style={styles.heading}>
        <Text weight="bold" style={styles.title}>
          {day}
        </Text>
        {!isOpen && (
          <Text variant="small" color="secondary">
            {t('common.calendar.closed')}
          </Text>
        )}
        <SwitchFace value={isOpen} />
      </Touchable>
      {intervals.map((interval, index) => (
        <HoursFields
          key={index}
          label={day}
          value={interval}
          error={getError(interval)}
          onChange={hours =>
            onChange(
              weeklyHours.map(other =>
                other === interval ? {weekday, ...hours} : other,
              ),
            )
          }
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('schedule.hours.remove', {
                day,
                start: interval.start,
                end: interval.end,
              })}
              onPress={() =>
                onChange(weeklyHours.filter(other => other !== interval))
              }
            />
          }
        />
      ))}
      {isOpen && (
        <View style={styles.actions}>
          {suggestion && (
            <Button
              compact
              variant="text"
              icon="plus"
              label={t('schedule.hours.add')}
              accessibilityLabel={`${t('schedule.hours.add')}, ${day}`}
              onPress={() => onChange([...weeklyHours, suggestion])}
              style={styles.action}
            />
          )}
          <Button
            compact
            variant="text"
            icon="content-copy"
            label={t('schedule.hours.copy')}
            accessibilityLabel={`${t('schedule.hours.copy')}, ${day}`}
            onPress={copyHours}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
  heading: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  title: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.margin},
  action: {maxWidth: '100%', paddingHorizontal: 0},
});
