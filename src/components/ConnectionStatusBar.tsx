import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '@/offline/connectivity';
import { motion } from '@/theme/tokens';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** Shows the offline strip above `children`, which stay mounted and move down to make room. */
export function ConnectionStatusBar({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  // The strip covers the status bar, so the screens below it need no top inset of their own.
  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );
  return (
    <View className="flex-1 bg-background">
      {isOffline && (
        <Animated.View entering={FadeIn.duration(motion.enterMs)}>
          <View
            role="status"
            aria-live="polite"
            className="border-b border-accent/30 bg-accentSurface"
            style={{ paddingTop: insets.top }}
          >
            <View className="min-h-9 flex-row items-center justify-center gap-2 px-floatingMargin">
              <Icon icon={WifiOff} size="compact" color="accentLight" />
              <Text variant="smallMedium" color="accentLight" className="shrink">
                {t('connection.offline')}
              </Text>
            </View>
          </View>
        </Animated.View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
