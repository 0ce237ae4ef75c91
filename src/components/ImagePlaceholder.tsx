import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './ui/Icon';

export function ImagePlaceholder(): ReactNode {
  return (
    <View
      testID="image-placeholder"
      className="absolute inset-0 items-center justify-center bg-placeholder"
    >
      <Icon icon={ImageOff} color="onSurfaceMuted" />
    </View>
  );
}
