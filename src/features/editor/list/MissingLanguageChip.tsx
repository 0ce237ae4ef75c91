import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { LANGUAGES } from '@/i18n/languages';
import { OptionSheet } from '../form/OptionSheet';
import type { ContentFilter } from './useContentList';

type MissingLanguage = ContentFilter['missingLanguage'];

const OPTIONS = ['none', 'any', ...LANGUAGES] as const;

interface MissingLanguageChipProps {
  value: MissingLanguage;
  onChange: (value: MissingLanguage) => void;
  /** The chip's label while no single language is selected. */
  label: string;
}

export function MissingLanguageChip({
  value,
  onChange,
  label,
}: MissingLanguageChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value && value !== 'any' ? t(`editor.filters.missing.${value}`) : label}
        isApplied={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editor.filters.translations')}
        options={OPTIONS.map(option => ({
          value: option,
          label: t(`editor.filters.missing.${option}`),
        }))}
        value={value ?? 'none'}
        onChange={option => onChange(option === 'none' ? undefined : option)}
      />
    </>
  );
}
