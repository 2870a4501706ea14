import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDevice, type DateTimePickerProps} from '../device';
import {useFormat} from '../i18n/format';
import {useLanguage} from '../i18n/useLanguage';
import {Field, FieldBox, FieldValue, type FieldProps} from './Field';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<
      DateTimePickerProps,
      'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'minuteInterval'
    > {
  icon?: IconName;
  onChange(value: string): void;
}

/** Opens the system's picker. Values are `YYYY-MM-DD` or `HH:MM`. */
export function DateTimeField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDevice();
  const {formatDate} = useFormat();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const {mode, value} = pickerProps;
  const displayValue = mode === 'date' ? formatDate(value) : value;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: string) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...{label, hideLabel, hint, error}}>
      <Touchable
        role="button"
        aria-label={`${label}: ${displayValue}`}
        onPress={openPicker}>
        <FieldBox icon={icon} hasError={Boolean(error)} isFocused={isOpen}>
          <FieldValue value={displayValue} placeholder={label} />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          language={language}
          confirmLabel={t('common.actions.done')}
          cancelLabel={t('common.actions.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
