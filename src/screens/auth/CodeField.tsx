import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Field, Text} from '../../components';
import {useFieldErrorMessage} from '../../i18n/useErrorMessage';
import {createStyles, radii, spacing} from '../../theme';
import {codeLength, type AuthValues} from './steps';

interface CodeFieldProps {
  control: Control<AuthValues>;
  onComplete(): void;
}

/** One cell per digit, covering a single input that takes typing, paste and autofill. */
export function CodeField({control, onComplete}: CodeFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const getFieldErrorMessage = useFieldErrorMessage();
  const {field, fieldState} = useController({control, name: 'code'});
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(field.value.length, codeLength - 1);

  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, codeLength);
    const isChanged = code !== field.value;
    field.onChange(code);
    if (isChanged && code.length === codeLength) {
      onComplete();
    }
  }

  return (
    <Field
      label={t('auth.code')}
      hint={t('auth.codeHint')}
      error={getFieldErrorMessage(fieldState.error?.message)}>
      <View>
        <TextInput
          autoFocus
          caretHidden
          ref={field.ref}
          accessibilityLabel={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={field.value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
        <View aria-hidden style={styles.cells}>
          {Array.from({length: codeLength}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                fieldState.invalid && styles.invalidCell,
              ]}>
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {field.value[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({colors}) => ({
  cells: {
    flexDirection: 'row',
    gap: spacing.small,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activeCell: {borderWidth: 2, borderColor: colors.link},
  invalidCell: {borderColor: colors.error},
  // The hidden text is tiny, so that a tap on any cell puts the caret after it.
  input: {margin: spacing.tiny, padding: 0, fontSize: 1, color: colors.text},
}));
