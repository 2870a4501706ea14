import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getErrorCode} from '../api';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorMessage} from '../i18n/useErrorMessage';
import {useIsOnline} from '../store/hooks';
import {
  minTouchSize,
  radii,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const defaultIcons: Record<Tone, IconName> = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface NoticeAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: NoticeAction;
}

/** A tinted message in the flow of a screen. Errors are announced. */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
}: NoticeProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (message ?? title) : undefined);

  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon ?? defaultIcons[tone]} color={foreground} />
      <View style={styles.body}>
        <View role={isError ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <Text variant="small" weight="bold" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable
            role="button"
            onPress={() => action.onPress()}
            style={styles.action}>
            <Text variant="small" weight="bold" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows the `error` of a query or mutation, and nothing without one. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <Notice
      tone="error"
      icon={isOffline ? 'cloud-off-outline' : undefined}
      message={getErrorMessage(error)}
      action={onRetry && {label: t('common.actions.retry'), onPress: onRetry}}
    />
  );
}

/** Explains disabled actions while the device is offline, and shows nothing while it is online. */
export function OfflineNotice() {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.states.needsInternet')}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
  },
  // The action moves below the texts where it would leave them less than their basis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
  action: {
    minHeight: minTouchSize,
    minWidth: minTouchSize,
    maxWidth: '100%',
    marginVertical: -10,
    justifyContent: 'center',
  },
});
