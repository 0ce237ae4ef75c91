import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMyStatisticsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

const COUNT_NAMES = ['favoriteCount', 'reviewCount', 'photoCount'] as const;

export function ProfileCounts(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { data, isPending } = useQuery(getMyStatisticsOptions());
  return (
    <View
      className={clsx(
        'rounded-group border border-border bg-surface',
        hasLargeText ? 'px-4' : 'flex-row py-3',
      )}
    >
      {COUNT_NAMES.map((name, index) => (
        <View
          key={name}
          accessible
          className={clsx(
            'items-center border-border',
            hasLargeText ? 'flex-row-reverse justify-between py-1.5' : 'flex-1',
            index > 0 && (hasLargeText ? 'border-t' : 'border-l'),
          )}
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
