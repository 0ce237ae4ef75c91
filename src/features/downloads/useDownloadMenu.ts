import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showMenu } from '@/components/ui/overlays';
import type { DownloadStatus } from '@/offline/downloads/downloadManager';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { showStorageErrorToast } from './storageErrorToast';
import { useDownloadName } from './useDownloadName';

/** Returns a function that opens Update or Continue, which call `onSave`, and Remove. */
export function useDownloadMenu(download: DownloadStatus, onSave: () => void): () => void {
  const { t } = useTranslation();
  const { downloads } = useOfflineStorage();
  const name = useDownloadName()(download);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('offline.removeTitle'),
      message: t('offline.removeMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await downloads.remove(download.target).catch(showStorageErrorToast);
  }

  const saveLabel = t(download.isComplete ? 'offline.update' : 'offline.continue');
  return () =>
    showMenu({
      title: name,
      actions: [
        { label: saveLabel, icon: RefreshCw, onPress: onSave },
        { label: t('offline.remove'), icon: Trash, isDestructive: true, onPress: confirmRemoval },
      ],
    });
}
