import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatCountdown, getResendDelaySeconds, useSentCodeStore } from './sentCode';

interface ResendCountdownProps {
  email: string;
  /** Shown once the delay has passed. */
  children: ReactNode;
}

export function ResendCountdown({ email, children }: ResendCountdownProps): ReactNode {
  const { t } = useTranslation();
  const sentCode = useSentCodeStore(state => state.sentCode);
  // Reads the clock instead of counting ticks, because timers stop while the mail app is open.
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const delaySeconds = getResendDelaySeconds(sentCode, email, nowMs);
  if (delaySeconds === 0) return children;
  return (
    <Text color="onSurfaceMuted">
      {t('auth.code.resendIn', { time: formatCountdown(delaySeconds) })}
    </Text>
  );
}
