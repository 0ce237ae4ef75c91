import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { completeCodeSignUpMutation } from '@/api/generated/@tanstack/react-query.gen';
import { showServerErrors } from '@/components/forms/showServerErrors';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRequireConnection } from '@/components/useRequireConnection';
import { startSession } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { DisplayNameField } from '../fields/DisplayNameField';
import { TermsField } from '../fields/TermsField';
import { createDisplayNameSchema, createTermsSchema } from '../schemas';

interface CodeSignUpFormProps {
  email: string;
  signupToken: string;
  onSignedUp: () => void;
}

/** The step after a valid code for an address that has no account. */
export function CodeSignUpForm({ email, signupToken, onSignedUp }: CodeSignUpFormProps): ReactNode {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const language = useSettingsStore(state => state.language);
  const form = useForm({
    resolver: zodResolver(
      z.object({ displayName: createDisplayNameSchema(t), areTermsAccepted: createTermsSchema(t) }),
    ),
    defaultValues: { displayName: '', areTermsAccepted: false },
  });
  const { mutate, isPending } = useMutation({
    ...completeCodeSignUpMutation(),
    onSuccess: startSession,
    onError: error => showServerErrors(form, error),
  });
  const submit = form.handleSubmit(({ displayName }) =>
    mutate({ body: { signupToken, displayName, language } }, { onSuccess: onSignedUp }),
  );
  return (
    <FormProvider {...form}>
      <Text color="onSurfaceVariant">{t('auth.code.signUpMessage', { email })}</Text>
      <DisplayNameField enterKeyHint="done" />
      <TermsField />
      <Button label={t('auth.signUp')} isBusy={isPending} onPress={requireConnection(submit)} />
    </FormProvider>
  );
}
