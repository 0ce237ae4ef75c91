import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { colors, getTint } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface DialogCardProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isDestructive?: boolean;
  /** Fields and the stacked buttons. */
  children: ReactNode;
}

/** A dialog's backdrop and card. It fills its parent. */
export function DialogCard({
  icon,
  title,
  message,
  isDestructive,
  children,
}: DialogCardProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center px-6 py-12"
      >
        <View
          className="w-full max-w-100 gap-2 self-center rounded-card border border-border bg-surfaceRaised p-6"
          style={styles.glow}
        >
          <View
            className={clsx(
              'h-14 w-14 items-center justify-center self-center rounded-full',
              isDestructive ? 'bg-danger/15' : 'bg-accent/15',
            )}
          >
            <Icon icon={icon} size="large" color={isDestructive ? 'danger' : 'accentLight'} />
          </View>
          <Text role="heading" variant="heading2" className="mt-1.5 text-center">
            {title}
          </Text>
          {message ? (
            <Text color="onSurfaceVariant" className="text-center">
              {message}
            </Text>
          ) : null}
          <View className="mt-3 gap-2">{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  glow: { boxShadow: `0 0 48px ${getTint('accent', 0.14)}` },
});
