import {useTranslation} from 'react-i18next';
import type {ProviderSummary} from '../../api';
import {Button, EmptyState} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useOpenAsPatient} from '../../navigation/useOpenAsPatient';
import {formatPhone} from '../../utils/text';

interface ContactOptionsProps {
  provider: Pick<ProviderSummary, 'id' | 'phone' | 'requestsEnabled'>;
  title: string;
  hint: string;
}

/** Says why nothing can be booked, and offers a call and, where enabled, a request. */
export function ContactOptions({provider, title, hint}: ContactOptionsProps) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const openAsPatient = useOpenAsPatient();

  return (
    <>
      <EmptyState
        icon="calendar-remove-outline"
        title={title}
        hint={hint}
        action={{
          label: t('booking.slots.call', {phone: formatPhone(provider.phone)}),
          onPress: () => dial(provider.phone),
        }}
      />
      {provider.requestsEnabled && (
        <Button
          label={t('request.title')}
          onPress={() =>
            openAsPatient({
              name: 'RequestForm',
              params: {providerId: provider.id},
            })
          }
        />
      )}
    </>
  );
}
