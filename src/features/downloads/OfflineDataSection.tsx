import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { getDownloadId } from '@/offline/downloads/plan';
import { ClearOfflineDataRow } from './ClearOfflineDataRow';
import { DownloadRow } from './DownloadRow';
import { SaveRegionRow } from './SaveRegionRow';
import { StorageSummary } from './StorageSummary';
import { useDownloadName } from './useDownloadName';
import { useDownloads } from './useDownloads';

export function OfflineDataSection(): ReactNode {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const getDownloadName = useDownloadName();
  return (
    <View className="gap-6">
      <View className="gap-2">
        <SectionLabel title={t('offline.sectionTitle')} />
        <Group>
          <StorageSummary />
          <ClearOfflineDataRow />
        </Group>
      </View>
      <View className="gap-2">
        <SectionLabel title={t('offline.downloadsTitle')} />
        <Group>
          {downloads.map(download => (
            <DownloadRow
              key={getDownloadId(download.target)}
              download={download}
              name={getDownloadName(download)}
            />
          ))}
          <SaveRegionRow />
        </Group>
      </View>
    </View>
  );
}
