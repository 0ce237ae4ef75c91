import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AccountSection } from '@/features/auth/account/AccountSection';
import { OfflineDataSection } from '@/features/downloads/OfflineDataSection';
import { LanguageSection } from '@/features/profile/LanguageSection';
import { PublisherFooter } from '@/features/profile/PublisherFooter';
import { BlockedAuthorsSection } from '@/features/reviews/BlockedAuthorsSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('profile.settings.title')} className="gap-6">
      <LanguageSection />
      <OfflineDataSection />
      <BlockedAuthorsSection />
      <AccountSection />
      <PublisherFooter />
    </ScrollScreen>
  );
}
