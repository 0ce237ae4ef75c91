import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { colors, getTint } from '@/theme/tokens';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { Icon } from './Icon';
import { useHasLargeText } from './useHasLargeText';

export interface DialogCardProps extends CenteredMessageProps {
  icon: LucideIcon;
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
  // Large text takes the margins and the icon's place, so that a long word fits one line.
  const hasLargeText = useHasLargeText();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx(
          'grow justify-center py-12',
          hasLargeText ? 'px-2' : 'px-6',
        )}
      >
        <View
          className={clsx(
            'w-full max-w-100 gap-2 self-center rounded-card border border-border bg-surfaceRaised',
            hasLargeText ? 'p-4' : 'p-6',
          )}
          style={styles.glow}
        >
          {!hasLargeText && (
            <View
              className={clsx(
                'mb-1.5 h-14 w-14 items-center justify-center self-center rounded-full',
                isDestructive ? 'bg-danger/15' : 'bg-accent/15',
              )}
            >
              <Icon icon={icon} size="large" color={isDestructive ? 'danger' : 'accentLight'} />
            </View>
          )}
          <CenteredMessage title={title} message={message} />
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
