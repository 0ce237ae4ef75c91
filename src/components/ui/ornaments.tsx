import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '@/theme/tokens';
import dividerImage from '../../../assets/ornaments/divider.svg';
import ringImage from '../../../assets/ornaments/ring.svg';
import rosetteImage from '../../../assets/ornaments/rosette.svg';
import { Icon } from './Icon';

const HAIRLINE_COLORS = [getTint('accent', 0), getTint('accent', 0.5)] as const;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function OrnamentDivider({ className }: { className?: string }): ReactNode {
  return (
    <View aria-hidden className={clsx('flex-row items-center gap-3 self-stretch', className)}>
      <LinearGradient colors={HAIRLINE_COLORS} start={LEFT} end={RIGHT} style={styles.hairline} />
      <Image alt="" source={dividerImage} style={styles.divider} />
      <LinearGradient colors={HAIRLINE_COLORS} start={RIGHT} end={LEFT} style={styles.hairline} />
    </View>
  );
}

export function OrnamentRosette(): ReactNode {
  return (
    <View aria-hidden>
      <Image alt="" source={rosetteImage} style={styles.rosette} />
    </View>
  );
}

export function OrnamentRing({ icon, size }: { icon: LucideIcon; size: number }): ReactNode {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Image alt="" source={ringImage} style={StyleSheet.absoluteFill} />
      <Icon icon={icon} size="huge" color="accentLight" />
    </View>
  );
}

const styles = StyleSheet.create({
  hairline: { flex: 1, height: 1 },
  divider: { width: 42, height: 22 },
  rosette: { width: 38, height: 38 },
});
