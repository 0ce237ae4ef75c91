import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { LocalizedText } from '@/api/generated/types.gen';
import { LocalizedInput, type LocalizedInputProps } from './LocalizedInput';

interface LocalizedFieldProps<Values extends FieldValues, Input> extends Omit<
  LocalizedInputProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Input>;
  name: FieldPathByValue<Values, LocalizedText>;
}

/** A `LocalizedInput` bound to a react-hook-form field. */
export function LocalizedField<Values extends FieldValues, Input>({
  control,
  name,
  ...inputProps
}: LocalizedFieldProps<Values, Input>): ReactNode {
  const {
    field: { ref, value, onChange },
    formState,
  } = useController({ control, name });
  const { error } = control.getFieldState(
    `${name}.${inputProps.language}` as FieldPath<Values>,
    formState,
  );
  return (
    <LocalizedInput
      ref={ref}
      value={value}
      onChange={onChange}
      error={error?.message}
      {...inputProps}
    />
  );
}
