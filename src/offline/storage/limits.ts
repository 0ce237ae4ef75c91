import { BYTES_PER_MEGABYTE } from '@/i18n/numberFormat';

export const STORAGE_LIMITS = {
  itemCount: 200,
  /** Android gives AsyncStorage 6 MB in all, which the settings and drafts also need. */
  itemByteCount: 4.5 * BYTES_PER_MEGABYTE,
  fileByteCount: 300 * BYTES_PER_MEGABYTE,
  /** The rest of `fileByteCount` stays free for the lists and for whatever is on screen. */
  downloadByteCount: 280 * BYTES_PER_MEGABYTE,
};

export type StorageLimits = typeof STORAGE_LIMITS;
