import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/offline/connectivity';
import { ActionNote } from '@/components/ui/ActionNote';

/** Reports a section that failed to load. Offline, the banner explains it and it reloads itself. */
export function RetryNote({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useIsOffline()) return null;
  return (
    <ActionNote icon={CloudAlert} text={text} actionLabel={t('common.retry')} onPress={onRetry} />
  );
}
