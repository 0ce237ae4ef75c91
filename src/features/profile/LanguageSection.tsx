import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { setLanguage, useSettingsStore } from '@/stores/settings';

/** The state language comes first. */
const LANGUAGE_ORDER: Language[] = ['ky', 'ru', 'en'];

export function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore(state => state.language);
  return (
    <View className="gap-2">
      <SectionLabel title={t('profile.settings.language')} />
      <View role="radiogroup" aria-label={t('profile.settings.language')}>
        <Group>
          {LANGUAGE_ORDER.map(language => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onSelect={() => setLanguage(language)}
            />
          ))}
        </Group>
      </View>
    </View>
  );
}
