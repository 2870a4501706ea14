import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedTabs} from '../../components';
import {spacing} from '../../theme';

/** Tabs above a list. They stay in view, and keep a screen reader's focus, while the list changes. */
export function PinnedTabs<Value extends string>(
  props: ComponentProps<typeof SegmentedTabs<Value>>,
) {
  return (
    <View style={styles.tabs}>
      <SegmentedTabs {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
  },
});
