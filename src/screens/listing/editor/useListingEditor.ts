import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {isApiError} from '../../../api';
import {useAppNavigation} from '../../../navigation/stack';
import {applyFieldErrors, createResolver} from '../../../utils/forms';
import type {EditorTarget} from '../routes';
import {
  createListingSchema,
  formSteps,
  stepFields,
  type ListingValues,
  type ValidListingValues,
} from './listingForm';
import {useEditorSteps} from './useEditorSteps';
import {useSaveListing} from './useSaveListing';

/** The server names the pin by its coordinates, and the form holds it in one field. */
function renamePinErrors(error: unknown) {
  if (!isApiError(error)) {
    return error;
  }
  const fieldErrors = error.fieldErrors.map(({field, code}) => ({
    field: field === 'lat' || field === 'lng' ? 'pin' : field,
    code,
  }));
  return {...error, fieldErrors};
}

export function useListingEditor(
  target: EditorTarget,
  defaultValues: ListingValues,
) {
  const navigation = useAppNavigation();
  const steps = useEditorSteps(target);
  const saveListing = useSaveListing(target);
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<ListingValues, unknown, ValidListingValues>({
    defaultValues,
    resolver: createResolver(
      createListingSchema({isNew: target.mode !== 'edit'}),
    ),
  });

  // react-hook-form revalidates on change only after a submit, and a step is checked before that.
  useEffect(() => {
    const subscription = form.watch((_values, {name}) => {
      if (name && form.getFieldState(name).invalid) {
        void form.trigger(name);
      }
    });
    return () => subscription.unsubscribe();
  }, [form]);

  async function completeStep() {
    const fields = steps.step === 'summary' ? [] : stepFields[steps.step];
    if (await form.trigger(fields, {shouldFocus: true})) {
      steps.goForward();
    }
  }

  function openStepWith(isInvalid: (field: keyof ListingValues) => boolean) {
    const step = formSteps.find(name => stepFields[name].some(isInvalid));
    if (step) {
      steps.openStep(step);
    }
  }

  const submit = form.handleSubmit(
    async values => {
      setSaveError(undefined);
      try {
        const providerId = await saveListing(values);
        // The user can close the editor while it saves.
        if (navigation.isFocused()) {
          navigation.popTo('Listing', {providerId});
        }
      } catch (error) {
        if (applyFieldErrors(form, renamePinErrors(error))) {
          openStepWith(field => form.getFieldState(field).invalid);
        } else {
          setSaveError(error);
        }
      }
    },
    errors => openStepWith(field => field in errors),
  );

  return {form, steps, saveError, completeStep, submit};
}
