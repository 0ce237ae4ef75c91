import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` in a background render, so that they don't delay the screen's opening. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
