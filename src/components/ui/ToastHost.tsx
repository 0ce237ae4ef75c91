import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { useTabListPadding } from './insets';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { ToastOptions } from './toast';
import { useHasLargeText } from './useHasLargeText';

function ToastPill({ text1, props, hide, isVisible }: ToastConfigParams<ToastOptions>): ReactNode {
  const { icon, action } = props;
  const hasLargeText = useHasLargeText();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  return (
    <KeyboardStickyView style={styles.container}>
      <View
        role="status"
        aria-hidden={!isVisible}
        className={clsx(
          'mx-floatingMargin min-h-touchTarget flex-row items-center gap-x-2.5 rounded-card bg-onSurface px-5',
          hasLargeText && action && 'flex-wrap',
        )}
      >
        {icon && <Icon icon={icon} color="background" />}
        <Text variant="label" color="background" className="shrink py-2.5">
          {text1}
        </Text>
        {action && isVisible && (
          <TextButton
            label={action.label}
            color="dangerFill"
            className="ml-auto pl-1"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const toastConfig = {
  pill: (params: ToastConfigParams<ToastOptions>) => <ToastPill {...params} />,
};

/** Renders what `showToast` shows, above the tab bar or the keyboard. */
export function ToastHost(): ReactNode {
  const bottomOffset = useTabListPadding();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
