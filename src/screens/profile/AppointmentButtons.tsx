import {useTranslation} from 'react-i18next';
import type {ProviderCard} from '../../api';
import {Button, ButtonRow, OfflineNotice} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useAppNavigation} from '../../navigation/stack';
import {useOpenAsPatient} from '../../navigation/useOpenAsPatient';
import {useIsOnline} from '../../store/hooks';

/** The ways to get an appointment that the provider has enabled. Calling always works. */
export function AppointmentButtons({provider}: {provider: ProviderCard}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openAsPatient = useOpenAsPatient();
  const isOnline = useIsOnline();
  const {dial} = useLinks();
  const {id: providerId, name, requestsEnabled, bookingsEnabled} = provider;

  if (!requestsEnabled && !bookingsEnabled) {
    return (
      <Button
        icon="phone"
        label={t('profile.callToBook')}
        onPress={() => dial(provider.phone)}
      />
    );
  }
  return (
    <>
      <OfflineNotice />
      <ButtonRow>
        {requestsEnabled && (
          <Button
            variant={bookingsEnabled ? 'outlined' : 'filled'}
            label={t('profile.request')}
            disabled={!isOnline}
            onPress={() =>
              openAsPatient(
                {name: 'RequestForm', params: {providerId}},
                t('profile.requestSignInReason', {name}),
              )
            }
          />
        )}
        {bookingsEnabled && (
          <Button
            label={t('profile.book')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('SlotPicker', {providerId})}
          />
        )}
      </ButtonRow>
    </>
  );
}
