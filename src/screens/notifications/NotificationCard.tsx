import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Notification, NotificationType} from '../../api';
import {Card, IconTile, Text, type IconName} from '../../components';
import {useFormat} from '../../i18n/format';
import {createStyles, radii, spacing, type Tone} from '../../theme';
import {joinDetails} from '../../utils/text';

const appearances: Record<NotificationType, {icon: IconName; tone: Tone}> = {
  bookingConfirmed: {icon: 'calendar-check-outline', tone: 'success'},
  bookingReceived: {icon: 'calendar-plus', tone: 'success'},
  bookingMoved: {icon: 'calendar-arrow-right', tone: 'warning'},
  bookingCancelled: {icon: 'calendar-remove-outline', tone: 'error'},
  bookingReminder: {icon: 'alarm', tone: 'info'},
  earlierSlot: {icon: 'clock-fast', tone: 'info'},
  requestReceived: {icon: 'message-text-outline', tone: 'info'},
  requestAccepted: {icon: 'message-check-outline', tone: 'success'},
  requestDeclined: {icon: 'message-off-outline', tone: 'error'},
  requestCancelled: {icon: 'calendar-remove-outline', tone: 'error'},
  requestExpired: {icon: 'timer-sand-complete', tone: 'warning'},
  requestReminder: {icon: 'alarm', tone: 'info'},
  addressChanged: {icon: 'map-marker-alert-outline', tone: 'warning'},
  invitationReceived: {icon: 'email-outline', tone: 'info'},
  profilePublished: {icon: 'check-decagram-outline', tone: 'success'},
  profileRejected: {icon: 'pencil-outline', tone: 'warning'},
  profileHidden: {icon: 'eye-off-outline', tone: 'error'},
};

/** Who and when the notification is about, and a caption that names the calendar for staff. */
function useNotificationTexts(notification: Notification) {
  const {t} = useTranslation();
  const {formatDateTime, formatElapsed} = useFormat();
  const {type, role, start, previousStart, providerName} = notification;
  const isAboutPatient =
    role !== 'patient' &&
    Boolean(notification.bookingId ?? notification.requestId);

  return {
    title: t(`notifications.types.${type}`),
    name: isAboutPatient
      ? (notification.patientName ?? t('notifications.deletedPatient'))
      : providerName,
    time: start && formatDateTime(start),
    previousTime:
      type === 'bookingMoved' &&
      previousStart &&
      t('notifications.previousStart', {time: formatDateTime(previousStart)}),
    caption: joinDetails(
      formatElapsed(notification.createdAt),
      isAboutPatient && providerName,
    ),
  };
}

interface NotificationCardProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({
  notification,
  onPress,
}: NotificationCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const texts = useNotificationTexts(notification);
  const isUnread = !notification.readAt;
  const label = joinDetails(
    isUnread && t('notifications.unread'),
    ...Object.values(texts),
  );

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <IconTile round {...appearances[notification.type]} />
      <View style={styles.texts}>
        <Text weight={isUnread ? 'bold' : 'medium'}>{texts.title}</Text>
        <Text variant="small">{texts.name}</Text>
        {texts.time && <Text variant="small">{texts.time}</Text>}
        {texts.previousTime && (
          <Text variant="small" color="secondary">
            {texts.previousTime}
          </Text>
        )}
        <Text variant="caption" color="secondary" style={styles.caption}>
          {texts.caption}
        </Text>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'flex-start'},
  texts: {flex: 1, gap: 2},
  caption: {marginTop: spacing.tiny},
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.link,
  },
}));
