import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import Map from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AccentGradient, EdgeFade } from '@/components/ui/gradients';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { useBottomInset } from '@/components/ui/insets';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { motion, sizes } from '@/theme/tokens';
import type { TabParamList } from './types';

/** From the bar's middle to just above it. Below that, the background is opaque. */
const FADE_HEIGHT = 52;
const TAB_TRANSITION = LinearTransition.duration(motion.selectionMs);

const TABS = {
  Map: { icon: Map, labelKey: 'tabs.map' },
  Events: { icon: CalendarDays, labelKey: 'tabs.events' },
  Heritage: { icon: ScrollText, labelKey: 'tabs.heritage' },
  Favorites: { icon: Heart, labelKey: 'tabs.favorites' },
  Profile: { icon: UserRound, labelKey: 'tabs.profile' },
} as const satisfies Record<keyof TabParamList, { icon: LucideIcon; labelKey: string }>;

interface TabProps {
  name: keyof TabParamList;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ name, isActive, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { icon, labelKey } = TABS[name];
  return (
    <Animated.View layout={TAB_TRANSITION}>
      <Touchable
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isActive}
        onPress={onPress}
        className="h-touchTarget min-w-touchTarget flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full px-3"
      >
        {isActive && <AccentGradient />}
        <Icon icon={icon} color={isActive ? 'background' : 'onSurfaceMuted'} />
        {isActive && (
          // The longest label only just fits a 360 dp screen.
          <Text variant="smallStrong" color="background" allowFontScaling={false}>
            {t(labelKey)}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const paddingBottom = useBottomInset();
  const isScreenNarrow = useWindowDimensions().width < sizes.regularScreenWidth;

  function selectTab(route: (typeof state.routes)[number]): void {
    playSelectionHaptic();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      className={isScreenNarrow ? 'px-3' : 'px-floatingMargin'}
      style={[styles.container, { paddingBottom }]}
    >
      <View style={styles.backdrop}>
        <View style={{ height: FADE_HEIGHT }}>
          <EdgeFade edge="bottom" height="100%" />
        </View>
        <View className="bg-background" style={{ height: paddingBottom + sizes.tabBar / 2 }} />
      </View>
      <View
        role="tablist"
        className="h-tabBar flex-row items-center justify-between rounded-full border border-border bg-surfaceRaised px-2"
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParamList}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
