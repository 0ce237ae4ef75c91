import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import type { EditorRecord } from '../records/recordApi';
import { StatusLabel } from '../records/StatusLabel';

/** The saved status and the last change. */
export function RecordSummary({
  record: { status, lastChange },
}: {
  record: EditorRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <StatusLabel status={status} />
      {lastChange && (
        <Text variant="caption" color="onSurfaceMuted" className="shrink">
          {joinDetails(
            t('editor.form.lastChange', { time: formatTimeAgo(lastChange.changedAt, new Date()) }),
            lastChange.editorName,
          )}
        </Text>
      )}
    </View>
  );
}
