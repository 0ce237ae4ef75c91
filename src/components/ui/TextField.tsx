import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, typography } from '@/theme/tokens';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export const FOCUS_HALO = { boxShadow: `0 0 0 3px ${getTint('accent', 0.2)}` };

export interface TextFieldProps extends InputProps, Omit<FieldProps, 'children'> {
  /** A control inside the frame, such as a password's visibility button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  note,
  error,
  trailing,
  onFocus,
  onBlur,
  multiline,
  className,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-borderStrong';
  return (
    <Field label={label} note={note} error={error}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-surface',
          error ? 'border-danger' : validBorderClass,
        )}
        style={isFocused && !error && FOCUS_HALO}
      >
        <Input
          aria-label={label}
          multiline={multiline}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx('px-4', multiline ? 'min-h-32 py-3.5' : 'min-h-12.5', className)}
          style={[multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { lineHeight: typography.input.lineHeight, textAlignVertical: 'top' },
});
