import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useFieldErrorMessage} from '../i18n/useErrorMessage';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const getFieldErrorMessage = useFieldErrorMessage();

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getFieldErrorMessage(fieldState.error?.message) ?? error}
    />
  );
}
