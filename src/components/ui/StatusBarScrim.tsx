import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from './gradients';

/** Keeps the status bar readable over full-bleed content that scrolls under it. */
export function StatusBarScrim(): ReactNode {
  return (
    <EdgeFade edge="top" height={useSafeAreaInsets().top * 1.5} color="indigo" opacity={0.7} />
  );
}
