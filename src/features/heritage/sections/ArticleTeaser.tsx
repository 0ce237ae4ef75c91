import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleSummary } from '@/api/generated/types.gen';
import { TranslationBadge } from '@/components/ContentText';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useLocalize } from '@/i18n/localize';

interface ArticleTeaserProps {
  article: ArticleSummary;
  overline?: string | null;
  /** Shows the article's topic as the overline. */
  hasTopic?: boolean;
  titleVariant?: TextVariant;
  isLeadHidden?: boolean;
  className?: string;
}

/** An article's overline, title and lead, with one mark if any of its fields fell back. */
export function ArticleTeaser({
  article,
  overline,
  hasTopic,
  titleVariant = 'heading3',
  isLeadHidden,
  className,
}: ArticleTeaserProps): ReactNode {
  const localize = useLocalize();
  const title = localize(article.title);
  const lead = isLeadHidden ? null : localize(article.lead);
  const topic = hasTopic ? localize(article.topic) : null;
  const overlineText = topic?.text ?? overline;
  return (
    <View className={clsx('gap-1', className)}>
      {overlineText ? (
        <Text variant="overline" color="accentLight">
          {overlineText}
        </Text>
      ) : null}
      <Text variant={titleVariant} numberOfLines={3}>
        {title.text}
      </Text>
      {lead?.text ? (
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
          {lead.text}
        </Text>
      ) : null}
      {[title, lead, topic].some(field => field?.isFallback) && <TranslationBadge />}
    </View>
  );
}
