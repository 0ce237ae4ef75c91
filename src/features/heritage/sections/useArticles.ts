import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listArticlesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ArticleSection, ArticleSummary } from '@/api/generated/types.gen';
import { cursorPaging, flattenPages } from '@/api/paging';

/** A section normally fits one page, so opening it stores all of it for offline use. */
const PAGE_SIZE = 100;

export type ArticlePages = UseInfiniteQueryResult<ArticleSummary[], unknown>;

export function useArticles(section: ArticleSection): ArticlePages {
  return useInfiniteQuery({
    ...listArticlesInfiniteOptions({ query: { section, limit: PAGE_SIZE } }),
    ...cursorPaging,
    select: flattenPages,
  });
}
