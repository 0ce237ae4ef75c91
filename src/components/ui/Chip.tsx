import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  idle: { className: 'border-border bg-surfaceRaised', color: 'onSurface' },
  selected: { className: 'border-onSurface bg-onSurface', color: 'background' },
  applied: { className: 'border-accent/50 bg-accentSurface', color: 'accentLight' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Shows only the icon. A screen reader still announces `label`. */
  isLabelHidden?: boolean;
  /** Makes the chip one option of a group, announced as a radio button. */
  isSelected?: boolean;
  /** Shows that the filter which the chip opens or toggles is in effect. */
  isApplied?: boolean;
  /** Announces the chip as a switch whose state is `isApplied`. */
  isToggle?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'onSurfaceVariant',
  isLabelHidden,
  isSelected,
  isApplied,
  isToggle,
}: ChipProps): ReactNode {
  const restingAppearance = isApplied ? APPEARANCES.applied : APPEARANCES.idle;
  const appearance = isSelected ? APPEARANCES.selected : restingAppearance;
  const choiceRole = isSelected === undefined ? 'button' : 'radio';
  return (
    <Touchable
      role={isToggle ? 'switch' : choiceRole}
      aria-label={isLabelHidden ? label : undefined}
      aria-checked={isToggle ? Boolean(isApplied) : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-touchTarget justify-center"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          appearance.className,
        )}
      >
        {icon && (
          <Icon
            icon={icon}
            size="compact"
            color={appearance === APPEARANCES.idle ? iconColor : appearance.color}
          />
        )}
        {!isLabelHidden && (
          <Text variant={isSelected ? 'smallStrong' : 'smallMedium'} color={appearance.color}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** The row's side padding, such as `px-floatingMargin`. */
  paddingClassName?: string;
}

/** A row of chips that scrolls off the screen's edge. */
export function ChipRow({
  children,
  paddingClassName = 'px-screenMargin',
}: ChipRowProps): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx('gap-2', paddingClassName)}
      >
        {children}
      </ScrollView>
    </View>
  );
}
