import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {Dialog, IconText, ListRow, showToast} from '../../components';
import {signedOut} from '../../store/actions';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {selectMemberships} from '../../store/sessionSlice';

export function DeleteAccountRow() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="delete-outline"
        tone="error"
        title={t('account.deletion.title')}
        trailing={null}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletionDialog onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function DeletionDialog({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasProviders = useAppSelector(selectMemberships).some(
    ({providerId}) => providerId,
  );
  const [deleteAccount, {isLoading, error}] = api.useDeleteAccountMutation();

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(signedOut());
      showToast(t('account.deletion.done'));
    }
  }

  return (
    <Dialog
      destructive
      icon="delete-outline"
      title={t('account.deletion.question')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      isSubmitting={isLoading}
      error={error}
      onConfirm={confirmDeletion}
      onCancel={onCancel}>
      <IconText icon="eraser" color="text">
        {t('account.deletion.data')}
      </IconText>
      <IconText icon="calendar-remove-outline" color="text">
        {t('account.deletion.appointments')}
      </IconText>
      {hasProviders && (
        <IconText icon="eye-off-outline" color="text">
          {t('account.deletion.profiles')}
        </IconText>
      )}
    </Dialog>
  );
}
