import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerDialogProps } from '../../datePicker';
import { convertDateToValue, convertValueToDate, getDateBounds } from './pickerDates';

const MONDAY = 1;

export function AndroidDialog({
  mode,
  initialValue,
  minimumDay,
  maximumDay,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): null {
  const { t } = useTranslation();
  // Effect events, because opening the dialog again on a re-render would reset its selection.
  const confirmDate = useEffectEvent((date: Date) => onConfirm(convertDateToValue(mode, date)));
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: convertValueToDate(mode, initialValue),
      ...getDateBounds(minimumDay, maximumDay),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
