import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import type { MapMarker } from '@/adapters/map';
import type { VenueType } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { venueTypeStyles, type CategoryStyle } from '@/theme/categories';
import { colors } from '@/theme/tokens';

const UNTYPED_STYLE: CategoryStyle = { icon: MapPin, color: 'accent' };

/** A disc in the type's color, on a stem whose foot is the position. */
export function createPinMarker(type: VenueType | null, accessibilityLabel: string): MapMarker {
  const { icon, color } = type ? venueTypeStyles[type] : UNTYPED_STYLE;
  const fill = { backgroundColor: colors[color] };
  return {
    accessibilityLabel,
    anchor: { x: 0.5, y: 1 },
    appearanceKey: color,
    view: (
      <View className="items-center">
        <View
          className="h-touchTarget w-touchTarget items-center justify-center rounded-full"
          style={fill}
        >
          <Icon icon={icon} color="background" />
        </View>
        <View className="h-3.5 w-0.5" style={fill} />
        <View className="h-1 w-3 rounded-full" style={fill} />
      </View>
    ),
  };
}
