import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {Header, QueryContent, Screen, ScrollContent} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useActiveMembership} from '../../store/hooks';
import {ClinicLinkCard} from '../clinic/ClinicLinkCard';
import {ListingSkeleton} from './ListingSkeleton';
import {NextStepsCard} from './overview/NextStepsCard';
import {PendingChangesCard} from './overview/PendingChangesCard';
import {StatusCard} from './overview/StatusCard';
import {SummaryCard} from './overview/SummaryCard';

export function ListingScreen({route}: ScreenProps<'Listing'>) {
  const {t} = useTranslation();
  const {providerId} = route.params;
  const query = api.useGetListingQuery({id: providerId});
  // A manager also opens the profiles of the clinic's professionals.
  const isOwn = useActiveMembership()?.providerId === providerId;

  return (
    <Screen
      header={
        <Header title={t(isOwn ? 'listing.title' : 'listing.managedTitle')} />
      }>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListingSkeleton />}>
          {listing => (
            <>
              <SummaryCard listing={listing} />
              <StatusCard listing={listing} />
              <PendingChangesCard listing={listing} />
              <NextStepsCard provider={listing.provider} />
              <ClinicLinkCard provider={listing.provider} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
