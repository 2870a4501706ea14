import {Card, Skeleton, SkeletonRow} from '../../components';

/** Two cards of people. */
export function RowsSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow avatarSize={44} />
        <SkeletonRow avatarSize={44} />
        <SkeletonRow avatarSize={44} />
      </Card>
      <Card>
        <SkeletonRow avatarSize={44} />
        <SkeletonRow avatarSize={44} />
      </Card>
    </Skeleton>
  );
}
