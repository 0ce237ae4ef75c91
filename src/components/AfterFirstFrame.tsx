import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstFrameProps {
  children: ReactNode;
  /** Holds the space of `children` during the first frame. */
  fallback?: ReactNode;
}

/** Renders `children` in a background render, so that they don't delay the screen's opening. */
export function AfterFirstFrame({ children, fallback = null }: AfterFirstFrameProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
