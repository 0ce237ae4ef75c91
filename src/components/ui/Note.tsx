import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  className?: string;
}

/** A small explanation with an icon beside its first line. */
export function Note({ icon, text, color = 'onSurfaceMuted', className }: NoteProps): ReactNode {
  return (
    <View className={clsx('flex-row gap-2', className)}>
      <Icon icon={icon} size="compact" color={color} />
      <Text variant="small" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
