import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/errorMessages';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { ResendCountdown } from './ResendCountdown';
import { useSentCodeStore } from './sentCode';
import { useSendCode } from './useSendCode';

export function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const { sendCode, isSending } = useSendCode(showErrorToast);
  const resendAtMs = useSentCodeStore(state => state.sentCode?.resendAtMs);
  return (
    <ResendCountdown key={resendAtMs} email={email}>
      <TextButton
        label={t('auth.code.resend')}
        color={isSending ? 'onSurfaceMuted' : undefined}
        onPress={requireConnection(() => sendCode(email, () => showToast(t('auth.code.resent'))))}
      />
    </ResendCountdown>
  );
}
