import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportReport } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useFormat } from '@/i18n/useFormat';

export function ReportCounts({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const hasLargeText = useHasLargeText();
  const columns = [
    { label: t('editor.spreadsheets.created'), count: report.createdCount, color: 'success' },
    { label: t('editor.spreadsheets.updated'), count: report.updatedCount, color: 'accentLight' },
    { label: t('editor.spreadsheets.unchanged'), count: report.unchangedCount, color: 'onSurface' },
  ] as const;
  return (
    <View className={clsx('py-3', !hasLargeText && 'flex-row')}>
      {columns.map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          className={clsx('items-center', hasLargeText ? 'flex-row gap-3 px-4' : 'flex-1 px-1')}
        >
          <Text variant="heading1" color={count > 0 ? color : 'onSurfaceMuted'}>
            {formatNumber(count)}
          </Text>
          <Text variant="small" color="onSurfaceMuted" className="shrink text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
