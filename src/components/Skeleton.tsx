import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {createStyles, radii, spacing} from '../theme';
import {Card, Divider} from './Card';

const pulse = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the placeholders inside it and announces them as "Loading". */
export function Skeleton({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={[styles.group, !isMotionReduced && pulse]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.slot,
}: SkeletonBlockProps) {
  return (
    <View style={[useStyles().block, {width, height, borderRadius: radius}]} />
  );
}

/** An avatar beside three lines. */
export function SkeletonRow({avatarSize = 52}: {avatarSize?: number}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock
        width={avatarSize}
        height={avatarSize}
        radius={radii.pill}
      />
      <View style={styles.lines}>
        <SkeletonBlock width="65%" height={16} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="40%" />
      </View>
    </View>
  );
}

/** The skeleton of a list of cards. */
export function CardListSkeleton({count = 4}: {count?: number}) {
  return (
    <Skeleton>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <Divider />
          <SkeletonBlock width="35%" height={18} />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({colors}) => ({
  group: {gap: spacing.gap},
  block: {backgroundColor: colors.border},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  lines: {flex: 1, gap: spacing.small},
}));
