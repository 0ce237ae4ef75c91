import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ title, subtitle, isSelected, onSelect }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      subtitle={subtitle}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      trailing={
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            isSelected ? 'bg-accent' : 'border border-borderStrong',
          )}
        >
          {isSelected && <Icon icon={Check} size="compact" color="background" />}
        </View>
      }
    />
  );
}
