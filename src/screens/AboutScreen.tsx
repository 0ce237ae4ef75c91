import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LEGAL_PAGES, openLegalPage } from '@/components/links/legalPages';
import { openLink } from '@/components/links/openLink';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AppIdentity } from '@/features/profile/AppIdentity';
import { CREDITS } from '@/features/profile/credits';
import { LinkSection } from '@/features/profile/LinkSection';
import { joinDetails } from '@/i18n/useFormat';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('profile.about.title')} className="gap-6">
      <AppIdentity />
      <LinkSection
        title={t('profile.about.legal')}
        links={LEGAL_PAGES.map(page => ({
          title: t(`profile.about.pages.${page}`),
          onPress: () => openLegalPage(page),
        }))}
      />
      <LinkSection
        title={t('profile.about.credits')}
        links={CREDITS.map(({ name, kind, license, url }) => ({
          title: name,
          subtitle: joinDetails(t(`profile.about.creditKinds.${kind}`), license),
          onPress: () => openLink(url),
        }))}
      />
    </ScrollScreen>
  );
}
