import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArticleSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { EdgeFade } from '@/components/ui/gradients';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { ArticleCover } from '../ArticleCover';
import { formatArticleYear } from '../articleYear';
import { ArticleGrid } from './ArticleGrid';
import { ArticleLink } from './ArticleLink';
import { ArticleTeaser } from './ArticleTeaser';
import { createLeadGrid } from './gridRows';
import { UnescoSkeleton } from './skeletons';
import { useArticles } from './useArticles';

function LeadSiteCard({ article }: { article: ArticleSummary }): ReactNode {
  const { t } = useTranslation();
  const inscription = formatArticleYear(article, t);
  return (
    <ArticleLink isCard articleId={article.id} className="rounded-card">
      <View className="h-72">
        <ArticleCover article={article} size="preview" className="flex-1" />
        <EdgeFade edge="bottom" height="35%" color="surface" />
        {inscription && (
          <View className="absolute left-3.5 top-3.5">
            <Badge isOverImage label={inscription} />
          </View>
        )}
      </View>
      <ArticleTeaser article={article} titleVariant="heading1" className="-mt-5 px-5 pb-5" />
    </ArticleLink>
  );
}

function SiteCard({ article }: { article: ArticleSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <ArticleLink isCard articleId={article.id} className="grow rounded-group">
      <ArticleCover article={article} className="h-32" />
      <ArticleTeaser
        isLeadHidden
        article={article}
        overline={formatArticleYear(article, t)}
        className="p-3"
      />
    </ArticleLink>
  );
}

export function UnescoSection(): ReactNode {
  const query = useArticles('unesco');
  const hasLargeText = useHasLargeText();
  return (
    <ArticleGrid
      query={query}
      skeleton={<UnescoSkeleton />}
      rows={createLeadGrid(query.data ?? [], hasLargeText ? 1 : 2)}
      renderCard={(article, columnCount) =>
        columnCount === 1 ? <LeadSiteCard article={article} /> : <SiteCard article={article} />
      }
    />
  );
}
