import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from '@/adapters/fileStore';
import type { SpreadsheetFormat } from '@/api/generated/types.gen';

export const MIME_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Android's file providers report a CSV file under any of these types. */
const CSV_MIME_TYPE_ALIASES = [
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export async function pickSpreadsheet(): Promise<(LocalFile & { byteCount: number }) | null> {
  const { assets } = await getDocumentAsync({
    type: [...Object.values(MIME_TYPES), ...CSV_MIME_TYPE_ALIASES],
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream', size = 0 } = asset;
  return { uri, name, mimeType, byteCount: size };
}
