import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeVerificationResult } from '@/api/generated/types.gen';
import { BackButton } from '@/components/ui/NavigationBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { startSession } from '@/stores/session';
import valleyImage from '../../../../assets/images/alay-valley.jpg';
import { AuthLayout } from '../AuthLayout';
import { PasswordForm } from '../PasswordForm';
import { CodeForm } from './CodeForm';
import { CodeSignUpForm } from './CodeSignUpForm';

/** The code form and the numeric keypad below it. */
const FORM_HEIGHT = 520;

const STEP_TITLE_KEYS = {
  code: 'auth.code.title',
  signUp: 'auth.code.signUpTitle',
  password: 'auth.password.new',
} as const;

type Step = { name: 'code' } | { name: 'signUp'; signupToken: string } | { name: 'password' };

interface CodeFlowProps {
  email: string;
  isPasswordReset: boolean;
  onComplete: () => void;
}

/** A code, then sign-up for an unknown address, or a new password where one is due. */
export function CodeFlow({ email, isPasswordReset, onComplete }: CodeFlowProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'code' });

  function advanceStep(result: CodeVerificationResult): void {
    const { token, user, signupToken, mustSetPassword } = result;
    if (token && user) startSession({ token, user });
    if (signupToken) setStep({ name: 'signUp', signupToken });
    else if (mustSetPassword || isPasswordReset) setStep({ name: 'password' });
    else onComplete();
  }

  return (
    <AuthLayout
      illustration={valleyImage}
      title={t(STEP_TITLE_KEYS[step.name])}
      isTitleCentered={step.name === 'code'}
      reservedHeight={FORM_HEIGHT}
      barButton={<BackButton variant="overlay" />}
    >
      {step.name === 'code' && (
        <CodeForm email={email} canUsePassword={!isPasswordReset} onVerified={advanceStep} />
      )}
      {step.name === 'signUp' && (
        <CodeSignUpForm email={email} signupToken={step.signupToken} onSignedUp={onComplete} />
      )}
      {step.name === 'password' && (
        <>
          <Text color="onSurfaceVariant">
            {isPasswordReset ? t('auth.password.resetMessage') : t('auth.password.revokedMessage')}
          </Text>
          <PasswordForm isCurrentPasswordRequired={false} onSaved={onComplete} />
          <TextButton
            label={t('auth.password.skip')}
            onPress={onComplete}
            className="self-center"
          />
        </>
      )}
    </AuthLayout>
  );
}
