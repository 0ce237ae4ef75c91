import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { motion } from '@/theme/tokens';
import { useBottomInset } from './ui/insets';
import { Mark } from './ui/Mark';
import { Text } from './ui/Text';

const MARK_SIZE = 120;

/** Continues the native splash with the app's name and publisher, in the user's language. */
export function Splash(): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <Animated.View exiting={FadeOut.duration(motion.enterMs)} style={styles.container}>
      <View className="flex-1 items-center bg-background px-8">
        <View className="flex-1" />
        <Mark size={MARK_SIZE} />
        <View className="flex-1 items-center gap-1 pt-5">
          <Text variant="display">{t('app.name')}</Text>
          <Text variant="lead" color="onSurfaceVariant" className="flex-1 text-center">
            {t('app.tagline')}
          </Text>
          <Text
            variant="overline"
            color="accent"
            className="pb-5 text-center"
            style={{ marginBottom: bottomInset }}
          >
            {t('app.publisher')}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
