import { useMediaFile } from '@/offline/useMediaFile';

/** Stores a linked scene's preview. Its full image would spend mobile data on a guess. */
export function PreviewPrefetch({ panoramaKey }: { panoramaKey: string }): null {
  useMediaFile({ key: panoramaKey, size: 'preview', kind: 'tour' });
  return null;
}
