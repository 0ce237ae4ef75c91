import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SuspendedAuthorList } from '@/features/moderation/SuspendedAuthorList';

export function SuspendedAuthorsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('moderation.suspension.list')} />
      <SuspendedAuthorList />
    </Screen>
  );
}
