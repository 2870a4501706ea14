import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {minTouchSize, spacing, useTheme, type Colors} from '../../theme';
import {toLocalTime} from '../../utils/time';

interface TimedRowProps {
  start: string;
  end: string;
  dividerColor: keyof Colors;
  title: string;
  /** One line each; absent ones are skipped. */
  details: (string | undefined)[];
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** A start over an end, a coloured divider, then what fills that time. */
export function TimedRow({
  start,
  end,
  dividerColor,
  title,
  details,
  badge,
  trailing,
}: TimedRowProps) {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.times}>
        <Text weight="bold">{toLocalTime(start)}</Text>
        <Text variant="small" color="secondary">
          {toLocalTime(end)}
        </Text>
      </View>
      <View style={[styles.divider, {backgroundColor: colors[dividerColor]}]} />
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" color="secondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: minTouchSize, flexDirection: 'row', gap: spacing.gap},
  times: {minWidth: 44, alignItems: 'flex-end'},
  divider: {width: 3, borderRadius: 2},
  texts: {flex: 1},
  badge: {marginTop: spacing.tiny},
  trailing: {alignSelf: 'center'},
});
