/**
 * Increase when a stored response or index changes shape, and only together with a tested
 * migration: `parseRecord` treats a record of another version as absent, downloads included.
 */
const FORMAT_VERSION = 1;

export interface StoredRecord<Data = unknown> {
  formatVersion: number;
  savedAt: number;
  data: Data;
}

export function serializeRecord(data: unknown, savedAt: number): string {
  const record: StoredRecord = { formatVersion: FORMAT_VERSION, savedAt, data };
  return JSON.stringify(record);
}

/** Returns null for a missing or corrupt record, and for one of another format version. */
export function parseRecord<Data>(text: string | null): StoredRecord<Data> | null {
  if (text === null) return null;
  try {
    const record: StoredRecord<Data> | null = JSON.parse(text);
    return record?.formatVersion === FORMAT_VERSION && record.data !== undefined ? record : null;
  } catch {
    return null;
  }
}
