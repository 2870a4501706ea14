import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {CountBadge, IconButton} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useUser} from '../../store/hooks';

/** A header action with the unread count. A guest has no bell. */
export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useUser() === undefined;
  const {currentData} = api.useListNotificationsQuery({}, {skip: isGuest});
  const count = currentData?.unreadCount ?? 0;
  if (isGuest) {
    return null;
  }

  return (
    <IconButton
      icon="bell-outline"
      color="onPrimary"
      label={
        count > 0 ? t('notifications.bell', {count}) : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}>
      <CountBadge count={count} />
    </IconButton>
  );
}
