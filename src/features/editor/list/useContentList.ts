import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { EditorListItem, ListEditorVenuesData } from '@/api/generated/types.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { contentKinds, type ContentKind } from '../records/contentKinds';

export type ContentFilter = Pick<
  NonNullable<ListEditorVenuesData['query']>,
  'status' | 'missingLanguage'
>;

/** The server refuses a longer `q`. */
export const MAX_SEARCH_LENGTH = 100;

export function useContentList(
  kind: ContentKind,
  searchText: string,
  filter: ContentFilter = {},
): UseInfiniteQueryResult<EditorListItem[], unknown> {
  const q = useDebouncedValue(searchText.trim()) || undefined;
  return useInfiniteQuery({
    ...contentKinds[kind].createListOptions({ query: { q, ...filter } }),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Other editors' drafts are not announced by live updates.
    staleTime: 0,
  });
}
