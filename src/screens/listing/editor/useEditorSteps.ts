import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';
import type {EditorTarget} from '../routes';
import {formSteps, type FormStep} from './listingForm';

export type EditorStep = FormStep | 'summary';

export const editorSteps: EditorStep[] = [...formSteps, 'summary'];

function getInitialHistory(target: EditorTarget): EditorStep[] {
  if (target.mode !== 'edit') {
    return ['identity'];
  }
  return target.step ? ['summary', target.step] : ['summary'];
}

/** A new profile goes through the steps in order. A step that is opened from the summary returns to it. */
export function useEditorSteps(target: EditorTarget) {
  const [history, setHistory] = useState(() => getInitialHistory(target));
  const step = history.at(-1) ?? 'summary';
  const canGoBack = history.length > 1;
  const summaryIndex = history.indexOf('summary');
  // An address is always followed by its pin, which may have to move with it.
  const returnsToSummary = summaryIndex >= 0 && step !== 'contact';

  const openStep = (nextStep: EditorStep) => setHistory([...history, nextStep]);
  const goBack = useCallback(() => setHistory(steps => steps.slice(0, -1)), []);

  function goForward() {
    if (returnsToSummary) {
      setHistory(history.slice(0, summaryIndex + 1));
    } else {
      openStep(editorSteps[editorSteps.indexOf(step) + 1] ?? 'summary');
    }
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          if (canGoBack) {
            goBack();
          }
          return canGoBack;
        },
      );
      return () => subscription.remove();
    }, [canGoBack, goBack]),
  );

  return {step, canGoBack, returnsToSummary, openStep, goBack, goForward};
}
