import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/api/invalidation';
import { getErrorMessage } from '@/components/errorMessages';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { endSession } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { CONFIRMATION_WORDS, getAlternativeWord, isConfirmationWord } from './confirmationWord';

interface DeleteAccountDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountDialog({ isOpen, onClose }: DeleteAccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const language = useSettingsStore(state => state.language);
  const [typedWord, setTypedWord] = useState('');
  const { mutate, reset, error, isPending } = useMutation({
    ...deleteMeMutation(),
    onSuccess: () => {
      endSession();
      showToast(t('auth.deletion.done'));
      void invalidateOperations(queryClient, ['getVenue', 'listVenues']);
    },
  });

  function closeDialog(): void {
    // The request can't be withdrawn, so its outcome must stay visible.
    if (isPending) return;
    setTypedWord('');
    reset();
    onClose();
  }

  return (
    <AlertDialog
      isOpen={isOpen}
      onClose={closeDialog}
      icon={Trash}
      title={t('auth.deletion.title')}
      message={t('auth.deletion.message')}
      isDestructive
    >
      <TextField
        label={t('auth.deletion.prompt', {
          word: CONFIRMATION_WORDS[language],
          alternativeWord: getAlternativeWord(language),
        })}
        value={typedWord}
        onChangeText={setTypedWord}
        error={error ? getErrorMessage(error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="destructiveFilled"
        label={t('auth.deletion.confirm')}
        isDisabled={!isConfirmationWord(typedWord)}
        isBusy={isPending}
        onPress={() => mutate({})}
        className="mt-2"
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
    </AlertDialog>
  );
}
