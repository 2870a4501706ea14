import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createStyles, radii, spacing} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the context already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: FieldProps & {counter?: string; children: ReactNode}) {
  const styles = useStyles();
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {note || counter ? (
        <View style={styles.notes}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'secondary'}
            style={styles.note}>
            {note}
          </Text>
          {counter ? (
            <Text variant="caption" color="secondary">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  icon?: IconName;
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The filled box of an input or a picker. */
export function FieldBox({icon, hasError, isFocused, children}: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {icon && <Icon name={icon} />}
      {children}
    </View>
  );
}

/** The value of a picker, or its placeholder, inside a FieldBox. */
export function FieldValue({
  value,
  placeholder,
}: {
  value?: string;
  placeholder: string;
}) {
  return (
    <Text color={value ? 'text' : 'secondary'} style={useStyles().note}>
      {value || placeholder}
    </Text>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  notes: {flexDirection: 'row', gap: spacing.small},
  note: {flex: 1},
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.error},
}));
