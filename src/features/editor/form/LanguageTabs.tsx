import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { LANGUAGES, LANGUAGE_NAMES } from '@/i18n/languages';
import type { RecordValues } from './formDefinition';
import { listErrorPaths } from './listErrorPaths';
import { getPathLanguage, listMissingLanguages } from './translations';
import type { RecordForm } from './useRecordForm';

const MARKS = {
  complete: { icon: Check, iconColor: 'success' },
  incomplete: { icon: CircleDashed, iconColor: 'warning' },
  invalid: { icon: CircleAlert, iconColor: 'danger' },
} as const;

export function LanguageTabs<Saved, Values extends RecordValues, Input>({
  recordForm: {
    form: { control },
    listTexts,
    language,
    setLanguage,
  },
}: {
  recordForm: RecordForm<Saved, Values, Input>;
}): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const missingLanguages = useWatch({
    control,
    compute: (values: Values) => listMissingLanguages(listTexts(values)),
  });
  const invalidLanguages = listErrorPaths(useFormState({ control }).errors).map(getPathLanguage);

  const options = LANGUAGES.map(value => {
    const completion = missingLanguages.includes(value) ? 'incomplete' : 'complete';
    const mark = invalidLanguages.includes(value) ? 'invalid' : completion;
    const name = LANGUAGE_NAMES[value];
    return {
      value,
      label: hasLargeText ? value.toUpperCase() : name,
      accessibilityLabel: `${name}: ${t(`editor.languages.${mark}`)}`,
      ...MARKS[mark],
    };
  });
  return (
    <SegmentedControl
      label={t('editor.languages.label')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}
