import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {createStyles, radii, spacing} from '../theme';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ErrorNotice} from './Notice';
import {SectionTitle, Text} from './Text';

export interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  destructive?: boolean;
  isSubmitting?: boolean;
  /** The `error` of the mutation that `onConfirm` runs. */
  error?: unknown;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** A question with two answers. It is open while mounted. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  isSubmitting,
  error,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animationType}
      onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <View onAccessibilityEscape={onCancel} style={styles.dialog}>
            <View style={styles.heading}>
              <IconTile
                round
                size={64}
                icon={icon}
                tone={destructive ? 'error' : 'info'}
              />
              <SectionTitle centered>{title}</SectionTitle>
              {message ? (
                <Text centered variant="small" color="secondary">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
            <ErrorNotice error={error} />
            <ButtonRow equal>
              <Button
                variant="outlined"
                label={cancelLabel ?? t('common.actions.cancel')}
                disabled={isSubmitting}
                onPress={onCancel}
              />
              <Button
                variant={destructive ? 'danger' : 'filled'}
                label={confirmLabel}
                loading={isSubmitting}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.margin,
    paddingVertical: 48,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.margin,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  heading: {alignItems: 'center', gap: spacing.small},
}));
