import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api';
import {errors} from './locales/en/errors';

/** Returns the function that translates any API error. */
export function useErrorMessage() {
  const {t} = useTranslation();
  return (error: unknown) => {
    const code = getErrorCode(error);
    // A newer server can send a code that this release does not know.
    return t(`errors.api.${code in errors.api ? code : 'internal_error'}`);
  };
}

function isFieldErrorCode(text: string): text is keyof typeof errors.field {
  return text in errors.field;
}

/** Returns the function that translates a field error code. Any other message is already translated. */
export function useFieldErrorMessage() {
  const {t} = useTranslation();
  return (message: string | undefined) =>
    message && isFieldErrorCode(message)
      ? t(`errors.field.${message}`)
      : message;
}
