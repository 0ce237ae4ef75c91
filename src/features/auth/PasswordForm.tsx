import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getApiError } from '@/api/errors';
import { setPasswordMutation } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/api/invalidation';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { PasswordField } from './fields/PasswordField';
import { createEnteredPasswordSchema, createNewPasswordSchema } from './schemas';

interface PasswordFormProps {
  /** False in a session that a code has just opened. */
  isCurrentPasswordRequired: boolean;
  onSaved: () => void;
}

export function PasswordForm({ isCurrentPasswordRequired, onSaved }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const schema = z.object({
    currentPassword: isCurrentPasswordRequired ? createEnteredPasswordSchema(t) : z.string(),
    newPassword: createNewPasswordSchema(t),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  function showError(error: unknown): void {
    const { code, details } = getApiError(error);
    if (code === 'invalid_credentials') {
      form.setError('currentPassword', { message: t('auth.password.wrongCurrent') });
    } else if (details?.fields?.some(({ field }) => field === 'currentPassword')) {
      // The server asks for the current password again 15 minutes after the code.
      form.setError('newPassword', { message: t('auth.password.codeExpired') });
    } else showErrorToast(error);
  }

  const { mutate, isPending } = useMutation({
    ...setPasswordMutation(),
    onSuccess: () => {
      showToast(t('auth.password.saved'), { icon: Check });
      void invalidateOperations(queryClient, ['getMe']);
    },
    onError: showError,
  });
  const submit = requireConnection(
    form.handleSubmit(({ currentPassword, newPassword }) => {
      const body = { newPassword, currentPassword: currentPassword || null };
      if (!isPending) mutate({ body }, { onSuccess: onSaved });
    }),
  );

  return (
    <FormProvider {...form}>
      {isCurrentPasswordRequired && (
        <PasswordField
          name="currentPassword"
          label={t('auth.password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        name="newPassword"
        label={t('auth.password.new')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('auth.password.save')}
        isBusy={isPending}
        onPress={submit}
        className="mt-1"
      />
    </FormProvider>
  );
}
