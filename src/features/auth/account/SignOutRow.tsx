import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logOutMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { endSession } from '@/stores/session';

/** The device signs out whether or not the server is reached, so the wait is short. */
const LOG_OUT_TIMEOUT_MS = 3000;

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    ...logOutMutation(),
    onSettled: () => {
      endSession();
      showToast(t('auth.signOut.done'));
    },
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) mutate({ timeout: LOG_OUT_TIMEOUT_MS });
  }

  return <ListRow icon={LogOut} title={t('auth.signOut.action')} onPress={confirmSignOut} />;
}
