import {type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, type TextFieldProps} from '../../components';

interface Props<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const {t} = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  const {t} = useTranslation();
  return (
    <FormTextField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: Props<Values>,
) {
  const {t} = useTranslation();
  return (
    <FormTextField
      secureTextEntry
      label={t('auth.password')}
      icon="lock-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: Props<Values>,
) {
  const {t} = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}

/** The props that make a field's return key move on without closing the keyboard. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}
