import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getApiError } from '@/api/errors';
import { logInMutation, signUpMutation } from '@/api/generated/@tanstack/react-query.gen';
import { getErrorMessage } from '@/components/errorMessages';
import { showServerErrors } from '@/components/forms/showServerErrors';
import type { SignInMode } from '@/navigation/types';
import { startSession } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import {
  createDisplayNameSchema,
  createEmailSchema,
  createEnteredPasswordSchema,
  createNewPasswordSchema,
  createTermsSchema,
} from './schemas';

const DEFAULT_VALUES = { displayName: '', email: '', password: '', areTermsAccepted: false };

type Credentials = typeof DEFAULT_VALUES;

interface CredentialsFormState {
  form: UseFormReturn<Credentials>;
  submit: () => void;
  isSubmitting: boolean;
}

/** One form serves both modes, so that a change of mode keeps what was typed. */
export function useCredentialsForm(mode: SignInMode): CredentialsFormState {
  const { t } = useTranslation();
  const language = useSettingsStore(state => state.language);
  const isSignUp = mode === 'signUp';
  const schema = z.object({
    displayName: isSignUp ? createDisplayNameSchema(t) : z.string(),
    email: createEmailSchema(t),
    password: isSignUp ? createNewPasswordSchema(t) : createEnteredPasswordSchema(t),
    areTermsAccepted: isSignUp ? createTermsSchema(t) : z.boolean(),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: DEFAULT_VALUES });

  function showError(error: unknown): void {
    const { code } = getApiError(error);
    const message = getErrorMessage(error);
    if (code === 'invalid_credentials') form.setError('password', { message });
    else if (code === 'email_taken') form.setError('email', { message });
    else showServerErrors(form, error);
  }

  const logIn = useMutation({ ...logInMutation(), onSuccess: startSession, onError: showError });
  const signUp = useMutation({ ...signUpMutation(), onSuccess: startSession, onError: showError });
  const isSubmitting = logIn.isPending || signUp.isPending;

  const submit = form.handleSubmit(({ email, password, displayName }) => {
    if (isSubmitting) return;
    if (isSignUp) signUp.mutate({ body: { email, password, displayName, language } });
    else logIn.mutate({ body: { email, password } });
  });

  return { form, submit: () => void submit(), isSubmitting };
}
