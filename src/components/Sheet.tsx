import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../theme';
import {Button} from './Button';
import {SectionTitle} from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Defaults to "Done". */
  closeLabel?: string;
  /** Runs after the closing animation. iOS cannot open another modal before then. */
  onHidden?(): void;
  /** False for content that scrolls by itself. */
  scrollable?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A toast shows behind a sheet, so show a sheet's errors inside it. */
export function Sheet({
  title,
  isOpen,
  onClose,
  closeLabel,
  onHidden,
  scrollable = true,
  footer,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : 220;

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      statusBarTranslucent
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={1}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.margin}]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.gap}]}>
          <View style={styles.header}>
            <SectionTitle style={styles.title}>{title}</SectionTitle>
            <Button
              variant="text"
              label={closeLabel ?? t('common.actions.done')}
              onPress={onClose}
            />
          </View>
          {scrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.small,
    paddingLeft: spacing.margin,
  },
  title: {flex: 1},
  content: {gap: spacing.gap, paddingHorizontal: spacing.margin},
  footer: {paddingTop: spacing.gap},
}));
