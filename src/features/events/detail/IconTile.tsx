import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-tile bg-accentSurface">
      <Icon icon={icon} size="large" color="accentLight" />
    </View>
  );
}
