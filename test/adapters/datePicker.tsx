import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DatePickerAdapter } from '@/adapters/datePicker';

export const stubDatePicker: DatePickerAdapter = {
  DatePickerDialog: props => <View testID="datePicker" {...props} />,
};

/** Returns the open picker, whose props are `DatePickerDialogProps`. */
export function getDatePicker() {
  return screen.getByTestId('datePicker');
}

/** Opens the `DateTimeField` with this label and confirms `value` in its picker. */
export function pickDateTime(label: string, value: string) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}: `) }));
  fireEvent(getDatePicker(), 'confirm', value);
}
