import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { motion } from '@/theme/tokens';
import { AlertDialog, type AlertDialogProps } from './AlertDialog';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { answerConfirmation, useOverlayStore } from './overlays';

/**
 * iOS drops a `Modal` that opens while another is presented or closing, and React Native then
 * treats it as shown. A confirmation can follow a response at any moment, so it uses no `Modal`.
 */
function IosDialog({ isOpen, onClose, ...cardProps }: AlertDialogProps): ReactNode {
  if (!isOpen) return null;
  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(motion.selectionMs)}
      exiting={FadeOut.duration(motion.selectionMs)}
      style={StyleSheet.absoluteFill}
    >
      <DialogCard {...cardProps} />
    </Animated.View>
  );
}

/** Renders what `requestConfirmation` opens. It must follow every view that it covers. */
export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const { confirmation, resolveConfirmation } = useOverlayStore();
  if (!confirmation) return null;
  const { confirmLabel, cancelLabel = t('common.cancel'), details, ...dialogProps } = confirmation;
  const Dialog = Platform.OS === 'ios' ? IosDialog : AlertDialog;
  return (
    <Dialog
      isOpen={resolveConfirmation !== null}
      onClose={() => answerConfirmation(false)}
      {...dialogProps}
    >
      {details}
      <Button
        label={confirmLabel}
        variant={confirmation.isDestructive ? 'destructiveFilled' : 'primary'}
        onPress={() => answerConfirmation(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answerConfirmation(false)} />
    </Dialog>
  );
}
