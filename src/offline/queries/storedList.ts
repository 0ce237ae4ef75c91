import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@/api/paging';
import { cursorPaging } from '@/api/paging';
import type { FileCache } from '../storage/fileCache';
import type { ListLocation } from './locations';
import type { StoredResponse } from './persister';

type PagedData = InfiniteData<Page<unknown>>;

function createPagedData(pages: Page<unknown>[]): PagedData {
  const cursors = pages.slice(0, -1).map(cursorPaging.getNextPageParam);
  return { pages, pageParams: [cursorPaging.initialPageParam, ...cursors] };
}

/** A list's file is an array of pages, so plain queries, infinite ones and downloads share it. */
export function createStoredList(
  files: FileCache,
  { name, kind, maxPageCount }: ListLocation,
  isInfinite: boolean,
): StoredResponse {
  return {
    async read() {
      const record = await files.readRecord<Page<unknown>[]>(name);
      if (!record) return undefined;
      return isInfinite ? createPagedData(record.data) : record.data[0];
    },
    write(data) {
      const pages = isInfinite ? (data as PagedData).pages.slice(0, maxPageCount) : [data];
      return files.writeRecord(name, kind, pages);
    },
    remove: () => files.remove([name]),
  };
}
