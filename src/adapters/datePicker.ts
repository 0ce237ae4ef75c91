import type { ComponentType } from 'react';
import type { Day } from '@/i18n/bishkekTime';

export type DatePickerMode = 'date' | 'time';

export interface DatePickerDialogProps {
  mode: DatePickerMode;
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. Neither depends on the device's zone. */
  initialValue: string;
  /** Inclusive bounds for date mode. Android's time dialog supports none. */
  minimumDay?: Day;
  maximumDay?: Day;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DatePickerAdapter {
  /** The system picker. It opens on mount; unmount it in `onConfirm` and `onCancel`. */
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
}
