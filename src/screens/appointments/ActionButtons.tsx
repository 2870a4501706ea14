import {useTranslation} from 'react-i18next';
import type {Booking, ProviderSummary} from '../../api';
import {Button, useDirections, type ButtonProps} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {useDeadlineGuard} from './useDeadlineGuard';

type Look = Pick<ButtonProps, 'variant' | 'compact'>;

export function DirectionsButton({provider}: {provider: ProviderSummary}) {
  const {t} = useTranslation();
  const {openDirections, directionsDialog} = useDirections();
  return (
    <>
      <Button
        compact
        variant="tonal"
        icon="directions"
        label={t('common.actions.directions')}
        onPress={() => openDirections(provider)}
      />
      {directionsDialog}
    </>
  );
}

export function CallButton({
  provider,
  ...look
}: {provider: ProviderSummary} & Look) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  return (
    <Button
      {...look}
      icon="phone"
      label={t('common.actions.call')}
      onPress={() => dial(provider.phone)}
    />
  );
}

export function RescheduleButton({
  booking,
  ...look
}: {booking: Booking} & Look) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {runBeforeDeadline, tooLateDialog} = useDeadlineGuard(booking);
  const openPicker = () =>
    navigation.navigate('Reschedule', {bookingId: booking.id});
  return (
    <>
      <Button
        {...look}
        label={t('appointments.actions.reschedule')}
        disabled={!isOnline}
        onPress={() => runBeforeDeadline(openPicker)}
      />
      {tooLateDialog}
    </>
  );
}

export const acceptsAppointments = ({
  status,
  bookingsEnabled,
  requestsEnabled,
}: ProviderSummary) =>
  status === 'published' && (bookingsEnabled || requestsEnabled);

/** Opens the slot picker of a provider who `acceptsAppointments`, or else their request form. */
export function BookAgainButton({
  provider,
  serviceId,
  ...look
}: Pick<Booking, 'provider' | 'serviceId'> & Look) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const providerId = provider.id;
  return provider.bookingsEnabled ? (
    <Button
      {...look}
      label={t('appointments.actions.bookAgain')}
      onPress={() => navigation.navigate('SlotPicker', {providerId, serviceId})}
    />
  ) : (
    <RequestAgainButton {...look} provider={provider} />
  );
}

export function RequestAgainButton({
  provider,
  ...look
}: {provider: ProviderSummary} & Look) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      {...look}
      label={t('appointments.actions.requestAgain')}
      onPress={() =>
        navigation.navigate('RequestForm', {providerId: provider.id})
      }
    />
  );
}
