import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArticleSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { ArticleCover } from '../ArticleCover';
import { formatArticleYear } from '../articleYear';
import { ArticleLink } from './ArticleLink';
import { ArticleTeaser } from './ArticleTeaser';
import { ArticleList } from './ArticleList';
import { ChronologySkeleton } from './skeletons';
import { useArticles } from './useArticles';

/** The column has a fixed width, so that the axis is straight. Four digits must fit it. */
const MAX_YEAR_FONT_SCALE = 1.15;

function YearLabel({ year, isAccented }: { year: number; isAccented: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text
        variant="heading2"
        color={isAccented ? 'accentLight' : 'onSurface'}
        maxFontSizeMultiplier={MAX_YEAR_FONT_SCALE}
      >
        {Math.abs(year)}
      </Text>
      <Text variant="caption" color="onSurfaceMuted" className="text-right">
        {t(year < 0 ? 'heritage.eraBce' : 'heritage.era')}
      </Text>
    </>
  );
}

function TimelineEntry({ article }: { article: ArticleSummary }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isIllustrated = article.coverKey !== null;
  // In large text the year moves above the title, which needs the column's width.
  const overline = hasLargeText ? formatArticleYear(article, t) : null;
  return (
    <ArticleLink articleId={article.id} className="flex-row">
      {!hasLargeText && (
        <View className="w-16.5 items-end">
          {article.year !== null && <YearLabel year={article.year} isAccented={isIllustrated} />}
        </View>
      )}
      <View className={clsx('items-center', hasLargeText ? 'mr-2.5 w-4' : 'w-9')}>
        <View className="absolute inset-y-0 w-px bg-accent/50" />
        <View
          className={clsx(
            'mt-2 h-3 w-3 rotate-45 border border-accentLight',
            isIllustrated ? 'bg-accentLight' : 'bg-background',
          )}
        />
      </View>
      <View className="flex-1 pb-5">
        {isIllustrated ? (
          <View className="overflow-hidden rounded-group border border-border bg-surface">
            <ArticleCover article={article} className="h-32" />
            <ArticleTeaser article={article} overline={overline} className="px-3.5 py-3" />
          </View>
        ) : (
          <ArticleTeaser article={article} overline={overline} className="pt-1" />
        )}
      </View>
    </ArticleLink>
  );
}

export function ChronologySection(): ReactNode {
  const query = useArticles('chronology');
  return (
    <ArticleList
      query={query}
      skeleton={<ChronologySkeleton />}
      data={query.data}
      keyExtractor={article => article.id}
      getItemType={article => (article.coverKey ? 'card' : 'text')}
      renderItem={({ item }) => <TimelineEntry article={item} />}
    />
  );
}
