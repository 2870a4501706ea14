import {
  Card,
  Divider,
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components';

export function ListingSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow avatarSize={80} />
        <Divider />
        <SkeletonBlock height={44} />
      </Card>
      <Card>
        <SkeletonRow avatarSize={44} />
        <SkeletonRow avatarSize={44} />
        <SkeletonRow avatarSize={44} />
      </Card>
    </Skeleton>
  );
}
