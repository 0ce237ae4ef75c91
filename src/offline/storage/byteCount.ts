export function sumByteCounts(entries: { byteCount: number }[]): number {
  return entries.reduce((total, entry) => total + entry.byteCount, 0);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
