import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {createStyles, spacing} from '../theme';
import {Button} from './Button';
import {ModalScrollView} from './ModalScrollView';
import {sheetAnimationMs, SheetPanel} from './SheetPanel';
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

/**
 * It hides while another screen, such as Sign in after a 401, covers its own.
 * A toast shows behind a sheet, so show a sheet's errors inside it.
 */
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
  const isScreenFocused = useIsScreenFocused();
  const animationMs = useReducedMotion() ? 1 : sheetAnimationMs;
  const header = (
    <>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      <Button
        variant="text"
        label={closeLabel ?? t('common.actions.done')}
        onPress={onClose}
      />
    </>
  );

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen && isScreenFocused}
      statusBarTranslucent
      backdropOpacity={1}
      customBackdrop={<View style={styles.backdrop} />}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={1}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      onModalHide={() => !isOpen && onHidden?.()}
      style={styles.modal}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, {paddingTop: insets.top + spacing.margin}]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel header={header} onClose={onClose}>
            {scrollable ? (
              <ModalScrollView contentContainerStyle={styles.content}>
                {children}
              </ModalScrollView>
            ) : (
              children
            )}
            {footer && (
              <View style={[styles.content, styles.footer]}>{footer}</View>
            )}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  root: {flex: 1},
  container: {flex: 1, justifyContent: 'flex-end'},
  title: {flex: 1},
  content: {gap: spacing.gap, paddingHorizontal: spacing.margin},
  footer: {paddingTop: spacing.gap},
}));
