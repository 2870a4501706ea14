import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {api, type Service, type Slot} from '../../api';
import {staffBookingInputSchema} from '../../api/schemas.generated';
import {
  Card,
  Chip,
  ChipStrip,
  DiscardGuard,
  FormTextField,
  Header,
  Notice,
  Screen,
  ScrollContent,
  showToast,
} from '../../components';
import {useFormat} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/types';
import {applyFieldErrors, createResolver} from '../../utils/forms';
import {joinDetails} from '../../utils/text';
import {SlotFooter} from '../booking/SlotFooter';
import {useIdempotencyKey} from '../booking/useIdempotencyKey';
import {CalendarChips} from '../schedule/CalendarChips';
import {StaffSlotPicker, useStaffSlotChoice} from './StaffSlotPicker';

const {patientName, contactPhone, note} = staffBookingInputSchema.shape;
const formSchema = z.object({
  patientName: z.string().trim().pipe(patientName),
  contactPhone: contactPhone.unwrap().trim(),
  note: note.unwrap(),
});

/** Books a caller or a walk-in, who needs no account. */
export function StaffBookingFormScreen({
  route,
  navigation,
}: ScreenProps<'StaffBookingForm'>) {
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const idempotencyKey = useIdempotencyKey();
  const calendars = api.useListCalendarsQuery().data?.items ?? [];
  const [providerId, setProviderId] = useState(route.params.providerId);
  const [serviceId, setServiceId] = useState<string>();
  const choice = useStaffSlotChoice(route.params.start);
  const query = api.useListStaffSlotsQuery({
    id: providerId,
    from: choice.fromDate,
    serviceId,
  });
  const [createStaffBooking] = api.useCreateStaffBookingMutation();
  const [error, setError] = useState<unknown>();
  const form = useForm({
    resolver: createResolver(formSchema),
    defaultValues: {patientName: '', contactPhone: '', note: ''},
  });
  const calendar = calendars.find(({provider}) => provider.id === providerId);
  const isUnpublished =
    calendar !== undefined && calendar.provider.status !== 'published';

  async function bookSlot({start}: Slot, values: z.infer<typeof formSchema>) {
    setError(undefined);
    const result = await createStaffBooking({
      id: providerId,
      'Idempotency-Key': idempotencyKey,
      staffBookingInput: {
        ...values,
        contactPhone: values.contactPhone || undefined,
        start,
        serviceId,
      },
    });
    if (result.data) {
      showToast(t('inbox.form.done', {time: formatInlineDateTime(start)}));
      navigation.popTo('Tabs');
    } else if (!applyFieldErrors(form, result.error)) {
      setError(result.error);
    }
  }

  function selectCalendar(id: string) {
    setProviderId(id);
    setServiceId(undefined);
  }

  return (
    <Screen
      header={<Header title={t('inbox.form.title')} />}
      footer={
        <SlotFooter
          label={t('inbox.form.submit')}
          slot={isUnpublished ? undefined : choice.findSlot(query.currentData)}
          loading={form.formState.isSubmitting}
          error={error}
          onSubmit={slot =>
            form.handleSubmit(values => bookSlot(slot, values))()
          }
        />
      }>
      <ScrollContent>
        <CalendarChips
          calendars={calendars}
          selectedId={providerId}
          onSelect={selectCalendar}
        />
        {isUnpublished && (
          <Notice tone="warning" message={t('inbox.form.unpublished')} />
        )}
        <Card>
          <FormTextField
            control={form.control}
            name="patientName"
            label={t('inbox.form.name')}
            icon="account-outline"
            autoFocus={route.params.start !== undefined}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('contactPhone')}
          />
          <FormTextField
            optional
            control={form.control}
            name="contactPhone"
            label={t('inbox.form.phone')}
            icon="phone-outline"
            keyboardType="phone-pad"
            autoComplete="off"
            returnKeyType="done"
          />
        </Card>
        <ServiceChips
          services={calendar?.services ?? []}
          selectedId={serviceId}
          onSelect={setServiceId}
        />
        <StaffSlotPicker query={query} choice={choice} />
        <Card>
          <FormTextField
            optional
            multiline
            control={form.control}
            name="note"
            label={t('inbox.form.note')}
            characterLimit={formSchema.shape.note.maxLength}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

interface ServiceChipsProps {
  services: Service[];
  selectedId: string | undefined;
  onSelect(serviceId: string | undefined): void;
}

function ServiceChips({services, selectedId, onSelect}: ServiceChipsProps) {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  return services.length > 0 ? (
    <ChipStrip>
      <Chip
        role="radio"
        label={t('booking.service.none')}
        selected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {services.map(({id, name, durationMin}) => (
        <Chip
          key={id}
          role="radio"
          label={joinDetails(name, formatDuration(durationMin))}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipStrip>
  ) : null;
}
