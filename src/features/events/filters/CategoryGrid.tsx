import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventCategory } from '@/api/generated/types.gen';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { eventCategoryStyles } from '@/theme/categories';
import { updateFilters } from './filterStore';

/** A second tap on the selected category clears it. */
export function CategoryGrid({ value }: { value: EventCategory | null }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.values(EventCategory).map(category => {
        const { icon, color } = eventCategoryStyles[category];
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              updateFilters({ category: isSelected ? null : category });
            }}
            className={clsx(
              'min-h-12 grow flex-row items-center gap-2.5 rounded-control border px-3.5',
              hasLargeText ? 'basis-full' : 'basis-2/5',
              isSelected ? 'border-onSurface bg-onSurface' : 'border-border bg-surfaceRaised',
            )}
          >
            <Icon icon={icon} size="compact" color={isSelected ? 'background' : color} />
            <Text
              variant="label"
              color={isSelected ? 'background' : 'onSurface'}
              className="shrink"
            >
              {t(`events.categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
