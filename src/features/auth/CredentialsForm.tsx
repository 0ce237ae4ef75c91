import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showServerErrors } from '@/components/forms/showServerErrors';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { useRequireConnection } from '@/components/useRequireConnection';
import type { SignInMode } from '@/navigation/types';
import { useOpenCodeScreen } from './code/useOpenCodeScreen';
import { DisplayNameField } from './fields/DisplayNameField';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { TermsField } from './fields/TermsField';
import { useCredentialsForm } from './useCredentialsForm';

const MODES: SignInMode[] = ['signIn', 'signUp'];

interface CredentialsFormProps {
  mode: SignInMode;
  onModeChange: (mode: SignInMode) => void;
}

export function CredentialsForm({ mode, onModeChange }: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const { form, submit, isSubmitting } = useCredentialsForm(mode);
  const { openCodeScreen, isSending } = useOpenCodeScreen(error => showServerErrors(form, error));
  const isSignUp = mode === 'signUp';

  function changeMode(nextMode: SignInMode): void {
    onModeChange(nextMode);
    form.clearErrors();
  }

  const requestCode = requireConnection(async (isPasswordReset: boolean) => {
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) openCodeScreen({ email: form.getValues('email').trim(), isPasswordReset });
  });

  return (
    <FormProvider {...form}>
      <SegmentedControl
        label={t('auth.modeLabel')}
        options={MODES.map(value => ({ value, label: t(`auth.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {isSignUp && (
        <DisplayNameField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <EmailField onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        name="password"
        label={t('auth.password.label')}
        isNew={isSignUp}
        enterKeyHint="done"
        onSubmitEditing={isSignUp ? undefined : requireConnection(submit)}
      />
      {isSignUp ? (
        <TermsField />
      ) : (
        <TextButton
          label={t('auth.password.forgot')}
          onPress={() => requestCode(true)}
          className="-my-2.5 self-end py-2.5"
        />
      )}
      <Button label={t(`auth.${mode}`)} isBusy={isSubmitting} onPress={requireConnection(submit)} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.code.request')}
        isBusy={isSending}
        onPress={() => requestCode(false)}
      />
    </FormProvider>
  );
}
