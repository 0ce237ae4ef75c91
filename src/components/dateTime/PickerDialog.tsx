import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerMode } from '@/adapters/datePicker';
import { AlertDialog } from '../ui/AlertDialog';
import { Button } from '../ui/Button';
import { MODE_ICONS } from './modeIcons';

interface PickerDialogProps {
  mode: DatePickerMode;
  title: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The dialog around a date or time picker that the platform provides only as a view. */
export function PickerDialog({
  mode,
  title,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AlertDialog isOpen icon={MODE_ICONS[mode]} title={title} onClose={onCancel}>
      {children}
      <Button label={t('common.done')} isDisabled={isConfirmDisabled} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </AlertDialog>
  );
}
