import {CommonActions} from '@react-navigation/native';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {api, type Provider} from '../../api';
import {
  Card,
  DiscardGuard,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  SectionTitle,
  showToast,
  SubmitButton,
} from '../../components';
import {useProvider} from '../../hooks/useProvider';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppNavigation} from '../../navigation/stack';
import type {ScreenProps} from '../../navigation/types';
import {useUser} from '../../store/hooks';
import {applyFieldErrors, createResolver} from '../../utils/forms';
import {bookingFormSchema} from './bookingForm';
import {BookingSummary} from './BookingSummary';
import {ClinicNotice} from './ClinicNotice';
import {ContactFields} from './ContactFields';
import {getDefaultContact, toApiFields} from './contactForm';
import {LateSlotNotice} from './LateSlotNotice';
import {LoadingScreen} from './LoadingScreen';
import type {BookingRoutes} from './routes';
import {isSlotGone} from './slotDays';
import {useIdempotencyKey} from './useIdempotencyKey';

type Params = BookingRoutes['ConfirmBooking'];

export function ConfirmBookingScreen({
  route: {params},
}: ScreenProps<'ConfirmBooking'>) {
  const {t} = useTranslation();
  const query = useProvider(params.providerId);
  return query.currentData ? (
    <ConfirmationForm provider={query.currentData} params={params} />
  ) : (
    <LoadingScreen title={t('booking.confirm.title')} query={query} />
  );
}

function useBookingForm({providerId, serviceId, slot, draft}: Params) {
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const idempotencyKey = useIdempotencyKey();
  const user = useUser();
  const [createBooking, {error, isLoading, reset}] =
    api.useCreateBookingMutation();
  const form = useForm({
    resolver: createResolver(bookingFormSchema),
    defaultValues: draft ?? {...getDefaultContact(user), note: ''},
  });

  // Going back from the success screen leads to the tabs, not into the finished flow.
  function showSuccess(bookingId: string) {
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          {name: 'BookingSuccess', params: {bookingId}},
        ],
      }),
    );
  }

  const submit = form.handleSubmit(async values => {
    const result = await createBooking({
      'Idempotency-Key': idempotencyKey,
      bookingInput: {
        providerId,
        serviceId,
        start: slot.start,
        ...toApiFields(values),
      },
    });
    if (result.data) {
      showSuccess(result.data.id);
    } else if (isSlotGone(result.error)) {
      showToast(getErrorMessage(result.error), 'warning');
      if (navigation.isFocused()) {
        navigation.popTo('SlotPicker', {providerId, serviceId, draft: values});
      }
    } else if (applyFieldErrors(form, result.error)) {
      reset();
    }
  });

  return {form, submit, error, isLoading};
}

function ConfirmationForm({
  provider,
  params,
}: {
  provider: Provider;
  params: Params;
}) {
  const {t} = useTranslation();
  const {form, submit, error, isLoading} = useBookingForm(params);
  const service = provider.services.find(({id}) => id === params.serviceId);

  return (
    <Screen
      header={<Header title={t('booking.confirm.title')} />}
      footer={
        <SubmitButton
          label={t('booking.confirm.submit')}
          error={error}
          loading={isLoading}
          onPress={submit}
        />
      }>
      <ScrollContent>
        <BookingSummary
          booking={{
            ...params.slot,
            provider,
            serviceName: service?.name,
            priceEur: service?.priceEur,
          }}
        />
        <LateSlotNotice start={params.slot.start} />
        <ClinicNotice provider={provider} />
        <FormProvider {...form}>
          <Card>
            <SectionTitle>{t('booking.confirm.details')}</SectionTitle>
            <ContactFields isPhoneOptional />
            <FormTextField
              control={form.control}
              name="note"
              label={t('booking.confirm.note')}
              optional
              multiline
              characterLimit={bookingFormSchema.shape.note.maxLength}
            />
          </Card>
        </FormProvider>
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
