import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { getTint, type ColorName } from '@/theme/tokens';

const AVATAR_COLORS: ColorName[] = ['rose', 'teal', 'orange', 'violet', 'green', 'blue'];

/** The author's initial, in a color that is the same for every review of `userId`. */
export function AuthorAvatar({ userId, name }: { userId: string; name: string }): ReactNode {
  const colorIndex = parseInt(userId.slice(-4), 16) % AVATAR_COLORS.length;
  const color = AVATAR_COLORS[colorIndex] ?? 'accent';
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: getTint(color, 0.16) }}
    >
      <Text variant="heading4" color={color} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
