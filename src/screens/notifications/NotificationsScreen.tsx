import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {flattenPages} from '../../api/pages';
import {
  Card,
  EmptyState,
  ErrorNotice,
  Header,
  IconButton,
  PagedList,
  Screen,
  Skeleton,
  SkeletonRow,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {NotificationCard} from './NotificationCard';
import {useOpenNotification} from './useOpenNotification';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = api.useNotificationPagesInfiniteQuery();
  const [markAllRead, marking] = api.useMarkAllNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const hasUnread = Boolean(query.currentData?.pages[0]?.unreadCount);

  const markAllButton = (
    <IconButton
      icon="check-all"
      color="onPrimary"
      label={t('notifications.markAllRead')}
      onPress={() => void markAllRead()}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          actions={hasUnread && isOnline && markAllButton}
        />
      }>
      <PagedList
        query={query}
        items={flattenPages(query.currentData)}
        header={<ErrorNotice error={marking.error} />}
        skeleton={<NotificationsSkeleton />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            hint={t('notifications.emptyHint')}
          />
        }
        renderItem={({item}) => (
          <NotificationCard
            notification={item}
            onPress={() => openNotification(item)}
          />
        )}
      />
    </Screen>
  );
}

function NotificationsSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: 5}, (_, index) => (
        <Card key={index}>
          <SkeletonRow avatarSize={44} />
        </Card>
      ))}
    </Skeleton>
  );
}
