import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMyStatisticsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

const COUNT_NAMES = ['favoriteCount', 'reviewCount', 'photoCount'] as const;

export function ProfileCounts(): ReactNode {
  const { t } = useTranslation();
  const { data, isPending } = useQuery(getMyStatisticsOptions());
  return (
    <View className="flex-row rounded-group border border-border bg-surface py-3">
      {COUNT_NAMES.map((name, index) => (
        <View
          key={name}
          accessible
          className={clsx('flex-1 items-center px-1', index > 0 && 'border-l border-border')}
        >
          {isPending ? (
            <Skeleton className="my-1 h-5 w-8 rounded-tag" />
          ) : (
            <Text variant="heading2">{data?.[name] ?? '–'}</Text>
          )}
          <Text variant="caption" color="onSurfaceMuted" className="text-center">
            {t(`profile.counts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
