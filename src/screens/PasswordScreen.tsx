import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/ScrollScreen';
import { PasswordSettings } from '@/features/auth/account/PasswordSettings';
import { useSessionStore } from '@/stores/session';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const currentUser = useSessionStore(state => state.session?.user);
  // Keeps the form mounted while an expired session is renewed.
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  return (
    <ScrollScreen title={t('auth.password.label')} className="gap-3">
      {user && <PasswordSettings user={user} />}
    </ScrollScreen>
  );
}
