import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Dialog} from './Dialog';

/** Asks before the user goes back from a form with unsaved input. Replacing the screen after a save passes. */
export function DiscardGuard({isDirty}: {isDirty: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      Keyboard.dismiss();
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      destructive
      icon="file-document-remove-outline"
      title={t('common.forms.discardTitle')}
      message={t('common.forms.discardMessage')}
      cancelLabel={t('common.forms.keepEditing')}
      confirmLabel={t('common.forms.discard')}
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
