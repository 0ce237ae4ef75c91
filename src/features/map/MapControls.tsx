import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '@/components/ui/gradients';
import { MapSearchField } from './search/MapSearchField';
import { TypeChips } from './TypeChips';

interface MapControlsProps {
  onSearch: () => void;
  onHeightChange: (height: number) => void;
}

/** The search field and the chips, which float over the top of the map. */
export const MapControls = memo(function MapControls({
  onSearch,
  onHeightChange,
}: MapControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 gap-1.5 pb-1 pt-0.5"
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <EdgeFade edge="top" height="100%" opacity={0.92} />
      <View style={{ height: insets.top }} />
      <MapSearchField onSearch={onSearch} />
      <TypeChips />
    </View>
  );
});
