import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { User } from '@/api/generated/types.gen';
import { AccentGradient } from '@/components/ui/gradients';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import lakeImage from '../../../assets/images/issyk-kul.jpg';
import { SettingsButton } from './SettingsButton';

/** Keeps the longest display name within three lines. */
function getDisplayNameVariant({ length }: string): TextVariant {
  if (length <= 12) return 'heading1';
  return length <= 24 ? 'heading2' : 'heading3';
}

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const hasLargeText = useHasLargeText();
  const [initial] = user.displayName.toUpperCase();
  return (
    <View>
      <View className="overflow-hidden rounded-b-card pb-16" style={{ paddingTop }}>
        <View aria-hidden className="absolute inset-0">
          <Image
            alt=""
            source={lakeImage}
            contentPosition="bottom"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="h-navigationBar justify-center px-floatingMargin">
          <SettingsButton />
        </View>
      </View>
      <View className={clsx('pl-4 pr-screenMargin', !hasLargeText && 'flex-row gap-2.5')}>
        <View
          aria-hidden
          className={clsx(
            'h-22 w-22 rounded-full bg-background p-1',
            hasLargeText ? '-mt-16' : '-mt-6',
          )}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
            <AccentGradient />
            <Text variant="display" color="background">
              {initial}
            </Text>
          </View>
        </View>
        <View className={hasLargeText ? 'pl-1' : 'flex-1 pt-2'}>
          <Text role="heading" variant={getDisplayNameVariant(user.displayName)}>
            {user.displayName}
          </Text>
          <Text variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
      </View>
    </View>
  );
}
