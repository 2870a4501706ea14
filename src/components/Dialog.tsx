import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {createStyles, radii, spacing} from '../theme';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ModalScrollView} from './ModalScrollView';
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

// The content animates instead of the Modal: iOS refuses to present a modal
// while another one fades out, and one dialog can replace another.
const fadeIn = {
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDuration: 150,
} as const;

/** A question with two answers. It is open while mounted, unless another screen covers its own. */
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
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();

  function requestClose() {
    if (!isSubmitting) {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isScreenFocused}
      onRequestClose={requestClose}>
      <Animated.View style={[styles.backdrop, !isMotionReduced && fadeIn]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}>
          <ModalScrollView
            contentContainerStyle={[
              styles.content,
              {
                paddingTop: insets.top + spacing.margin,
                paddingBottom: insets.bottom + spacing.margin,
              },
            ]}>
            <View onAccessibilityEscape={requestClose} style={styles.dialog}>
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
          </ModalScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.margin,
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
