import {useTranslation} from 'react-i18next';
import {api, type AppointmentRequest} from '../../api';
import {
  ButtonRow,
  CardListSkeleton,
  Header,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatPhone} from '../../utils/text';
import {SummaryCard} from '../booking/SummaryCard';
import {CallButton, RequestAgainButton} from './ActionButtons';
import {CancelRequestButton} from './CancelButtons';
import {CancellationDeadline} from './CancellationDeadline';
import {DetailsCard} from './DetailsCard';
import {RequestStatusNotice} from './StatusBadges';
import {isRequestOpen, useRequestTime} from './useRequestTime';

export function RequestDetailScreen({route}: ScreenProps<'RequestDetail'>) {
  const {t} = useTranslation();
  const query = api.useGetRequestQuery(
    {id: route.params.requestId},
    {refetchOnMountOrArgChange: true},
  );
  return (
    <Screen
      header={<Header title={t('appointments.detail.requestTitle')} />}
      footer={
        // The profile of a deleted account has no phone and takes no appointments.
        query.currentData?.provider.phone && (
          <RequestActions request={query.currentData} />
        )
      }>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<CardListSkeleton count={2} />}>
          {request => <RequestDetails request={request} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function RequestDetails({request}: {request: AppointmentRequest}) {
  const {t} = useTranslation();
  const {time} = useRequestTime(request);
  const {cancellableUntil} = request;

  return (
    <>
      <RequestStatusNotice request={request} />
      <SummaryCard
        withLinks
        title={time}
        description={t(
          `appointments.detail.${request.proposedStart ? 'proposed' : 'preferred'}`,
        )}
        provider={request.provider}
        clinicName={request.clinicName}
      />
      <DetailsCard
        details={[
          {
            label: t('appointments.detail.patient'),
            value: request.attendeeName,
          },
          {
            label: t('appointments.detail.phone'),
            value: formatPhone(request.contactPhone),
          },
          {label: t('appointments.detail.reason'), value: request.reason},
        ]}
      />
      {isRequestOpen(request) && (
        <>
          <CancelRequestButton request={request} />
          {cancellableUntil && (
            <CancellationDeadline
              centered
              cancellableUntil={cancellableUntil}
            />
          )}
        </>
      )}
    </>
  );
}

function RequestActions({request}: {request: AppointmentRequest}) {
  const {provider} = request;
  const canRequestAgain =
    !isRequestOpen(request) &&
    provider.status === 'published' &&
    provider.requestsEnabled;
  return (
    <ButtonRow>
      <CallButton variant="outlined" provider={provider} />
      {canRequestAgain && <RequestAgainButton provider={provider} />}
    </ButtonRow>
  );
}
