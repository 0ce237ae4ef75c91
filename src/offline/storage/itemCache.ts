import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { countUtf8Bytes } from './byteCount';
import type { CacheEntry } from './eviction';
import { selectEvictions } from './eviction';
import type { StorageLimits } from './limits';
import type { ItemReference } from './names';
import { getItemName } from './names';
import type { StoredRecord } from './record';
import { parseRecord, serializeRecord } from './record';

const KEY_PREFIX = 'offline/items/';
/** Android cannot read back a value of 2 MB or more. */
const MAX_VALUE_BYTE_COUNT = 1024 * 1024;

type CachedItem = ItemReference & { content: unknown; viewedAt: number };

function getKey(item: ItemReference): string {
  return `${KEY_PREFIX}${getItemName(item)}`;
}

async function listKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

async function loadEntries(): Promise<Map<string, CacheEntry>> {
  const entries = new Map<string, CacheEntry>();
  for (const [name, text] of await AsyncStorage.multiGet(await listKeys())) {
    const viewedAt = parseRecord<Partial<CachedItem> | null>(text)?.data?.viewedAt;
    if (text && viewedAt) entries.set(name, { name, viewedAt, byteCount: countUtf8Bytes(text) });
    else await AsyncStorage.removeItem(name);
  }
  return entries;
}

/** The most recently viewed venues, events, tours and articles, one AsyncStorage key each. */
export class ItemCache {
  private entries?: Map<string, CacheEntry>;
  private readonly enqueue = pLimit(1);

  constructor(private readonly limits: StorageLimits) {}

  async read(item: ItemReference): Promise<StoredRecord | null> {
    const record = parseRecord<CachedItem>(await AsyncStorage.getItem(getKey(item)));
    return record && { ...record, data: record.data.content };
  }

  write(item: ItemReference, content: unknown): Promise<void> {
    return this.update(entries => this.store(entries, item, content, Date.now()));
  }

  markViewed(item: ItemReference): Promise<void> {
    return this.update(async entries => {
      const record = await this.read(item);
      if (record) await this.store(entries, item, record.data, record.savedAt);
    });
  }

  remove(item: ItemReference): Promise<void> {
    return this.update(entries => this.removeKeys(entries, [getKey(item)]));
  }

  clear(): Promise<void> {
    return this.update(entries => this.removeKeys(entries, [...entries.keys()]));
  }

  count(): Promise<number> {
    return this.update(async entries => entries.size);
  }

  /** Runs one change at a time, so that concurrent writes cannot exceed the limits together. */
  private update<Result>(
    change: (entries: Map<string, CacheEntry>) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async () => {
      this.entries ??= await loadEntries();
      return change(this.entries);
    });
  }

  private async store(
    entries: Map<string, CacheEntry>,
    item: ItemReference,
    content: unknown,
    savedAt: number,
  ): Promise<void> {
    const name = getKey(item);
    const cachedItem: CachedItem = { ...item, content, viewedAt: Date.now() };
    const text = serializeRecord(cachedItem, savedAt);
    const entry = { name, viewedAt: cachedItem.viewedAt, byteCount: countUtf8Bytes(text) };
    if (entry.byteCount > MAX_VALUE_BYTE_COUNT) return this.removeKeys(entries, [name]);

    const otherEntries = [...entries.values()].filter(other => other.name !== name);
    const evictedKeys = selectEvictions(otherEntries, {
      maxCount: this.limits.itemCount - 1,
      maxByteCount: this.limits.itemByteCount - entry.byteCount,
    });
    await this.removeKeys(entries, evictedKeys);
    await AsyncStorage.setItem(name, text);
    // Reinsertion keeps the map in viewing order, which breaks ties within one millisecond.
    entries.delete(name);
    entries.set(name, entry);
  }

  private async removeKeys(entries: Map<string, CacheEntry>, keys: string[]): Promise<void> {
    for (const key of keys) {
      await AsyncStorage.removeItem(key);
      entries.delete(key);
    }
  }
}
