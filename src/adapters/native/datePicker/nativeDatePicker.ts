import { Platform } from 'react-native';
import type { DatePickerAdapter } from '../../datePicker';
import { AndroidDialog } from './AndroidDialog';
import { IosDialog } from './IosDialog';

export const nativeDatePicker: DatePickerAdapter = {
  DatePickerDialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};
