import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../api';
import {Button, ButtonRow, Card, ReviewStateBadge} from '../../../components';
import {useAppNavigation} from '../../../navigation/stack';
import {useIsOnline} from '../../../store/hooks';
import {ListingIdentity} from '../ListingIdentity';

export function SummaryCard({listing}: {listing: Listing}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const providerId = listing.provider.id;

  return (
    <Card>
      <ListingIdentity provider={listing.provider}>
        <ReviewStateBadge reviewState={listing.reviewState} />
      </ListingIdentity>
      <ButtonRow>
        <Button
          compact
          variant="tonal"
          icon="eye-outline"
          label={t('listing.preview.open')}
          onPress={() => navigation.navigate('ListingPreview', {providerId})}
        />
        <Button
          compact
          icon="pencil-outline"
          label={t('listing.edit')}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('ListingEditor', {mode: 'edit', providerId})
          }
        />
      </ButtonRow>
    </Card>
  );
}
