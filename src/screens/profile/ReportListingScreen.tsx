import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {api, type ReportInput} from '../../api';
import {
  reportInputSchema,
  reportReasonSchema,
} from '../../api/schemas.generated';
import {
  Card,
  DiscardGuard,
  FormTextField,
  Header,
  OptionRow,
  Screen,
  ScrollContent,
  SectionTitle,
  showToast,
  SubmitButton,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {createResolver} from '../../utils/forms';

export function ReportListingScreen({
  navigation,
  route,
}: ScreenProps<'ReportListing'>) {
  const {t} = useTranslation();
  const {providerId} = route.params;
  const [reportProvider, {error, isLoading}] = api.useReportProviderMutation();
  const form = useForm<ReportInput>({
    resolver: createResolver(reportInputSchema),
    defaultValues: {reason: 'wrongDetails', details: ''},
  });
  const {field: reason} = useController({
    control: form.control,
    name: 'reason',
  });

  async function sendReport(reportInput: ReportInput) {
    const result = await reportProvider({id: providerId, reportInput});
    if (!result.error) {
      showToast(t('profile.report.sent'));
      navigation.popTo('Profile', {providerId});
    }
  }

  return (
    <Screen
      header={<Header title={t('profile.report.title')} />}
      footer={
        <SubmitButton
          label={t('profile.report.send')}
          error={error}
          loading={isLoading}
          onPress={form.handleSubmit(sendReport)}
        />
      }>
      <ScrollContent>
        <Card>
          <SectionTitle>{t('profile.report.question')}</SectionTitle>
          <View
            role="radiogroup"
            aria-label={t('profile.report.question')}
            style={styles.options}>
            {reportReasonSchema.options.map(option => (
              <OptionRow
                key={option}
                title={t(`profile.report.reasons.${option}`)}
                selected={option === reason.value}
                onPress={() => reason.onChange(option)}
              />
            ))}
          </View>
        </Card>
        <Card>
          <FormTextField
            multiline
            optional
            control={form.control}
            name="details"
            label={t('profile.report.details')}
            hint={t('profile.report.detailsHint')}
            characterLimit={reportInputSchema.shape.details.unwrap().maxLength}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.dirtyFields.details === true} />
    </Screen>
  );
}

const styles = StyleSheet.create({options: {gap: spacing.tiny}});
