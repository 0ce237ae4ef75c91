import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { DialogCard, type DialogCardProps } from './DialogCard';

export interface AlertDialogProps extends DialogCardProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A dialog that opens directly on a press. For a plain question, call `requestConfirmation`. */
export function AlertDialog({ isOpen, onClose, ...cardProps }: AlertDialogProps): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={cardProps.title}
      onRequestClose={onClose}
    >
      <DialogCard {...cardProps} />
    </Modal>
  );
}
