import {useTranslation} from 'react-i18next';
import {Card, ErrorNotice, SwitchRow} from '../../components';
import {ReminderPermissionCard} from '../../reminders';
import {useIsOnline} from '../../store/hooks';
import {useUpdateAccount} from './useUpdateAccount';

export function RemindersCard({isEnabled}: {isEnabled: boolean}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [updateAccount, {isLoading, error}] = useUpdateAccount();

  return (
    <>
      <Card list>
        <SwitchRow
          icon="bell-outline"
          title={t('account.reminders.title')}
          description={t('account.reminders.hint')}
          value={isEnabled}
          disabled={!isOnline || isLoading}
          onChange={remindersEnabled => updateAccount({remindersEnabled})}
        />
      </Card>
      <ErrorNotice error={error} />
      <ReminderPermissionCard />
    </>
  );
}
