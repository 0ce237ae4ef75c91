import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Language } from '@/api/generated/types.gen';
import { PickerDialog } from '@/components/dateTime/PickerDialog';
import { useSettingsStore } from '@/stores/settings';
import { colors } from '@/theme/tokens';
import type { DatePickerDialogProps } from '../../datePicker';
import { convertDateToValue, convertValueToDate, getDateBounds } from './pickerDates';

/** Each of these locales has a 24-hour clock and puts the day before the month. */
const LOCALES: Record<Language, string> = { ru: 'ru-KG', ky: 'ky-KG', en: 'en-GB' };

export function IosDialog({
  mode,
  title,
  initialValue,
  minimumDay,
  maximumDay,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): ReactNode {
  const language = useSettingsStore(state => state.language);
  const [date, setDate] = useState(() => convertValueToDate(mode, initialValue));
  return (
    <PickerDialog
      mode={mode}
      title={title}
      onConfirm={() => onConfirm(convertDateToValue(mode, date))}
      onCancel={onCancel}
    >
      {/* The picker has a fixed width of 320, which exceeds the dialog's padded content. */}
      <View className="-mx-6 items-center">
        <DateTimePicker
          aria-label={title}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          {...getDateBounds(minimumDay, maximumDay)}
          locale={LOCALES[language]}
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </View>
    </PickerDialog>
  );
}
