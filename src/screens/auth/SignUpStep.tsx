import {useTranslation} from 'react-i18next';
import {Field, SubmitButton} from '../../components';
import {LanguageChoice} from '../account/LanguageChoice';
import {AuthCard, type StepProps} from './AuthCard';
import {
  EmailField,
  getNextKeyProps,
  NameField,
  NewPasswordField,
} from './fields';
import {PrivacyPrompt} from './PrivacyPrompt';

export function SignUpStep({flow, reason}: StepProps) {
  const {t} = useTranslation();
  const {control, setFocus} = flow.form;

  return (
    <AuthCard
      title={t('auth.titles.signUp')}
      subtitle={reason}
      footer={<PrivacyPrompt />}>
      <NameField
        control={control}
        name="displayName"
        {...getNextKeyProps(() => setFocus('email'))}
      />
      <EmailField
        control={control}
        name="email"
        {...getNextKeyProps(() => setFocus('newPassword'))}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('auth.password')}
        onSubmitEditing={flow.submit}
      />
      <Field label={t('account.settings.language')}>
        <LanguageChoice />
      </Field>
      <SubmitButton
        label={t('common.actions.continue')}
        loading={flow.isSubmitting}
        error={flow.error}
        onPress={flow.submit}
      />
    </AuthCard>
  );
}
