import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {api} from '../../api';
import {loginInputSchema} from '../../api/schemas.generated';
import {
  Card,
  Header,
  Notice,
  Screen,
  ScrollContent,
  showToast,
  SubmitButton,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useUser} from '../../store/hooks';
import {applyFieldErrors, createResolver} from '../../utils/forms';
import {getNextKeyProps, NewPasswordField, PasswordField} from '../auth/fields';
import {newPasswordSchema} from '../auth/steps';

const firstPasswordSchema = z.object({
  currentPassword: z.string(),
  newPassword: newPasswordSchema,
});
const changeSchema = firstPasswordSchema.extend({
  currentPassword: loginInputSchema.shape.password,
});

/** Changes the password, or sets the first one of an account that signs in by code. */
export function PasswordScreen({navigation}: ScreenProps<'Password'>) {
  const {t} = useTranslation();
  const hasPassword = useUser()?.hasPassword;
  const [changePassword, {isLoading}] = api.useChangePasswordMutation();
  const [error, setError] = useState<unknown>();
  const form = useForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    resolver: createResolver(hasPassword ? changeSchema : firstPasswordSchema),
  });

  const savePassword = form.handleSubmit(async passwordChangeInput => {
    setError(undefined);
    const result = await changePassword({passwordChangeInput});
    if (!result.error) {
      showToast(t('account.password.saved'));
      navigation.goBack();
    } else if (!applyFieldErrors(form, result.error)) {
      setError(result.error);
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t(
            hasPassword ? 'account.password.change' : 'account.password.set',
          )}
        />
      }
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          loading={isLoading}
          error={error}
          onPress={savePassword}
        />
      }>
      <ScrollContent>
        <Card>
          {hasPassword && (
            <PasswordField
              control={form.control}
              name="currentPassword"
              label={t('account.password.current')}
              hint={t('account.password.forgotHint')}
              {...getNextKeyProps(() => form.setFocus('newPassword'))}
            />
          )}
          <NewPasswordField
            control={form.control}
            name="newPassword"
            onSubmitEditing={() => savePassword()}
          />
        </Card>
        <Notice icon="cellphone-lock" message={t('account.password.notice')} />
      </ScrollContent>
    </Screen>
  );
}
