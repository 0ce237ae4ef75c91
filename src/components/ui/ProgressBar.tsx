import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccentGradient } from './gradients';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-surfacePressed"
    >
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percent}%` }}>
        <AccentGradient />
      </View>
    </View>
  );
}
