import DownloadIcon from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormat } from '@/i18n/useFormat';
import type { DownloadProgress } from '@/offline/downloads/transfer';

interface DownloadProgressRowProps {
  title: string;
  progress: DownloadProgress;
  onCancel: () => void;
}

export function DownloadProgressRow({
  title,
  progress,
  onCancel,
}: DownloadProgressRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { storedByteCount, totalByteCount } = progress;
  return (
    <ListRow
      icon={DownloadIcon}
      title={title}
      subtitle={t('offline.progress', {
        stored: formatBytes(storedByteCount),
        total: formatBytes(totalByteCount),
      })}
      trailing={<IconButton icon={X} label={t('offline.cancel')} onPress={onCancel} />}
    >
      <View className="pt-1.5">
        <ProgressBar label={title} progress={storedByteCount / totalByteCount} />
      </View>
    </ListRow>
  );
}
