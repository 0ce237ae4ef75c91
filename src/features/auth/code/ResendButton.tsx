import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/errorMessages';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { formatCountdown, getResendDelaySeconds, useSentCodeStore } from './sentCode';
import { useSendCode } from './useSendCode';

export function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const { sendCode, isSending } = useSendCode(showErrorToast);
  const sentCode = useSentCodeStore(state => state.sentCode);
  // Reads the clock instead of counting ticks, because timers stop while the mail app is open.
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  function confirmResend(): void {
    setNowMs(Date.now());
    showToast(t('auth.code.resent'));
  }

  const delaySeconds = getResendDelaySeconds(sentCode, email, nowMs);
  if (delaySeconds > 0) {
    return (
      <Text color="onSurfaceMuted">
        {t('auth.code.resendIn', { time: formatCountdown(delaySeconds) })}
      </Text>
    );
  }
  return (
    <TextButton
      label={t('auth.code.resend')}
      color={isSending ? 'onSurfaceMuted' : undefined}
      onPress={requireConnection(() => sendCode(email, confirmResend))}
    />
  );
}
