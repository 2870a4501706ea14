import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStyles, spacing, typography, useTheme} from '../theme';
import {Field, FieldBox, type FieldProps} from './Field';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** Appends "(optional)" to the label. */
  optional?: boolean;
  /** Shows a count of code points. Longer text is kept, so that validation can refuse it. */
  characterLimit?: number | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  optional,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fullLabel = optional ? t('common.forms.optional', {label}) : label;
  const counter = characterLimit
    ? `${Array.from(inputProps.value ?? '').length}/${characterLimit}`
    : undefined;

  return (
    <Field {...{hideLabel, hint, error, counter}} label={fullLabel}>
      <FieldBox icon={icon} hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          aria-label={fullLabel}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                `common.actions.${isRevealed ? 'hidePassword' : 'showPassword'}`,
              )}
              color="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.gap,
    textAlignVertical: 'top',
  },
  reveal: {marginRight: -spacing.small},
}));
