import { useState, type ReactNode } from 'react';
import type { DatePickerAdapter, DatePickerDialogProps } from '@/adapters/datePicker';
import { PickerDialog } from '@/components/dateTime/PickerDialog';
import { colors, radii, sizes, typography } from '@/theme/tokens';

const INPUT_STYLE = {
  height: sizes.control,
  paddingInline: sizes.floatingMargin,
  marginBottom: 8,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  background: colors.surface,
  color: colors.onSurface,
  colorScheme: 'dark',
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
};

function DatePickerDialog({
  initialValue,
  minimumDay,
  maximumDay,
  onConfirm,
  ...dialogProps
}: DatePickerDialogProps): ReactNode {
  const [input, setInput] = useState({ value: initialValue, isValid: true });
  return (
    <PickerDialog
      {...dialogProps}
      isConfirmDisabled={!input.isValid}
      onConfirm={() => onConfirm(input.value)}
    >
      <input
        required
        type={dialogProps.mode}
        aria-label={dialogProps.title}
        value={input.value}
        min={minimumDay}
        max={maximumDay}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}

/** The browser's own date and time inputs. */
export const previewDatePicker: DatePickerAdapter = { DatePickerDialog };
