import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ColorName } from '@/theme/tokens';

interface NoticeProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** One line of explanation, with the action that resolves it. */
export function Notice({
  icon,
  iconColor = 'onSurfaceMuted',
  text,
  action,
}: NoticeProps): ReactNode {
  return (
    <View className="min-h-6 flex-row items-center gap-2">
      <Icon icon={icon} size="small" color={iconColor} />
      <Text variant="small" color="onSurfaceMuted" className="flex-1">
        {text}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
