import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../components';
import {AuthCard, type StepProps} from './AuthCard';
import {EmailField} from './fields';

export function EmailStep({flow}: StepProps) {
  const {t} = useTranslation();
  const isReset = flow.step === 'resetEmail';

  return (
    <AuthCard
      title={t(isReset ? 'auth.titles.resetEmail' : 'auth.titles.codeEmail')}
      subtitle={t('auth.subtitles.email')}>
      <EmailField
        control={flow.form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={flow.submit}
      />
      <SubmitButton
        label={t('auth.sendCode')}
        loading={flow.isSubmitting}
        error={flow.error}
        onPress={flow.submit}
      />
    </AuthCard>
  );
}
