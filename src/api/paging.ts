import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `useInfiniteQuery` after the generated infinite options. */
export const cursorPaging = {
  // The generated query function merges an object into the request, so `{}` adds no cursor.
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

/** For the `select` option: the items of all loaded pages. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap(page => page.items);
}
