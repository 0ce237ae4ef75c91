import CircleCheck from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { DownloadStatus } from '@/offline/downloads/downloadManager';
import type { DownloadTarget } from '@/offline/downloads/plan';
import { getDownloadId } from '@/offline/downloads/plan';
import { getItemName } from '@/offline/storage/names';
import { DownloadRow } from './DownloadRow';
import { useDownloadName } from './useDownloadName';
import { useDownloads } from './useDownloads';
import { useSaveDownload } from './useSaveDownload';

function containsVenue(download: DownloadStatus, venueId: string): boolean {
  const name = getItemName({ kind: 'venue', id: venueId });
  return download.isComplete && download.files.some(file => file.name === name);
}

/** A row for a `Group` that saves a venue or a region, and then shows that download. */
export function SaveForOfflineRow({ target }: { target: DownloadTarget }): ReactNode {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const getDownloadName = useDownloadName();
  const { saveDownload, isCalculating } = useSaveDownload();

  const download = downloads.find(other => getDownloadId(other.target) === getDownloadId(target));
  if (download) return <DownloadRow download={download} />;

  const regionDownload =
    'venueId' in target && downloads.find(other => containsVenue(other, target.venueId));
  if (regionDownload) {
    return (
      <ListRow
        leading={<Icon icon={CircleCheck} color="success" />}
        title={t('offline.saved')}
        subtitle={t('offline.savedWithRegion', { name: getDownloadName(regionDownload) })}
      />
    );
  }

  return (
    <ListRow
      icon={DownloadIcon}
      title={t('offline.save')}
      subtitle={t(isCalculating ? 'offline.calculating' : 'offline.saveHint')}
      hasChevron
      onPress={() => saveDownload(target)}
    />
  );
}
