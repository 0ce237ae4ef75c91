import DownloadIcon from 'lucide-react-native/icons/download';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Region } from '@/api/generated/types.gen';
import { ListRow } from '@/components/ui/ListRow';
import { showMenu } from '@/components/ui/overlays';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useSaveDownload } from './useSaveDownload';

export function SaveRegionRow(): ReactNode {
  const { t } = useTranslation();
  const { saveDownload, isCalculating } = useSaveDownload();
  const requireConnection = useRequireConnection();

  function openRegionMenu(): void {
    showMenu({
      title: t('offline.saveRegion'),
      actions: Object.values(Region).map(region => ({
        label: t(`regions.${region}`),
        icon: MapPinned,
        onPress: () => saveDownload({ region }),
      })),
    });
  }

  return (
    <ListRow
      icon={DownloadIcon}
      title={t('offline.saveRegion')}
      subtitle={t(isCalculating ? 'offline.calculating' : 'offline.saveRegionHint')}
      hasChevron
      onPress={requireConnection(openRegionMenu)}
    />
  );
}
