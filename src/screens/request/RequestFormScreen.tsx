import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {api, type Provider} from '../../api';
import {
  Card,
  DiscardGuard,
  FormTextField,
  generalEmergencyNumber,
  Header,
  Notice,
  ProviderRow,
  Screen,
  ScrollContent,
  SectionTitle,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useProvider} from '../../hooks/useProvider';
import {useAppNavigation} from '../../navigation/stack';
import type {ScreenProps} from '../../navigation/types';
import {useUser} from '../../store/hooks';
import {applyFieldErrors, createResolver} from '../../utils/forms';
import {ClinicNotice} from '../booking/ClinicNotice';
import {ContactFields} from '../booking/ContactFields';
import {toApiFields} from '../booking/contactForm';
import {LoadingScreen} from '../booking/LoadingScreen';
import {useIdempotencyKey} from '../booking/useIdempotencyKey';
import {PreferredTimeFields} from './PreferredTimeFields';
import {getDefaultRequest, requestFormSchema} from './requestForm';

export function RequestFormScreen({route}: ScreenProps<'RequestForm'>) {
  const {t} = useTranslation();
  const query = useProvider(route.params.providerId);
  return query.currentData ? (
    <RequestForm provider={query.currentData} />
  ) : (
    <LoadingScreen title={t('request.title')} query={query} />
  );
}

function useRequestForm(providerId: string) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const idempotencyKey = useIdempotencyKey();
  const [createRequest, {error, isLoading, reset}] =
    api.useCreateRequestMutation();
  const form = useForm({
    resolver: createResolver(requestFormSchema),
    defaultValues: getDefaultRequest(useUser()),
  });

  const submit = form.handleSubmit(async values => {
    const result = await createRequest({
      'Idempotency-Key': idempotencyKey,
      requestInput: {providerId, ...toApiFields(values)},
    });
    if (result.data) {
      showToast(t('request.sent'));
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', {
          screen: 'Appointments',
          params: {list: 'requests'},
        });
      }
    } else if (applyFieldErrors(form, result.error)) {
      reset();
    }
  });

  return {form, submit, error, isLoading};
}

function RequestForm({provider}: {provider: Provider}) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const {form, submit, error, isLoading} = useRequestForm(provider.id);

  return (
    <Screen
      header={<Header title={t('request.title')} />}
      footer={
        <SubmitButton
          label={t('request.submit')}
          error={error}
          loading={isLoading}
          onPress={submit}
        />
      }>
      <ScrollContent>
        <Card list>
          <ProviderRow provider={provider} />
        </Card>
        <ClinicNotice provider={provider} />
        <Card>
          <SectionTitle>{t('request.when')}</SectionTitle>
          <PreferredTimeFields control={form.control} />
          <Text variant="caption" color="secondary">
            {t('request.intro')}
          </Text>
        </Card>
        <Card>
          <SectionTitle>{t('booking.confirm.details')}</SectionTitle>
          <FormProvider {...form}>
            <ContactFields />
          </FormProvider>
          <FormTextField
            control={form.control}
            name="reason"
            label={t('request.reason')}
            optional
            multiline
            characterLimit={requestFormSchema.shape.reason.maxLength}
          />
        </Card>
        <Notice
          tone="warning"
          icon="alarm-light-outline"
          message={t('common.emergency.notice')}
          action={{
            label: t('common.emergency.call', {number: generalEmergencyNumber}),
            onPress: () => dial(generalEmergencyNumber),
          }}
        />
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
