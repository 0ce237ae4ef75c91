import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { RegionFilter } from './RegionFilter';

interface ListHeaderProps {
  title: string;
  /** Null while it is unknown. */
  venueCount: number | null;
  isLoading: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The part of the sheet that always shows. A tap on it does what a drag does. */
export function ListHeader({
  title,
  venueCount,
  isLoading,
  isExpanded,
  onToggle,
}: ListHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-screenMargin">
      <Touchable
        aria-label={venueCount === null ? title : `${title}: ${venueCount}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-touchTarget flex-1 flex-row items-center gap-2.5"
      >
        <Text variant="heading2" numberOfLines={1} maxFontSizeMultiplier={1.1} className="shrink">
          {title}
        </Text>
        {isLoading && <Skeleton className="h-5.5 w-9 rounded-full" />}
        {venueCount !== null && (
          <View className="rounded-full bg-surfacePressed px-2 py-0.5">
            <Text
              variant="smallMedium"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            >
              {venueCount}
            </Text>
          </View>
        )}
      </Touchable>
      <RegionFilter />
    </View>
  );
}
