import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { User } from '@/api/generated/types.gen';
import { AccentGradient } from '@/components/ui/gradients';
import { Text } from '@/components/ui/Text';
import lakeImage from '../../../assets/images/issyk-kul.jpg';
import { SettingsButton } from './SettingsButton';

const MAX_LARGE_NAME_LENGTH = 15;

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const isNameLong = user.displayName.length > MAX_LARGE_NAME_LENGTH;
  const [initial] = user.displayName.toUpperCase();
  return (
    <View>
      <View className="h-42 overflow-hidden rounded-b-card" style={{ paddingTop }}>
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
      <View className="flex-row gap-2.5 pl-4 pr-screenMargin">
        <View aria-hidden className="-mt-6 h-22 w-22 rounded-full bg-background p-1">
          <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
            <AccentGradient />
            <Text variant="display" color="background">
              {initial}
            </Text>
          </View>
        </View>
        <View className="flex-1 pt-2">
          <Text role="heading" variant={isNameLong ? 'heading2' : 'heading1'}>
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
