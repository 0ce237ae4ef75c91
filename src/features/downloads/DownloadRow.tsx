import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import type { DownloadStatus } from '@/offline/downloads/downloadManager';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { DownloadProgressRow } from './DownloadProgressRow';
import { showStorageErrorToast } from './storageErrorToast';
import { useDownloadMenu } from './useDownloadMenu';
import { useDownloadProgress } from './useDownloads';
import { useSaveDownload } from './useSaveDownload';

interface DownloadRowProps {
  download: DownloadStatus;
  /** Titles the row in a list of downloads. Without it, the download's state is the title. */
  name?: string;
}

export function DownloadRow({ download, name }: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDay } = useFormat();
  const { downloads } = useOfflineStorage();
  const { target, isComplete } = download;
  const progress = useDownloadProgress(target);
  const { saveDownload, isCalculating } = useSaveDownload();
  const openMenu = useDownloadMenu(download, () => saveDownload(target));

  if (progress) {
    return (
      <DownloadProgressRow
        title={name ?? t('offline.saving')}
        progress={progress}
        onCancel={() => downloads.cancel(target).catch(showStorageErrorToast)}
      />
    );
  }

  function getSubtitle(): string {
    if (isCalculating) return t('offline.calculating');
    if (!isComplete) return t(name ? 'offline.incomplete' : 'offline.incompleteHint');
    const savedDay = formatDay(
      getBishkekDay(new Date(download.savedAt)),
      getBishkekDay(new Date()),
    );
    return joinDetails(formatBytes(download.byteCount), savedDay);
  }

  return (
    <ListRow
      leading={
        <Icon
          icon={isComplete ? CircleCheck : CircleAlert}
          color={isComplete ? 'success' : 'warning'}
        />
      }
      title={name ?? t(isComplete ? 'offline.saved' : 'offline.incomplete')}
      subtitle={getSubtitle()}
      trailing={<Icon icon={Ellipsis} color="onSurfaceMuted" />}
      onPress={openMenu}
    />
  );
}
