import { getRegionBundle, getVenueBundle, listArticles, listVenues } from '@/api/generated/sdk.gen';
import type { DownloadBundle } from '@/api/generated/types.gen';
import { ArticleSection } from '@/api/generated/types.gen';
import type { Page } from '@/api/paging';
import type { FileCache } from '../storage/fileCache';
import { CATALOG_NAME, getArticleListName } from '../storage/names';
import type { DownloadTarget } from './plan';

const MAX_PAGE_SIZE = 100;

export async function fetchBundle(target: DownloadTarget): Promise<DownloadBundle> {
  const response = await ('region' in target
    ? getRegionBundle({ path: target })
    : getVenueBundle({ path: { id: target.venueId } }));
  return response.data;
}

async function fetchArticlePages(
  section: ArticleSection,
  signal: AbortSignal,
  cursor?: string,
): Promise<Page<unknown>[]> {
  const { data } = await listArticles({ query: { section, cursor, limit: MAX_PAGE_SIZE }, signal });
  const laterPages = data.nextCursor
    ? await fetchArticlePages(section, signal, data.nextCursor)
    : [];
  return [data, ...laterPages];
}

/** Stores the lists through which the user reaches a download, even if they were never opened. */
export async function storeEntryLists(files: FileCache, signal: AbortSignal): Promise<void> {
  const catalog = await listVenues({ signal });
  await files.writeRecord(CATALOG_NAME, 'venue', [catalog.data]);
  for (const section of Object.values(ArticleSection)) {
    const pages = await fetchArticlePages(section, signal);
    await files.writeRecord(getArticleListName(section), 'article', pages);
  }
}
