import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { ArticleSummary } from '@/api/generated/types.gen';
import { Divider } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { ArticleCover } from '../ArticleCover';
import { ArticleLink } from './ArticleLink';
import { ArticleTeaser } from './ArticleTeaser';
import { ArticleList } from './ArticleList';
import { TraditionsSkeleton } from './skeletons';
import { useArticles } from './useArticles';

function LeadTraditionCard({ article }: { article: ArticleSummary }): ReactNode {
  return (
    <ArticleLink isCard articleId={article.id} className="mb-2 rounded-card">
      <ArticleCover article={article} size="preview" className="h-46" />
      <ArticleTeaser
        article={article}
        hasTopic
        titleVariant="heading2"
        className="px-4.5 pb-4 pt-3.5"
      />
    </ArticleLink>
  );
}

function TraditionRow({ article }: { article: ArticleSummary }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <ArticleLink articleId={article.id} className="flex-row items-center gap-3.5 py-2.5">
      {!hasLargeText && <ArticleCover article={article} className="h-21 w-21 rounded-thumbnail" />}
      <ArticleTeaser article={article} hasTopic className="flex-1" />
      <Icon icon={ChevronRight} size="compact" color="onSurfaceMuted" />
    </ArticleLink>
  );
}

export function TraditionsSection(): ReactNode {
  const query = useArticles('traditions');
  return (
    <ArticleList
      query={query}
      skeleton={<TraditionsSkeleton />}
      data={query.data}
      keyExtractor={article => article.id}
      getItemType={(_, index) => (index === 0 ? 'lead' : 'row')}
      renderItem={({ item, index }) =>
        index === 0 ? (
          <LeadTraditionCard article={item} />
        ) : (
          <>
            {index > 1 && <Divider />}
            <TraditionRow article={item} />
          </>
        )
      }
    />
  );
}
