import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Buttons that share a row, and wrap onto separate rows when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
  },
  cell: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
});
