import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/errorMessages';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { fetchBundle } from '@/offline/downloads/fetching';
import type { DownloadPlan, DownloadTarget } from '@/offline/downloads/plan';
import { createDownloadPlan, doesDownloadFit } from '@/offline/downloads/plan';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { showStorageErrorToast } from './storageErrorToast';
import { useDownloadDialogs } from './useDownloadDialogs';
import { useDownloadName } from './useDownloadName';

interface SaveDownload {
  /** Shows the size, and on confirmation saves, updates or continues the download. */
  saveDownload: (target: DownloadTarget) => void;
  isCalculating: boolean;
}

export function useSaveDownload(): SaveDownload {
  const { t } = useTranslation();
  const { downloads } = useOfflineStorage();
  const { confirmDownload, explainRefusal } = useDownloadDialogs();
  const getDownloadName = useDownloadName();
  const requireConnection = useRequireConnection();
  const bundleRequest = useMutation({ mutationFn: fetchBundle, onError: showErrorToast });

  async function offerDownload(plan: DownloadPlan): Promise<void> {
    if (plan.items.length === 0) return showToast(t('offline.empty'));
    const estimate = await downloads.estimate(plan);
    if (!doesDownloadFit(estimate)) return explainRefusal(estimate);
    if (!(await confirmDownload(plan, estimate))) return;

    const outcome = await downloads.start(plan);
    if (outcome === 'refused') await explainRefusal(await downloads.estimate(plan));
    if (outcome === 'interrupted') showToast(t('offline.interrupted'));
    if (outcome === 'completed') {
      const name = getDownloadName(plan.download);
      showToast(t('offline.savedToast', { name }), { icon: CircleCheck });
    }
  }

  function saveDownload(target: DownloadTarget): void {
    // A callback passed to `mutate` is dropped on unmount, so no dialog opens over another screen.
    bundleRequest.mutate(target, {
      onSuccess: bundle =>
        offerDownload(createDownloadPlan(target, bundle, Date.now())).catch(showStorageErrorToast),
    });
  }

  return { saveDownload: requireConnection(saveDownload), isCalculating: bundleRequest.isPending };
}
