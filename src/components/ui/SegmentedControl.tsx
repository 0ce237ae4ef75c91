import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for a screen reader, when the icon adds a meaning. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'flex-row rounded-control border border-border bg-surface px-0.5',
        hasLargeText && 'flex-wrap',
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const idleColor = option.isDisabled ? 'onSurfaceMuted' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-touchTarget shrink grow px-0.5 py-1"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-tile px-2',
                isSelected && 'bg-onSurface',
              )}
            >
              <Text
                variant="smallStrong"
                color={isSelected ? 'background' : idleColor}
                className="shrink text-center"
              >
                {option.label}
              </Text>
              {option.icon && (
                <Icon
                  icon={option.icon}
                  size="small"
                  color={isSelected ? 'background' : option.iconColor}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
