import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Listing, ReviewState} from '../../../api';
import {
  Card,
  ListRow,
  IconTile,
  Notice,
  reviewStateTones,
  type IconName,
} from '../../../components';

const stateIcons: Record<ReviewState, IconName> = {
  inReview: 'clock-outline',
  published: 'check-decagram-outline',
  rejected: 'file-document-edit-outline',
  hidden: 'eye-off-outline',
};

export function StatusCard({listing}: {listing: Listing}) {
  const {t} = useTranslation();
  const {reviewState, reviewReason} = listing;

  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={stateIcons[reviewState]}
            tone={reviewStateTones[reviewState]}
          />
        }
        title={t(`listing.status.${reviewState}.title`)}
        description={t(`listing.status.${reviewState}.hint`)}
        style={styles.row}
      />
      {reviewReason ? (
        <Notice
          tone="warning"
          icon="message-text-outline"
          title={t(
            reviewState === 'published'
              ? 'listing.status.changesRejected'
              : 'listing.status.reason',
          )}
          message={reviewReason}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', minHeight: 0, paddingVertical: 0},
});
