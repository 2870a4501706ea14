import {useTranslation} from 'react-i18next';
import {Field, SubmitButton} from '../../components';
import {LanguageChoice} from '../account/LanguageChoice';
import {AuthCard, type StepProps} from './AuthCard';
import {NameField} from './fields';
import {PrivacyPrompt} from './PrivacyPrompt';

/** Follows a valid code for an email that has no account. */
export function NameStep({flow}: StepProps) {
  const {t} = useTranslation();
  return (
    <AuthCard
      title={t('auth.titles.name')}
      subtitle={t('auth.subtitles.name')}
      footer={<PrivacyPrompt />}>
      <NameField
        control={flow.form.control}
        name="displayName"
        returnKeyType="go"
        onSubmitEditing={flow.submit}
      />
      <Field label={t('account.settings.language')}>
        <LanguageChoice />
      </Field>
      <SubmitButton
        label={t('auth.createAccount')}
        loading={flow.isSubmitting}
        error={flow.error}
        onPress={flow.submit}
      />
    </AuthCard>
  );
}
