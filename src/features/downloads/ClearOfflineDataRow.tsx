import { useMutation, useQueryClient } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { clearOfflineStorage, useOfflineStorage } from '@/offline/offlineStorage';
import { showStorageErrorToast } from './storageErrorToast';
import { STORAGE_USAGE_QUERY_KEY } from './useStorageUsage';

export function ClearOfflineDataRow(): ReactNode {
  const { t } = useTranslation();
  const storage = useOfflineStorage();
  const queryClient = useQueryClient();
  const clearing = useMutation({
    mutationFn: () => clearOfflineStorage(storage),
    async onSuccess() {
      queryClient.removeQueries({ type: 'inactive' });
      // What is still open elsewhere is stored again when it next refreshes.
      await queryClient.invalidateQueries({ refetchType: 'none' });
      await queryClient.refetchQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
      showToast(t('offline.cleared'), { icon: Eraser });
    },
    onError: showStorageErrorToast,
  });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Eraser,
      title: t('offline.clearTitle'),
      message: t('offline.clearMessage'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) clearing.mutate();
  }

  return (
    <ListRow
      icon={Eraser}
      title={t('offline.clear')}
      subtitle={t('offline.clearHint')}
      onPress={confirmClearing}
    />
  );
}
