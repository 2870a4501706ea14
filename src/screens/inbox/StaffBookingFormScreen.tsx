import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {api, type Slot} from '../../api';
import {staffBookingInputSchema} from '../../api/schemas.generated';
import {
  Card,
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
import {toLocalDate} from '../../utils/time';
import {SlotFooter} from '../booking/SlotFooter';
import {useIdempotencyKey} from '../booking/useIdempotencyKey';
import {useSlotSelection} from '../booking/useSlotSelection';
import {CalendarChips} from '../schedule/CalendarChips';
import {ServiceChips} from './ServiceChips';
import {StaffSlotPicker} from './StaffSlotPicker';
import {getStripStart} from './stripDates';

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
  const [fromDate, setFromDate] = useState(() =>
    getStripStart(toLocalDate(route.params.start ?? Date.now())),
  );
  const query = api.useListStaffSlotsQuery({
    id: providerId,
    from: fromDate,
    serviceId,
  });
  const selection = useSlotSelection(
    query.currentData?.days,
    route.params.start,
  );
  const [createStaffBooking, {error, originalArgs, reset}] =
    api.useCreateStaffBookingMutation();
  const isSubmittedSlot =
    originalArgs?.staffBookingInput.start === selection.selectedStart;
  const form = useForm({
    resolver: createResolver(formSchema),
    defaultValues: {patientName: '', contactPhone: '', note: ''},
  });
  const calendar = calendars.find(({provider}) => provider.id === providerId);
  const isUnpublished =
    calendar !== undefined && calendar.provider.status !== 'published';

  async function bookSlot({start}: Slot, values: z.infer<typeof formSchema>) {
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
      if (navigation.isFocused()) {
        navigation.popTo('Tabs');
      }
    } else if (applyFieldErrors(form, result.error)) {
      reset();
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
          slot={isUnpublished ? undefined : selection.slot}
          loading={form.formState.isSubmitting}
          error={isSubmittedSlot ? error : undefined}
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
        <StaffSlotPicker
          query={query}
          selection={selection}
          fromDate={fromDate}
          onChangeFromDate={setFromDate}
        />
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
