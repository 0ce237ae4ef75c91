import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { countCharacters } from './textSchema';

export interface FormTextFieldProps<Values extends FieldValues, Output = Values> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shows a character counter against this limit. */
  counterLimit?: number;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  counterLimit,
  note,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      note={counterLimit ? `${countCharacters(value)} / ${counterLimit}` : note}
      {...fieldProps}
    />
  );
}
