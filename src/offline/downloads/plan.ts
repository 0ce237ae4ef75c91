import type { DownloadBundle, LocalizedText, Region } from '@/api/generated/types.gen';
import { countUtf8Bytes, sumByteCounts } from '../storage/byteCount';
import type { MediaFile, StorageKind } from '../storage/names';
import { getItemName, getMediaName } from '../storage/names';
import { serializeRecord } from '../storage/record';

export type DownloadTarget = { venueId: string } | { region: Region };

export interface DownloadFile {
  name: string;
  byteCount: number;
}

/** What the user asked to keep. The files that it names are never evicted. */
export interface Download {
  target: DownloadTarget;
  /** Null for a region, whose name is interface text. */
  venueName: LocalizedText | null;
  files: DownloadFile[];
  savedAt: number;
}

export interface DownloadPlan {
  download: Download;
  media: (DownloadFile & MediaFile)[];
  items: (DownloadFile & { kind: StorageKind; data: unknown })[];
}

export function getDownloadId(target: DownloadTarget): string {
  return 'region' in target ? `region-${target.region}` : `venue-${target.venueId}`;
}

export function createDownloadPlan(
  target: DownloadTarget,
  bundle: DownloadBundle,
  now: number,
): DownloadPlan {
  function describeItems(kind: StorageKind, items: { id: string }[]): DownloadPlan['items'] {
    return items.map(data => ({
      name: getItemName({ kind, id: data.id }),
      byteCount: countUtf8Bytes(serializeRecord(data, now)),
      kind,
      data,
    }));
  }

  const media = bundle.files.map(file => ({ ...file, name: getMediaName(file) }));
  // Venues come last, so that a stored venue never links to a tour that is not stored.
  const items = [
    ...describeItems('tour', bundle.tours),
    ...describeItems('article', bundle.articles),
    ...describeItems('venue', bundle.venues),
  ];
  const venueName = 'venueId' in target ? (bundle.venues[0]?.name ?? null) : null;
  const files = mergeFiles([...media, ...items]);
  return { download: { target, venueName, files, savedAt: now }, media, items };
}

/** Returns each name once, with its last size. */
export function mergeFiles(files: DownloadFile[]): DownloadFile[] {
  return [...new Map(files.map(({ name, byteCount }) => [name, { name, byteCount }])).values()];
}

export interface DownloadEstimate {
  /** What the download adds to the other downloads. A file that they share counts once. */
  requiredByteCount: number;
  availableByteCount: number;
  /** What is not on the device yet. */
  transferByteCount: number;
}

export function estimateDownload(
  plan: DownloadPlan,
  downloads: Download[],
  storedNames: Set<string>,
  maxByteCount: number,
): DownloadEstimate {
  const pinnedFiles = mergeFiles(downloads.flatMap(download => download.files));
  const pinnedByteCount = sumByteCounts(pinnedFiles);
  const totalByteCount = sumByteCounts(mergeFiles([...pinnedFiles, ...plan.download.files]));
  const missingMedia = plan.media.filter(file => !storedNames.has(file.name));
  return {
    requiredByteCount: totalByteCount - pinnedByteCount,
    availableByteCount: maxByteCount - pinnedByteCount,
    transferByteCount: sumByteCounts([...missingMedia, ...plan.items]),
  };
}

export function doesDownloadFit(estimate: DownloadEstimate): boolean {
  return estimate.requiredByteCount <= estimate.availableByteCount;
}
