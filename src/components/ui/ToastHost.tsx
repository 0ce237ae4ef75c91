import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { useTabListPadding } from './insets';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { ToastOptions } from './toast';

function renderPill({ text1, props, hide, isVisible }: ToastConfigParams<ToastOptions>): ReactNode {
  const { icon, action } = props;
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  return (
    <KeyboardStickyView>
      <View
        role="status"
        aria-hidden={!isVisible}
        className="mx-floatingMargin min-h-touchTarget flex-row items-center gap-2.5 rounded-card bg-onSurface px-5"
      >
        {icon && <Icon icon={icon} color="background" />}
        <Text variant="label" color="background" className="shrink py-2.5">
          {text1}
        </Text>
        {action && isVisible && (
          <TextButton
            label={action.label}
            color="dangerFill"
            className="ml-1 shrink"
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

const toastConfig = { pill: renderPill };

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
