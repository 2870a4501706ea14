import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Provider, type Slot} from '../../api';
import {Header, Screen, ScrollContent} from '../../components';
import {useProvider} from '../../hooks/useProvider';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {useOpenAsPatient} from '../../navigation/useOpenAsPatient';
import {LoadingScreen} from './LoadingScreen';
import type {BookingRoutes} from './routes';
import {ServiceChoice} from './ServiceChoice';
import {SlotFooter} from './SlotFooter';
import {SlotPickerSkeleton} from './SlotPicker';
import {hasSlots, SlotsContent} from './SlotsContent';
import {useSlotSelection} from './useSlotSelection';

export function SlotPickerScreen({route: {params}}: ScreenProps<'SlotPicker'>) {
  const {t} = useTranslation();
  const query = useProvider(params.providerId);
  return query.currentData ? (
    <ProviderSlots provider={query.currentData} params={params} />
  ) : (
    <LoadingScreen
      title={t('booking.title')}
      query={query}
      skeleton={<SlotPickerSkeleton />}
    />
  );
}

interface ProviderSlotsProps {
  provider: Provider;
  params: BookingRoutes['SlotPicker'];
}

function ProviderSlots({provider, params}: ProviderSlotsProps) {
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const openAsPatient = useOpenAsPatient();
  const [serviceId, setServiceId] = useState(
    params.serviceId ?? provider.services[0]?.id,
  );
  const service = provider.services.find(({id}) => id === serviceId);
  const query = api.useListSlotsQuery(
    {id: provider.id, serviceId: service?.id},
    {refetchOnMountOrArgChange: true},
  );
  const selection = useSlotSelection(query.currentData?.days);

  function openConfirmation(slot: Slot) {
    openAsPatient(
      {
        name: 'ConfirmBooking',
        params: {...params, serviceId: service?.id, slot},
      },
      t('booking.signInReason', {
        time: formatInlineDateTime(slot.start),
        name: provider.name,
      }),
    );
  }

  return (
    <Screen
      header={<Header title={t('booking.title')} />}
      footer={
        hasSlots(query) && (
          <SlotFooter
            slot={selection.slot}
            label={t('common.actions.continue')}
            onSubmit={openConfirmation}
          />
        )
      }>
      <ScrollContent onRefresh={query.refetch}>
        <ServiceChoice
          provider={provider}
          service={service}
          onChange={chosen => setServiceId(chosen?.id)}
        />
        <SlotsContent {...{provider, query, selection}} />
      </ScrollContent>
    </Screen>
  );
}
