import { sumByteCounts } from './byteCount';

export interface CacheEntry {
  name: string;
  byteCount: number;
  viewedAt: number;
}

interface EvictionRules {
  maxByteCount: number;
  maxCount?: number;
  isPinned?: (name: string) => boolean;
}

/**
 * Returns the names to remove so that `entries` fit the limits, least recently viewed first.
 * Entries with equal `viewedAt` are evicted in the given order.
 */
export function selectEvictions(
  entries: CacheEntry[],
  { maxByteCount, maxCount = Infinity, isPinned = () => false }: EvictionRules,
): string[] {
  let byteCount = sumByteCounts(entries);
  const evictedNames: string[] = [];
  const isWithinLimits = (): boolean =>
    byteCount <= maxByteCount && entries.length - evictedNames.length <= maxCount;
  if (isWithinLimits()) return [];

  const candidates = entries.filter(entry => !isPinned(entry.name));
  for (const entry of candidates.sort((a, b) => a.viewedAt - b.viewedAt)) {
    if (isWithinLimits()) break;
    evictedNames.push(entry.name);
    byteCount -= entry.byteCount;
  }
  return evictedNames;
}
