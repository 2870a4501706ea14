import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DateTimeField, Field, Text} from '../../components';
import {spacing} from '../../theme';

interface Hours {
  start: string;
  end: string;
}

interface HoursFieldsProps {
  /** Names the range for a screen reader. */
  label: string;
  value: Hours;
  error?: string;
  trailing?: ReactNode;
  onChange(value: Hours): void;
}

/** A start and an end time. A picker has no 24:00, so 00:00 stands for it as an end. */
export function HoursFields({
  label,
  value: {start, end},
  error,
  trailing,
  onChange,
}: HoursFieldsProps) {
  const {t} = useTranslation();
  return (
    <Field hideLabel label={label} error={error}>
      <View style={styles.row}>
        <View style={styles.cell}>
          <DateTimeField
            hideLabel
            mode="time"
            minuteInterval={5}
            label={t('schedule.hours.start', {label})}
            value={start}
            onChange={time => onChange({start: time, end})}
          />
        </View>
        <Text aria-hidden color="secondary">
          –
        </Text>
        <View style={styles.cell}>
          <DateTimeField
            hideLabel
            mode="time"
            minuteInterval={5}
            label={t('schedule.hours.end', {label})}
            value={end === '24:00' ? '00:00' : end}
            onChange={time =>
              onChange({start, end: time === '00:00' ? '24:00' : time})
            }
          />
        </View>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  cell: {flex: 1},
});
