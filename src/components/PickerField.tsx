import {useTranslation} from 'react-i18next';
import {Field, FieldBox, FieldValue, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {NativePicker, type NativePickerProps} from './NativePicker';

interface PickerFieldProps
  extends FieldProps, Omit<NativePickerProps, 'children'> {
  icon?: IconName;
}

/** A NativePicker that looks like an input. A `value` that no option has shows a placeholder. */
export function PickerField({
  hideLabel,
  hint,
  error,
  icon,
  options,
  ...pickerProps
}: PickerFieldProps) {
  const {t} = useTranslation();
  const {label, value} = pickerProps;
  const selected = options.find(option => option.value === value);
  const placeholder = t('common.forms.choose');

  return (
    <Field {...{label, hideLabel, hint, error}}>
      <NativePicker
        {...pickerProps}
        options={
          selected ? options : [{value, label: placeholder}, ...options]
        }>
        <FieldBox icon={icon} hasError={Boolean(error)}>
          <FieldValue value={selected?.label} placeholder={placeholder} />
          <Icon name="chevron-down" size={24} color="secondary" />
        </FieldBox>
      </NativePicker>
    </Field>
  );
}
