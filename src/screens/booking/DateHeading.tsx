import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../../components';
import {spacing} from '../../theme';

interface DateHeadingProps {
  title: string;
  /** Buttons that change the date. They wrap below a long title. */
  children: ReactNode;
}

export function DateHeading({title, children}: DateHeadingProps) {
  return (
    <View style={styles.heading}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  title: {flexGrow: 1, flexBasis: 130},
});
