import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../components';
import {useUser} from '../store/hooks';
import {useNotificationPermission} from './useNotificationPermission';

/** Asks to allow reminders, or leads to the system settings after a refusal. Hidden when there is nothing to ask. */
export function ReminderPermissionCard() {
  const {t} = useTranslation();
  const isEnabled = useUser()?.remindersEnabled;
  const {permission, requestPermission, openSettings} =
    useNotificationPermission();
  if (!isEnabled || permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';

  return (
    <Card>
      <ListRow
        icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
        tone={isDenied ? 'warning' : 'info'}
        title={t(`notifications.permission.${permission}.title`)}
        description={t(`notifications.permission.${permission}.description`)}
      />
      <Button
        compact
        variant="tonal"
        label={t(`notifications.permission.${permission}.action`)}
        onPress={isDenied ? openSettings : requestPermission}
      />
    </Card>
  );
}
