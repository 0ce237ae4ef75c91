import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ArticleSummary, Region } from '@/api/generated/types.gen';
import { ContentText } from '@/components/ContentText';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/theme/tokens';
import { ArticleCover } from '../ArticleCover';
import { useRegionVenues } from '../useRegionVenues';
import { ArticleGrid } from './ArticleGrid';
import { ArticleLink } from './ArticleLink';
import { createRegionGrid } from './gridRows';
import { RegionsSkeleton } from './skeletons';
import { useArticles } from './useArticles';

function VenueCount({ region }: { region: Region | null }): ReactNode {
  const { t } = useTranslation();
  const venues = useRegionVenues(region);
  if (!venues?.length) return null;
  return (
    <Text variant="caption" color="onSurfaceMuted">
      {t('counts.venues', { count: venues.length })}
    </Text>
  );
}

function WideRegionCard({ article }: { article: ArticleSummary }): ReactNode {
  return (
    <ArticleLink isCard articleId={article.id} className="min-h-28 flex-row rounded-group">
      <View className="flex-1 justify-center gap-0.5 p-3.5">
        <ContentText value={article.title} variant="heading2" numberOfLines={3} />
        <VenueCount region={article.region} />
      </View>
      <ArticleCover article={article} className="w-1/2" />
    </ArticleLink>
  );
}

function RegionCard({
  article,
  isNarrow,
}: {
  article: ArticleSummary;
  isNarrow: boolean;
}): ReactNode {
  return (
    <ArticleLink isCard articleId={article.id} className="grow rounded-group">
      <ArticleCover article={article} className={isNarrow ? 'h-19' : 'h-23'} />
      <View
        className={clsx(
          'grow justify-between pb-2.5 pt-2',
          isNarrow ? 'gap-0.5 px-2.5' : 'flex-row flex-wrap items-baseline gap-x-2 px-3',
        )}
      >
        <ContentText
          value={article.title}
          variant={isNarrow ? 'heading4' : 'heading3'}
          className="max-w-full"
          numberOfLines={3}
        />
        <VenueCount region={article.region} />
      </View>
    </ArticleLink>
  );
}

export function RegionsSection(): ReactNode {
  const query = useArticles('regions');
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < sizes.regularScreenWidth;
  return (
    <ArticleGrid
      query={query}
      skeleton={<RegionsSkeleton />}
      rows={createRegionGrid(query.data ?? [], isCompact ? 2 : 3)}
      renderCard={(article, columnCount) =>
        columnCount === 1 ? (
          <WideRegionCard article={article} />
        ) : (
          <RegionCard article={article} isNarrow={columnCount > 2 || isCompact} />
        )
      }
    />
  );
}
