import type {ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {Button, Text, useTheme} from 'react-native-paper';

interface PickerDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** A native Modal rather than a portal, so that it also opens above a sheet. */
export function PickerDialog(props: PickerDialogProps) {
  const {colors} = useTheme();

  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onCancel}>
      <View style={[styles.backdrop, {backgroundColor: colors.backdrop}]}>
        <View style={[styles.card, {backgroundColor: colors.surface}]}>
          <Text role="heading" variant="titleMedium" style={styles.title}>
            {props.title}
          </Text>
          {props.children}
          <View style={styles.actions}>
            <Button
              textColor={colors.onSurface}
              style={styles.action}
              contentStyle={styles.actionContent}
              onPress={props.onCancel}>
              {props.cancelLabel}
            </Button>
            <Button
              mode="contained"
              style={styles.action}
              contentStyle={styles.actionContent}
              onPress={props.onConfirm}>
              {props.confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  card: {
    width: 352,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 16,
    borderRadius: 16,
  },
  title: {paddingHorizontal: 16, textAlign: 'center'},
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
  },
  action: {flex: 1, borderRadius: 12},
  actionContent: {minHeight: 44},
});
