import {StackActions, usePreventRemove} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import type {Session} from '../../api';
import {Header, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {signedIn, signedOut} from '../../store/actions';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {
  languageSelected,
  selectPreferredLanguage,
} from '../../store/preferencesSlice';
import {selectIsSessionExpired} from '../../store/sessionSlice';
import type {StepProps} from './AuthCard';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {NameStep} from './NameStep';
import {PasswordStep} from './PasswordStep';
import {SignUpStep} from './SignUpStep';
import type {Step} from './steps';
import {useAuthFlow} from './useAuthFlow';

const stepComponents: Record<Step, ComponentType<StepProps>> = {
  password: PasswordStep,
  codeEmail: EmailStep,
  code: CodeStep,
  codeName: NameStep,
  signUp: SignUpStep,
  signUpCode: CodeStep,
  resetEmail: EmailStep,
  resetCode: CodeStep,
  resetName: NameStep,
};

/** Opens above the user's task and leaves it mounted, so that a picked slot or a typed form survives. */
export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const store = useAppStore();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const {next, reason} = route.params ?? {};

  function finishSignIn(session: Session) {
    if (!selectPreferredLanguage(store.getState())) {
      store.dispatch(languageSelected(session.user.language));
    }
    store.dispatch(signedIn(session));
    // The user may have closed the screen while the request was pending.
    if (!navigation.isFocused()) {
      return;
    }
    if (next) {
      navigation.dispatch(StackActions.replace(next.name, next.params));
    } else {
      navigation.pop();
    }
  }
  const flow = useAuthFlow(finishSignIn);

  usePreventRemove(flow.canGoBack || isExpired, ({data: {action}}) => {
    if (action.type === 'GO_BACK' && flow.canGoBack) {
      flow.goBack();
      return;
    }
    navigation.dispatch(action);
    // Without a valid token, the screens below would keep showing the user's data.
    if (selectIsSessionExpired(store.getState())) {
      store.dispatch(signedOut());
    }
  });

  const StepComponent = stepComponents[flow.step];
  return (
    <Screen header={<Header leading={flow.canGoBack ? 'back' : 'close'} />}>
      <StepComponent
        key={flow.step}
        flow={flow}
        reason={isExpired ? t('auth.subtitles.expired') : reason}
      />
    </Screen>
  );
}
