import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '@/adapters/map';
import type { VenueType } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { venueTypeStyles } from '@/theme/categories';
import { colors, getTint, sizes, typography } from '@/theme/tokens';
import { MAX_LABEL_SIZE } from './labelPlacement';

const LABELED_HEIGHT = sizes.touchTarget + MAX_LABEL_SIZE.height;

/** Returns the anchor that puts the disc's center on the venue. */
export function getVenueMarkerAnchor(hasLabel: boolean): MapMarker['anchor'] {
  return { x: 0.5, y: hasLabel ? sizes.touchTarget / 2 / LABELED_HEIGHT : 0.5 };
}

interface VenueMarkerProps {
  type: VenueType;
  label: string | null;
}

export const VenueMarker = memo(function VenueMarker({ type, label }: VenueMarkerProps): ReactNode {
  const { icon, color } = venueTypeStyles[type];
  return (
    <View className="items-center" style={label ? styles.labeled : null}>
      <View className="h-touchTarget w-touchTarget items-center justify-center">
        <View
          className="h-9 w-9 items-center justify-center rounded-full border-2 border-background"
          style={{ backgroundColor: colors[color], boxShadow: `0 0 5px ${getTint(color, 0.45)}` }}
        >
          <Icon icon={icon} size="compact" color="background" />
        </View>
      </View>
      {label ? (
        <View className="-mt-0.5 max-w-full rounded-lg bg-overlay px-1.5 py-0.5">
          <Text
            variant="caption"
            color={color}
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  labeled: { maxWidth: MAX_LABEL_SIZE.width, height: LABELED_HEIGHT },
  label: {
    textAlign: 'center',
    fontSize: typography.overline.fontSize,
    lineHeight: typography.overline.lineHeight,
  },
});
