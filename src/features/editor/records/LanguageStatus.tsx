import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { LANGUAGES, LANGUAGE_NAMES } from '@/i18n/languages';

export function LanguageStatus({ missingLanguages }: { missingLanguages: Language[] }): ReactNode {
  const { t } = useTranslation();
  const missingNames = missingLanguages.map(language => LANGUAGE_NAMES[language]).join(', ');
  const label = missingNames
    ? t('editor.languages.missingList', { languages: missingNames })
    : t('editor.languages.allComplete');
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1">
      {LANGUAGES.map(language => {
        const isMissing = missingLanguages.includes(language);
        return (
          <View
            key={language}
            className={clsx(
              'rounded-tag border px-1 py-px',
              isMissing ? 'border-dashed border-warning' : 'border-transparent bg-surfacePressed',
            )}
          >
            <Text variant="caption" color={isMissing ? 'warning' : 'onSurfaceVariant'}>
              {language.toUpperCase()}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
