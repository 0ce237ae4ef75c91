import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { STORAGE_LIMITS } from '@/offline/storage/limits';
import type { StorageKind } from '@/offline/storage/names';
import { useStorageUsage } from './useStorageUsage';

const KIND_CLASSES: Record<StorageKind, string> = {
  tour: 'bg-accentLight',
  venue: 'bg-teal',
  article: 'bg-rose',
};

export function StorageSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatMegabyteCount } = useFormat();
  const usage = useStorageUsage();
  if (!usage) return <Skeleton className="m-4 h-33 rounded-tile" />;

  const storedKinds = usage.kinds.filter(({ byteCount }) => byteCount > 0);
  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" color="onSurfaceVariant">
          <Text variant="display">{formatMegabyteCount(usage.byteCount)}</Text>{' '}
          {t('offline.ofLimit', { limit: formatBytes(STORAGE_LIMITS.fileByteCount) })}
        </Text>
        <Text variant="small" color="onSurfaceMuted">
          {t('offline.itemCount', { stored: usage.itemCount, limit: STORAGE_LIMITS.itemCount })}
        </Text>
      </View>
      <View
        aria-hidden
        className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-surfacePressed"
      >
        {storedKinds.map(({ kind, byteCount }) => (
          <View
            key={kind}
            className={clsx('min-w-1.5', KIND_CLASSES[kind])}
            style={{ width: `${(byteCount / STORAGE_LIMITS.fileByteCount) * 100}%` }}
          />
        ))}
      </View>
      <View className="gap-1.5">
        {usage.kinds.map(({ kind, byteCount }) => (
          <View key={kind} accessible className="flex-row items-center gap-2">
            <View className={clsx('h-2 w-2 rounded-full', KIND_CLASSES[kind])} />
            <Text variant="small" color="onSurfaceVariant" className="flex-1">
              {t(`offline.kinds.${kind}`)}
            </Text>
            <Text variant="smallMedium">{formatBytes(byteCount)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
