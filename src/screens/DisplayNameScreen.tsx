import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/ScrollScreen';
import { DisplayNameForm } from '@/features/auth/account/DisplayNameForm';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('auth.account.changeName')} className="gap-4">
      <DisplayNameForm />
    </ScrollScreen>
  );
}
