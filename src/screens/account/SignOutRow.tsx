import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {Dialog, ListRow} from '../../components';
import {signedOut} from '../../store/actions';
import {useAppDispatch} from '../../store/hooks';

export function SignOutRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [logOut, {isLoading}] = api.useLogOutMutation();

  async function signOut() {
    // A shared phone must be cleared also when the server is unreachable, so a failure does not stop this.
    await logOut();
    dispatch(signedOut());
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('account.signOut.title')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="logout"
          title={t('account.signOut.question')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.title')}
          isSubmitting={isLoading}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
