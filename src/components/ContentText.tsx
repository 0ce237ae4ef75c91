import { clsx } from 'clsx';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalizedText } from '@/api/generated/types.gen';
import { useLocalize } from '@/i18n/localize';
import { Icon } from './ui/Icon';
import { Text, type TextProps } from './ui/Text';

/** The "not translated" mark, shown under a field that fell back to another language. */
export function TranslationBadge({ isCentered }: { isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'min-h-5.5 flex-row items-center gap-1 rounded-full border border-dashed border-borderStrong px-2',
        isCentered ? 'self-center' : 'self-start',
      )}
    >
      <Icon icon={Languages} size="tiny" color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {t('common.notTranslated')}
      </Text>
    </View>
  );
}

interface ContentTextProps extends Omit<TextProps, 'children'> {
  value: LocalizedText;
  /** Transforms the text of the displayed language. */
  formatText?: (text: string) => string;
  isCentered?: boolean;
}

/** A content field in the selected language, marked if it fell back and omitted if it is blank. */
export function ContentText({
  value,
  formatText,
  isCentered,
  className,
  ...textProps
}: ContentTextProps): ReactNode {
  const { text, isFallback } = useLocalize()(value);
  if (!text) return null;
  return (
    <View className={clsx('gap-1', className)}>
      <Text className={clsx(isCentered && 'text-center')} {...textProps}>
        {formatText ? formatText(text) : text}
      </Text>
      {isFallback && <TranslationBadge isCentered={isCentered} />}
    </View>
  );
}
