import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {api} from '../../api';
import {Card, Dialog, Icon, ListRow, showToast} from '../../components';
import {useDevice} from '../../device';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {historyCleared} from '../../store/actions';
import {useAppDispatch, useIsOnline} from '../../store/hooks';
import {useTheme} from '../../theme';
import {useOpenLegalPage} from './useOpenLegalPage';

export function PrivacyCard({isSignedIn}: {isSignedIn: boolean}) {
  const {t} = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const externalIcon = <Icon name="open-in-new" color="secondary" />;

  return (
    <Card list>
      <ClearHistoryRow />
      {isSignedIn && <ExportRow />}
      <ListRow
        role="link"
        icon="shield-lock-outline"
        title={t('account.privacyNotice')}
        trailing={externalIcon}
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        role="link"
        icon="account-remove-outline"
        title={t('account.deletionPage')}
        trailing={externalIcon}
        onPress={() => openLegalPage('account-deletion')}
      />
    </Card>
  );
}

function ClearHistoryRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearHistory() {
    dispatch(historyCleared());
    setIsConfirming(false);
    showToast(t('account.history.done'));
  }

  return (
    <>
      <ListRow
        icon="history"
        title={t('account.history.title')}
        description={t('account.history.hint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="history"
          title={t('account.history.question')}
          message={t('account.history.message')}
          confirmLabel={t('common.actions.clear')}
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ExportRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const device = useDevice();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [loadExport, {isFetching}] = api.useLazyExportAccountQuery();

  async function shareExport() {
    try {
      const data = await loadExport().unwrap();
      await device.share({
        title: t('account.export.shareTitle'),
        message: JSON.stringify(data, null, 2),
      });
    } catch (error) {
      showToast(getErrorMessage(error), 'warning');
    }
  }

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('account.export.title')}
      description={t('account.export.hint')}
      disabled={!isOnline || isFetching}
      trailing={
        isFetching ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : undefined
      }
      onPress={shareExport}
    />
  );
}
