import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAdapters } from '@/adapters/context';
import type { DatePickerMode } from '@/adapters/datePicker';
import { clampDay, getBishkekDay, type Day } from '@/i18n/bishkekTime';
import { useFormat } from '@/i18n/useFormat';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MODE_ICONS } from './modeIcons';

const DEFAULT_TIME = '12:00';

interface DateTimeFieldProps {
  mode: DatePickerMode;
  label: string;
  /** A Bishkek day in date mode and `HH:mm` in time mode; null or empty when not chosen. */
  value: string | null;
  onChange: (value: string) => void;
  minimumDay?: Day;
  maximumDay?: Day;
  error?: string;
  className?: string;
}

/** A labelled field that opens the system's date or time picker. */
export function DateTimeField({
  mode,
  label,
  value,
  onChange,
  minimumDay,
  maximumDay,
  error,
  className,
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatShortWeekday } = useFormat();
  const { DatePickerDialog } = useAdapters().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const today = getBishkekDay(new Date());

  function formatValue(): string {
    if (!value) return t('common.choose');
    return mode === 'date' ? `${formatShortWeekday(value)}, ${formatDay(value, today)}` : value;
  }

  return (
    <View className={clsx('gap-1.5', className)}>
      <Touchable
        aria-label={`${label}: ${formatValue()}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={clsx(
          'min-h-control grow justify-center rounded-control border bg-surface px-3 py-1.5',
          error ? 'border-danger' : 'border-borderStrong',
        )}
      >
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="onSurfaceMuted" className="flex-1">
            {label}
          </Text>
          <Icon icon={MODE_ICONS[mode]} size="small" color="accent" />
        </View>
        <Text variant="label" color={value ? 'onSurface' : 'onSurfaceMuted'}>
          {formatValue()}
        </Text>
      </Touchable>
      <FieldError message={error} />
      {isOpen && (
        <DatePickerDialog
          mode={mode}
          title={label}
          initialValue={
            mode === 'date'
              ? clampDay(value || today, minimumDay, maximumDay)
              : value || DEFAULT_TIME
          }
          minimumDay={minimumDay}
          maximumDay={maximumDay}
          onConfirm={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
