import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Article } from '@/api/generated/types.gen';
import { ContentText, TranslationBadge } from '@/components/ContentText';
import { getTitleVariant } from '@/components/hero/titleVariant';
import { OrnamentDivider } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { useLocalize } from '@/i18n/localize';
import { joinDetails } from '@/i18n/useFormat';
import { formatArticleYear } from '../articleYear';

export function ArticleHeading({
  article,
  lead,
}: {
  article: Article;
  lead: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { section, region } = article;
  const topic = localize(article.topic);
  const overline = joinDetails(
    topic.text,
    formatArticleYear(article, t),
    section !== 'regions' && region && t(`regions.${region}`),
  );
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="accentLight" className="text-center">
        {overline || t(`articleSections.${section}`)}
      </Text>
      <ContentText
        isCentered
        role="heading"
        value={article.title}
        variant={getTitleVariant(localize(article.title).text)}
      />
      {lead && (
        <Text variant="lead" color="onSurfaceVariant" className="text-center">
          {lead}
        </Text>
      )}
      {(topic.isFallback || localize(article.body).isFallback) && <TranslationBadge isCentered />}
      <OrnamentDivider className="mt-2" />
    </View>
  );
}
