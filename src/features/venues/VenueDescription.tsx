import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalizedText } from '@/api/generated/types.gen';
import { ContentText, TranslationBadge } from '@/components/ContentText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalize } from '@/i18n/localize';
import { getExcerpt } from './excerpt';

export function VenueDescription({ description }: { description: LocalizedText }): ReactNode {
  const { t } = useTranslation();
  const { text, isFallback } = useLocalize()(description);
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = isExpanded ? null : getExcerpt(text);

  if (!excerpt) {
    return <ContentText value={description} variant="article" color="onSurfaceVariant" />;
  }
  return (
    <View className="gap-1">
      <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)}>
        <Text variant="article" color="onSurfaceVariant">
          {excerpt}{' '}
          <Text variant="label" color="accentLight">
            {t('common.more')}
          </Text>
        </Text>
      </Touchable>
      {isFallback && <TranslationBadge />}
    </View>
  );
}
