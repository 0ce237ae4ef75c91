import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size="small" color="danger" />
      <Text variant="small" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** A counter or a hint at the right of the label. */
  note?: string;
  error?: string;
  children: ReactNode;
}

/** The label and the error message around any form control. */
export function Field({ label, note, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="smallMedium" color="onSurfaceVariant" className="shrink">
          {label}
        </Text>
        {note ? (
          <Text variant="small" color="onSurfaceMuted" className="shrink">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
