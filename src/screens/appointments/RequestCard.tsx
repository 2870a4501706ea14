import {useTranslation} from 'react-i18next';
import type {AppointmentRequest} from '../../api';
import {ButtonRow} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormat} from '../../i18n/format';
import {useAppNavigation} from '../../navigation/stack';
import {toLocalDate} from '../../utils/time';
import {CallButton, DirectionsButton} from './ActionButtons';
import {AppointmentCard} from './AppointmentCard';
import {CancelRequestButton} from './CancelButtons';
import {CancellationDeadline} from './CancellationDeadline';
import {RequestStatusBadge} from './StatusBadges';
import {isRequestOpen, useRequestTime} from './useRequestTime';

export function RequestCard({request}: {request: AppointmentRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useFormat();
  const {formatAddress} = useCatalog();
  const {preference} = useRequestTime(request);
  const {
    provider,
    proposedStart,
    attendeeName,
    providerNote,
    cancellableUntil,
  } = request;
  const isOpen = isRequestOpen(request);
  const isScheduled = isOpen && request.status === 'accepted';

  return (
    <AppointmentCard
      provider={provider}
      start={proposedStart}
      details={[
        !proposedStart && preference,
        proposedStart &&
          (isOpen
            ? formatAddress(provider)
            : formatDate(toLocalDate(proposedStart))),
        attendeeName && t('appointments.attendee', {name: attendeeName}),
        providerNote
          ? t('appointments.reply', {note: providerNote})
          : request.reason,
      ]}
      badge={<RequestStatusBadge status={request.status} />}
      onPress={() =>
        navigation.navigate('RequestDetail', {requestId: request.id})
      }>
      {isOpen && (
        <ButtonRow>
          {isScheduled ? (
            <DirectionsButton provider={provider} />
          ) : (
            <CallButton compact variant="tonal" provider={provider} />
          )}
          <CancelRequestButton compact request={request} />
        </ButtonRow>
      )}
      {isScheduled && cancellableUntil && (
        <CancellationDeadline cancellableUntil={cancellableUntil} />
      )}
    </AppointmentCard>
  );
}
