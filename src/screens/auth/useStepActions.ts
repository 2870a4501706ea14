import {useTranslation} from 'react-i18next';
import {api, getErrorCode, type ApiErrorCode, type Session} from '../../api';
import {showToast} from '../../components';
import {useLanguage} from '../../i18n/useLanguage';
import type {AuthValues, Step} from './steps';

/** Resolves with a session, or with the step to show next. */
type StepAction = (values: AuthValues) => Promise<Session | Step>;

/** Returns a rejection handler that turns the error with `code` into the result of `recover`. */
function recoverFrom(
  code: ApiErrorCode,
  recover: () => Step | Promise<Session>,
) {
  return async (error: unknown) => {
    if (getErrorCode(error) !== code) {
      throw error;
    }
    return recover();
  };
}

/** The API calls behind the button of each step. The errors that it recovers from leave the code valid. */
export function useStepActions(): Record<Step, StepAction> {
  const {t} = useTranslation();
  const language = useLanguage();
  const [logIn] = api.useLogInMutation();
  const [requestCode] = api.useRequestCodeMutation();
  const [verifyCode] = api.useVerifyCodeMutation();
  const [signUp] = api.useSignUpMutation();
  const [resetPassword] = api.useResetPasswordMutation();

  async function sendCode({email}: AuthValues, nextStep: Step) {
    await requestCode({codeRequestInput: {email, language}}).unwrap();
    return nextStep;
  }

  function signInWithCode({email, code}: AuthValues, displayName?: string) {
    return verifyCode({
      codeVerifyInput: {email, code, displayName, language},
    }).unwrap();
  }

  function createAccount(values: AuthValues) {
    const {email, code, displayName, newPassword: password} = values;
    return signUp({signUpInput: {email, code, displayName, password, language}})
      .unwrap()
      .catch(
        recoverFrom('email_taken', async () => {
          const session = await signInWithCode(values);
          showToast(t('auth.accountExisted'), 'info');
          return session;
        }),
      );
  }

  return {
    password: ({email, password}) =>
      logIn({loginInput: {email, password}}).unwrap(),

    codeEmail: values => sendCode(values, 'code'),
    code: values =>
      signInWithCode(values).catch(
        recoverFrom('display_name_required', () => 'codeName'),
      ),
    codeName: values => signInWithCode(values, values.displayName),

    signUp: values => sendCode(values, 'signUpCode'),
    signUpCode: createAccount,

    resetEmail: values => sendCode(values, 'resetCode'),
    resetCode: ({email, code, newPassword: password}) =>
      resetPassword({passwordResetInput: {email, code, password}})
        .unwrap()
        .catch(recoverFrom('not_found', () => 'resetName')),
    resetName: createAccount,
  };
}
