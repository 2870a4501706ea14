import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorCode, type ApiErrorCode, type Session} from '../../api';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useUser} from '../../store/hooks';
import {applyFieldErrors, createResolver} from '../../utils/forms';
import {emptyValues, stepSchemas, type AuthValues, type Step} from './steps';
import {useStepActions} from './useStepActions';

/** The errors that belong under a field, on the steps that show that field. */
const fieldErrors: {
  code: ApiErrorCode;
  field: keyof AuthValues;
  steps: Step[];
}[] = [
  {code: 'invalid_credentials', field: 'password', steps: ['password']},
  {
    code: 'invalid_code',
    field: 'code',
    steps: ['code', 'signUpCode', 'resetCode'],
  },
];

/** The state of the sign-in steps: which one shows, what was typed, and the last failure. */
export function useAuthFlow(onSignedIn: (session: Session) => void) {
  const actions = useStepActions();
  const getErrorMessage = useErrorMessage();
  const [steps, setSteps] = useState<Step[]>([]);
  const [error, setError] = useState<unknown>();
  const step = steps.at(-1) ?? 'password';
  const form = useForm<AuthValues>({
    // A user whose session has ended need not type their email again.
    defaultValues: {...emptyValues, email: useUser()?.email ?? ''},
    resolver: createResolver(stepSchemas[step]),
  });

  function showSteps(nextSteps: Step[], values: AuthValues) {
    form.reset(values);
    setError(undefined);
    setSteps(nextSteps);
  }

  function showError(cause: unknown) {
    const fieldError = fieldErrors.find(
      candidate =>
        candidate.code === getErrorCode(cause) &&
        candidate.steps.includes(step),
    );
    if (fieldError) {
      const message = getErrorMessage(cause);
      form.setError(fieldError.field, {message}, {shouldFocus: true});
    } else if (!applyFieldErrors(form, cause)) {
      setError(cause);
    }
  }

  const handleSubmit = form.handleSubmit(async values => {
    setError(undefined);
    try {
      const result = await actions[step](values);
      if (typeof result === 'string') {
        showSteps([...steps, result], values);
      } else {
        onSignedIn(result);
      }
    } catch (cause) {
      showError(cause);
    }
  });
  const {isSubmitting} = form.formState;

  return {
    step,
    form,
    error,
    isSubmitting,
    canGoBack: steps.length > 0,
    openStep: (nextStep: Step) =>
      showSteps([...steps, nextStep], form.getValues()),
    goBack: () =>
      showSteps(steps.slice(0, -1), {...form.getValues(), code: ''}),
    submit() {
      if (!isSubmitting) {
        void handleSubmit();
      }
    },
  };
}

export type AuthFlow = ReturnType<typeof useAuthFlow>;
