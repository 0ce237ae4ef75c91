import { Image } from 'expo-image';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/theme/tokens';
import towerImage from '../../../assets/images/burana-tower.jpg';
import mountainImage from '../../../assets/images/sulaiman-too.jpg';
import caravanseraiImage from '../../../assets/images/tash-rabat.jpg';

/** Three overlapping illustrations, scaled to the height that the screen has left. */
export function FannedImages(): ReactNode {
  return (
    <View aria-hidden className="max-h-68 min-h-32 flex-1">
      <View className="absolute inset-0 items-center justify-center">
        <Image alt="" source={caravanseraiImage} style={[styles.side, styles.left]} />
        <Image alt="" source={mountainImage} style={[styles.side, styles.right]} />
        <View style={styles.front}>
          <Image alt="" source={towerImage} style={styles.frontImage} />
          <View className="absolute right-2 top-2 h-10 w-10 items-center justify-center rounded-full bg-overlayLight">
            <Icon icon={Heart} color="rose" isFilled />
          </View>
        </View>
      </View>
    </View>
  );
}

const ASPECT_RATIO = 0.71;

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    height: '80%',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.group,
  },
  left: { transform: [{ translateX: '-54%' }, { translateY: '8%' }, { rotate: '-8deg' }] },
  right: { transform: [{ translateX: '54%' }, { translateY: '8%' }, { rotate: '8deg' }] },
  front: {
    height: '100%',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.card,
    boxShadow: `0 8px 32px ${colors.backdrop}`,
  },
  frontImage: { flex: 1, borderRadius: radii.card },
});
