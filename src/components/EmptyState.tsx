import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorCode} from '../api';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorMessage} from '../i18n/useErrorMessage';
import {spacing, type Tone} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import type {NoticeAction} from './Notice';
import {SectionTitle, Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: NoticeAction;
}

export function EmptyState({icon, tone, title, hint, action}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile round size={96} icon={icon} tone={tone} />
      <SectionTitle centered style={styles.spaced}>
        {title}
      </SectionTitle>
      {hint ? (
        <Text centered color="secondary">
          {hint}
        </Text>
      ) : null}
      {action && (
        <Button variant="outlined" {...action} style={styles.action} />
      )}
    </Card>
  );
}

/** Replaces content that failed to load. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  const message = useErrorMessage()(error);
  const code = getErrorCode(error);
  const action = {label: t('common.actions.retry'), onPress: onRetry};
  useAnnouncement(message);

  if (code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={message}
        hint={t('common.states.offlineHint')}
        action={action}
      />
    );
  }
  if (code === 'not_found') {
    return <EmptyState icon="file-hidden" title={message} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.states.errorTitle')}
      hint={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  action: {minWidth: 160, marginTop: spacing.small},
  spaced: {marginTop: spacing.small},
});
