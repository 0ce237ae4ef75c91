import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { AuthorAvatar } from './AuthorAvatar';

interface AuthorRowProps {
  userId: string;
  name: string;
  actionLabel: string;
  onAction: () => void;
}

/** An author with one action, which wraps under the name when both don't fit. */
export function AuthorRow({ userId, name, actionLabel, onAction }: AuthorRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2">
      <View className="min-h-touchTarget shrink grow flex-row items-center gap-3">
        <AuthorAvatar userId={userId} name={name} />
        <Text variant="label" className="shrink">
          {name}
        </Text>
      </View>
      <TextButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${name}`}
        onPress={onAction}
      />
    </View>
  );
}
