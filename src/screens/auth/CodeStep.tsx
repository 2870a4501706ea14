import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../components';
import {AuthCard, type StepProps} from './AuthCard';
import {CodeField} from './CodeField';
import {NewPasswordField} from './fields';
import {ResendButton} from './ResendButton';

export function CodeStep({flow}: StepProps) {
  const {t} = useTranslation();
  const {control, getValues, resetField, setFocus} = flow.form;
  const email = getValues('email');
  const isReset = flow.step === 'resetCode';

  return (
    <AuthCard
      title={t('auth.titles.code')}
      subtitle={t('auth.subtitles.code', {email})}>
      <CodeField
        control={control}
        onComplete={isReset ? () => setFocus('newPassword') : flow.submit}
      />
      {isReset && (
        <NewPasswordField
          control={control}
          name="newPassword"
          onSubmitEditing={flow.submit}
        />
      )}
      <SubmitButton
        label={t(isReset ? 'auth.setPassword' : 'auth.confirm')}
        loading={flow.isSubmitting}
        error={flow.error}
        onPress={flow.submit}
      />
      <ResendButton email={email} onSent={() => resetField('code')} />
    </AuthCard>
  );
}
