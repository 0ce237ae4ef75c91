import { useNavigation } from '@react-navigation/native';
import DownloadIcon from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/overlays';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import type { DownloadEstimate, DownloadPlan } from '@/offline/downloads/plan';
import type { StorageKind } from '@/offline/storage/names';
import { useDownloadName } from './useDownloadName';

interface DownloadDialogs {
  confirmDownload: (plan: DownloadPlan, estimate: DownloadEstimate) => Promise<boolean>;
  explainRefusal: (estimate: DownloadEstimate) => Promise<void>;
}

export function useDownloadDialogs(): DownloadDialogs {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const getDownloadName = useDownloadName();
  const navigation = useNavigation();

  function describeContents({ items }: DownloadPlan): string {
    const countItems = (kind: StorageKind): number =>
      items.filter(item => item.kind === kind).length;
    return joinDetails(
      countItems('venue') > 0 && t('counts.venues', { count: countItems('venue') }),
      countItems('tour') > 0 && t('offline.tours', { count: countItems('tour') }),
      countItems('article') > 0 && t('offline.articles', { count: countItems('article') }),
    );
  }

  return {
    confirmDownload: (plan, estimate) =>
      requestConfirmation({
        icon: DownloadIcon,
        title: getDownloadName(plan.download),
        message: `${describeContents(plan)}\n${t('offline.confirmMessage')}`,
        confirmLabel: t('offline.confirmSave', { size: formatBytes(estimate.transferByteCount) }),
      }),
    async explainRefusal(estimate) {
      const isConfirmed = await requestConfirmation({
        icon: HardDrive,
        title: t('offline.refusedTitle'),
        message: t('offline.refusedMessage', {
          required: formatBytes(estimate.requiredByteCount),
          available: formatBytes(estimate.availableByteCount),
        }),
        confirmLabel: t('offline.manage'),
        cancelLabel: t('common.close'),
      });
      if (isConfirmed) navigation.navigate('Settings');
    },
  };
}
