import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventStatus } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';
import { STATUS_COLORS } from './status';

export function StatusLabel({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  const color = STATUS_COLORS[status];
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />
      <Text variant="caption" color={color}>
        {t(`editor.statuses.${status}`)}
      </Text>
    </View>
  );
}
