import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { revokeSession } from '@/offline/sessionRevocation';
import { endSession, useSessionStore } from '@/stores/session';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { secureStorage } = useAdapters();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (!isConfirmed) return;
    const { session } = useSessionStore.getState();
    if (session) await revokeSession(secureStorage, session.token);
    endSession();
    showToast(t('auth.signOut.done'));
  }

  return <ListRow icon={LogOut} title={t('auth.signOut.action')} onPress={confirmSignOut} />;
}
