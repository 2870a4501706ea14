import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

interface ButtonRowProps {
  /** Gives two buttons the same width. Without it, a longer label gets more. */
  equal?: boolean;
  children: ReactNode;
}

/** Buttons that share a row, and wrap onto separate rows when their labels do not fit. */
export function ButtonRow({equal, children}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, equal && styles.half]}>{child}</View>
          ),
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
  cell: {flexGrow: 1, maxWidth: '100%'},
  half: {minWidth: '46%'},
});
