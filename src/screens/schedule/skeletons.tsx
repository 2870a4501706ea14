import {StyleSheet, View} from 'react-native';
import {Card, Skeleton, SkeletonBlock} from '../../components';
import {radii, spacing} from '../../theme';

function RowsCard({rowCount}: {rowCount: number}) {
  return (
    <Card>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={radii.control} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="70%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** The skeleton of one card of rows, such as time off or holidays. */
export function RowsSkeleton({rowCount}: {rowCount: number}) {
  return (
    <Skeleton>
      <RowsCard rowCount={rowCount} />
    </Skeleton>
  );
}

export function ScheduleSkeleton() {
  return (
    <Skeleton>
      <RowsCard rowCount={4} />
      <SkeletonBlock width={130} height={22} />
      {Array.from({length: 3}, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="30%" height={18} />
          <SkeletonBlock height={52} radius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  lines: {flex: 1, gap: spacing.small},
});
