import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleSection } from '@/api/generated/types.gen';
import { OrnamentRosette } from '@/components/ui/ornaments';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { ChronologySection } from '@/features/heritage/sections/ChronologySection';
import { RegionsSection } from '@/features/heritage/sections/RegionsSection';
import { TraditionsSection } from '@/features/heritage/sections/TraditionsSection';
import { UnescoSection } from '@/features/heritage/sections/UnescoSection';

const SECTION_COMPONENTS: Record<ArticleSection, ComponentType> = {
  unesco: UnescoSection,
  chronology: ChronologySection,
  traditions: TraditionsSection,
  regions: RegionsSection,
};

export function HeritageScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<ArticleSection>('unesco');
  const Section = SECTION_COMPONENTS[section];
  return (
    <Screen>
      <ScreenHeader title={t('tabs.heritage')} trailing={<OrnamentRosette />} />
      <SectionTabs
        options={Object.values(ArticleSection).map(value => ({
          value,
          label: t(`articleSections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <Section />
    </Screen>
  );
}
