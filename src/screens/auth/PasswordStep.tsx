import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, SubmitButton} from '../../components';
import {spacing} from '../../theme';
import {AuthCard, FooterPrompt, type StepProps} from './AuthCard';
import {EmailField, getNextKeyProps, PasswordField} from './fields';

export function PasswordStep({flow, reason}: StepProps) {
  const {t} = useTranslation();
  const {control, setFocus} = flow.form;

  return (
    <AuthCard
      title={t('auth.titles.password')}
      subtitle={reason ?? t('auth.subtitles.password')}
      footer={
        <FooterPrompt
          question={t('auth.newHere')}
          label={t('auth.createAccount')}
          onPress={() => flow.openStep('signUp')}
        />
      }>
      <EmailField
        control={control}
        name="email"
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <PasswordField
        control={control}
        name="password"
        onSubmitEditing={flow.submit}
      />
      <Button
        compact
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => flow.openStep('resetEmail')}
        style={styles.forgot}
      />
      <SubmitButton
        label={t('common.actions.signIn')}
        loading={flow.isSubmitting}
        error={flow.error}
        onPress={flow.submit}
      />
      <Button
        variant="outlined"
        label={t('auth.useCode')}
        onPress={() => flow.openStep('codeEmail')}
      />
    </AuthCard>
  );
}

const styles = StyleSheet.create({
  forgot: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.small,
    paddingHorizontal: 0,
  },
});
